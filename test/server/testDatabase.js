import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connect } from '../../server/src/database/connect.js';

const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

/** Runs `work(db)` on a connection of its own. */
export async function withDatabase(url, work) {
  const db = connect(url);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Runs a statement on the test cluster, outside any test's database. */
export const administer = (sql, bindings) =>
  withDatabase(TEST_DATABASE_URL, db => db.raw(sql, bindings));

async function postgresDatabase() {
  const name = `footround_test_${randomBytes(8).toString('hex')}`;
  await administer('CREATE DATABASE ??', [name]);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    remove: () => administer('DROP DATABASE ?? WITH (FORCE)', [name]),
  };
}

async function sqliteDatabase() {
  const folder = await mkdtemp(path.join(tmpdir(), 'footround-'));
  return {
    url: path.join(folder, 'footround.sqlite'),
    remove: () => rm(folder, { recursive: true }),
  };
}

/** An empty database: on the cluster at TEST_DATABASE_URL if set, else SQLite. */
export const createTestDatabase = onPostgres
  ? postgresDatabase
  : sqliteDatabase;
