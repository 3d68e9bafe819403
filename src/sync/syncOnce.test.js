import { DAY_MS, toInstant } from '@footround/domain/days';
import { LIMITS } from '@footround/domain/limits';
import {
  aMessage,
  anAppointment,
  anInvoice,
  aNote,
  aPatient,
  aPayment,
  aPractice,
} from '../../test/builders.js';
import { memoryBackend } from '../../test/standIns/memoryBackend.js';
import { memoryDevice } from '../../test/standIns/memoryDevice.js';
import { ApiError } from '../api/ApiError.js';
import { deletePatient } from '../store/patients/patients.js';
import { createRuntime } from './createRuntime.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { syncOnce } from './syncOnce.js';

const EMAIL = 'meera@example.com';
const NEVER = { afterWriteMs: 1e8, whileOpenMs: 1e8, retriesMs: [] };

let server;
let running;
let a;
let b;
let patient;

async function startPhone(device = memoryDevice()) {
  const phone = createRuntime({
    serverUrl: server.url,
    httpAdapter: server.adapter,
    syncTiming: NEVER,
    device,
  });
  running.push(phone);
  await phone.start();
  if (!phone.store) {
    await phone.backend.requestCode(EMAIL);
    await phone.signIn(EMAIL, server.codeFor(EMAIL));
  }
  await phone.syncNow();
  return phone;
}

const save = (phone, type, data) => phone.store.act(tx => tx.save(type, data));
const get = (phone, type, id) => phone.store.read(db => db.get(type, id));
const issue = phone =>
  save(phone, 'invoice', anInvoice({ patientId: patient.id }));

beforeEach(async () => {
  server = memoryBackend();
  running = [];
  a = await startPhone();
  await a.store.act(tx =>
    tx.save('practitioner', aPractice({ id: tx.practitionerId })),
  );
  patient = await save(a, 'patient', aPatient());
  await a.syncNow();
  b = await startPhone();
});
afterEach(() => Promise.all(running.map(phone => phone.stop())));

test('an action that fails leaves neither records nor queue entries', async () => {
  const other = aPatient();
  const acting = a.store.act(async tx => {
    await tx.save('patient', other);
    await tx.save('payment', aPayment({ invoiceId: other.id }));
  });
  await expect(acting).rejects.toThrow(/No such invoice/);
  expect(await get(a, 'patient', other.id)).toBeNull();
  expect(await a.store.sync.counts()).toEqual({ waiting: 0, refused: 0 });
});

test('a sync with nothing new is one request', async () => {
  server.requests.length = 0;
  await a.syncNow();
  expect(server.requests).toEqual(['GET /sync']);
});

test('an edit made while its record is on the way is sent too', async () => {
  await save(a, 'patient', { id: patient.id, gpName: 'Dr First' });
  const editOnce = jest
    .fn()
    .mockImplementationOnce(() =>
      save(a, 'patient', { id: patient.id, gpName: 'Dr Second' }),
    );
  await push(a.store, {
    async push(writes) {
      await editOnce();
      return a.backend.push(writes);
    },
  });
  expect(server.account(EMAIL).data('patient', patient.id).gpName).toBe(
    'Dr Second',
  );
});

test('a pull keeps queued edits, and the balance and sequence that follow from them', async () => {
  const { id: invoiceId, practitionerId } = await issue(a);
  await a.syncNow();
  await b.syncNow();
  await save(b, 'patient', { id: patient.id, gpName: 'Dr Queued' });
  await save(b, 'payment', aPayment({ invoiceId }));
  await issue(b);
  await save(a, 'patient', { id: patient.id, gpName: 'Dr Pulled' });
  await save(a, 'payment', aPayment({ invoiceId, amountMinor: 3500 }));
  await save(a, 'practitioner', { id: practitionerId, phone: '01632 960001' });
  await a.syncNow();

  await pull(b.store, b.backend);
  expect((await get(b, 'patient', patient.id)).gpName).toBe('Dr Queued');
  expect(await get(b, 'invoice', invoiceId)).toMatchObject({
    status: 'paid',
    paidMinor: 5500,
  });
  expect((await issue(b)).number).toBe('FH-0003');
});

test('issuing on a stale phone does not undo newer bank details', async () => {
  const id = patient.practitionerId;
  await save(a, 'practitioner', { id, bankSortCode: '12-34-56' });
  await a.syncNow();
  await issue(b);
  await b.syncNow();
  expect(await get(b, 'practitioner', id)).toMatchObject({
    bankSortCode: '12-34-56',
    nextInvoiceSeq: 2,
  });
});

test('a refused write stays on the phone until it is discarded', async () => {
  await issue(a);
  await a.syncNow();
  await save(b, 'patient', { id: patient.id, archived: true });
  await b.syncNow();
  expect(await b.store.sync.counts()).toEqual({ waiting: 0, refused: 1 });
  expect((await get(b, 'patient', patient.id)).archived).toBe(true);

  await b.store.sync.discard({ type: 'patient', id: patient.id });
  expect(await get(b, 'patient', patient.id)).toEqual(patient);
});

test('a refused deletion leaves the visits booked, even if the queue spans batches', async () => {
  const start = toInstant(Date.now() + DAY_MS);
  const visit = await save(
    b,
    'appointment',
    anAppointment({ patientId: patient.id, start }),
  );
  await b.syncNow();
  await issue(a);
  await a.syncNow();
  const messages = Array.from({ length: LIMITS.batchWrites }, () =>
    aMessage({ patientId: patient.id }),
  );
  await b.store.act(tx => tx.saveAll('message', messages));

  await b.store.act(deletePatient, patient.id);
  await b.syncNow();
  await a.syncNow();
  for (const phone of [a, b]) {
    expect((await get(phone, 'appointment', visit.id)).status).toBe('booked');
  }
});

test('a deletion and its cancellations are sent in a batch of their own', async () => {
  const start = toInstant(Date.now() + DAY_MS);
  await save(a, 'appointment', anAppointment({ patientId: patient.id, start }));
  await save(a, 'message', aMessage({ patientId: patient.id }));
  await a.store.act(deletePatient, patient.id);

  const pushSpy = jest.fn(a.backend.push);
  await push(a.store, { push: pushSpy });
  const typesPerBatch = pushSpy.mock.calls.map(([writes]) =>
    writes.map(write => write.type),
  );
  expect(typesPerBatch).toEqual([['message'], ['patient', 'appointment']]);
});

test.each([
  ['a timeout', () => server.fail(/payment-link/)],
  ['status 503', () => server.refuse(/payment-link/, 503)],
])(
  'after %s a payment link is skipped, then retried by the next sync',
  async (name, injectFault) => {
    const { id } = await issue(a);
    injectFault();
    await syncOnce(a.store, a.backend);
    expect((await get(a, 'invoice', id)).paymentLinkUrl).toBeNull();

    server.recover();
    await syncOnce(a.store, a.backend);
    expect((await get(a, 'invoice', id)).paymentLinkUrl).toContain(server.url);
  },
);

test('status 500 for one payment link does not block the others', async () => {
  const failing = await issue(a);
  const other = await issue(a);
  server.refuse(new RegExp(`${failing.id}/payment-link`), 500);
  await syncOnce(a.store, a.backend);
  expect((await get(a, 'invoice', other.id)).paymentLinkUrl).toContain(
    server.url,
  );
});

test('calls that meet an expired token share one refresh', async () => {
  server.expireTokens();
  server.requests.length = 0;
  await Promise.all([a.backend.pull(), a.backend.pull(), a.backend.pull()]);
  expect(server.requests.filter(name => /refresh/.test(name))).toHaveLength(1);
});

test('8 MB of notes are all there after a restart, and reach another phone', async () => {
  const text = 'Callus debrided. '.repeat(1176);
  server.fail();
  await a.store.act(async tx => {
    for (let count = 0; count < 105; count++) {
      const visit = await tx.save(
        'appointment',
        anAppointment({ patientId: patient.id }),
      );
      const sections = {
        subjective: text,
        objective: text,
        assessment: text,
        plan: text,
      };
      await tx.save('note', aNote(visit, { ...sections, status: 'locked' }));
    }
  });
  await a.stop();
  server.recover();

  const restarted = await startPhone(a.device);
  await b.syncNow();
  for (const phone of [restarted, b]) {
    const notes = await phone.store.read(db =>
      db.records('SELECT data FROM notes'),
    );
    expect(notes.filter(note => note.plan === text)).toHaveLength(105);
    expect(JSON.stringify(notes).length).toBeGreaterThan(8 * 1024 * 1024);
  }
});

test('drafts are stored encrypted and read back whole', async () => {
  const draft = { subjective: 'Siân’s heel hurts 🦶' };
  await a.drafts.save('visit', draft);
  const [, stored] = [...a.device.keyValue.values].find(([key]) =>
    key.endsWith('visit'),
  );
  expect(Buffer.from(stored, 'base64').toString()).not.toContain('heel');
  expect(await a.drafts.load('visit')).toEqual(draft);
});

test('a batch that is refused for its size goes in smaller ones', async () => {
  const added = [1, 2, 3, 4, 5].map(() => aPatient());
  await a.store.act(tx => tx.saveAll('patient', added));
  await push(a.store, {
    push: writes =>
      writes.length > 2
        ? Promise.reject(new ApiError({ status: 413 }))
        : a.backend.push(writes),
  });
  await b.syncNow();
  for (const each of added) {
    expect(await get(b, 'patient', each.id)).toMatchObject(each);
  }
});
