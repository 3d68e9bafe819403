import {
  mkdtemp,
  readdir,
  readFile,
  rm,
  truncate,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { practiceWrite } from '../../../test/server/practiceWrites.js';
import { withDatabase } from '../../../test/server/testDatabase.js';
import { requiredSettings } from '../../../test/server/testServer.js';
import { startSession } from '../auth/sessions.js';
import { openServices } from '../services.js';
import { readSettings } from '../settings.js';
import { invoiceSequences } from '../sync/afterRestore.js';
import { backup } from './backup.js';
import { restore } from './restore.js';

let folder;
let env;
let copy;

const open = () => openServices(readSettings(env));

async function reachInvoice(nextInvoiceSeq) {
  const services = await open();
  const session = await startSession(services, 'meera@example.com');
  await services.records
    .write(session.practitionerId, account =>
      account.merge([practiceWrite(session, { nextInvoiceSeq })]),
    )
    .finally(services.close);
}

const nextInvoiceIn = async file =>
  [...(await withDatabase(file, invoiceSequences)).values()][0];

async function expectRefusedUntouched(command, words) {
  const files = async () =>
    Promise.all(
      (await readdir(folder)).map(async name => [
        name,
        await readFile(path.join(folder, name), 'base64'),
      ]),
    );
  const before = await files();
  await expect(command()).rejects.toMatchObject({
    name: 'OperatorError',
    message: expect.stringMatching(words),
  });
  expect(await files()).toEqual(before);
}

beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'footround-'));
  copy = path.join(folder, 'Monday’s copy?.sqlite');
  env = {
    ...requiredSettings('http://localhost', 'smtp://localhost'),
    DATABASE_URL: path.join(folder, 'live.sqlite'),
  };
  await reachInvoice(7);
  await backup(env, copy);
});
afterEach(() => rm(folder, { recursive: true }));

test('a restore keeps the database that it replaces, and passes its numbers', async () => {
  await reachInvoice(900);
  const report = await restore(env, copy, { skip: 10 });
  expect(await nextInvoiceIn(env.DATABASE_URL)).toBe(910);
  expect(await nextInvoiceIn(report.match(/database is (.*)\.$/)[1])).toBe(900);
});

test.each([
  ['lost', rm],
  ['overwritten', file => writeFile(file, 'x'.repeat(5000))],
])('a restore replaces a database that was %s', async (_how, ruin) => {
  await ruin(env.DATABASE_URL);
  await restore(env, copy, {});
  expect(await nextInvoiceIn(env.DATABASE_URL)).toBe(507);
});

test.each([
  ['missing', rm, /no file at/],
  ['empty', file => truncate(file), /not a Footround database/],
  ['cut short', file => truncate(file, 50_000), /damaged/],
  ['not a database', file => writeFile(file, 'x'.repeat(5000)), /damaged/],
  [
    'from a newer version',
    file =>
      withDatabase(file, db => db('knex_migrations').insert({ name: '999' })),
    /newer version/,
  ],
])('a backup that is %s is refused', async (_how, spoil, words) => {
  await spoil(copy);
  await expectRefusedUntouched(() => restore(env, copy, {}), words);
});

test('a restore is refused while a server has the database open', async () => {
  const services = await open();
  await expect(restore(env, copy, {}).finally(services.close)).rejects.toThrow(
    'Stop the server first',
  );
  expect(await nextInvoiceIn(env.DATABASE_URL)).toBe(7);
});

test('a backup overwrites nothing, and makes no database of a wrong path', async () => {
  const elsewhere = path.join(folder, 'other.sqlite');
  await expectRefusedUntouched(() => backup(env, copy), /already exists/);
  await expectRefusedUntouched(
    () => backup(env, path.join(folder, 'no/such/folder')),
    /Cannot copy/,
  );
  await expectRefusedUntouched(
    () => backup({ DATABASE_URL: `${elsewhere}.typo` }, elsewhere),
    /no file at/,
  );
});

test('with PostgreSQL, both name the tool to use', async () => {
  const onPostgres = { ...env, DATABASE_URL: 'postgres://localhost/feet' };
  await expect(backup(onPostgres, copy)).rejects.toThrow('pg_dump');
  await expect(restore(onPostgres, copy, {})).rejects.toThrow('after-restore');
});
