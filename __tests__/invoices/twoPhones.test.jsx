import { act, screen } from '@testing-library/react-native';
import { workingInvoice } from '../../src/store/invoices/details.js';
import { payInFull } from '../../src/store/invoices/invoiceActions.js';
import { recordPayment } from '../../src/store/invoices/paymentActions.js';
import { openConflictCount } from '../../src/store/practice/conflicts.js';
import { aNote, anAppointment, aPayment } from '../../test/builders.js';
import {
  expectHeadline,
  expectShown,
  openInvoice,
  openInvoices,
} from '../../test/invoiceScreens.js';
import { press, signedInRuntime } from '../../test/renderApp.jsx';

/** Does the same on this phone with no signal and on another, then syncs both. */
async function onBothPhones(app, action, argument) {
  const other = await act(() => signedInRuntime({ backend: app.backend }));
  await app.setOnline(false);
  await app.act(action, argument);
  await act(async () => {
    await other.store.act(action, argument);
    await other.syncNow();
    await other.stop();
  });
  await app.setOnline(true);
  await app.sync();
}

const takenMinor = async app =>
  (await app.all('invoice')).reduce((sum, each) => sum + each.paidMinor, 0);

test('a visit wrapped up on two phones is put in front of the user until it is mended', async () => {
  const app = await openInvoices({
    async seed(tx, _invoice, { id: patientId }) {
      const visit = await tx.save('appointment', anAppointment({ patientId }));
      const treatmentsDone = ['Routine foot care'];
      await tx.save('note', aNote(visit, { treatmentsDone }));
      return { appointmentId: visit.id };
    },
  });
  await onBothPhones(app, async tx => {
    const { invoice } = await workingInvoice(tx, app.seeded);
    await payInFull(tx, { invoice, tender: 'cash', amountMinor: 3800 });
  });

  await press('Review');
  expectShown('Invoiced twice');
  await press('Got it');
  await press('Open invoice');
  await press('Void invoice');
  expectShown(/FH-0001 has a payment too/);
  await press('Never received', 'radio');
  await press('Void FH-0002');
  expect(await takenMinor(app)).toBe(3800);
  expect(await app.read(openConflictCount)).toBe(0);
});

test('a payment recorded on two phones is reversed without giving money back', async () => {
  const app = await openInvoice();
  const { invoiceId } = app.seeded;
  await onBothPhones(app, recordPayment, {
    invoiceId,
    tender: 'transfer',
    amountMinor: 5500,
  });
  expect(await app.read(openConflictCount)).toBe(1);

  await press('They paid once');
  await press('Reverse £55');
  expectHeadline('Paid in full, £55.00');
  expect(await app.read(openConflictCount)).toBe(0);
});

test('a visit invoiced on two phones says so, and its money goes to the one kept', async () => {
  await openInvoices({
    async seed(tx, invoice, patient) {
      const { id: appointmentId } = await tx.save(
        'appointment',
        anAppointment({ patientId: patient.id }),
      );
      await invoice({ appointmentId });
      const { id: invoiceId } = await invoice({ appointmentId });
      await tx.save('payment', aPayment({ invoiceId }));
    },
  });
  await press(/FH-0002/);
  expectShown('This was invoiced twice');
  await press('Void invoice');
  await press('Move to FH-0001', 'radio');
  await press('Void FH-0002');
  expect(screen.getByRole('heading', { name: 'FH-0001' })).toBeOnTheScreen();
  expectHeadline('Outstanding, £35.00');
  expect(screen.queryByText('This was invoiced twice')).toBeNull();
});
