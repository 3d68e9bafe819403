import { DAY_MS, MINUTE_MS } from '@footround/domain/days';
import { bodyOf, signedInClient } from '../../../test/server/httpClient.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { createKeys } from '../keys.js';
import { issueTokens } from './tokens.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const refresh = refreshToken =>
  server.http.post('/auth/refresh', { refreshToken });
const statusWith = async token =>
  (await signedInClient(server.http, { token }).http.get('/sync')).status;

test('a session token lasts fifteen minutes, and a refresh gives another', async () => {
  const { token, refreshToken } = await server.signIn();
  server.clock.advance(14 * MINUTE_MS);
  expect(await statusWith(token)).toBe(200);
  server.clock.advance(MINUTE_MS);
  expect(await statusWith(token)).toBe(401);
  expect(await statusWith(bodyOf(await refresh(refreshToken)).token)).toBe(200);
});

test('whichever of several racing refreshes the phone keeps, it works', async () => {
  const { refreshToken } = await server.signIn();
  const answers = await Promise.all([1, 2, 3].map(() => refresh(refreshToken)));
  for (const kept of answers.map(bodyOf)) {
    expect(await statusWith(kept.token)).toBe(200);
    expect((await refresh(kept.refreshToken)).status).toBe(200);
  }
});

test('a token that is altered, of the wrong kind or under another key is refused', async () => {
  const { token, refreshToken } = await server.signIn();
  const [id, generation, expiry, signature] = token.split('.');
  const [otherId] = (await server.signIn()).token.split('.');
  const elsewhere = { keys: createKeys('k'.repeat(32)), now: server.clock.now };
  const foreign = issueTokens(elsewhere, id, 0);

  for (const bad of [
    [otherId, generation, expiry, signature].join('.'),
    [id, generation, Number(expiry) + 1, signature].join('.'),
    [id, generation, expiry, ''].join('.'),
    refreshToken,
    foreign.token,
  ]) {
    expect(await statusWith(bad)).toBe(401);
  }
  for (const bad of [token, foreign.refreshToken, `${refreshToken}.`, '']) {
    expect((await refresh(bad)).status).toBe(401);
  }
});

test('no token can be rebuilt from the database', async () => {
  const { token, refreshToken } = await server.signIn();
  const stored = JSON.stringify(await server.services.db('sessions'));
  expect(stored).not.toContain(token.split('.').at(-1));
  expect(stored).not.toContain(refreshToken.split('.').at(-1));
});

test('a sign-in ends after 180 days without use', async () => {
  const [used, unused] = [await server.signIn(), await server.signIn()];
  server.clock.advance(179 * DAY_MS);
  await server.runJobs();
  const renewed = bodyOf(await refresh(used.refreshToken));

  server.clock.advance(2 * DAY_MS);
  await server.runJobs();
  expect((await refresh(renewed.refreshToken)).status).toBe(200);
  expect((await refresh(unused.refreshToken)).status).toBe(401);
});
