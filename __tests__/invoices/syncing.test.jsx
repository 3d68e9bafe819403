import { screen } from '@testing-library/react-native';
import { voidInvoice } from '../../src/store/invoices/invoiceActions.js';
import { recordPayment } from '../../src/store/invoices/paymentActions.js';
import { anInvoice, aWrite } from '../../test/builders.js';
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

test('the QR code warns while its link still asks for the old balance', async () => {
  const app = await openInvoice();
  const { invoiceId } = app.seeded;
  await app.setOnline(false);
  await app.act(recordPayment, {
    invoiceId,
    tender: 'cash',
    amountMinor: 2000,
  });
  await press(/Show QR code/);
  expectShown(/still asks for the old amount/);

  await app.setOnline(true);
  await app.sync();
  expect(screen.queryByText(/still asks for the old amount/)).toBeNull();
});

test('a card refund shows on its invoice while on its way, and by its amount if it fails', async () => {
  const app = await openInvoice();
  const { invoiceId, patient } = app.seeded;
  await app.backend.cards.pay(app.account, invoiceId, 7500);
  app.account.amend('invoice', invoiceId, { refundingMinor: 2000 });
  await app.sync();
  expectShown('£20.00 is on its way back to the card');
  expect(screen.queryByText(/^Give back/)).toBeNull();

  app.account.amend('invoice', invoiceId, { refundingMinor: 0 });
  await app.account.push([
    aWrite('conflict', {
      id: 'failed',
      kind: 'refundFailed',
      patientId: patient.id,
      recordId: invoiceId,
      lost: '{"amountMinor":2000}',
      at: new Date().toISOString(),
    }),
  ]);
  await app.sync();
  expectShown('Give back £20');
  await press('Review');
  expectShown(/^£20.00 has not gone back/);
});
