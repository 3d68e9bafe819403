import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { splitInvoiceNumber } from '@footround/domain/invoices/numbers';
import { busyPractice } from '../../../test/server/busyPractice.js';
import { eventually, openHosting } from '../../../test/server/hosting.js';
import { keyOf, practiceWrite } from '../../../test/server/practiceWrites.js';
import { startRealPhone } from '../../../test/server/realPhone.js';
import { administer, onPostgres } from '../../../test/server/testDatabase.js';
import { anEmail } from '../../../test/server/testServer.js';

const exec = promisify(execFile);

// Each test starts several processes, one after another.
jest.setTimeout(180_000);

let host;
let phones;
beforeEach(async () => {
  host = await openHosting();
  phones = [];
});
afterEach(async () => {
  await Promise.all(phones.map(phone => phone.stop()));
  await host.close();
});

const backupFile = () => path.join(host.folder, 'yesterday');
const run = async (...args) =>
  expect(await host.run(args)).toMatchObject({ status: 0 });

// The steps that docs/hosting.md gives.
const STEPS = {
  sqlite: {
    backUp: () => run('backup', backupFile()),
    restore: () => run('restore', backupFile()),
  },
  postgres: {
    backUp: () =>
      exec('pg_dump', [
        '--format=custom',
        `--file=${backupFile()}`,
        host.database.url,
      ]),
    async restore() {
      const { name, url } = host.database;
      await host.database.remove();
      await administer('CREATE DATABASE ??', [name]);
      await exec('pg_restore', [
        '--single-transaction',
        '--no-owner',
        `--dbname=${url}`,
        backupFile(),
      ]);
      await run('after-restore');
    },
  },
};
const { backUp, restore } = STEPS[onPostgres ? 'postgres' : 'sqlite'];

async function newPhone(email) {
  phones.push(await startRealPhone(host, email));
  return phones.at(-1);
}

async function newPractice(email) {
  const phone = await newPhone(email);
  await phone.save([practiceWrite(phone)]);
  return phone;
}

async function signInAgain(phone) {
  expect((await phone.sync()).session.notice).toMatch(/sign-in has ended/);
  await phone.signIn();
  const { queue, failure } = (await phone.sync()).sync;
  expect(failure).toBeNull();
  expect(Object.values(queue).filter(Boolean)).toEqual([]);
}

async function expectLinksToOpen({ invoice }) {
  const page = await host.http.get(invoice.paymentLinkUrl);
  expect(page.data).toContain(invoice.number);
  expect(page.data).toContain('£35.00');
  expect((await host.http.get(invoice.pdfUrl)).data).toMatch(/^%PDF/);
}

test('after a restore, phones put back the work since, and sent links open', async () => {
  const serving = await host.serve();
  const email = anEmail();
  const phone = await newPractice(email);
  const yesterday = await phone.visit();
  const spare = await newPhone(email);
  await spare.sync();
  await backUp();

  const today = await phone.visit();
  const newcomer = await newPractice(anEmail());
  const newcomersFirst = await newcomer.visit();
  await serving.stop();
  await restore();
  await host.serve();
  await expectLinksToOpen(yesterday);
  expect((await host.http.get(today.invoice.paymentLinkUrl)).status).toBe(404);

  // The spare phone never heard of today's invoice, and is back first.
  await signInAgain(spare);
  const afterwards = await spare.visit();
  expect(splitInvoiceNumber(afterwards.invoice.number).seq).toBeGreaterThan(
    500,
  );
  await signInAgain(phone);
  await signInAgain(newcomer);
  await expectLinksToOpen(today);
  await expectLinksToOpen(newcomersFirst);

  await spare.sync();
  const { records } = await (await host.signIn(email)).pullAll();
  const work = [yesterday, today, afterwards].flatMap(visit => visit.writes);
  expect(records.map(keyOf).sort()).toEqual(
    [practiceWrite(phone), ...work].map(keyOf).sort(),
  );
  for (const record of records) {
    expect(await phone.get(record)).toEqual(record.data);
    expect(await spare.get(record)).toEqual(record.data);
  }
});

test('a backup taken under load holds whole visits only', async () => {
  const serving = await host.serve();
  const user = await host.signIn();
  const practice = busyPractice(() => user);
  const end = new AbortController();
  await Promise.all([
    practice.workUntil(end.signal),
    eventually(() => practice.counts.syncs >= 3)
      .then(backUp)
      .finally(() => end.abort()),
  ]);
  await serving.stop('SIGKILL');
  await restore();
  await host.serve();

  const { records } = await (await host.signIn(user.email)).pullAll();
  const counts = ['patient', 'appointment', 'note', 'invoice', 'payment'].map(
    type => records.filter(record => record.type === type).length,
  );
  expect(counts[0]).toBeGreaterThanOrEqual(3);
  expect(new Set(counts).size).toBe(1);
});

test('after-restore refuses a database that nothing was restored into', async () => {
  expect(await host.run(['after-restore'])).toEqual({
    status: 1,
    output: expect.stringContaining('no Footround database at DATABASE_URL'),
  });
});
