import { screen, within } from '@testing-library/react-native';
import { aPayment } from '../../test/builders.js';
import {
  daysAgo,
  expectHeadline,
  expectShown,
  openInvoices,
} from '../../test/invoiceScreens.js';
import { fill, press, settle } from '../../test/renderApp.jsx';

async function seed(tx, invoice) {
  const pay = ({ id }, fields) =>
    tx.save(
      'payment',
      aPayment({ invoiceId: id, at: new Date().toISOString(), ...fields }),
    );
  await pay(await invoice({ issuedAt: daysAgo(17) }));
  await invoice();
  await pay(await invoice(), {
    amountMinor: 5500,
    method: 'transfer',
    via: 'cheque',
  });
  await invoice({ status: 'void', voidReason: 'No charge' });
  await invoice({ status: 'draft', issuedAt: null });
}

const rows = () =>
  screen
    .queryAllByRole('button', { name: /^Siân O.Neill, £/ })
    .map(row => row.props.accessibilityLabel.replace(/^[^£]*/, ''));

test('the tab totals what is owed, and lists each filter and each search', async () => {
  await openInvoices({ seed });
  expectHeadline('Outstanding, £90.00');
  expect(
    within(screen.getByRole('tab', { name: 'Invoices' })).getByText('1'),
  ).toBeOnTheScreen();
  const overdue = '£35.00, Overdue, FH-0001 · 3 days overdue · £20 of £55 paid';
  expect(rows()).toEqual(['£55.00, Issued, FH-0002 · Due in 14 days', overdue]);

  for (const [filter, row] of [
    ['Overdue, 1', overdue],
    ['Paid, 1', 'Paid, FH-0003'],
    ['Void, 1', 'Void, FH-0004'],
    ['Draft, 1', 'Draft, 1 line'],
  ]) {
    await press(filter, 'radio');
    expect(rows()).toEqual([expect.stringContaining(row)]);
  }

  for (const [text, count] of [
    ['fh-0003', 1],
    ['sian', 5],
    ['nobody', 0],
  ]) {
    await fill('Number or name', text);
    await settle();
    expect(rows()).toHaveLength(count);
  }
  expectShown('No invoices found');
});

test('Takings totals by method, and leads from a day to its invoices', async () => {
  await openInvoices({ seed });
  await press('Takings');
  expectHeadline(/^Taken.*, £75.00$/);
  ['Cash', '£20.00', 'Cheque', '£55.00'].forEach(expectShown);
  expect(screen.getByLabelText(/^Bar chart.*£75$/)).toBeOnTheScreen();

  await press('Tax year', 'tab');
  expectHeadline(/^Taken.*, £75.00$/);
  expect(screen.getByRole('button', { name: 'Next tax year' })).toBeDisabled();
  await press('Previous tax year');
  expectShown('Nothing taken');
  await press('Next tax year');

  await press('Day', 'tab');
  await press(/Cheque · FH-0003/);
  expectHeadline('Paid in full, £55.00');
});

test('the profile lists the patient’s invoices, and starts a new one', async () => {
  await openInvoices({ seed });
  await press(/FH-0002/);
  await press('Patient');
  await press('Invoices', 'tab');
  ['Not issued', 'FH-0001', 'FH-0004'].forEach(expectShown);
  await press('New invoice');
  expectShown('Add a line');
});
