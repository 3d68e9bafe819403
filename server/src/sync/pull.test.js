import { gunzipSync } from 'node:zlib';
import { DAY_MS, toInstant } from '@footround/domain/days';
import fc from 'fast-check';
import { aPatient, aPayment, aWrite } from '../../../test/builders.js';
import { eventually } from '../../../test/server/hosting.js';
import {
  keyOf,
  practiceWrite,
  visitWrites,
} from '../../../test/server/practiceWrites.js';
import { onPostgres } from '../../../test/server/testDatabase.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { authenticate } from '../auth/sessions.js';
import { newEpoch, writeCursor } from './cursor.js';
import { pull } from './pull.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const inDays = days => toInstant(Date.now() + days * DAY_MS);
const keysOf = records => records.map(keyOf).sort();
const recordsOf = pages => pages.flatMap(page => page.records);
const latestOf = records =>
  Object.fromEntries(records.map(record => [keyOf(record), record]));

async function practiceWithHistory() {
  const user = await server.signIn();
  const paid = visitWrites({ start: inDays(-90), paidMinor: 5500 });
  const owing = visitWrites({ start: inDays(-30) });
  const today = visitWrites({ start: inDays(0) });
  const practice = practiceWrite(user);
  const writes = [practice, ...[paid, owing, today].flatMap(Object.values)];
  for (const { appointment, note } of [paid, owing, today]) {
    note.data.visitAt = appointment.data.start;
  }
  await user.push(writes);
  return { user, paid, owing, writes };
}

async function pullInPages(user, size, { since, between } = {}) {
  const pages = [];
  do {
    const session = await authenticate(server.services, user.token);
    const cursor = pages.at(-1)?.cursor ?? since;
    const room = { records: 1000, bytes: Infinity, ...size };
    pages.push(JSON.parse(await pull(server.services, session, cursor, room)));
    await between?.(pages.length);
  } while (pages.at(-1).more);
  return pages;
}

test('a new phone is ready once it has what is current, and history follows', async () => {
  const { user, paid, owing, writes } = await practiceWithHistory();
  const pages = await pullInPages(user, { records: 4 });
  const ready = pages.findIndex(page => page.ready);

  expect(keysOf(recordsOf(pages.slice(ready + 1)))).toEqual(
    keysOf([
      paid.appointment,
      paid.note,
      paid.invoice,
      paid.payment,
      owing.appointment,
      owing.note,
    ]),
  );
  expect(keysOf(recordsOf(pages))).toEqual(keysOf(writes));
  const progress = pages.map(page => page.progress);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
});

test.each([
  [{ records: 1 }, 1],
  [{ records: 3 }, 3],
  [{ bytes: 1 }, 1],
])('pages of %j bring each record once', async (size, most) => {
  const { user, writes } = await practiceWithHistory();
  const first = await pullInPages(user, size);
  const added = Object.values(visitWrites()).slice(0, 3);
  await user.push(added);
  const later = await pullInPages(user, size, { since: first.at(-1).cursor });

  expect(keysOf(recordsOf(first))).toEqual(keysOf(writes));
  expect(keysOf(recordsOf(later))).toEqual(keysOf(added));
  const lengths = [...first, ...later].map(page => page.records.length);
  expect(Math.max(...lengths)).toBe(most);
});

test('records that move between current and history during a first pull all arrive', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 8 }), { minLength: 2, maxLength: 2 }),
      async ([settleAt, reverseAt]) => {
        const { user, paid, owing } = await practiceWithHistory();
        const pay = fields => user.push([aWrite('payment', aPayment(fields))]);
        async function between(page) {
          if (page === settleAt) {
            await pay({ invoiceId: owing.invoice.id, amountMinor: 3500 });
          }
          if (page === reverseAt) {
            const { id: reversesId, invoiceId } = paid.payment.data;
            await pay({ invoiceId, reversesId, amountMinor: -500 });
          }
        }
        const pages = await pullInPages(user, { records: 2 }, { between });
        const rest = await user.pullAll(pages.at(-1).cursor);

        expect(await user.all('payment')).toHaveLength(5);
        expect(latestOf([...recordsOf(pages), ...rest.records])).toEqual(
          latestOf((await user.pullAll()).records),
        );
      },
    ),
    { seed: 7, numRuns: 12 },
  ));

test('a cursor from beyond what the server holds means it was restored', async () => {
  const { user } = await practiceWithHistory();
  const { cursor } = await user.pullAll();
  const { data } = await user.http.get('/sync', {
    params: { since: `${cursor}0` },
  });
  expect(data.error.code).toBe('server_restored');
});

test('a push with a cursor from before a restore stores nothing', async () => {
  const user = await server.signIn();
  const { data } = await user.http.post('/sync', {
    writes: [aWrite('patient', aPatient())],
    since: writeCursor(newEpoch(), { stage: 'changes', after: 0 }),
  });
  expect(data.error.code).toBe('server_restored');
  expect(await user.all('patient')).toEqual([]);
});

test('a pull never skips a write that is slow to commit', async () => {
  const { db, records } = server.services;
  const user = await server.signIn();
  const { cursor } = await user.pullAll();
  const [slow, quick] = [1, 2].map(() => aWrite('patient', aPatient()));

  let commit;
  const slowWrite = records.write(user.practitionerId, async account => {
    await account.merge([slow]);
    await new Promise(resolve => (commit = resolve));
  });
  await eventually(() => commit);
  const quickWrite = user.push([quick]);
  if (onPostgres) {
    await eventually(() =>
      db('pg_stat_activity')
        .where({ datname: server.database.name, wait_event_type: 'Lock' })
        .first(),
    );
  }
  const meanwhile = user.pullAll(cursor);
  // SQLite has one connection, so there the pull waits for the commit.
  await (onPostgres && meanwhile);
  commit();
  await Promise.all([slowWrite, quickWrite]);

  const pulls = [await meanwhile, await user.pullAll((await meanwhile).cursor)];
  expect(keysOf(recordsOf(pulls))).toEqual(keysOf([slow, quick]));
});

test('a page travels compressed, for a phone on a poor signal', async () => {
  const { user, writes } = await practiceWithHistory();
  const { data: bytes } = await user.http.get('/sync', {
    headers: { 'Accept-Encoding': 'gzip' },
    responseType: 'arraybuffer',
    decompress: false,
  });
  const text = gunzipSync(bytes);
  expect(keysOf(JSON.parse(text).records)).toEqual(keysOf(writes));
  expect(bytes.length).toBeLessThan(text.length / 3);
});
