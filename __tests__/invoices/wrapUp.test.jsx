import { dateAt } from '@footround/domain/days';
import { addWeeks } from '@footround/domain/diary/times';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  anAppointment,
  anInvoice,
  aNote,
  aPatient,
  aTreatment,
} from '../../test/builders.js';
import { daysAgo, expectShown } from '../../test/invoiceScreens.js';
import { openVisit } from '../../test/messageSteps.js';
import { fill, press, renderApp, settle } from '../../test/renderApp.jsx';

const START = dateAt(daysAgo(0), '10:00').toISOString();
const BOOK = /^Book \w+ \d+ \w+, /;

/** Locks the note of today's visit, which opens the wrap-up. */
async function lockNote({ patient: fields, treated = true, seed } = {}) {
  const app = await renderApp({
    async seed(tx) {
      const patient = await tx.save(
        'patient',
        aPatient({ consentTreatment: true, ...fields }),
      );
      const { id } = await tx.save('treatment', aTreatment());
      const visit = await tx.save(
        'appointment',
        anAppointment({
          patientId: patient.id,
          start: START,
          status: 'in_progress',
        }),
      );
      await tx.save(
        'note',
        aNote(visit, { treatmentsDone: treated ? [id] : [] }),
      );
      await seed?.(tx, visit);
      return visit;
    },
  });
  await openVisit();
  await press(/^Continue note/);
  await press('Sign & lock');
  await press('Lock note');
  app.booked = async () =>
    (await app.all('appointment')).filter(
      each =>
        each.status === 'booked' && each.patientId === app.seeded.patientId,
    );
  return app;
}

test('offline, three taps take the cash, book the next visit and return to Today', async () => {
  const app = await lockNote();
  await app.setOnline(false);
  await press('Paid £38 cash');
  await press(BOOK);
  await press('Back to Today');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();

  await app.setOnline(true);
  await app.sync();
  expect(app.account.all('invoice')).toMatchObject([
    { number: 'FH-0001', status: 'paid', appointmentId: app.seeded.id },
  ]);
  expect(app.account.all('payment')).toMatchObject([
    { amountMinor: 3800, method: 'cash' },
  ]);
  expect(await app.booked()).toMatchObject([{ start: addWeeks(START, 6) }]);
});

test('a double tap issues and pays once', async () => {
  const app = await lockNote();
  await press('Card machine', 'radio');
  const button = await screen.findByRole('button', {
    name: 'Paid £38 by card machine',
    disabled: false,
  });
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();
  expect(await app.all('invoice')).toHaveLength(1);
  expect(await app.all('payment')).toMatchObject([{ via: 'reader' }]);
  expect(await app.booked()).toEqual([]);
});

test('"Pay later" only issues, and a changed interval is remembered', async () => {
  const app = await lockNote();
  await press('Pay later');
  await press('Increase weeks until the next visit');
  await press(BOOK);
  expect(await app.all('invoice')).toMatchObject([
    { status: 'issued', paidMinor: 0 },
  ]);
  expect(await app.booked()).toMatchObject([{ start: addWeeks(START, 7) }]);
  expect(await app.all('patient')).toMatchObject([{ recallWeeks: 7 }]);
});

test('each step can be skipped, and taken up again', async () => {
  const app = await lockNote();
  await press('Skip invoice');
  await press('Skip booking');
  expectShown('Back to Today');
  expect([await app.all('invoice'), await app.booked()]).toEqual([[], []]);

  await press('Invoice now');
  await press('Other amount');
  await fill('Amount', '20');
  await press('Record £20 cash');
  expectShown('£18.00');
  expect(await app.all('invoice')).toMatchObject([
    { status: 'issued', paidMinor: 2000 },
  ]);
});

test('an active problem is always asked about', async () => {
  const app = await lockNote({
    patient: { footRisk: 'active', recallWeeks: 8 },
  });
  await press('Paid £38 cash');
  expect(screen.queryByRole('button', { name: BOOK })).toBeNull();
  await press('2 weeks', 'radio');
  await press(BOOK);
  expect(await app.booked()).toMatchObject([{ start: addWeeks(START, 2) }]);
});

test('where the usual time is taken, the nearest free one is offered', async () => {
  const app = await lockNote({
    async seed(tx) {
      const { id } = await tx.save(
        'patient',
        aPatient({ firstName: 'Tom', lastName: 'Bevan' }),
      );
      await tx.save(
        'appointment',
        anAppointment({ patientId: id, start: addWeeks(START, 6) }),
      );
    },
  });
  await press('Paid £38 cash');
  expectShown(/nearest free/);
  await press(BOOK);
  expect((await app.booked())[0].start).not.toBe(addWeeks(START, 6));
});

test('an invoice and a visit that exist already are used, not made again', async () => {
  const app = await lockNote({
    async seed(tx, { id, patientId }) {
      await tx.save(
        'invoice',
        anInvoice({ patientId, appointmentId: id, issuedAt: daysAgo(0) }),
      );
      await tx.save(
        'appointment',
        anAppointment({
          patientId,
          start: dateAt(daysAgo(-28), '14:00').toISOString(),
        }),
      );
    },
  });
  await press('Paid £55 cash');
  expectShown('Booked');
  await press('Back to Today');
  expect(await app.all('invoice')).toMatchObject([{ status: 'paid' }]);
  expect(await app.booked()).toHaveLength(1);
});

test('with no treatments, the editor makes the invoice and comes back for the money', async () => {
  const app = await lockNote({ treated: false });
  await press('Create invoice');
  await press('Add a line');
  await press(/Routine foot care/);
  await press('Issue for £38');
  await press('Paid £38 cash');
  expect(await app.all('invoice')).toMatchObject([
    { status: 'paid', appointmentId: app.seeded.id },
  ]);
});

describe('a draft that was saved before the note was locked', () => {
  const TRAVEL_LINE = { description: 'Travel', qty: 1, unitMinor: 500 };

  const lockNoteWithDraft = lines =>
    lockNote({
      seed: (tx, { id, patientId }) =>
        tx.save(
          'invoice',
          anInvoice({
            patientId,
            appointmentId: id,
            status: 'draft',
            discountMinor: 0,
            lines,
          }),
        ),
    });

  test('is filled from the note if it has no lines', async () => {
    const app = await lockNoteWithDraft([]);
    await press('Paid £38 cash');
    expect(await app.all('invoice')).toMatchObject([
      { status: 'paid', totalMinor: 3800 },
    ]);
  });

  test('offers to add the treatments that it omits', async () => {
    const app = await lockNoteWithDraft([TRAVEL_LINE]);
    await press('Add to invoice');
    await press('Paid £43 cash');
    expect(await app.all('invoice')).toMatchObject([
      { lines: [TRAVEL_LINE, { description: 'Routine foot care' }] },
    ]);
  });

  test('does not offer a treatment that it lists at another price', async () => {
    await lockNoteWithDraft([
      { description: 'Routine foot care', qty: 1, unitMinor: 3000 },
    ]);
    expectShown('Paid £30 cash');
    expect(screen.queryByText('Add to invoice')).toBeNull();
  });
});
