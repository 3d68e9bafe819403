import { screen } from '@testing-library/react-native';
import { voidInvoice } from '../../src/store/invoices/invoiceActions.js';
import {
  anAppointment,
  anInvoice,
  aPayment,
  aWrite,
} from '../../test/builders.js';
import {
  daysAgo,
  expectHeadline,
  expectShown,
  openInvoice,
  openInvoices,
  startNewInvoice,
} from '../../test/invoiceScreens.js';
import { press, signedInRuntime } from '../../test/renderApp.jsx';

async function issueOne() {
  await startNewInvoice();
  await press('Add a line');
  await press(/Routine foot care/);
  await press('Issue for £38');
}

test('offline it is issued with no link or PDF, and gets both on sync', async () => {
  const app = await openInvoices();
  await app.setOnline(false);
  await issueOne();
  expectShown('Waiting for its payment link');
  expect(screen.queryByText(/QR code|PDF/)).toBeNull();

  await app.setOnline(true);
  await app.sync();
  ['Show QR code', 'Open PDF'].forEach(expectShown);
  expect(screen.queryByText(/Waiting for its/)).toBeNull();
});

test('a refused link is shown, keeps the invoice, and can be tried again', async () => {
  const app = await openInvoices();
  app.backend.refuse(/payment-link/);
  await issueOne();
  await app.sync();
  expectShown("Couldn't create payment link");
  expectHeadline('Outstanding, £38.00');

  app.backend.recover();
  await press('Try again');
  expect(await screen.findByText('Show QR code')).toBeOnTheScreen();
});

test('two offline phones after FH-0006, a void and one more make three numbers', async () => {
  const app = await openInvoices({
    seed: (_tx, invoice) => invoice({ number: 'FH-0006' }),
  });
  const other = await signedInRuntime({ backend: app.backend });
  await app.setOnline(false);
  await issueOne();
  const theirs = await other.store.act(tx =>
    tx.save(
      'invoice',
      anInvoice({ patientId: app.seeded.patient.id, issuedAt: daysAgo(0) }),
    ),
  );
  await other.syncNow();
  await other.stop();

  await app.setOnline(true);
  await app.sync();
  expectShown('This invoice is now FH-0008');
  await press('Got it');
  expect(screen.queryByText(/This invoice is now/)).toBeNull();
  expectShown(/First numbered FH-0007/);

  await app.act(voidInvoice, { invoiceId: theirs.id, reason: 'No charge' });
  await press('Back');
  await issueOne();
  await app.sync();
  expect(app.account.all('invoice').map(each => each.number)).toEqual([
    'FH-0006',
    'FH-0007',
    'FH-0008',
    'FH-0009',
  ]);
});

test('a resent cash payment and a card payment delivered twice each count once', async () => {
  const app = await openInvoice({ payments: [{ amountMinor: 2000 }] });
  const [cash] = app.account.all('payment');
  const card = await app.backend.cards.pay(app.account, cash.invoiceId, 1000);
  await app.sync();
  await app.account.push([aWrite('payment', cash), aWrite('payment', card)], {
    fromGateway: true,
  });
  app.account.amend('payment', card.id, {});
  await app.sync();

  expectHeadline('Outstanding, £25.00');
  await press('Back');
  await press('Takings');
  expectHeadline(/^Taken.*, £30.00$/);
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
  expectShown('This visit was invoiced twice');
  await press('Void invoice');
  await press('Invoiced twice', 'radio');
  await press('Move to FH-0001', 'radio');
  await press('Void FH-0002');
  expect(screen.getByRole('heading', { name: 'FH-0001' })).toBeOnTheScreen();
  expectHeadline('Outstanding, £35.00');
  expect(screen.queryByText('This visit was invoiced twice')).toBeNull();
});
