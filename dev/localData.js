import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('../.dev/server', import.meta.url));
const KEPT = path.join(FOLDER, 'kept.json');

/**
 * The local server's files. They last from run to run once `keep` is called,
 * so a first run that is cut short leaves no half of a sample behind.
 */
export async function openLocalData({ fresh }) {
  const isNew = fresh || !existsSync(KEPT);
  if (isNew) {
    await rm(FOLDER, { recursive: true, force: true });
    await mkdir(FOLDER, { recursive: true });
  }
  const kept = isNew
    ? { secretKey: randomBytes(32).toString('hex'), madeAt: Date.now() }
    : JSON.parse(await readFile(KEPT, 'utf8'));

  return {
    ...kept,
    isNew,
    databaseFile: path.join(FOLDER, 'footround.sqlite'),
    logFile: path.join(FOLDER, 'server.log'),
    keep: () => writeFile(KEPT, JSON.stringify(kept), { mode: 0o600 }),
  };
}
