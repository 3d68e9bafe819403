import { MINUTE_MS } from '@footround/domain/days';
import { anEmail, startTestServer } from '../../../test/server/testServer.js';

let server;
beforeEach(async () => {
  server = await startTestServer({ TRUST_PROXY: '1' });
});
afterEach(() => server.close());

const ask = (email, client = '192.0.2.1') =>
  server.http.post(
    '/auth/code',
    { email },
    { headers: { 'X-Forwarded-For': client } },
  );
const redeem = (email, code) =>
  server.http.post('/auth/session', { email, code });

/** How many of these calls, made at once, were answered with the status. */
async function countAnswered(status, length, call) {
  const answers = await Promise.all(
    Array.from({ length }, (_, at) => call(at)),
  );
  return answers.filter(answer => answer.status === status).length;
}

// The limiter reads the real clock, so its windows are moved instead.
const letLimitsAge = ms =>
  server.services.db('rateLimits').decrement('expire', ms);

test('a code lasts ten minutes', async () => {
  const [early, late] = [anEmail(), anEmail()];
  const codes = [await server.mailCode(early), await server.mailCode(late)];
  server.clock.advance(9 * MINUTE_MS);
  expect((await redeem(early, codes[0])).status).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect((await redeem(late, codes[1])).status).toBe(401);

  await server.runJobs();
  expect(await server.services.db('signInCodes')).toHaveLength(0);
});

test('a new code replaces the last, and has five tries of its own', async () => {
  const email = anEmail();
  const first = await server.mailCode(email);
  await countAnswered(401, 4, () => redeem(email, 'wrong'));
  const second = await server.mailCode(email);
  expect((await redeem(email, first)).status).toBe(401);
  expect((await redeem(email, ` ${second} `)).status).toBe(200);
});

test('requests that race get one use and five tries between them', async () => {
  const email = anEmail();
  const code = await server.mailCode(email);
  expect(await countAnswered(200, 4, () => redeem(email, code))).toBe(1);

  const next = await server.mailCode(email);
  await countAnswered(401, 20, () => redeem(email, 'wrong'));
  expect(await server.services.db('signInCodes').first()).toMatchObject({
    tries: 5,
  });
  expect((await redeem(email, next)).status).toBe(401);
});

test('neither the code nor who asked for it is stored readably', async () => {
  const email = anEmail();
  await ask(email);
  const { db } = server.services;
  const rows = [...(await db('signInCodes')), ...(await db('rateLimits'))];
  expect(rows).toHaveLength(5);
  for (const secret of [email, server.mail.codeFor(email), '192.0.2.1']) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});

test('known and unknown addresses get the same answers', async () => {
  async function answersTo(email) {
    const answers = [await ask(email), await redeem(email, 'wrong')];
    return answers.map(({ status, data, headers }) => ({
      status,
      data,
      headers: { ...headers, date: null },
    }));
  }
  const { email } = await server.signIn();
  expect(await answersTo(email)).toEqual(await answersTo(anEmail()));
});

test('an address gets five codes in ten minutes, however it is written', async () => {
  const email = anEmail();
  expect(await countAnswered(202, 8, at => ask(email, `192.0.2.${at}`))).toBe(
    5,
  );

  const refused = await ask(` ${email.toUpperCase()} `);
  expect(refused.status).toBe(429);
  expect(refused.data.error.message).toMatch(/Try again in \d+ minutes/);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect(server.mail.messages).toHaveLength(5);
});

test('an address gets twenty codes in a day', async () => {
  const email = anEmail();
  const sent = [];
  for (let burst = 0; burst < 5; burst += 1) {
    sent.push(await countAnswered(202, 6, () => ask(email)));
    await letLimitsAge(10 * MINUTE_MS);
  }
  expect(sent).toEqual([5, 5, 5, 5, 0]);
});

test.each([
  ['one address', () => '192.0.2.1'],
  ['one IPv6 network', at => `2001:db8::${at + 1}`],
  ['a client that claims other addresses', at => `192.0.2.${at}, 192.0.2.99`],
])('%s gets thirty codes in ten minutes', async (_who, client) => {
  expect(await countAnswered(202, 32, at => ask(anEmail(), client(at)))).toBe(
    30,
  );
  expect((await ask(anEmail(), '198.51.100.1')).status).toBe(202);
});
