import { DAY_MS } from '@footround/domain/days';
import { TYPE_NAMES } from '@footround/domain/records/types';
import { cardScene } from '../../../test/server/cardScene.js';
import { onPostgres } from '../../../test/server/testDatabase.js';
import { startTestServer } from '../../../test/server/testServer.js';
import { prepareRestored } from '../commands/restore.js';
import { tableOf } from '../records/rows.js';

const scene = cardScene();

const TABLES = [
  'accounts',
  ...TYPE_NAMES.map(tableOf),
  'cardAccounts',
  'cardAttempts',
  'cardRefunds',
];

const backUp = () =>
  Promise.all(
    TABLES.map(async table => [table, await scene.server.services.db(table)]),
  );

/** Goes back to a backup. The phone then signs in and uploads what it may. */
async function restore(backup) {
  const { server, practice } = scene;
  const { db } = server.services;
  const { records } = await practice.phone.pullAll();
  for (const table of [...TABLES].reverse()) {
    await db(table).delete();
  }
  for (const [table, rows] of backup) {
    await db.batchInsert(table, rows);
  }
  await prepareRestored(server.services);

  const phone = await server.signIn(practice.phone.email);
  await phone.push(
    records
      .filter(({ data }) => data.method !== 'card')
      .map(record => ({ ...record, base: record.updatedAt })),
  );
  return phone;
}

const moneyOf = async phone =>
  (await phone.all('payment'))
    .map(
      ({ id, invoiceId, amountMinor }) => `${id} ${invoiceId} ${amountMinor}`,
    )
    .sort();

test('card payments and refunds since the backup come back as the same records', async () => {
  const { practice, notify, payAtGateway } = scene;
  const refunded = await practice.issue();
  await notify(await payAtGateway(refunded));
  const backup = await backUp();

  const [{ id }] = await refunded.payments();
  await practice.phone.http.post(`/payments/${id}/refund`, {
    amountMinor: 500,
  });
  await notify(await payAtGateway(scene.invoice, 'failed'));
  await notify(await payAtGateway());
  const later = await practice.issue();
  await notify(await payAtGateway(later));
  await later.makeVoid('Mistake');
  const before = await moneyOf(practice.phone);
  expect(before).toHaveLength(4);

  const phone = await restore(backup);
  scene.gateway.down = true;
  await scene.wait();
  expect(await moneyOf(phone)).toHaveLength(1);
  scene.gateway.down = false;
  await scene.wait();
  expect(await moneyOf(phone)).toEqual(before);
  expect((await later.page()).text).toContain('owes you £55.00');

  await scene.wait(31 * DAY_MS);
  await scene.wait();
  expect(await scene.server.services.db('cardRecoveries')).toEqual([]);
});

test('a payer who is quicker than the recovery is not charged again', async () => {
  const backup = await backUp();
  await scene.notify(await scene.payAtGateway(scene.invoice, 'failed'));
  await scene.notify(await scene.payAtGateway());
  await restore(backup);
  expect(await scene.invoice.pressPay()).toBe(scene.invoice.url);
  expect(scene.statuses()).toEqual(['failed', 'succeeded']);
  expect((await scene.invoice.data()).status).toBe('paid');
});

test('a practice that the backup lacked gets its card money on reconnecting', async () => {
  await scene.notify(await scene.payAtGateway());
  const before = await moneyOf(scene.practice.phone);
  const phone = await restore([]);
  await phone.http.put('/card-gateway', { apiKey: scene.merchant.apiKey });
  await scene.wait();
  expect(await moneyOf(phone)).toEqual(before);
});

test('every way of hearing of a payment at once, on two instances, records it once', async () => {
  const { server, merchant, practice, webhookUrl } = scene;
  // Only PostgreSQL serves a second instance.
  const twin = onPostgres ? await startTestServer(server.settings) : null;
  const instances = [server, twin ?? server];
  const pathOf = url => new URL(url).pathname;
  try {
    for (let round = 1; round <= 5; round++) {
      const invoice = await practice.issue();
      const path = pathOf(invoice.url);
      await Promise.all(instances.map(({ http }) => http.post(`${path}/card`)));
      expect(merchant.payments.size).toBe(round);

      const id = await scene.payAtGateway(invoice);
      instances.forEach(({ clock }) => clock.advance(30_000));
      await Promise.all(
        instances.flatMap(({ url, http, runJobs }) => [
          scene.notify(id, 'payment_succeeded', {
            url: url + pathOf(webhookUrl),
          }),
          http.get(`${path}/return`),
          runJobs(),
        ]),
      );
      expect(await invoice.payments()).toMatchObject([
        { amountMinor: 5500, late: null },
      ]);
    }
    const logs = instances.flatMap(instance => instance.logs);
    expect(logs.filter(line => JSON.parse(line).level > 30)).toEqual([]);
  } finally {
    await twin?.close();
  }
});
