import { screen } from '@testing-library/react-native';
import { aPayment, aTextablePatient } from '../../test/builders.js';
import {
  daysAgo,
  openInvoice,
  openInvoices,
} from '../../test/invoiceScreens.js';
import { press } from '../../test/renderApp.jsx';

const button = name => screen.getByRole('button', { name });

test('an invoice is sent with its link, and its receipt once the payment has synced', async () => {
  const app = await openInvoice({ patient: aTextablePatient() });
  const { id: invoiceId, paymentLinkUrl, pdfUrl } = await app.invoice();
  await press('Send invoice');
  await press('Open in Messages');
  expect(await screen.findByText(/^Opened in Messages, /)).toBeVisible();

  await app.setOnline(false);
  await app.act(tx =>
    tx.save('payment', aPayment({ invoiceId, amountMinor: 5500 })),
  );
  expect(await screen.findByText(/latest payment has synced/)).toBeVisible();
  expect(button('Send receipt')).toBeDisabled();
  await app.setOnline(true);
  await press('Send receipt');
  await press('Open in Messages');

  expect(await app.all('message')).toMatchObject([
    { invoiceId, body: expect.stringContaining(paymentLinkUrl) },
    { invoiceId, template: 'receipt', body: expect.stringContaining(pdfUrl) },
  ]);
  const history = screen.getAllByText(/^(Invoice|Receipt) message$/);
  expect(history.map(row => row.props.children)).toEqual([
    'Invoice message',
    'Receipt message',
  ]);
});

test('an overdue invoice is chased only once consent is recorded', async () => {
  const app = await openInvoices({
    patient: aTextablePatient({ consentMessaging: false }),
    seed: (_tx, invoice) => invoice({ issuedAt: daysAgo(30) }),
  });
  await press(/FH-0001/);
  expect(button('Chase payment')).toBeDisabled();
  expect(button('Send invoice')).toBeDisabled();
  await press('Record consent to messages');
  await press('Record consent');
  await press('Chase payment');
  await press('Open in Messages');

  expect(await app.all('message')).toMatchObject([
    { template: 'overdue', body: expect.stringContaining('£55.00 is still') },
  ]);
});

test('consent withdrawn while the message is open stops it', async () => {
  const app = await openInvoice({ patient: aTextablePatient() });
  await press('Send invoice');
  await screen.findByRole('button', {
    name: 'Open in Messages',
    disabled: false,
  });
  const { id } = app.seeded.patient;
  await app.act(tx => tx.save('patient', { id, consentMessaging: false }));
  expect(button('Open in Messages')).toBeDisabled();
});
