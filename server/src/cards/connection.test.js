import { billingPractice } from '../../../test/server/billingScene.js';
import { cardScene } from '../../../test/server/cardScene.js';

const scene = cardScene();

const call = async (method, data, { phone } = scene.practice) =>
  (await phone.http.request({ method, url: '/card-gateway', data })).data;

test('the keys are never stored, logged or given back in the clear', async () => {
  const { apiKey, webhookKey } = scene.merchant;
  scene.gateway.down = true;
  await scene.invoice.pressPay();
  const connection = await call('get');
  expect(connection.account).toEqual({
    keyEnding: apiKey.slice(-4),
    profileId: null,
    webhooks: true,
    problem: null,
  });
  const { services, logs } = scene.server;
  const kept = JSON.stringify([
    connection,
    await services.db('cardAccounts'),
    logs,
  ]);
  expect(kept).not.toContain(apiKey);
  expect(kept).not.toContain(webhookKey);
  expect(logs.join()).not.toContain(scene.invoice.url.split('/').pop());
});

test('each practice has its own account', async () => {
  const other = await billingPractice(scene.server);
  expect(await call('delete', undefined, other)).toMatchObject({
    available: true,
    account: null,
  });
  expect((await (await other.issue()).page()).querySelector('form')).toBeNull();
  expect((await scene.invoice.page()).querySelector('form')).not.toBeNull();
});

test('a key that is malformed, refused or cannot be checked is not kept', async () => {
  const before = await call('get');
  expect((await call('put', { apiKey: 'a\r\nb' })).error.message).toMatch(
    /^apiKey:/,
  );
  expect((await call('put', { apiKey: 'wrong' })).error.code).toBe(
    'gateway_key_refused',
  );
  scene.gateway.down = true;
  const { apiKey } = scene.gateway.addMerchant();
  expect((await call('put', { apiKey })).error.code).toBe('gateway_down');
  expect(await call('get')).toEqual(before);
});

test('Settings is told when the gateway turns a payer away, until it works again', async () => {
  const { apiKey } = Object.assign(scene.merchant, { profileId: 'pro_1' });
  expect(await scene.invoice.pressPay()).toContain('card=unavailable');
  expect((await call('get')).account.problem).toBe('gateway_refused');
  await call('put', { apiKey, profileId: 'pro_1' });
  await scene.invoice.startCard();
  expect((await call('get')).account.problem).toBeNull();
});

test.each([
  ['disconnecting', () => call('delete')],
  [
    'changing merchant',
    () => call('put', { apiKey: scene.gateway.addMerchant().apiKey }),
  ],
])(
  '%s first collects what was paid and withdraws open pages',
  async (_, leave) => {
    await scene.payAtGateway();
    await (await scene.practice.issue()).startCard();
    expect((await leave()).error).toBeUndefined();
    expect(scene.statuses()).toEqual(['succeeded', 'cancelled']);
    expect((await scene.invoice.data()).status).toBe('paid');
  },
);

test('a payment that is going through holds off a disconnection, but not a new key', async () => {
  const id = await scene.payAtGateway(scene.invoice, 'processing');
  expect((await call('delete')).error.code).toBe('card_payment_under_way');
  scene.merchant.apiKey = 'renewed';
  expect((await call('put', { apiKey: 'renewed' })).account.keyEnding).toBe(
    'ewed',
  );
  await scene.merchant.settle(id, 'succeeded');
  await scene.wait();
  expect((await scene.invoice.data()).status).toBe('paid');
});

test('a revoked key can be disconnected, and its money comes in on reconnecting', async () => {
  await scene.payAtGateway();
  scene.merchant.apiKey = 'renewed';
  expect((await call('delete')).account).toBeNull();
  await scene.wait();
  await call('put', { apiKey: 'renewed' });
  await scene.wait();
  expect((await scene.invoice.data()).status).toBe('paid');
});
