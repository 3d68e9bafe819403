import { existsSync } from 'node:fs';
import { link, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../OperatorError.js';
import { connect } from './connect.js';
import { refuseNewerDatabase } from './migrate.js';

const SIDE_FILES = ['-wal', '-shm'];

const isDamage = error => /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

export const removeDatabase = file =>
  Promise.all(['', ...SIDE_FILES].map(end => rm(file + end, { force: true })));

/** A consistent copy of a sound Footround database, which may be in use. */
export async function copyDatabase(from, to) {
  if (!existsSync(from)) {
    throw new OperatorError(`There is no file at ${from}.`);
  }
  const unsound = new OperatorError(
    `${from} is damaged, or is not a Footround database.`,
  );
  const db = connect(from);
  try {
    const [check] = await db.raw('PRAGMA integrity_check(1)');
    await refuseNewerDatabase(db, from);
    if (
      check.integrity_check !== 'ok' ||
      !(await db.schema.hasTable('practitioners'))
    ) {
      throw unsound;
    }
    await removeDatabase(to);
    await db.raw('VACUUM INTO ?', [to]);
  } catch (error) {
    if (error instanceof OperatorError) {
      throw error;
    }
    throw isDamage(error)
      ? unsound
      : new OperatorError(`Cannot copy ${from} to ${to} (${error.code}).`);
  } finally {
    await db.destroy();
  }
}

/** Gives a file its name in one step that outlasts a power cut. */
export async function putInPlace(from, to) {
  await rename(from, to);
  const folder = await open(path.dirname(to));
  await folder.sync().finally(() => folder.close());
}

/** Gives a database a second name. With none, a server would start afresh. */
export async function keepAs(file, kept) {
  await link(file, kept);
  for (const end of SIDE_FILES.filter(each => existsSync(file + each))) {
    await rename(file + end, kept + end);
  }
}
