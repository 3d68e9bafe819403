import { billingPractice } from '../../../test/server/billingScene.js';
import { cardScene } from '../../../test/server/cardScene.js';

const scene = cardScene();

test('a signed webhook records the payment, once however often it comes', async () => {
  const id = await scene.payAtGateway();
  expect(await Promise.all([scene.notify(id), scene.notify(id)])).toEqual([
    200, 200,
  ]);
  expect((await scene.invoice.data()).status).toBe('paid');

  await scene.notify(id);
  await scene.notify(id, 'payment_failed');
  await scene.invoice.comeBack();
  await scene.wait();
  expect(await scene.invoice.payments()).toMatchObject([
    { method: 'card', amountMinor: 5500, providerRef: id },
  ]);
});

test('a wrongly signed or unsigned webhook is refused, and prompts nothing', async () => {
  const id = await scene.payAtGateway();
  const event = scene.merchant.event(id, 'payment_succeeded');
  const { http } = scene.server;
  expect(await scene.notify(id, 'payment_succeeded', { key: 'wrong' })).toBe(
    401,
  );
  expect((await http.post(scene.webhookUrl, event)).status).toBe(401);
  expect((await http.post(scene.webhookUrl)).status).toBe(401);
  expect((await http.post('/card-webhooks/%00', event)).status).toBe(401);
  expect(await scene.invoice.payments()).toEqual([]);
});

test('with no webhook and no return, the poll finds the payment', async () => {
  const id = await scene.payAtGateway();
  await scene.wait();
  expect(await scene.invoice.payments()).toMatchObject([{ providerRef: id }]);
});

test('a webhook that runs ahead of the payment is not believed', async () => {
  const { merchant, invoice, webhookUrl: url } = scene;
  const id = await invoice.startCard();
  const early = merchant.event(id, 'payment_succeeded');
  Object.assign(early.content.object, {
    status: 'succeeded',
    amount_received: 5500,
  });
  expect(await merchant.deliver(early, { url })).toBe(200);
  expect(await invoice.payments()).toEqual([]);

  await merchant.settle(id, 'succeeded');
  await scene.wait();
  expect(await invoice.payments()).toHaveLength(1);
});

test('a webhook that overtakes the answer to its own attempt counts', async () => {
  scene.merchant.webhookUrl = scene.webhookUrl;
  scene.gateway.beforeAnswering = ({ operation, data }) =>
    operation === 'create' &&
    scene.merchant.settle(data.payment_id, 'succeeded');
  await scene.invoice.pressPay();
  expect(await scene.invoice.payments()).toHaveLength(1);
  expect(await scene.server.services.db('cardAttempts').pluck('state')).toEqual(
    ['paid'],
  );
});

test('a webhook that cannot be checked fails, and the poll takes it up', async () => {
  const id = await scene.payAtGateway(scene.invoice, 'failed');
  await scene.notify(id, 'payment_failed');
  await scene.merchant.settle(id, 'succeeded');
  scene.gateway.down = true;
  expect(await scene.notify(id)).toBe(503);
  scene.gateway.down = false;
  await scene.wait();
  expect(await scene.invoice.payments()).toHaveLength(1);
});

test('signed webhooks about anything else are taken and ignored', async () => {
  const about = id => ({ content: { object: { payment_id: id } } });
  for (const event of [
    null,
    [],
    {},
    about(7),
    about('\0'),
    about('p'.repeat(30)),
  ]) {
    expect(await scene.merchant.deliver(event, { url: scene.webhookUrl })).toBe(
      200,
    );
  }
});

test('one practice’s webhook cannot touch another’s attempt', async () => {
  const id = await scene.payAtGateway();
  const other = await (
    await billingPractice(scene.server)
  ).connect(scene.gateway);
  const asked = scene.gateway.calls.length;
  await other.merchant.deliver(scene.merchant.event(id, 'payment_succeeded'), {
    url: other.webhookUrl,
  });
  expect(scene.gateway.calls).toHaveLength(asked);
  expect(await scene.invoice.payments()).toEqual([]);
});
