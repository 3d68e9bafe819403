// Against the real command with a small heap, where holding too much ends it.
import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@footround/domain/limits';
import { aPatient, aWrite } from '../../../test/builders.js';
import { openHosting } from '../../../test/server/hosting.js';

let host;
let instance;
let user;
beforeAll(async () => {
  host = await openHosting({
    env: { NODE_OPTIONS: '--max-old-space-size=192' },
  });
  instance = await host.serve();
});
beforeEach(async () => {
  user = await host.signIn();
});
afterEach(async () =>
  expect((await host.http.get('/health')).status).toBe(200),
);
afterAll(() => host.close());

const refusal = (status, code) => ({ status, data: { error: { code } } });
const post = (body, headers) =>
  user.http.post('/sync', Buffer.from(body), {
    headers: { 'Content-Type': 'application/json', ...headers },
  });
const keyed = (length, value) =>
  Object.fromEntries(Array.from({ length }, (_, at) => [`k${at}`, value]));
const patientWith = fields => aWrite('patient', aPatient(fields));

describe.each([
  ['/auth/code', 16 * 1024],
  ['/card-webhooks/anyone', 256 * 1024],
  ['/sync', LIMITS.bodyBytes],
  ['/import/patients', LIMITS.importBytes],
])('%s refuses over %i bytes without waiting for the end', (path, limit) => {
  test.each([
    ['when the length is declared', { 'Content-Length': limit + 1 }, 1],
    ['when it is not', {}, limit + 1],
  ])('%s', async (_when, length, sent) => {
    const upload = request(instance.url + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${user.token}`,
        'Content-Type': 'application/json',
        ...length,
      },
    });
    upload.write(Buffer.alloc(sent, ' '));
    const [answer] = await once(upload, 'response');
    upload.destroy();
    expect(answer.statusCode).toBe(413);
  });
});

test('a small body that inflates past the limit is refused', async () => {
  const member = gzipSync(Buffer.alloc(2 ** 20, ' '));
  const gigabyte = Buffer.concat(Array(1024).fill(member));
  expect(await post(gigabyte, { 'Content-Encoding': 'gzip' })).toMatchObject(
    refusal(413, 'too_large'),
  );
});

test.each([
  ['deep lists', '['.repeat(2e6) + ']'.repeat(2e6), 400, 'too_nested'],
  ['a million objects', `[${Array(1e6).fill('{}')}]`, 400, 'too_nested'],
  ['two million writes', `[${Array(2e6).fill(0)}]`, 413, 'too_many_writes'],
])('a batch of %s is refused', async (_what, writes, status, code) => {
  expect(await post(`{"writes":${writes}}`)).toMatchObject(
    refusal(status, code),
  );
});

test.each([
  ['long text', { medication: 'x'.repeat(4e6) }, /^medication: /],
  ['a long list', { alerts: Array(2e6).fill(0) }, /^alerts: /],
  ['many keys', { alertDetails: keyed(4e5, 0) }, /^alertDetails: /],
])('a record with %s is rejected alone', async (_what, fields, reason) => {
  expect(await user.push([patientWith(fields), patientWith()])).toMatchObject([
    { status: 'rejected', reason: expect.stringMatching(reason) },
    { status: 'applied' },
  ]);
});

test('the longest batch that a phone sends is taken, in three-byte letters', async () => {
  const write = () => patientWith({ medication: '足'.repeat(LIMITS.noteText) });
  const length = (LIMITS.batchChars + LIMITS.recordChars) / LIMITS.noteText;
  const results = await user.push(Array.from({ length }, write));
  expect(results.map(result => result.status)).toEqual(
    Array(length).fill('applied'),
  );
});

describe('short writes that name long records', () => {
  const long = () =>
    patientWith({ alertDetails: keyed(200, '足'.repeat(LIMITS.address)) });
  const touching = writes =>
    user.http.post('/sync', {
      writes: writes.map((write, at) => ({
        ...write,
        data: { gpName: `Dr ${at}` },
      })),
    });

  test('are refused where one is named over and over', async () => {
    const write = long();
    await user.push([write]);
    expect(await touching(Array(500).fill(write))).toMatchObject(
      refusal(413, 'too_large'),
    );
  });

  test('are refused where there are many, and taken in smaller batches', async () => {
    const writes = Array.from({ length: 75 }, long);
    for (let from = 0; from < writes.length; from += 15) {
      await user.push(writes.slice(from, from + 15));
    }
    expect(await touching(writes)).toMatchObject(refusal(413, 'too_large'));
    expect((await touching(writes.slice(0, 25))).status).toBe(200);
  });
});

test('an account may preview thirty files a minute', async () => {
  const statuses = [];
  for (let sent = 0; sent < 31; sent += 1) {
    statuses.push(
      (await user.http.post('/import/patients', 'Name\nAda')).status,
    );
  }
  expect(statuses.indexOf(429)).toBe(30);
});
