import { MINUTE_MS } from '@footround/domain/days';
import { patient as patientRecord } from '@footround/domain/records/patient';
import Papa from 'papaparse';
import {
  aMessage,
  anAppointment,
  aNote,
  aPatient,
  aRecommendation,
  aWrite,
} from '../../../test/builders.js';
import { billingPractice } from '../../../test/server/billingScene.js';
import { bodyOf } from '../../../test/server/httpClient.js';
import { startPdfReader } from '../../../test/server/pdfReader.js';
import { keyOf } from '../../../test/server/practiceWrites.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const linkFor = async (phone, request) =>
  bodyOf(await phone.http.post('/downloads', request)).url;

const download = async (phone, request) =>
  bodyOf(
    await server.http.get(await linkFor(phone, request), {
      responseType: 'arraybuffer',
    }),
  );

const sheet = async (phone, request) =>
  Papa.parse(String(await download(phone, request)), {
    header: true,
    skipEmptyLines: true,
  }).data;

const patientWrites = (count, fields) =>
  Array.from({ length: count }, () => aWrite('patient', aPatient(fields)));

test('the export holds each of the account’s records once, and nobody else’s', async () => {
  const { phone, issue, save, patientId } = await billingPractice(server);
  await (await issue()).pay();
  await phone.push(patientWrites(250));
  await save('patient', { id: patientId, lastName: 'Pugh' });
  await billingPractice(server);

  const { records, earlierVersions, email } = bodyOf(
    await phone.http.get('/export'),
  );
  const byKey = (a, b) => keyOf(a).localeCompare(keyOf(b));
  expect(records.sort(byKey)).toEqual(
    (await phone.pullAll()).records.sort(byKey),
  );
  expect(earlierVersions).toMatchObject([{ data: { lastName: "O'Neill" } }]);
  expect(email).toBe(phone.email);
  expect((await server.http.get('/export')).status).toBe(401);
});

test('a reader who stalls holds up nobody, and one who leaves is no error', async () => {
  const { phone } = await billingPractice(server);
  for (let batch = 0; batch < 6; batch++) {
    await phone.push(patientWrites(200, { medication: 'x'.repeat(20_000) }));
  }
  const stalled = await phone.http.get('/export', { responseType: 'stream' });
  const isExportLog = line => line.includes('"/export"');

  expect(await phone.push(patientWrites(1))).toMatchObject([
    { status: 'applied' },
  ]);
  expect(server.logs.some(isExportLog)).toBe(false);
  stalled.request.destroy();
  while (!server.logs.some(isExportLog)) {
    await server.http.get('/health');
  }
  expect(server.logs.join()).not.toContain('server_error');
});

test('a link saves a file for five minutes, and ends with its sign-in', async () => {
  const { phone } = await billingPractice(server);
  const url = await linkFor(phone, { kind: 'export' });
  server.clock.advance(4.5 * MINUTE_MS);
  expect((await server.http.get(url)).headers['content-disposition']).toMatch(
    /^attachment; filename="?footround-.*\.json"?$/,
  );
  expect((await server.http.get(url.slice(0, -1))).status).toBe(404);
  server.clock.advance(0.5 * MINUTE_MS);
  expect((await server.http.get(url)).data.error.code).toBe('link_expired');

  const fresh = await linkFor(phone, { kind: 'patients' });
  await phone.http.delete('/auth/session');
  expect((await server.http.get(fresh)).status).toBe(404);
});

test.each([
  [{ kind: 'diary' }, /^kind: Choose one of/],
  [{ kind: 'invoices', from: '2027-02-30' }, /^from: /],
  [{ kind: 'invoices', from: '2027-02-02', to: '2027-02-01' }, /^to: /],
  [{ kind: 'patientRecord' }, /^patientId: /],
])('the request %j is refused with its cause', async (request, cause) => {
  const { http } = await server.signIn();
  expect((await http.post('/downloads', request)).data.error.message).toMatch(
    cause,
  );
});

test('the sheets keep to the range, by the practice’s own days', async () => {
  server.clock.set('2026-07-10T12:00Z');
  const { phone, issue, save, patientId } = await billingPractice(server);
  const june = { from: '2026-06-01', to: '2026-06-30' };
  const invoice = await issue({ issuedAt: '2026-06-30' });
  await issue({ issuedAt: '2026-06-01' });
  await issue({ issuedAt: '2026-07-01' });
  const { id } = await invoice.pay({ at: '2026-05-31T23:30:00Z' });
  await invoice.pay({ at: '2026-06-30T23:30:00Z' });
  await invoice.pay({
    at: '2026-06-30T12:00:00Z',
    amountMinor: -500,
    reversesId: id,
    reversalKind: 'refund',
    reason: 'Goodwill',
  });
  await save(
    'appointment',
    anAppointment({ patientId, start: '2026-06-10T09:00:00Z' }),
  );
  await save('patient', aPatient({ firstName: 'Unseen' }));

  expect(await sheet(phone, { kind: 'invoices', ...june })).toMatchObject([
    { Number: 'FH-0002', Issued: '2026-06-01' },
    { Number: 'FH-0001', Subtotal: '60.00', Total: '55.00', Balance: '20.00' },
  ]);
  expect(await sheet(phone, { kind: 'payments', ...june })).toMatchObject([
    { Date: '2026-06-01', Invoice: 'FH-0001', Method: 'Cash', Amount: '20.00' },
    { Date: '2026-06-30', Kind: 'refund', Amount: '-5.00' },
  ]);
  expect(await sheet(phone, { kind: 'patients', ...june })).toMatchObject([
    { 'First name': 'Siân' },
  ]);
  expect(await sheet(phone, { kind: 'patients' })).toHaveLength(2);
});

test('the patient sheet runs no formula, and imports back unchanged', async () => {
  const at = '2026-01-05T10:00:00.000Z';
  const { phone, save } = await billingPractice(server);
  await save(
    'patient',
    aPatient({
      firstName: '=1+1',
      lastName: 'Wróblewski-Adéyemí',
      phone: '+353871234567',
      email: 'z@example.com',
      address: '"Ty Gwyn", Mill Lane\nLudlow',
      accessNotes: '- key safe\n- say "hello", "loudly"',
      gpName: '@surgery',
      alerts: ['allergies', 'diabetes', 'other'],
      alertDetails: { allergies: 'latex; nuts, iodine: rash', other: 'MRSA' },
      alertsAskedAt: at,
      medicalHistory: "'=kept",
      medication: 'N/A',
      historyReviewedAt: at,
      footRisk: 'active',
      recallWeeks: 6,
      carerName: 'Ola',
      carerPhone: '+447700900123',
      carerEmail: 'ola@example.com',
      carerGetsInvoices: true,
      consentTreatment: true,
      consentTreatmentAt: at,
      consentTreatmentBy: 'Ola',
      consentMessagingAt: at,
    }),
  );

  const file = await download(phone, { kind: 'patients' });
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const cells = Papa.parse(String(file)).data.flat();
  expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);

  const { http } = await server.signIn();
  const { rows } = bodyOf(await http.post('/import/patients', file));
  const stored = await phone.all('patient');
  stored.sort((a, b) => a.lastName.localeCompare(b.lastName));
  expect(rows.flatMap(row => row.problems)).toEqual([]);
  expect(rows.map(row => patientRecord.parse(row.patient))).toEqual(
    stored.map(each => patientRecord.parse(each)),
  );
});

async function extractPdfText(bytes) {
  const reader = startPdfReader();
  const pages = await reader.pages(bytes).finally(reader.close);
  return pages.join(' ');
}

test('a patient’s PDF omits their access notes', async () => {
  const { phone, patientId } = await billingPractice(server, {
    patient: { accessNotes: 'Key safe 4821' },
  });
  const bytes = await download(phone, { kind: 'patientRecord', patientId });
  const text = await extractPdfText(bytes);
  expect(text).toContain('4 Mill Lane');
  expect(text).not.toContain('4821');
});

test('a patient’s PDF holds their whole record, and only their practice gets it', async () => {
  const { phone, issue, save, patientId } = await billingPractice(server, {
    patient: { alerts: ['allergies'], alertDetails: { allergies: 'latex' } },
  });
  const visit = await save(
    'appointment',
    anAppointment({ patientId, start: '2026-06-10T09:00:00Z' }),
  );
  await save(
    'note',
    aNote(visit, {
      status: 'locked',
      plan: `${'Soak and file. '.repeat(1000)}Then review.`,
      footFindings: { left: { corns: 'Hard corn' } },
      addenda: [{ text: 'Rang the GP.', at: '2026-06-11T09:00:00Z' }],
    }),
  );
  await save('recommendation', aRecommendation({ patientId }));
  await save('message', aMessage({ patientId }));
  await (await issue()).pay();
  const other = await save('patient', aPatient({ lastName: 'Pugh' }));
  await save(
    'message',
    aMessage({ patientId: other.id, body: 'Dear Mr Pugh' }),
  );

  const request = { kind: 'patientRecord', patientId };
  const text = await extractPdfText(await download(phone, request));
  for (const words of [
    "Siân O'Neill",
    '5 July 1948',
    'Allergies: latex',
    '10 June 2026 at 10:00',
    'Corns: Hard corn',
    'Then review.',
    'Rang the GP.',
    'Keep it covered when swimming.',
    'FH-0001',
    'Balance due £35.00',
    'See you on Tuesday.',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toContain('Pugh');

  const stranger = await billingPractice(server);
  expect((await stranger.phone.http.post('/downloads', request)).status).toBe(
    404,
  );
});
