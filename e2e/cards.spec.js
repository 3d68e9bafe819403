import { billingPractice } from '../test/server/billingScene.js';
import { findAxeViolations } from './support/axe.js';
import { expect } from './support/fixtures.js';
import { screenOf } from './support/screen.js';
import { test } from './support/withGateway.js';

const SMALL_PHONE = { width: 320, height: 568 };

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
  const app = screenOf(phone.page);

  await phone.go('CardPayments');
  await app.tap('Connect account');
  await phone.page.getByLabel('API key').fill('mistyped');
  await phone.page.getByLabel('Webhook key').fill(merchant.webhookKey);
  await app.tap('Check and connect');
  await app.sees('doesn’t accept the API key');
  await phone.page.getByLabel('API key').fill(merchant.apiKey);
  await app.tap('Check and connect');
  await app.sees('Cards are on');
  merchant.webhookUrl = await phone.page
    .getByText('/card-webhooks/')
    .textContent();

  await phone.go('Invoice', { invoiceId: invoice.id });
  await app.tap(/^Show QR code/);

  const payerPage = await browser.newPage({
    viewport: SMALL_PHONE,
    hasTouch: true,
    javaScriptEnabled: false,
  });
  const payer = screenOf(payerPage);
  await payerPage.goto(invoice.url);
  await payer.tap(/^Pay by card/);
  await payer.tap('Decline the card');
  await expect(payer.find('alert')).toContainText('declined');
  await payer.tap(/^Pay by card/);
  await payer.sees('£55.00');
  await payer.tap('Approve the card');
  await payer.sees('Paid in full. Thank you.');
  await payerPage.close();

  await app.sees('FH-0001 is paid');
  await app.tap('Done');
  await app.sees(/^Paid$/);
  expect(await invoice.payments()).toMatchObject([
    { method: 'card', amountMinor: 5500 },
  ]);

  await app.tap(/^Refund to card/);
  await phone.page.getByLabel('Amount').fill('20');
  await phone.page.getByText('Goodwill').click();
  await app.tap(/^Refund £20/);
  await app.sees('£35.00 paid of £55.00');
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
    await screenOf(payer).isOn(name);
    await expect(payer.locator('body')).toHaveCSS('font-size', '20px');
    await expect(payer.locator('html')).toHaveJSProperty(
      'scrollWidth',
      SMALL_PHONE.width,
    );
    expect(await findAxeViolations(payer)).toEqual([]);
  }
  await payer.close();
  expect(requested).toEqual(pages.map(([url]) => url));
});
