import { randomUUID } from 'node:crypto';
import { TYPE_NAMES } from '@footround/domain/records/types';
import {
  aMessage,
  anAppointment,
  aNote,
  aPatient,
  aRecommendation,
  aTreatment,
} from '../../../test/builders.js';
import { startCardGateway } from '../../../test/cardGateway/startCardGateway.js';
import { billingPractice } from '../../../test/server/billingScene.js';
import { bodyOf } from '../../../test/server/httpClient.js';
import { onPostgres } from '../../../test/server/testDatabase.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { tableOf } from '../records/rows.js';

const VISIT_AT = '2026-03-16T10:00:00.000Z';

let gateway;
let server;

async function start(env) {
  gateway = await startCardGateway();
  server = await startTestServer({ CARD_GATEWAY_URL: gateway.url, ...env });
  server.clock.set('2026-03-20T12:00Z');
}

afterEach(async () => {
  await Promise.all([server.close(), gateway.close()]);
  expect(server.logs.filter(line => line.includes('purge failed'))).toEqual([]);
});

async function runJobsAt(time) {
  server.clock.set(time);
  await server.services.db('jobLeases').delete();
  await server.runJobs();
}

/** The tables, of all that the database has, in which any of the texts is found. */
async function tablesHolding(...texts) {
  const { db } = server.services;
  const tables = await (onPostgres
    ? db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')
    : db('sqlite_master').where({ type: 'table' }).pluck('name'));
  const holding = [];
  for (const table of tables) {
    const content = JSON.stringify(await db(table));
    if (texts.some(text => content.includes(text))) {
      holding.push(table);
    }
  }
  return holding;
}

/** A practice with a record of every type. Its patient's all say "Pugh". */
async function fullPractice() {
  const practice = await billingPractice(server, {
    patient: { lastName: 'Pugh' },
  });
  const { save, patientId } = practice;
  const add = (type, fields) => save(type, { id: randomUUID(), ...fields });
  await practice.connect(gateway);
  await save('treatment', aTreatment());
  await add('messageTemplate', { body: 'Hello' });
  await add('noteTemplate', { name: 'Routine' });
  await add('phraseList', { phrases: ['Well'] });
  await add('timeOff', { start: VISIT_AT, end: '2026-03-17T10:00:00Z' });

  const visit = await save(
    'appointment',
    anAppointment({ patientId, start: VISIT_AT, reason: 'Pugh' }),
  );
  await save('note', aNote(visit, { plan: 'Pugh, a draft' }));
  await save('note', aNote(visit, { plan: 'Pugh', status: 'locked' }));
  await save('recommendation', aRecommendation({ patientId, advice: 'Pugh' }));
  await save('message', aMessage({ patientId, body: 'Pugh' }));
  await add('snooze', { patientId });
  await add('conflict', {
    patientId,
    kind: 'alerts',
    recordId: patientId,
    lost: '"Pugh"',
    at: VISIT_AT,
  });
  const invoice = await practice.issue({ issuedAt: '2026-03-16' });
  await invoice.startCard();
  await invoice.pay({ amountMinor: 5500, at: VISIT_AT, reason: 'Pugh' });
  return { ...practice, invoice };
}

const requestDeletion = async phone =>
  bodyOf(await phone.http.post('/account/deletion'));

test('a request ends every sign-in and link, and withdrawing it opens the links again', async () => {
  await start();
  const { phone, invoice } = await fullPractice();
  const second = await server.signIn(phone.email);
  const download = bodyOf(
    await phone.http.post('/downloads', { kind: 'export' }),
  );
  const { deletionRequestedAt } = await requestDeletion(phone);
  expect(deletionRequestedAt).toMatch(/^2026-03-20T12/);

  for (const { http, refreshToken } of [phone, second]) {
    expect((await http.get('/sync')).status).toBe(401);
    expect((await http.post('/auth/refresh', { refreshToken })).status).toBe(
      401,
    );
  }
  for (const url of [invoice.url, `${invoice.url}/invoice.pdf`, download.url]) {
    expect((await server.http.get(url)).status).toBe(404);
  }

  server.clock.set('2026-03-25T12:00Z');
  expect(await requestDeletion(await server.signIn(phone.email))).toEqual({
    deletionRequestedAt,
  });
  const back = await server.signIn(phone.email);
  expect(await back.all('practitioner')).toMatchObject([
    { deletionRequestedAt },
  ]);
  expect((await back.http.get('/export')).status).toBe(200);

  await back.http.delete('/account/deletion');
  await runJobsAt('2060-01-01T12:00Z');
  expect((await server.http.get(invoice.url)).status).toBe(200);
});

test('nothing of an account goes early, and nothing is left afterwards in any table', async () => {
  await start();
  const { phone, practitionerId, patientId } = await fullPractice();
  const neighbour = await billingPractice(server);
  await neighbour.issue();
  const neighbours = await tablesHolding(neighbour.practitionerId);
  const traces = () =>
    tablesHolding(practitionerId, phone.email, patientId, 'Pugh');
  const held = async ({ http }) =>
    bodyOf(await http.get('/export')).records.filter(
      record => record.type !== 'practitioner',
    );
  const records = await held(phone);
  expect(bodyOf(await phone.http.get('/account/deletion'))).toMatchObject({
    graceUntil: '2026-04-19',
    keptUntil: '2034-03-16',
  });
  await requestDeletion(phone);

  await runJobsAt('2034-03-16T23:55Z');
  const late = await server.signIn(phone.email);
  expect(await held(late)).toEqual(records);
  expect(await traces()).toEqual(
    expect.arrayContaining([
      ...TYPE_NAMES.map(tableOf),
      'versions',
      'sessions',
      'cardAccounts',
      'cardAttempts',
    ]),
  );

  await runJobsAt('2034-03-17T00:05Z');
  expect(await traces()).toEqual([]);
  expect(await tablesHolding(neighbour.practitionerId)).toEqual(
    neighbours.filter(table => table !== 'sessions'),
  );
  expect((await server.signIn(phone.email)).needsSetup).toBe(true);
});

test('each patient of a deleted account goes in their own time, and the last row with the last', async () => {
  await start();
  const { phone, save } = await fullPractice();
  await save('patient', aPatient({ lastName: 'Unseen' }));
  const child = await save(
    'patient',
    aPatient({ lastName: 'Young', dob: '2020-09-09' }),
  );
  const visit = anAppointment({ patientId: child.id, start: VISIT_AT });
  await save(
    'note',
    aNote(await save('appointment', visit), { status: 'locked' }),
  );
  await server.http.post('/auth/code', { email: phone.email });
  await requestDeletion(phone);

  for (const [name, lastDay, nextDay] of [
    ['Unseen', '2026-04-19', '2026-04-20'],
    ['Pugh', '2034-03-16', '2034-03-17'],
    ['Young', '2046-09-09', '2046-09-10'],
  ]) {
    await runJobsAt(`${lastDay}T12:00Z`);
    expect(await tablesHolding(name)).toContain('patients');
    await runJobsAt(`${nextDay}T12:00Z`);
    expect(await tablesHolding(name)).toEqual([]);
  }
  // Not even a row that holds only a hash.
  const withRows = await tablesHolding('{');
  expect(withRows.filter(name => !/migrations|^sqlite_/i.test(name))).toEqual([
    'jobLeases',
  ]);
});

test('a deleted patient follows the same check, and phones are told to erase them', async () => {
  await start();
  const { phone, save, patientId, invoice } = await fullPractice();
  await save('patient', { id: patientId, archived: true });
  await save('patient', aPatient({ lastName: 'Unseen', archived: true }));
  const restored = await save('patient', aPatient({ archived: true }));
  await save('patient', { id: restored.id, archived: false });

  await runJobsAt('2026-04-19T12:00Z');
  expect(await tablesHolding('Unseen')).toEqual(['patients']);
  await runJobsAt('2026-04-20T12:00Z');
  expect(await tablesHolding('Unseen')).toEqual([]);

  await runJobsAt('2034-03-16T12:00Z');
  const { cursor } = await (await server.signIn(phone.email)).pullAll();
  await runJobsAt('2034-03-17T12:00Z');
  expect(await tablesHolding('Pugh')).toEqual([]);
  expect(await tablesHolding(invoice.id)).toEqual(['invoices']);
  expect((await server.http.get(invoice.url)).status).toBe(404);

  const later = await server.signIn(phone.email);
  const { records } = await later.pullAll(cursor);
  expect(records.map(({ type, deleted }) => deleted && type).sort()).toEqual(
    TYPE_NAMES.slice(TYPE_NAMES.indexOf('patient')).sort(),
  );
  expect(await later.all('patient')).toMatchObject([{ id: restored.id }]);
});

test('the periods are the operator’s settings', async () => {
  await start({ RETENTION_ADULT_YEARS: '1', RETENTION_INVOICE_YEARS: '2' });
  const { phone, practitionerId } = await fullPractice();
  await requestDeletion(phone);
  await runJobsAt('2028-04-05T12:00Z');
  expect(await tablesHolding('Pugh')).toContain('invoices');
  await runJobsAt('2028-04-06T12:00Z');
  expect(await tablesHolding(practitionerId)).toEqual([]);
});

test('an account that was never set up goes at once', async () => {
  await start();
  const phone = await server.signIn();
  await requestDeletion(phone);
  expect(await tablesHolding(phone.practitionerId, phone.email)).toEqual([]);
});
