#!/usr/bin/env node
// Drives the server's adapter against the stand-in gateway, and checks every
// request, answer and webhook against the gateway's own OpenAPI file.
import assert from 'node:assert/strict';
import Ajv from 'ajv';
import { gatewayId, hyperswitch } from '../../server/src/cards/hyperswitch.js';
import { createKeys } from '../../server/src/keys.js';
import { startCardGateway } from '../../test/cardGateway/startCardGateway.js';
import { readShared } from '../../test/sharedCases.js';

// JSON Schema has no `nullable`, and Ajv takes it only beside a `type`.
function withNulls(key, value) {
  if (value?.nullable !== true) {
    return value;
  }
  const { nullable, ...schema } = value;
  return { anyOf: [{ type: 'null' }, schema] };
}

const { paths, components } = JSON.parse(
  readShared('card-gateway-openapi.json'),
  withNulls,
);
// The file gives this a minimum of 100, yet describes it as 0 once captured.
for (const name of ['PaymentsResponse', 'PaymentsCreateResponseOpenApi']) {
  components.schemas[name].properties.amount_capturable.minimum = 0;
}
const ajv = new Ajv({ strict: false, validateFormats: false });
ajv.addSchema({ components }, 'api');

function check(name, { $ref }, value) {
  assert.ok(ajv.validate(`api${$ref}`, value), `${name}: ${ajv.errorsText()}`);
  const { properties } = ajv.getSchema(`api${$ref}`).schema;
  const invented = Object.keys(value).filter(field => !properties[field]);
  assert.deepEqual(invented, [], `${name}: unknown fields ${invented}`);
}

const schemaOf = part => part?.content?.['application/json'].schema;

function checkCall({ method, path, query, body, status, data }) {
  const name = `${method} ${path}`;
  const { parameters = [], requestBody, responses } = paths[path][method];
  for (const given of Object.keys(query)) {
    assert.ok(
      parameters.some(each => each.name === given),
      `${name}: unknown query ${given}`,
    );
  }
  if (requestBody) {
    check(name, schemaOf(requestBody), body);
  }
  assert.ok(responses[status], `${name}: ${status} is not one of its answers`);
  if (schemaOf(responses[status])) {
    const { error, ...described } = data;
    check(`${name} ${status}`, schemaOf(responses[status]), described);
  }
}

const keys = createKeys('the ids need only be well formed');
const id = (prefix, name) => gatewayId(keys, prefix, [name]);
const attempt = name => ({
  id: id('pay', name),
  amountMinor: 5500,
  currency: 'GBP',
  number: 'FH-0001',
  returnUrl: 'https://footround.example/return',
  lastsMs: 900_000,
});
const [paid, declined, dropped] = ['paid', 'declined', 'dropped'].map(attempt);
const refundOf = (payment, amountMinor) => ({
  id: id('ref', payment.id),
  paymentId: payment.id,
  amountMinor,
});

const standIn = await startCardGateway();
const merchant = standIn.addMerchant({ profileId: 'pro_1' });
const gateway = hyperswitch(standIn.url, merchant);
try {
  await gateway.retrieve(paid.id);
  for (const each of [paid, paid, declined, dropped]) {
    await gateway.create(each);
  }
  await merchant.settle(paid.id, 'succeeded');
  await merchant.settle(declined.id, 'failed');
  await gateway.cancel(dropped.id);
  await gateway.cancel(paid.id);
  await gateway.refund(refundOf(paid, 100));
  await assert.rejects(gateway.refund(refundOf(paid, 100)));
  for (const each of [paid, declined, dropped]) {
    await gateway.retrieve(each.id);
    await gateway.retrieveRefund(id('ref', each.id));
  }
} finally {
  await standIn.close();
}

const webhooks = [
  merchant.event(paid.id, 'payment_succeeded'),
  merchant.event(declined.id, 'payment_failed'),
  merchant.event(id('ref', paid.id), 'refund_succeeded'),
];
standIn.calls.forEach(checkCall);
for (const webhook of webhooks) {
  check(
    webhook.event_type,
    { $ref: '#/components/schemas/OutgoingWebhook' },
    webhook,
  );
}
console.log(
  `card-gateway-openapi.json: ${standIn.calls.length} calls and ${webhooks.length} webhooks fit`,
);
