import { readdirSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openDatabase } from '../../server/src/database/openDatabase.js';
import { queueLeftoverDrafts } from '../../src/store/notes/draftSession.js';
import {
  copyOf,
  recordsOnPhone,
  recordsOnServer,
} from '../simulation/copies.js';
import { sqliteDriver } from '../standIns/sqliteDriver.js';
import {
  DATABASES,
  PUBLIC_URL,
  startPhoneIn,
  startServerIn,
} from './installation.js';

const FIXTURES = path.resolve('test/formats');
const FORMATS = readdirSync(FIXTURES).filter(name => /^\d+$/.test(name));
const SCHEMA = 'SELECT name, sql FROM sqlite_master ORDER BY name';

let cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) {
    await cleanUp();
  }
  cleanUps = [];
});

async function emptyFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'footround-format-'));
  cleanUps.push(() => rm(folder, { recursive: true }));
  return folder;
}

async function unpack(format) {
  const read = async name =>
    gunzipSync(await readFile(path.join(FIXTURES, format, `${name}.gz`)));
  const folder = await emptyFolder();
  for (const name of DATABASES) {
    await writeFile(path.join(folder, name), await read(name));
  }
  return { folder, held: JSON.parse(await read('held.json')) };
}

async function open({ folder, held }) {
  const server = await startServerIn(folder);
  cleanUps.push(server.close);
  const phone = await startPhoneIn(folder, server, held);
  cleanUps.push(phone.store.close);
  return { server, phone, held };
}

async function schemasOf({ server, phone }) {
  const tables = [
    ...(await server.services.db.raw(SCHEMA)),
    ...(await phone.store.read(db => db.rows(SCHEMA))),
  ];
  return tables.map(({ sql }) => sql?.replace(/\s+/g, ' '));
}

describe.each(FORMATS)('what was stored in format %s', format => {
  test('opens whole, on the phone and on the server', async () => {
    const { server, phone, held } = await open(await unpack(format));

    expect(await copyOf(phone, recordsOnPhone)).toMatchObject(held.onPhone);
    expect(await copyOf(server, recordsOnServer)).toMatchObject(held.onServer);
  });

  test('still syncs its queue and its draft, on the same sign-in', async () => {
    const { server, phone, held } = await open(await unpack(format));

    await queueLeftoverDrafts(phone);
    await phone.sync();

    const records = server.services.records.read(held.practitionerId);
    const { id } = held.draft;
    expect(await records.get('note', id)).toMatchObject(held.draft);
    expect((await records.get('appointment', id)).status).toBe('in_progress');
  });

  test('still opens the payment links that were sent', async () => {
    const { server, held } = await open(await unpack(format));
    const sent = held.onPhone.invoice.find(invoice => invoice.paymentLinkUrl);

    const page = await server.http.get(
      sent.paymentLinkUrl.replace(PUBLIC_URL, ''),
    );

    expect(page.data).toContain(sent.number);
  });

  test('migrates to the same tables as a new installation has', async () => {
    const migrated = await open(await unpack(format));
    const fresh = await open({
      folder: await emptyFolder(),
      held: { practitionerId: 'new' },
    });

    expect(await schemasOf(migrated)).toEqual(await schemasOf(fresh));
  });
});

test('databases from a newer version are refused untouched', async () => {
  const { folder, held } = await unpack(FORMATS[0]);
  const files = DATABASES.map(name => path.join(folder, name));
  const upgrades = [
    'PRAGMA user_version = 999',
    "INSERT INTO knex_migrations (name, batch) VALUES ('999-later', 2)",
  ];
  for (const [index, upgrade] of upgrades.entries()) {
    const driver = sqliteDriver(files[index]);
    await driver.execute(upgrade, []).finally(driver.close);
  }
  const contents = () =>
    Promise.all(files.map(file => readFile(file, 'base64')));
  const before = await contents();

  await expect(startPhoneIn(folder, {}, held)).rejects.toThrow(
    'newer Footround',
  );
  await expect(openDatabase(files[1])).rejects.toThrow('newer version');

  expect(await contents()).toEqual(before);
});
