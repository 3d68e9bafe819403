import { randomUUID } from 'node:crypto';
import { anInvoice } from '../../../test/builders.js';
import { billingPractice } from '../../../test/server/billingScene.js';
import { startTestServer } from '../../../test/server/testServer.js';

let server;
let practice;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  practice = await billingPractice(server);
});
afterAll(() => server.close());

const askForLink = (id, { phone } = practice) =>
  phone.http.post(`/invoices/${id}/payment-link`);
const chipOf = async invoice =>
  (await invoice.page()).querySelector('.chip').text;

test('the link is the same each time, and reaches the other phones', async () => {
  const { id, url } = await practice.issue();
  expect((await askForLink(id)).data).toEqual({ url });
  expect(url).not.toContain(id);
  expect(await practice.phone.all('invoice')).toMatchObject([
    { paymentLinkUrl: url, pdfUrl: `${url}/invoice.pdf` },
  ]);
});

test('a draft, a void invoice and another practice’s get no link', async () => {
  const { patientId } = practice;
  const draft = await practice.save(
    'invoice',
    anInvoice({ patientId, status: 'draft' }),
  );
  const voided = await practice.issue();
  await voided.makeVoid('Wrong price');
  const { id } = await practice.issue();

  expect((await askForLink(draft.id)).status).toBe(409);
  expect((await askForLink(voided.id)).status).toBe(409);
  expect((await askForLink(randomUUID())).status).toBe(404);
  expect((await askForLink(id, await billingPractice(server))).status).toBe(
    404,
  );
});

test('the page follows the invoice from due to part paid, paid and void', async () => {
  const invoice = await practice.issue();
  expect(await chipOf(invoice)).toBe('Due');
  await invoice.pay({ amountMinor: 2000 });
  expect(await chipOf(invoice)).toBe('Part paid');
  expect((await invoice.page()).querySelector('#to-pay').text).toBe('£35.00');
  await invoice.pay({ amountMinor: 3500 });
  expect(await chipOf(invoice)).toBe('Paid');
  expect((await invoice.page()).text).not.toContain('Sort code');
  await invoice.makeVoid('Billed the wrong sister');
  expect(await chipOf(invoice)).toBe('Void');
  const { text } = await invoice.page();
  expect(text).toContain('owes you £55.00');
  expect(text).not.toContain('wrong sister');
});

test('with no gateway the page offers a transfer and never a card', async () => {
  const invoice = await practice.issue();
  const page = await invoice.page();
  expect(page.querySelector('form')).toBeNull();
  expect(page.text).not.toMatch(/card/i);
  expect(page.querySelectorAll('.bank dd').map(each => each.text)).toEqual([
    'M Shah',
    '00-00-00',
    '12345678',
    'FH-0001',
  ]);
  expect(await invoice.pressPay()).toBe(`${invoice.url}?card=unavailable`);
  const { http } = practice.phone;
  expect((await http.get('/card-gateway')).data.available).toBe(false);
  expect((await http.put('/card-gateway', { apiKey: 'key' })).status).toBe(409);
});

test('names and lines stay text, and the clinical record stays out', async () => {
  const { issue } = await billingPractice(server, {
    practice: {
      practiceName: '<script>alert(1)</script>',
      phone: '"><img src=x>',
    },
    patient: { alerts: ['diabetes'], accessNotes: 'Key safe 4821' },
  });
  const description = '<a href="/x">{{style}}</a>';
  const invoice = await issue({
    lines: [{ description, qty: 1, unitMinor: 900 }],
  });
  const { data: html } = await server.http.get(`${invoice.url}?card=<b>`);
  expect(html).not.toMatch(
    /<script|<img|<b>|href="\/x"|diabetes|Key safe|1948/i,
  );
  expect((await invoice.page()).querySelector('#lines dt').text).toBe(
    description,
  );
});

test('neither the page nor the PDF is indexed, cached or named to another site', async () => {
  const { url } = await practice.issue();
  for (const address of [url, `${url}/invoice.pdf`]) {
    const { status, headers } = await server.http.get(address);
    expect(status).toBe(200);
    expect({ ...headers }).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  }
  const { headers } = await server.http.get(url);
  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

test.each(['', 'cut-short', '%00', '%E0', 'cut-short/invoice.pdf', 'a/b/c'])(
  'the broken link /pay/%s gets a page that says so',
  async rest => {
    const { status, data } = await server.http.get(`/pay/${rest}`);
    expect([400, 404]).toContain(status);
    expect(data).toContain('This link doesn’t open an invoice');
  },
);

test('links stop opening once the account’s deletion is requested', async () => {
  const { url } = await practice.issue();
  const id = practice.practitionerId;
  const setRequested = deletionRequestedAt =>
    server.services.records.write(id, account =>
      account.amend('practitioner', id, { deletionRequestedAt }),
    );

  await setRequested(new Date().toISOString());
  for (const rest of ['', '/invoice.pdf', '/return']) {
    expect((await server.http.get(url + rest)).status).toBe(404);
  }
  expect((await server.http.post(`${url}/card`)).status).toBe(404);
  await setRequested(null);
  expect((await server.http.get(url)).status).toBe(200);
});

test('an invoice turns overdue at midnight in the practice’s time zone', async () => {
  const invoice = await practice.issue({ issuedAt: '2027-06-16' });
  server.clock.set('2027-06-30T22:30:00Z');
  expect(await chipOf(invoice)).toBe('Due');
  server.clock.set('2027-06-30T23:30:00Z');
  expect(await chipOf(invoice)).toBe('Overdue');
});
