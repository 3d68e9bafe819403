import { screen } from '@testing-library/react-native';
import {
  expectShown,
  openInvoices,
  startNewInvoice,
} from '../../test/invoiceScreens.js';
import { openVisit, seedVisit } from '../../test/messageSteps.js';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

async function startWithLine(price, options) {
  const app = await openInvoices(options);
  await startNewInvoice();
  await press('Add a line');
  await press('Something else');
  await fill('Description, line 1', 'Missed visit');
  await fill('Price, line 1', price);
  return app;
}

test.each([
  ['19.99', 1999],
  ['£19.99', 1999],
  ['1,250', 125000],
])('a price typed as %s is %i', async (typed, unitMinor) => {
  const app = await startWithLine(typed);
  await press(/^Issue for/);
  expect(await app.all('invoice')).toMatchObject([
    { appointmentId: null, lines: [{ unitMinor }] },
  ]);
});

test('£57.48 with 10% off and 21% VAT is £62.59, as a draft and once issued', async () => {
  const app = await startWithLine('57.48', {
    practice: { vatRegistered: true, vatRate: 0.21 },
  });
  await press('Percentage', 'radio');
  await fill('Discount', '10');
  ['-£5.75', '£10.86', '£62.59'].forEach(expectShown);

  await press('Save draft');
  await press('Draft, 1', 'radio');
  await press(/£62.59, Draft/);
  expect(screen.getByLabelText('Discount')).toHaveDisplayValue('10');
  await press('Issue for £62.59');
  await app.sync();
  expect(app.account.all('invoice')).toMatchObject([
    { discountMinor: 575, totalMinor: 6259, status: 'issued' },
  ]);
});

test('£13.00 at 17.5% is £2.28 of VAT, which can be switched off', async () => {
  const app = await startWithLine('13', {
    practice: { vatRegistered: true, vatRate: 0.175 },
  });
  expectShown('£2.28');
  await press('Add VAT at 17.5%', 'switch');
  await press('Issue for £13');
  expect(await app.all('invoice')).toMatchObject([{ vatRate: 0, vatMinor: 0 }]);
});

test('each bad figure is named, what was typed stays, and nothing is saved', async () => {
  const app = await startWithLine('12.345');
  await press(/^Issue/);
  expectShown('Enter an amount such as 38.50');
  expect(screen.getByLabelText('Price, line 1')).toHaveDisplayValue('12.345');

  await fill('Price, line 1', '12');
  await fill('Discount', '12.01');
  await press('Issue');
  expectShown('The discount is more than the subtotal');
  await press('Increase quantity, line 1');
  expect(screen.queryByText(/more than the subtotal/)).toBeNull();

  await press('Percentage', 'radio');
  await fill('Discount', '101');
  await press('Someone else pays', 'switch');
  await press(/^Issue/);
  expectShown('Enter a percentage from 0 to 100');
  expectShown('Enter who pays');

  await press('Remove line 1');
  await press('Issue');
  expectShown('Add a line before issuing');
  expect(await app.all('invoice')).toEqual([]);
});

test('the same treatment twice is one line of two, addressed to the carer', async () => {
  const app = await openInvoices({ patient: { carerName: 'Huw O’Neill' } });
  await startNewInvoice();
  for (let times = 0; times < 2; times++) {
    await press('Add a line');
    await press(/Routine foot care/);
  }
  await press('Someone else pays', 'switch');
  await fill('Payer’s address', '2 Castle Square');
  await press('Issue for £76');
  expectShown('Addressed to Huw O’Neill');
  expect(await app.all('invoice')).toMatchObject([
    {
      lines: [{ qty: 2 }],
      billTo: { name: 'Huw O’Neill', address: '2 Castle Square' },
    },
  ]);
});

test('leaving asks first, and a saved draft can be deleted', async () => {
  const app = await startWithLine('20');
  await press('Back');
  await press('Keep editing');
  await press('Save draft');
  await press('Draft, 1', 'radio');
  await press(/£20.00, Draft/);
  await press('Back');
  await press(/£20.00, Draft/);
  await press('Delete draft');
  await press('Delete');
  expectShown('No drafts');
  expect(await app.all('invoice')).toEqual([]);
});

test('a visit leads back to its draft, and then to the invoice that it became', async () => {
  const app = await renderApp({ seed: seedVisit });
  await openVisit();
  await press(/Create invoice/);
  await press('Add a line');
  await press('Something else');
  await fill('Description, line 1', 'Deposit');
  await fill('Price, line 1', '10');
  await press('Save draft');

  await press(/View invoice/);
  await press('Issue for £10');
  await press('Back');
  await press(/View invoice/);
  expectShown('FH-0001');
  expect(await app.all('invoice')).toMatchObject([
    { appointmentId: app.seeded.visit.id },
  ]);
});
