import { localDay } from '@footround/domain/days';
import { fireEvent, screen } from '@testing-library/react-native';
import { toDate } from '../../src/utils/dates.js';
import {
  daysAgo,
  expectHeadline,
  expectShown,
  openInvoice,
} from '../../test/invoiceScreens.js';
import { fill, pickDate, press, settle } from '../../test/renderApp.jsx';

const PAID = { payments: [{ amountMinor: 5500 }] };

async function payByCard(app) {
  await app.sync();
  await app.backend.cards.pay(app.account, app.seeded.invoiceId, 5500);
  await app.sync();
}

describe('payments', () => {
  test('a double tap on £20 cash records it once', async () => {
    const app = await openInvoice();
    await press('Record a payment');
    await fill('Amount', '20');
    const button = await screen.findByRole('button', {
      name: 'Record £20 cash',
      disabled: false,
    });
    fireEvent.press(button);
    fireEvent.press(button);
    await settle();
    await app.sync();
    expect(app.account.all('payment')).toMatchObject([{ amountMinor: 2000 }]);
  });

  test('a backdated cheque for too much is owed back until it is given back', async () => {
    const app = await openInvoice();
    await press('Record a payment');
    await fill('Amount', '0');
    await press('Record');
    expectShown('Enter 0.01 or more');
    await fill('Amount', '60');
    await press('Cheque', 'radio');
    await pickDate('Date paid', toDate(daysAgo(3)));
    expectShown(/£5.00 too much/);
    await press('Record £60 by cheque');
    expectHeadline('Owed back, £5.00');
    expect(localDay((await app.all('payment'))[0].at)).toBe(daysAgo(3));

    await press('Give back £5');
    await press('Overpaid', 'radio');
    await press('Refund £5');
    expectHeadline('Paid in full, £55.00');
    expectShown('Cheque refunded');
  });

  test('a mistake needs a reason, and leaves the £55 outstanding', async () => {
    await openInvoice(PAID);
    await press(/^Refund or reverse/);
    await press('Never received', 'radio');
    await press('Reverse £55');
    expectShown('Give a reason');
    await press('Entered by mistake', 'radio');
    await press('Reverse £55');
    expectHeadline('Outstanding, £55.00');
    expectShown('Cash reversed');
    expect(screen.queryByText('Refund or reverse')).toBeNull();
  });

  test('a full refund offers Void', async () => {
    const app = await openInvoice(PAID);
    await press(/^Refund or reverse/);
    await press('Goodwill', 'radio');
    await press('Refund £55');
    await press('Void invoice');
    await press('Void FH-0001');
    await press('Not now');
    expect(await app.invoice()).toMatchObject({
      status: 'void',
      paidMinor: 0,
      voidReason: 'Goodwill',
    });
  });
});

describe('voiding', () => {
  test('asks about the money, and offers a corrected copy', async () => {
    const app = await openInvoice(PAID);
    await press('Void invoice');
    await press('Wrong details', 'radio');
    await press('Void FH-0001');
    expectShown('Say what happened to the money');
    await press('Never received', 'radio');
    await press('Void FH-0001');
    await press('Make a corrected copy');
    await press('Issue for £55');
    expectHeadline('Outstanding, £55.00');
    expectShown(/Corrects FH-0001/);
    expect(await app.invoice()).toMatchObject({ status: 'void', paidMinor: 0 });
  });

  test('moves cash to the corrected copy offline, and the server agrees', async () => {
    const app = await openInvoice(PAID);
    await app.setOnline(false);
    await press('Void invoice');
    await press('Wrong amount', 'radio');
    await press('Move to a corrected copy', 'radio');
    await press('Void FH-0001');
    await fill('Discount', '');
    await press('Issue for £60');
    expectHeadline('Outstanding, £5.00');

    await app.setOnline(true);
    await app.sync();
    expect(app.account.all('invoice')).toMatchObject([
      { number: 'FH-0001', status: 'void', paidMinor: 0 },
      { number: 'FH-0002', status: 'issued', paidMinor: 5500 },
    ]);
  });
});

describe('cards', () => {
  test('a payment shows as it arrives, under the QR code too', async () => {
    const app = await openInvoice();
    await press(/Show QR code/);
    await payByCard(app);
    expectShown('FH-0001 is paid');
    await press('Done');
    expectHeadline('Paid in full, £55.00');
    await press('Open receipt PDF');
    expect(app.device.sharing.opened).toEqual([(await app.invoice()).pdfUrl]);
  });

  test('money that comes after cash is flagged, and refunded through the server', async () => {
    const app = await openInvoice(PAID);
    await payByCard(app);
    expectShown('Arrived after another payment');
    expectShown('Card money to give back');

    await press('Give back £55');
    await press('Paid twice', 'radio');
    await app.setOnline(false);
    expect(screen.getByRole('button', { name: 'Refund £55' })).toBeDisabled();
    await app.setOnline(true);
    app.backend.refuse(/refund/, 422, 'The gateway refused the refund.');
    await press('Refund £55');
    expectShown('The gateway refused the refund.');

    app.backend.recover();
    await press('Refund £55');
    expectHeadline('Paid in full, £55.00');
    expect(screen.queryByText('Card money to give back')).toBeNull();
    expect(app.account.all('payment').at(-1)).toMatchObject({
      method: 'card',
      amountMinor: -5500,
    });
  });

  test('money that comes after a void is owed back', async () => {
    const app = await openInvoice();
    await press('Void invoice');
    await press('No charge', 'radio');
    await press('Void FH-0001');
    await press('Not now');
    await payByCard(app);
    expectHeadline('Owed back, £55.00');
    expectShown('Arrived after the void');
  });
});
