import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@footround/domain/days';
import { billingPractice } from '../../../test/server/billingScene.js';
import { cardScene } from '../../../test/server/cardScene.js';

const scene = cardScene();
let payment;

beforeEach(async () => {
  await scene.notify(await scene.payAtGateway());
  [payment] = await scene.invoice.payments();
});

async function refund(body, { id } = payment, { phone } = scene.practice) {
  const { data } = await phone.http.post(`/payments/${id}/refund`, body);
  return data.status ?? data.error.code;
}
const paidMinor = async () => (await scene.invoice.data()).paidMinor;
const refundingMinor = async () => (await scene.invoice.data()).refundingMinor;
const atGateway = () => [...scene.merchant.refunds.values()];

test('a refund goes back through the gateway, as a reversing payment', async () => {
  expect(await refund({ reason: 'Charged twice' })).toBe('succeeded');
  expect(await scene.invoice.data()).toMatchObject({
    status: 'issued',
    paidMinor: 0,
  });
  expect(await scene.invoice.payments()).toContainEqual(
    expect.objectContaining({
      method: 'card',
      amountMinor: -5500,
      reversesId: payment.id,
      reason: 'Charged twice',
      providerRef: atGateway()[0].refund_id,
    }),
  );
  expect(JSON.stringify(scene.gateway.calls)).not.toContain('Charged twice');
});

test('one request refunds once, however often it is sent', async () => {
  const asked = { id: randomUUID(), amountMinor: 5500 };
  const answers = await Promise.all([refund(asked), refund(asked)]);
  expect([...answers, await refund(asked)]).toEqual(Array(3).fill('succeeded'));
  expect(await refund({ ...asked, amountMinor: 500 })).toBe('refund_differs');
  expect(atGateway()).toHaveLength(1);
  expect(await paidMinor()).toBe(0);
});

test('refunds never total more than the payment', async () => {
  const answers = await Promise.all([
    refund({ amountMinor: 3000 }),
    refund({ amountMinor: 3000 }),
  ]);
  expect(answers.sort()).toEqual(['over_reversed', 'succeeded']);
  expect(await paidMinor()).toBe(2500);
});

test('cash, too little and another practice’s payment are refused', async () => {
  const other = await billingPractice(scene.server);
  await other.connect(scene.gateway);
  expect(await refund({}, await scene.invoice.pay())).toBe('not_by_card');
  expect(await refund({ amountMinor: 99 })).toBe('refund_too_small');
  expect(await refund({ amountMinor: -5 })).toBe('invalid');
  expect(await refund({}, payment, other)).toBe('not_found');
  expect(atGateway()).toEqual([]);
});

test('a pending refund is set aside, and recorded when it succeeds', async () => {
  scene.merchant.refundStatus = 'pending';
  expect(await refund({ reason: 'Goodwill' })).toBe('pending');
  expect(await refund()).toBe('over_reversed');
  expect(await paidMinor()).toBe(5500);
  expect(await refundingMinor()).toBe(5500);
  atGateway()[0].status = 'succeeded';
  await scene.wait();
  expect(await refundingMinor()).toBe(0);
  expect(await scene.invoice.payments()).toContainEqual(
    expect.objectContaining({ amountMinor: -5500, reason: 'Goodwill' }),
  );
});

test('a refund that fails at once changes nothing, and can be tried again', async () => {
  scene.merchant.refundStatus = 'failed';
  expect(await refund()).toBe('refund_failed');
  expect(await paidMinor()).toBe(5500);
  expect(await scene.practice.phone.all('conflict')).toEqual([]);
  scene.merchant.refundStatus = 'succeeded';
  expect(await refund()).toBe('succeeded');
});

test('a refund that fails later is put in front of the practitioner, once', async () => {
  scene.merchant.refundStatus = 'review';
  await refund({ amountMinor: 2000 });
  atGateway()[0].status = 'failed';
  await scene.wait();
  await scene.notify(atGateway()[0].refund_id, 'refund_failed');
  expect([await paidMinor(), await refundingMinor()]).toEqual([5500, 0]);
  expect(await scene.practice.phone.all('conflict')).toMatchObject([
    {
      kind: 'refundFailed',
      recordId: scene.invoice.id,
      lost: '{"amountMinor":2000}',
    },
  ]);
});

test('a refund whose answer is lost is found by the poll', async () => {
  scene.loseAnswerTo('refund');
  expect(await refund({ amountMinor: 2000 })).toBe('refund_unconfirmed');
  await scene.wait();
  expect(await paidMinor()).toBe(3500);
});

test('a refund that never reached the gateway is released and reported', async () => {
  scene.loseAnswerTo('refund');
  await refund();
  scene.merchant.refunds.clear();
  await scene.wait(6 * MINUTE_MS);
  expect(await scene.practice.phone.all('conflict')).toHaveLength(1);
  expect(await refund()).toBe('succeeded');
});

test('with the gateway down nothing is set aside', async () => {
  scene.gateway.down = true;
  expect(await refund()).toBe('gateway_down');
  scene.gateway.down = false;
  expect(await refund()).toBe('succeeded');
});

test('a refund made in the gateway’s dashboard comes in by its webhook', async () => {
  const body = { payment_id: payment.providerRef, amount: 1000 };
  const { data } = scene.merchant.api.refund({ body });
  await scene.notify(data.refund_id, 'refund_succeeded');
  expect(await paidMinor()).toBe(4500);
});

test('the account cannot be disconnected while a refund is on its way', async () => {
  scene.merchant.refundStatus = 'pending';
  await refund();
  expect((await scene.practice.phone.http.delete('/card-gateway')).status).toBe(
    409,
  );
});
