import { screen } from '@testing-library/react-native';
import { savePractice } from '../../src/store/practice/practice.js';
import { anInvoice, aPatient } from '../../test/builders.js';
import { fill, press, renderApp } from '../../test/renderApp.jsx';

async function openDetails(options) {
  const app = await renderApp(options);
  await press('Settings');
  await press('Practice details');
  return app;
}

const practiceOf = app => app.read(db => db.practice());

async function issueInvoice(tx) {
  const patient = await tx.save('patient', aPatient());
  return tx.save('invoice', anInvoice({ patientId: patient.id }));
}

test('all that an invoice needs is stored tidy', async () => {
  const app = await openDetails();
  await fill('Practice address', ' 2 Corve Street, Ludlow ');
  await fill('Phone', '+447700900123');
  await fill('Sort code', '204577');
  await fill('Account number', '0123 4567');
  await press('VAT registered', 'switch');
  await fill('VAT number', 'GB123456789');
  await fill('VAT rate', '17.5');
  await press('Save');
  expect(await practiceOf(app)).toMatchObject({
    address: '2 Corve Street, Ludlow',
    phone: '07700 900123',
    email: null,
    bankSortCode: '20-45-77',
    bankAccountNumber: '01234567',
    vatRegistered: true,
    vatNumber: 'GB123456789',
    vatRate: 0.175,
  });

  await press('Practice details');
  expect(screen.getByDisplayValue('17.5')).toBeVisible();
});

test('half a bank account, or VAT with no number, is refused', async () => {
  const app = await openDetails();
  await fill('Sort code', '204577');
  await press('VAT registered', 'switch');
  await press('Save');
  expect(screen.getByText('Enter the account number too')).toBeVisible();
  expect(screen.getByText(/^Enter your VAT number/)).toBeVisible();
  expect(await practiceOf(app)).toMatchObject({
    bankSortCode: null,
    vatRegistered: false,
  });
});

test('a bad VAT rate stops mattering once VAT is switched off', async () => {
  const app = await openDetails({
    practice: { vatRegistered: true, vatNumber: 'GB1' },
  });
  await fill('VAT rate', '120');
  await press('Save');
  expect(screen.getByText(/^Give a rate from 0% to 100%/)).toBeVisible();
  await press('VAT registered', 'switch');
  await press('Save');
  expect(await practiceOf(app)).toMatchObject({
    vatRegistered: false,
    vatRate: 0.2,
  });
});

test('the currency is fixed once an invoice is issued', async () => {
  const app = await openDetails();
  expect(screen.getByRole('button', { name: /^Currency/ })).toBeEnabled();
  await app.act(issueInvoice);
  expect(screen.getByRole('button', { name: /^Currency/ })).toBeDisabled();
});

test('the next invoice number can only rise, and asks first', async () => {
  const app = await openDetails({ practice: { nextInvoiceSeq: 7 } });
  await fill('Next invoice number', '6');
  await press('Save');
  expect(
    screen.getByText('Numbers are never reused. Enter 7 or more'),
  ).toBeVisible();

  await fill('Next invoice number', '412');
  await press('Save');
  expect(screen.getByText('Skip ahead to FH-0412?')).toBeVisible();
  await press('Skip ahead and save');
  expect((await app.act(issueInvoice)).number).toBe('FH-0412');
});

test('saving keeps what changed elsewhere while the form was open', async () => {
  const app = await openDetails();
  await fill('Practice name', 'Sole Mates');
  await app.act(savePractice, { bankAccountName: 'M Shah' });
  await press('Save');
  expect(await practiceOf(app)).toMatchObject({
    practiceName: 'Sole Mates',
    bankAccountName: 'M Shah',
  });
});
