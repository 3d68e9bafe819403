import { screen } from '@testing-library/react-native';
import {
  expectHeadline,
  expectShown,
  openInvoice,
  openInvoices,
  startNewInvoice,
} from '../../test/invoiceScreens.js';
import { fill, press } from '../../test/renderApp.jsx';

test('acceptance check 6: 2 × £30 less £5 is £55.00, with no VAT', async () => {
  const app = await openInvoices({ practice: { vatRegistered: false } });
  await startNewInvoice();
  await press('Add a line');
  await press('Something else');
  await fill('Description, line 1', 'Home visit');
  await fill('Price, line 1', '30');
  await press('Increase quantity, line 1');
  await fill('Discount', '5');

  expectShown('£55.00');
  expectShown('VAT (not registered)');
  expectShown('£0.00');
  expect(screen.queryByRole('switch', { name: /VAT/ })).toBeNull();
  await press('Issue for £55');
  expect(await app.all('invoice')).toMatchObject([
    { totalMinor: 5500, vatMinor: 0, discountMinor: 500 },
  ]);
});

test('acceptance check 7: after FH-0006 comes FH-0007, with a payment link', async () => {
  const app = await openInvoices({
    seed: (_tx, invoice) => invoice({ number: 'FH-0006' }),
  });
  await startNewInvoice();
  await press('Add a line');
  await press(/Routine foot care/);
  await press('Issue for £38');
  await app.sync();

  expect(screen.getByRole('heading', { name: 'FH-0007' })).toBeOnTheScreen();
  const issued = (await app.all('invoice')).find(
    each => each.number === 'FH-0007',
  );
  expect(issued.paymentLinkUrl).toBe(app.account.linkTo(issued.id));
  await press(/Show QR code/);
  expect(
    screen.getByLabelText('QR code of the payment link'),
  ).toBeOnTheScreen();
});

test('acceptance check 8: £20 leaves £35 outstanding, and £35 more makes it paid', async () => {
  const app = await openInvoice();
  await press('Record a payment');
  await fill('Amount', '20');
  await press('Record £20 cash');
  expectHeadline('Outstanding, £35.00');
  expectShown('Issued');

  await press('Record a payment');
  await press('Record £35 cash');
  expectHeadline('Paid in full, £55.00');
  await app.sync();
  expect(app.account.all('invoice')).toMatchObject([
    { status: 'paid', paidMinor: 5500 },
  ]);
});
