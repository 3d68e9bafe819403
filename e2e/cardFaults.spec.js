// Webhook and gateway faults, as seen on the payer's page and in the app.
import { MINUTE_MS } from '@footround/domain/days';
import { billingPractice } from '../test/server/billingScene.js';
import { expect } from './support/fixtures.js';
import { screenOf } from './support/screen.js';
import { test } from './support/withGateway.js';

let practice;
let invoice;
let connection;
let payerPage;
let payer;

test.beforeEach(async ({ browser, gateway, stack }) => {
  practice = await billingPractice(stack.server);
  connection = await practice.connect(gateway);
  invoice = await practice.issue();
  payerPage = await browser.newPage({ hasTouch: true });
  payer = screenOf(payerPage);
  await payerPage.goto(invoice.url);
});

test.afterEach(async ({ gateway }) => {
  gateway.down = false;
  await payerPage.close();
});

/** Opens the gateway's card page, and returns the gateway's payment id. */
async function startCardPayment() {
  await payer.tap(/^Pay by card/);
  await payerPage.waitForURL(/card-page/);
  return payerPage.url().split('/').at(-1);
}

/** Completes a payment with no webhook and no return visit. Returns its id. */
async function payWithoutReturning() {
  const paymentId = await startCardPayment();
  await connection.merchant.settle(paymentId, 'succeeded');
  return paymentId;
}

async function expectUnpaid() {
  await payerPage.goto(invoice.url);
  await payer.isOn('Due');
  expect(await invoice.payments()).toEqual([]);
}

async function expectPaidOnce(openPhone) {
  expect(await invoice.payments()).toMatchObject([
    { method: 'card', amountMinor: 5500 },
  ]);
  await payerPage.goto(invoice.url);
  await payer.sees('Paid in full. Thank you.');
  const phone = await openPhone({ account: practice.phone });
  await phone.go('Invoice', { invoiceId: invoice.id });
  await screenOf(phone.page).sees(/^Paid$/);
}

test('a repeated webhook records one payment', async ({ openPhone }) => {
  const paymentId = await payWithoutReturning();
  await connection.notify(paymentId);
  await connection.notify(paymentId);
  await expectPaidOnce(openPhone);
});

test('an early webhook leaves the invoice unpaid', async () => {
  const paymentId = await startCardPayment();
  expect(await connection.notify(paymentId)).toBe(200);
  await expectUnpaid();
});

test('a wrongly signed webhook leaves the invoice unpaid', async () => {
  const paymentId = await payWithoutReturning();
  const status = await connection.notify(paymentId, 'payment_succeeded', {
    key: 'wrong',
  });
  expect(status).toBe(401);
  await expectUnpaid();
});

test('with no webhook, polling records the payment', async ({
  openPhone,
  stack,
}) => {
  await payWithoutReturning();
  stack.server.clock.advance(2 * MINUTE_MS);
  await stack.server.runJobs();
  await expectPaidOnce(openPhone);
});

test('a payer is told of a gateway outage, and can pay after it', async ({
  gateway,
  openPhone,
}) => {
  gateway.down = true;
  await payer.tap(/^Pay by card/);
  await expect(payer.find('alert')).toContainText('not working just now');

  gateway.down = false;
  await startCardPayment();
  await payer.tap('Approve the card');
  await payer.isOn('Paid');
  await expectPaidOnce(openPhone);
});
