import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { RuleError } from '@footround/domain/RuleError';

const THREAD = new URL('./readingThread.js', import.meta.url);

async function read(workerData) {
  const [{ json, refusal }] = await once(
    new Worker(THREAD, { workerData }),
    'message',
  );
  if (refusal) {
    throw new RuleError(...refusal);
  }
  return json;
}

let lastTurn = Promise.resolve();

/** `readPatientFile` as JSON text, off the main thread and one file at a time. */
export function readInThread(bytes, practice) {
  const turn = lastTurn.then(() => read({ bytes, practice }));
  lastTurn = turn.then(
    () => {},
    () => {},
  );
  return turn;
}
