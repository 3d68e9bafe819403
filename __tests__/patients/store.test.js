import { DAY_MS, localDay, toInstant } from '@footround/domain/days';
import { openStore } from '../../src/store/openStore.js';
import { likelyPatients } from '../../src/store/patients/likely.js';
import {
  deletePatient,
  likelyDuplicates,
  patientCount,
  savePatient,
} from '../../src/store/patients/patients.js';
import { searchPatients } from '../../src/store/patients/search.js';
import {
  anAppointment,
  anInvoice,
  aPatient,
  aPractice,
  aWrite,
} from '../../test/builders.js';
import { queryPlan } from '../../test/queryPlan.js';
import { sqliteDriver } from '../../test/standIns/sqliteDriver.js';

const NOW = Date.parse('2027-02-16T12:00:00Z');
const inDays = days => toInstant(NOW + days * DAY_MS);

let driver;
let store;

beforeEach(async () => {
  const practice = aPractice();
  driver = sqliteDriver();
  store = await openStore({
    driver,
    practitionerId: practice.id,
    now: () => NOW,
  });
  await store.act(tx => tx.save('practitioner', practice));
});
afterEach(() => store.close());

const add = fields => store.act(savePatient, aPatient(fields));
const visit = (patient, days, fields) =>
  store.act(tx =>
    tx.save(
      'appointment',
      anAppointment({ patientId: patient.id, start: inDays(days), ...fields }),
    ),
  );
const stored = (type, { id }) => store.read(db => db.get(type, id));

async function found(text) {
  const { patients } = await store.read(searchPatients, { text });
  return patients.map(patient => patient.firstName);
}

describe('search', () => {
  let sian;
  beforeEach(async () => {
    sian = await add({ phone: '+447700900123' });
    await add({
      firstName: 'Łucja Ann',
      lastName: 'McKay-Wróbel',
      postcode: 'HR6 8QX',
      carerPhone: '01632 960456',
    });
  });

  test.each([
    'sian',
    'SIÂN',
    'O’Neill',
    "o'neill",
    'oneill',
    'o neill',
    'neill',
    'sian o',
    'O’Neill, S',
    'sy8',
    'SY8 1AA',
    'sy81aa',
    '1aa',
    'sian sy8',
    '07700',
    '07700 900123',
    '7700900123',
    '+44 7700 900',
    '+44 (0)7700',
    '0044 7700',
    '900123',
    '0123',
  ])('%j finds Siân O’Neill', async text => {
    expect(await found(text)).toEqual(['Siân']);
  });

  test.each(['lucja', 'ann', 'mc kay', 'wrobel', 'wrobel l', '+441632'])(
    '%j finds Łucja',
    async text => {
      expect(await found(text)).toEqual(['Łucja Ann']);
    },
  );

  test.each([
    'sian hr6',
    'z%',
    "x' OR 1=1 --",
    '07701',
    'a b c d '.repeat(900),
  ])('text that matches nobody finds nobody (%#)', async text => {
    expect(await found(text)).toEqual([]);
  });

  test('with no text it pages through everyone by last name', async () => {
    await add({ firstName: 'Zoë', lastName: 'Ábel' });
    await add({ firstName: 'Amy', lastName: 'Abelson' });
    expect(await found(' ')).toEqual(['Zoë', 'Amy', 'Łucja Ann', 'Siân']);
    expect(await store.read(searchPatients, { limit: 3 })).toMatchObject({
      patients: { length: 3 },
      more: true,
    });
    expect((await store.read(searchPatients, { limit: 4 })).more).toBe(false);
  });

  test('follows a new name, a deletion, a restore and an erasure', async () => {
    const { id } = sian;
    await store.act(savePatient, { id, lastName: 'Price "\\' });
    expect(await found('oneill')).toEqual([]);
    expect(await found('price')).toEqual(['Siân']);

    await store.act(deletePatient, id);
    expect(await found('price')).toEqual([]);
    await store.act(savePatient, { id, archived: false });
    expect(await found('price')).toEqual(['Siân']);

    await driver.execute('DELETE FROM patients', []);
    expect(await driver.execute('SELECT * FROM patientTerms', [])).toEqual([]);
  });
});

test('suggests the new, then whoever missed a visit or falls due nearest', async () => {
  const done = { status: 'completed' };
  await visit(await add({ firstName: 'Just seen' }), -2, done);
  await visit(await add({ firstName: 'Due' }), -45, done);
  await visit(
    await add({ firstName: 'Fortnightly', recallWeeks: 2 }),
    -9,
    done,
  );
  await visit(await add({ firstName: 'Missed' }), -1, { status: 'no_show' });
  await add({ firstName: 'New' });
  const putOff = await add({ firstName: 'Cancelled' });
  await visit(putOff, 2, { status: 'cancelled', cancelReason: 'Unwell' });

  const likely = await store.read(likelyPatients, localDay(NOW));
  expect(likely.map(each => [each.patient.firstName, each.reason])).toEqual([
    ['New', 'new'],
    ['Missed', 'no_show'],
    ['Cancelled', 'cancelled'],
    ['Due', 'due'],
    ['Fortnightly', 'due'],
  ]);
});

test('suggests nobody who is booked already, or deleted', async () => {
  const done = { status: 'completed' };
  for (const daysAhead of [3, 30]) {
    const booked = await add();
    await visit(booked, -42, done);
    await visit(booked, daysAhead);
    await visit(booked, 5, { status: 'cancelled', cancelReason: 'Moved' });
  }
  await visit(await add({ archived: true }), -42, done);

  expect(await store.read(likelyPatients, localDay(NOW))).toEqual([]);
});

test('visits at home follow a patient who moves house', async () => {
  const patient = await add();
  const address = '4 Mill Lane, Ludlow, SY8 1AA';
  const past = await visit(patient, -7, { address });
  const atHome = await visit(patient, 7, { address });
  const begun = await visit(patient, -0.01, { address, status: 'in_progress' });
  const elsewhere = await visit(patient, 14, { address: 'Day centre' });

  await store.act(savePatient, {
    id: patient.id,
    address: 'Teme Court\nTenbury',
    postcode: 'WR15 8AA',
  });

  for (const moved of [begun, atHome]) {
    expect((await stored('appointment', moved)).address).toBe(
      'Teme Court, Tenbury, WR15 8AA',
    );
  }
  expect(await stored('appointment', past)).toEqual(past);
  expect(await stored('appointment', elsewhere)).toEqual(elsewhere);
});

test('a refused deletion cancels nothing', async () => {
  const patient = await add();
  const next = await visit(patient, 7);
  await store.act(tx =>
    tx.save('invoice', anInvoice({ patientId: patient.id })),
  );

  await expect(store.act(deletePatient, patient.id)).rejects.toThrow(
    /unpaid invoice/,
  );
  expect((await stored('appointment', next)).status).toBe('booked');
});

test('no query reads a whole table, and matches come ready sorted', async () => {
  const patient = await add();
  const planOf = (query, argument) =>
    queryPlan(driver, () => store.read(query, argument));

  const wholeTable = /^SCAN (patients|patientTerms|appointments|later)$/m;
  const sortedMatches = /(patient|DISTINCT).*\n.*ORDER BY/;
  for (const text of ['', 's', 'sian o', '0770']) {
    const plan = await planOf(searchPatients, { text });
    expect(plan).not.toMatch(wholeTable);
    expect(plan).not.toMatch(sortedMatches);
  }
  expect(await planOf(likelyPatients, '2027-02-16')).not.toMatch(wholeTable);
  expect(await planOf(likelyDuplicates, patient)).toMatch(/patients_by_birth/);
});

test('the count of patients follows edits, deletions, restores and purges', async () => {
  const count = () => store.read(patientCount);
  const [edited, deleted] = [await add(), await add()];
  const purged = aWrite('patient', { ...edited, id: 'from-the-server' });
  await store.sync.receivePage([purged]);
  await store.act(savePatient, { id: edited.id, gpName: 'Dr Rao' });
  expect(await count()).toBe(3);

  await store.act(deletePatient, deleted.id);
  expect(await count()).toBe(2);
  await store.act(savePatient, { id: deleted.id, archived: false });
  expect(await count()).toBe(3);

  await store.sync.receivePage([
    { type: 'patient', id: purged.id, deleted: true },
  ]);
  expect(await count()).toBe(2);
});
