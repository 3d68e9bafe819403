import fc from 'fast-check';
import {
  anAppointment,
  anInvoice,
  aNote,
  aPatient,
  aPayment,
  aWrite,
} from '../../../test/builders.js';
import { at, mergeScene } from '../../../test/mergeScene.js';

let scene;
beforeEach(async () => {
  scene = await mergeScene();
});
const stored = () => scene.data('patient', scene.patient.id);

describe('last write wins', () => {
  test('the later stamp wins in either order, and the loser is told', async () => {
    const { a, b, patient } = scene;
    await a.save('patient', { ...patient, gpName: 'Dr Late' }, 9);
    const result = await b.save(
      'patient',
      { ...patient, gpName: 'Dr Early' },
      5,
    );
    expect(result.status).toBe('superseded');
    expect(result.record.data.gpName).toBe('Dr Late');
  });

  test('a write that is stored as sent brings no copy back', async () => {
    const result = await scene.a.save('patient', aPatient(), 1);
    expect(result).toEqual({
      type: 'patient',
      id: result.id,
      status: 'applied',
    });
  });

  test('an omitted field is kept and a null one is cleared', async () => {
    const { a, patient } = scene;
    await a.save('patient', { ...patient, gpName: 'Dr Rao', phone: '1' }, 1);
    await a.save('patient', { id: patient.id, phone: null }, 2);
    expect(stored()).toMatchObject({ gpName: 'Dr Rao', phone: null });
  });

  test('a future stamp is clamped, and does not win afresh when resent', async () => {
    const { send, patient } = scene;
    const ahead = aWrite(
      'patient',
      { ...patient, gpName: 'Dr Fast' },
      { updatedAt: at(9999) },
    );
    const [first] = await send([ahead]);
    expect(first.record.updatedAt).toBe(at(60));

    const later = { now: Date.parse(at(70)) };
    await send(
      [
        aWrite(
          'patient',
          { ...patient, gpName: 'Dr Right' },
          { updatedAt: at(65) },
        ),
      ],
      later,
    );
    const [resent] = await send([ahead], later);
    expect(resent.status).toBe('superseded');
    expect(stored().gpName).toBe('Dr Right');
  });

  test('a late write from the same phone changes nothing, whatever its clock said', async () => {
    const { a, send, patient } = scene;
    const late = a.write('patient', { ...patient, gpName: 'Dr Old' }, 50);
    await a.save('patient', { ...patient, gpName: 'Dr New' }, 5);
    await send([late]);
    expect(stored().gpName).toBe('Dr New');
  });
});

describe('a bad write', () => {
  test.each([
    [{ postcode: 'nowhere' }, /^postcode: /],
    [{ firstName: ' ' }, /^firstName: /],
    [{ lastName: 'x'.repeat(61) }, /^lastName: .*60/],
    [{ email: 'sian@' }, /^email: /],
    [{ dob: '2027-03-01' }, /^dob: .*past/],
    [{ dob: '1907-02-28' }, /^dob: .*120/],
    [{ dob: '1991-02-31' }, /^dob: /],
  ])('%j is rejected alone', async (fields, reason) => {
    const { a, send } = scene;
    const results = await send([
      a.write('patient', aPatient(fields), 1),
      a.write('patient', aPatient(), 1),
    ]);
    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'applied',
    ]);
    expect(results[0].reason).toMatch(reason);
  });

  test('no value in any field makes the merge throw', async () => {
    const { a, send, patient, visit, practice } = scene;
    const invoice = anInvoice({ patientId: patient.id });
    const samples = [
      ['practitioner', practice],
      ['patient', patient],
      ['appointment', visit],
      ['note', aNote(visit, { footFindings: {}, addenda: [] })],
      ['invoice', { ...invoice, number: 'A1', vatRate: 0, totalMinor: 5500 }],
      ['payment', aPayment({ invoiceId: invoice.id, reversesId: null })],
    ];
    const spoil = (object, pick, value) => {
      const keys = Object.keys(object);
      return { ...object, [keys[pick % keys.length]]: value };
    };
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...samples),
        fc.nat(),
        fc.jsonValue(),
        async ([type, data], pick, value) => {
          const results = await send([
            a.write(type, data, 1, { data: spoil(data, pick, value) }),
            spoil(a.write(type, data, 1), pick, value),
            value,
          ]);
          expect(results[2].status).toBe('rejected');
        },
      ),
      { seed: 7, numRuns: 400 },
    );
  });
});

test('order within a batch does not matter', async () => {
  const patient = aPatient();
  const visit = anAppointment({ patientId: patient.id });
  const invoice = anInvoice({ patientId: patient.id, appointmentId: visit.id });
  const paid = aPayment({ invoiceId: invoice.id, amountMinor: 6000 });
  const writes = [
    ['patient', patient],
    ['appointment', visit],
    ['note', aNote(visit, { status: 'locked' })],
    ['invoice', invoice],
    ['payment', paid],
    [
      'payment',
      aPayment({
        invoiceId: invoice.id,
        amountMinor: -500,
        reversesId: paid.id,
      }),
    ],
  ].map(([type, data]) => aWrite(type, data, { updatedAt: at(1) }));

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(writes, { minLength: 6 }),
      async batch => {
        const { send, data } = await mergeScene();
        const results = await send(batch);
        expect(results.map(({ id, status }) => [id, status])).toEqual(
          batch.map(({ id }) => [id, 'applied']),
        );
        expect(data('invoice', invoice.id)).toMatchObject({
          status: 'paid',
          paidMinor: 5500,
        });
        expect(data('appointment', visit.id)).toMatchObject({
          status: 'completed',
          noteId: visit.id,
          invoiceId: invoice.id,
        });
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});

describe('patients', () => {
  test('a conflict that drops an alert or changes a consent is recorded', async () => {
    const { a, b, patient, conflicts } = scene;
    const allergy = {
      alerts: ['allergies'],
      alertDetails: { allergies: 'Latex' },
    };
    await a.save('patient', { ...patient, ...allergy }, 5, { base: at(0) });
    await b.save(
      'patient',
      { ...patient, alerts: [], consentMessaging: true },
      6,
      { base: at(0) },
    );
    expect(conflicts()).toMatchObject([
      { kind: 'alerts', lost: allergy },
      { kind: 'consent', lost: { consentMessaging: false } },
    ]);
  });

  test('removing an alert that the phone had seen is no conflict', async () => {
    const { a, b, patient, conflicts } = scene;
    await a.save('patient', { ...patient, alerts: ['diabetes'] }, 5);
    await b.save('patient', { ...patient, alerts: [] }, 6, { base: at(5) });
    expect(conflicts()).toEqual([]);
  });

  test('deleting waits for unpaid invoices, then cancels future visits', async () => {
    const { a, send, data, patient, visit } = scene;
    const invoice = anInvoice({ patientId: patient.id });
    const deleted = { ...patient, archived: true };
    await a.save('invoice', invoice, 1);
    expect(await a.save('patient', deleted, 2)).toMatchObject({
      status: 'rejected',
      reason: expect.stringMatching(/unpaid invoice/),
    });

    await send([
      a.write('patient', deleted, 3),
      a.write(
        'payment',
        aPayment({ invoiceId: invoice.id, amountMinor: 5500 }),
        3,
      ),
    ]);
    expect(stored().archived).toBe(true);
    expect(data('appointment', visit.id).status).toBe('cancelled');
  });

  test('a new note from another phone brings a deleted patient back', async () => {
    const { a, b, patient, visit } = scene;
    await a.save('patient', { ...patient, archived: true }, 9);
    await b.save('note', aNote(visit), 5);
    expect(stored()).toMatchObject({ archived: false, archivedAt: null });
  });
});
