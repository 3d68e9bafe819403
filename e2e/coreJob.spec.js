import { expect, test } from './support/fixtures.js';
import { screenOf } from './support/screen.js';

test.use({ phoneOptions: { account: null } });

const NOTE = {
  Subjective: 'Sore left heel since Sunday.',
  Objective: 'Dry fissure, no bleeding.',
  Assessment: 'Heel fissure.',
  Plan: 'Emollient twice a day.',
};

async function signInAndSetUp(page, mail, email) {
  const { tap, fill, isOn, sees } = screenOf(page);
  await fill({ 'E-mail address': email });
  await tap('Sign in');
  await isOn('Check your e-mail');
  await fill({ 'Sign-in code': await mail.codeFor(email) });
  await fill({ 'Practice name': 'Heel & Toe', 'Your name': 'Meera Shah' });
  await tap('Save and start');
  await sees('No visits today');
}

async function addAndBookPatient(page) {
  const { tap, fill } = screenOf(page);
  await tap(/^Patients/, 'tab');
  await tap('Add patient');
  await fill({
    'First name': 'Siân',
    'Last name': 'O’Neill',
    'Date of birth': '5/7/1948',
    Address: '4 Mill Lane, Ludlow',
    Postcode: 'sy81aa',
  });
  await tap(/^Save/);
  await tap('Book a visit');
  await tap('Book visit');
  await tap('Back');
  await tap(/^Today/, 'tab');
}

async function treatAndInvoice(page) {
  const { tap, fill } = screenOf(page);
  await tap(/^Start visit/);
  await tap('Record consent and start');
  await fill(NOTE);
  await tap(/^Routine foot care/, 'checkbox');
  await tap('Sign & lock');
  await tap('Lock note');
  await tap('Pay later');
  await tap('Open invoice');
}

async function openLinkAndPdf(phone) {
  await screenOf(phone.page).tap(/PDF/);
  const [{ url: pdfUrl }] = await phone.opened();
  const pdf = await phone.page.request.get(pdfUrl);
  expect(String(await pdf.body())).toMatch(/^%PDF-/);

  const payer = await phone.page.context().newPage();
  await payer.goto(pdfUrl.replace('/invoice.pdf', ''));
  await screenOf(payer).sees('Heel & Toe');
  return payer;
}

async function expectTheWholeVisit(page) {
  const { tap, sees } = screenOf(page);
  await sees('Completed');
  await tap(/^Patients/, 'tab');
  await tap(/^Siân O’Neill/);
  await tap('Notes', 'tab');
  await sees(NOTE.Assessment);
  await tap('Invoices', 'tab');
  await sees('FH-0001');
  await sees(/^Paid$/);
}

for (const cut of [false, true]) {
  test(`a newcomer books, treats, invoices and is paid${cut ? ', with the network cut in the middle' : ''}`, async ({
    phone,
    page,
    openPhone,
    stack,
  }) => {
    const { tap, sees } = screenOf(page);
    const email = `newcomer.${cut}@example.com`;
    await signInAndSetUp(page, stack.server.mail, email);

    await phone.setOnline(!cut);
    await addAndBookPatient(page);
    await treatAndInvoice(page);
    if (cut) {
      await sees('Offline – changes saved on phone');
      await phone.setOnline(true);
    }

    await sees('Show QR code');
    const payer = await openLinkAndPdf(phone);
    await screenOf(payer).isOn('Due');
    await page.bringToFront();
    await tap('Record a payment');
    await tap(/^Record £/);
    await sees(/^Paid$/);
    await phone.sync();
    await payer.reload();
    await screenOf(payer).isOn('Paid');

    await phone.reload();
    await expectTheWholeVisit(page);
    const second = await openPhone({ account: { email } });
    await expectTheWholeVisit(second.page);
  });
}
