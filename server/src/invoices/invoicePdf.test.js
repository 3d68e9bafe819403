import { invoiceStatement } from '@footround/domain/invoices/statement';
import { formatMoney } from '@footround/domain/money';
import fc from 'fast-check';
import { anAppointment } from '../../../test/builders.js';
import { billingPractice } from '../../../test/server/billingScene.js';
import { startPdfReader } from '../../../test/server/pdfReader.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
let reader;
let practice;

beforeAll(async () => {
  server = await startTestServer();
  reader = startPdfReader();
  practice = await billingPractice(server, {
    practice: {
      address: '12 Corve Street',
      phone: '+447700900123',
      vatRegistered: true,
      vatNumber: 'GB123456789',
    },
  });
});
afterAll(() => Promise.all([server.close(), reader.close()]));

const pagesOf = async invoice => reader.pages(await invoice.pdf());
const textOf = async invoice => (await pagesOf(invoice)).join(' ');
const missingFrom = (text, parts) => parts.filter(part => !text.includes(part));

test('£57.48 less £5.75 at 21% VAT is £62.59, with all that an accountant looks for', async () => {
  const invoice = await practice.issue({
    lines: [{ description: 'Home visit', qty: 1, unitMinor: 5748 }],
    discountMinor: 575,
    vatRate: 0.21,
    issuedAt: '2027-06-16',
  });
  expect((await invoice.page()).querySelector('#to-pay').text).toBe('£62.59');
  await invoice.pay({
    method: 'transfer',
    via: 'cheque',
    at: '2027-06-16T23:30:00Z',
  });
  const { number } = await invoice.data();
  expect(
    missingFrom(await textOf(invoice), [
      'Heel & Toe Meera Shah 12 Corve Street 07700 900123 VAT number: GB123456789',
      "Siân O'Neill 4 Mill Lane, Ludlow SY8 1AA",
      `Invoice number ${number} Date of issue 16 June 2027 Due date 30 June 2027`,
      'Subtotal £57.48 Discount -£5.75 Total before VAT £51.73 VAT at 21% £10.86 Total £62.59',
      '17 June 2027 Cheque £20.00 Balance due £42.59',
      `Sort code 00-00-00 Account number 12345678 Reference ${number}`,
      invoice.url,
    ]),
  ).toEqual([]);
});

test('a corrected copy says which visit it is for, and what it replaces', async () => {
  const { id: appointmentId } = await practice.save(
    'appointment',
    anAppointment({
      patientId: practice.patientId,
      start: '2027-06-15T23:30:00Z',
    }),
  );
  const wrong = await practice.issue({ appointmentId });
  await wrong.makeVoid('Wrong amount');
  const copy = await practice.issue({ appointmentId, correctsId: wrong.id });
  const { number } = await wrong.data();
  const facts = new RegExp(
    `Date of visit\\s*16 June 2027\\s*Replaces\\s*${number}`,
  );
  expect(await textOf(copy)).toMatch(facts);
  const page = await copy.page();
  expect(page.text).toMatch(facts);
  expect(page.querySelector('[href="tel:+447700900123"]').text).toBe(
    '07700 900123',
  );
});

test('paid, it is a receipt; void, it says so', async () => {
  const invoice = await practice.issue();
  await invoice.pay({ amountMinor: 5500 });
  expect(await textOf(invoice)).toMatch(/Receipt PAID.*Paid in full/);
  await invoice.makeVoid('Billed the wrong sister');
  const text = await textOf(invoice);
  expect(text).toMatch(/Invoice VOID.*Owed back £55.00/);
  expect(text).not.toMatch(/Sort code|wrong sister/);
});

test('the longest invoice runs over pages, each with its heading and number', async () => {
  const lines = Array.from({ length: 200 }, (_, at) => ({
    description: `Item ${at}`,
    qty: 1,
    unitMinor: 100,
  }));
  const billTo = { name: 'A Payer', address: 'x\n'.repeat(250) };
  const pages = await pagesOf(await practice.issue({ lines, billTo }));
  expect(pages.join(' ').match(/Item \d+/g)).toEqual(
    lines.map(line => line.description),
  );
  expect(
    pages.filter(page => /Item/.test(page) && !/DESCRIPTION/.test(page)),
  ).toEqual([]);
  expect(pages.length).toBeGreaterThan(5);
  pages.forEach((page, at) =>
    expect(page).toContain(`Page ${at + 1} of ${pages.length}`),
  );
});

test.each([
  'Folaṣade Adéyemí',
  'Nguyễn Thị Hường',
  'Łucja Żółć-Dvořák',
  'İpek Çağlayan Ștefănescu',
  'Þórður Ægir Sŵn Ħal Għargħur',
  'Zoe\u0308 Jalapen\u0303o',
  // These letters were parts of accented ones in the PDFs before.
  'Zara Isla Ward-Zygmunt',
])('%s prints whole', async name => {
  const invoice = await practice.issue({ billTo: { name } });
  expect(await textOf(invoice)).toContain(name.normalize());
});

const anyBill = fc.record({
  lines: fc.array(
    fc.record({
      description: fc.constantFrom('Nail care', 'Corn removal', 'Heel balm'),
      qty: fc.integer({ min: 1, max: 99 }),
      unitMinor: fc.integer({ min: 0, max: 20_000 }),
    }),
    { minLength: 1, maxLength: 5 },
  ),
  percentOff: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 100 })),
  vatRate: fc.constantFrom(0, 0.05, 0.135, 0.175, 0.2, 0.21),
  paid: fc.array(
    fc.record({
      percent: fc.constantFrom(10, 33, 100),
      reversed: fc.boolean(),
    }),
    { maxLength: 3 },
  ),
  voided: fc.constantFrom(false, false, false, true),
});

async function enter({ lines, percentOff, vatRate, paid, voided }) {
  const subtotal = lines.reduce(
    (sum, line) => sum + line.qty * line.unitMinor,
    0,
  );
  const discountMinor = Math.floor((subtotal * percentOff) / 100);
  const invoice = await practice.issue({ lines, discountMinor, vatRate });
  const { totalMinor } = await invoice.data();
  let heldMinor = 0;
  for (const { percent, reversed } of paid) {
    const amountMinor = Math.ceil((totalMinor * percent) / 100) || 1;
    const { id } = await invoice.pay({ amountMinor });
    if (reversed) {
      await invoice.pay({ amountMinor: -amountMinor, reversesId: id });
    } else {
      heldMinor += amountMinor;
    }
  }
  if (voided) {
    await invoice.makeVoid('Mistake');
  }
  return {
    invoice,
    heldMinor,
    owedMinor: (voided ? 0 : totalMinor) - heldMinor,
  };
}

test('the statement, the PDF, the page and the server agree on every figure', () =>
  fc.assert(
    fc.asyncProperty(anyBill, async bill => {
      const { invoice, heldMinor, owedMinor } = await enter(bill);
      const stored = await invoice.data();
      const { lines, totals, payments, balance } = invoiceStatement({
        invoice: stored,
        payments: await invoice.payments(),
        practice: {},
        today: stored.issuedAt,
      });
      const total = name =>
        totals.find(({ key }) => key === name)?.amountMinor ?? 0;
      expect(stored).toMatchObject({
        paidMinor: heldMinor,
        vatMinor: total('vat'),
        totalMinor: total('total'),
      });
      expect(balance.amount).toBe(formatMoney(Math.abs(owedMinor), 'GBP'));
      expect(balance.label).toBe(owedMinor < 0 ? 'Owed back' : 'Balance due');

      const figures = [...totals, ...payments, balance];
      const onPage = (await invoice.page()).querySelectorAll('.sums dd');
      expect(onPage.map(each => each.text)).toEqual(
        [...lines, ...figures].map(each => each.amount),
      );
      expect(
        missingFrom(await textOf(invoice), [
          ...lines.map(line => Object.values(line).join(' ')),
          ...figures.map(({ label, amount }) => `${label} ${amount}`),
        ]),
      ).toEqual([]);
    }),
    { seed: 4, numRuns: 40 },
  ));

test('unbroken text prints whole, and a long invoice is drawn only so often', async () => {
  const description = 'W0123456789'.repeat(45);
  const lines = Array(21).fill({ description, qty: 1, unitMinor: 100 });
  const own = await billingPractice(server);
  const [long, usual] = [await own.issue({ lines }), await own.issue()];
  const printed = (await pagesOf(long)).join('').replace(/\s/g, '');
  expect(printed.split(description)).toHaveLength(lines.length + 1);

  await Promise.all(Array.from({ length: 18 }, long.pdf));
  await expect(long.pdf()).rejects.toThrow('answered 429');
  expect((await pagesOf(usual)).join()).toContain('FH-0002');
});
