// Two server processes on one database.
import { setTimeout as sleep } from 'node:timers/promises';
import { startCardGateway } from '../../../test/cardGateway/startCardGateway.js';
import { describePostgres } from '../../../test/server/engines.js';
import { eventually, openHosting } from '../../../test/server/hosting.js';
import { bodyOf, signedInClient } from '../../../test/server/httpClient.js';
import {
  practiceWrite,
  visitWrites,
} from '../../../test/server/practiceWrites.js';
import { withDatabase } from '../../../test/server/testDatabase.js';
import { anEmail } from '../../../test/server/testServer.js';

describePostgres('two instances, started together on an empty database', () => {
  let gateway;
  let host;
  let instances;

  async function startBoth() {
    instances = await Promise.all([host.serve(), host.serve()]);
  }

  async function restartWithJobsDue(meanwhile) {
    await Promise.all(instances.map(instance => instance.stop()));
    await withDatabase(host.database.url, async db => {
      await db('jobLeases').update({ freeAt: 0 });
      await meanwhile(db);
    });
    await startBoth();
  }

  const logs = () => instances.map(instance => instance.output).join('');

  beforeAll(async () => {
    gateway = await startCardGateway();
    host = await openHosting({ env: { CARD_GATEWAY_URL: gateway.url } });
    await startBoth();
  });
  afterAll(() => host.close().finally(gateway.close));

  async function practiceAtBoth() {
    const user = await host.signIn();
    await user.push([practiceWrite(user)]);
    return instances.map(({ http }) => signedInClient(http, user));
  }

  const alternately = (length, pair, call) =>
    Promise.all(Array.from({ length }, (_, at) => call(pair[at % 2])));
  const statuses = answers => answers.map(answer => answer.status).sort();

  test('count an address’s codes together', async () => {
    const email = anEmail();
    const answers = await alternately(8, instances, ({ http }) =>
      http.post('/auth/code', { email }),
    );
    expect(statuses(answers)).toEqual([202, 202, 202, 202, 202, 429, 429, 429]);
  });

  test('take a code once between them', async () => {
    const email = anEmail();
    await host.http.post('/auth/code', { email });
    const answers = await alternately(4, instances, ({ http }) =>
      http.post('/auth/session', { email, code: host.mail.codeFor(email) }),
    );
    expect(statuses(answers)).toEqual([200, 401, 401, 401]);
  });

  test('both honour a sign-out at once', async () => {
    const [first, second] = await practiceAtBoth();
    expect((await second.http.get('/sync')).status).toBe(200);
    await first.http.delete('/auth/session');
    expect((await second.http.get('/sync')).status).toBe(401);
  });

  test('never give two invoices one number, nor take a repeat twice', async () => {
    const pair = await practiceAtBoth();
    await alternately(6, pair, () => {
      const writes = Object.values(visitWrites({ number: 'FH-0001' }));
      return Promise.all(pair.map(user => user.push(writes)));
    });
    const invoices = await pair[0].all('invoice');
    expect(new Set(invoices.map(each => each.number)).size).toBe(6);
    expect(invoices.map(each => each.paidMinor)).toEqual(Array(6).fill(2000));
  });

  test('poll the gateway once for a card payment whose webhook was lost', async () => {
    const [first, second] = await practiceAtBoth();
    const job = visitWrites();
    const merchant = gateway.addMerchant();
    await first.push(Object.values(job));
    bodyOf(await second.http.put('/card-gateway', { apiKey: merchant.apiKey }));
    const link = await first.http.post(
      `/invoices/${job.invoice.id}/payment-link`,
    );
    await host.http.post(`${bodyOf(link).url}/card`);

    await restartWithJobsDue(async db => {
      await merchant.settle([...merchant.payments.keys()][0], 'succeeded');
      await db('cardAttempts').update({ checkAt: 0 });
      gateway.calls.length = 0;
      // Keeps the first poll under way while the other instance looks for work.
      gateway.beforeAnswering = () => sleep(1000);
    });

    const user = signedInClient(host.http, first);
    await eventually(
      async () => (await user.all('invoice'))[0]?.status === 'paid',
    );
    const amounts = (await user.all('payment')).map(each => each.amountMinor);
    expect(amounts.sort()).toEqual([2000, 3500]);
    expect(gateway.calls).toMatchObject([{ operation: 'retrieve' }]);
    expect(logs()).not.toContain('failed');
  });

  test('purge a deleted account once, and no other', async () => {
    const [[leaver], [stayer]] = [
      await practiceAtBoth(),
      await practiceAtBoth(),
    ];
    const asked = bodyOf(await leaver.http.post('/account/deletion'));
    const longAgo = [asked.deletionRequestedAt, '2020-01-01T00:00:00.000Z'];
    await restartWithJobsDue(db =>
      db('practitioners')
        .where({ id: leaver.practitionerId })
        .update({ data: db.raw('replace(data, ?, ?)', longAgo) }),
    );

    await eventually(() => logs().includes('account erased'));
    const left = await withDatabase(host.database.url, db =>
      db('accounts').pluck('id'),
    );
    expect(left).toContain(stayer.practitionerId);
    expect(left).not.toContain(leaver.practitionerId);
    expect(logs().match(/account erased|failed/g)).toHaveLength(1);
  });
});
