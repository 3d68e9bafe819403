// Many practices sync against two instances, and one is killed midway.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { busyPractice } from './busyPractice.js';
import { openHosting } from './hosting.js';
import { signedInClient } from './httpClient.js';
import { onPostgres } from './testDatabase.js';
import { anEmail } from './testServer.js';

const PAUSE_MS = 500;
const SERVER_ERROR = /"status":5\d\d/g;

const { values } = parseArgs({
  options: {
    practices: { type: 'string', default: '200' },
    seconds: { type: 'string', default: '60' },
  },
});
const [size, seconds] = [values.practices, values.seconds].map(Number);
assert.ok(size >= 1, 'Give --practices as a number from 1.');
// A session token lasts 15 minutes, and these practices never renew theirs.
assert.ok(seconds >= 1 && seconds <= 600, 'Give --seconds from 1 to 600.');
assert.ok(onPostgres, 'Two instances need PostgreSQL. Run: npm run load');

const sum = numbers => numbers.reduce((total, each) => total + each, 0);

async function openPractice(hosting, instances, index) {
  // As a proxy would name each phone, since one client gets only 30 codes.
  const headers = { 'X-Forwarded-For': `2001:db8:${index.toString(16)}::1` };
  const through = instances[index % 2].http.create({ headers });
  const session = await hosting.signIn(anEmail(), through);
  const clients = instances.map(({ http }) => signedInClient(http, session));
  const either = () => clients[Math.floor(Math.random() * clients.length)];
  return { ...busyPractice(either), clients };
}

async function runLoad(hosting) {
  const instances = await Promise.all([hosting.serve(), hosting.serve()]);
  const [survivor, doomed] = instances;
  const practices = await Promise.all(
    Array.from({ length: size }, (_, at) =>
      openPractice(hosting, instances, at),
    ),
  );
  const total = name => sum(practices.map(({ counts }) => counts[name]));

  const end = AbortSignal.timeout(seconds * 1000);
  const [syncsBefore] = await Promise.all([
    sleep(seconds * 500)
      .then(() => doomed.stop('SIGKILL'))
      .then(() => total('syncs')),
    ...practices.map(practice => practice.workUntil(end, PAUSE_MS)),
  ]);
  const syncsAfter = total('syncs') - syncsBefore;

  const writes = await Promise.all(
    practices.map(each => each.checkNothingLost(each.clients[0])),
  );
  assert.ok(
    syncsBefore && syncsAfter,
    'Nothing synced on one side of the kill',
  );
  assert.ok(total('unanswered'), 'The kill interrupted no call');
  assert.ok(writes.every(Boolean), 'A practice had no write acknowledged');
  assert.equal(survivor.output.match(SERVER_ERROR), null);
  assert.equal(await survivor.stop(), 0);
  console.log(
    `${size} practices, ${seconds} s: ${syncsBefore} syncs before the kill and ${syncsAfter} after. ` +
      `All ${sum(writes)} acknowledged writes are there, and no answer was a 5xx.`,
  );
}

const hosting = await openHosting({ env: { TRUST_PROXY: '1' } });
await runLoad(hosting).finally(hosting.close);
