import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PLAY = fileURLToPath(new URL('play.js', import.meta.url));

/** Plays schedules in a process of their own. Gives the failure, or null. */
export const playInProcess = (seed, count, nodeOptions = []) =>
  promisify(execFile)(process.execPath, [
    ...nodeOptions,
    PLAY,
    seed,
    count,
  ]).then(
    () => null,
    error => {
      if (!error.stdout) {
        throw error;
      }
      return error.stdout;
    },
  );
