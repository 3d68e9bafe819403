import { startCardGateway } from '../test/cardGateway/startCardGateway.js';
import { billingPractice } from '../test/server/billingScene.js';
import { axeViolations } from './support/axe.js';
import { test as base, expect } from './support/fixtures.js';

const SMALL_PHONE = { width: 320, height: 568 };

const test = base.extend({
  gateway: [
    // Playwright needs the pattern, to see that this uses no other fixture.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const gateway = await startCardGateway();
      await provide(gateway);
      await gateway.close();
    },
    { scope: 'worker' },
  ],
  serverSettings: [
    ({ gateway }, provide) => provide({ CARD_GATEWAY_URL: gateway.url }),
    { scope: 'worker' },
  ],
});

const press = (page, name) => page.getByRole('button', { name }).click();
const shown = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('a payer is declined, then pays by card; the app shows Paid and refunds it', async ({
  browser,
  gateway,
  openPhone,
  stack,
}) => {
  const practice = await billingPractice(stack.server);
  const invoice = await practice.issue();
  const merchant = gateway.addMerchant();
  const phone = await openPhone({ account: practice.phone });
  const app = phone.page;

  await phone.go('CardPayments');
  await press(app, 'Connect account');
  await app.getByLabel('API key').fill('mistyped');
  await app.getByLabel('Webhook key').fill(merchant.webhookKey);
  await press(app, 'Check and connect');
  await shown(app, 'doesn’t accept the API key');
  await app.getByLabel('API key').fill(merchant.apiKey);
  await press(app, 'Check and connect');
  await shown(app, 'Cards are on');
  merchant.webhookUrl = await app.getByText('/card-webhooks/').textContent();

  await phone.go('Invoice', { invoiceId: invoice.id });
  await press(app, 'Show QR code');

  const payer = await browser.newPage({
    viewport: SMALL_PHONE,
    javaScriptEnabled: false,
  });
  await payer.goto(invoice.url);
  await press(payer, 'Pay by card');
  await press(payer, 'Decline the card');
  await expect(payer.getByRole('alert')).toContainText('declined');
  await press(payer, 'Pay by card');
  await shown(payer, '£55.00');
  await press(payer, 'Approve the card');
  await shown(payer, 'Paid in full. Thank you.');
  await payer.close();

  await shown(app, 'FH-0001 is paid');
  await press(app, 'Done');
  await shown(app, /^Paid$/);
  expect(await invoice.payments()).toMatchObject([
    { method: 'card', amountMinor: 5500 },
  ]);

  await press(app, 'Refund to card');
  await app.getByLabel('Amount').fill('20');
  await app.getByText('Goodwill').click();
  await press(app, 'Refund £20');
  await shown(app, '£35.00 paid of £55.00');
  expect([...merchant.refunds.values()]).toMatchObject([{ amount: 2000 }]);
});

test('in every state the payer’s page passes axe, fits a small phone and loads nothing', async ({
  browser,
  gateway,
  stack,
}) => {
  const practice = await billingPractice(stack.server, {
    practice: {
      phone: '07700 900123',
      email: 'appointments@heel-and-toe.example',
    },
    patient: { lastName: 'Featherstonehaugh-Cholmondeley-Wróblewska' },
  });
  const { merchant } = await practice.connect(gateway);
  const [due, partPaid, paid, voided, processing] = await Promise.all(
    Array.from({ length: 5 }, () => practice.issue()),
  );
  const overdue = await practice.issue({ issuedAt: '2020-01-06' });
  await partPaid.pay({ amountMinor: 2000 });
  await paid.pay({ amountMinor: 5500 });
  await voided.makeVoid('Mistake');
  await merchant.settle(await processing.startCard(), 'processing');
  await processing.comeBack();

  const pages = [
    [due.url, 'Due'],
    [`${overdue.url}?card=declined`, 'Overdue'],
    [partPaid.url, 'Part paid'],
    [paid.url, 'Paid'],
    [voided.url, 'Void'],
    [processing.url, 'Going through'],
    [due.url.slice(0, -1), 'This link doesn’t open an invoice'],
  ];
  const payer = await browser.newPage({ viewport: SMALL_PHONE });
  const requested = [];
  payer.on('request', request => requested.push(request.url()));
  for (const [url, name] of pages) {
    await payer.goto(url);
    await expect(
      payer.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
    await expect(payer.locator('body')).toHaveCSS('font-size', '20px');
    await expect(payer.locator('html')).toHaveJSProperty(
      'scrollWidth',
      SMALL_PHONE.width,
    );
    expect(await axeViolations(payer)).toEqual([]);
  }
  await payer.close();
  expect(requested).toEqual(pages.map(([url]) => url));
});
