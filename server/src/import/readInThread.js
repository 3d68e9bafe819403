import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { RuleError } from '@footround/domain/RuleError';
import pLimit from 'p-limit';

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

const inTurn = pLimit(1);

/** `readPatientFile` as JSON text, off the main thread and one file at a time. */
export const readInThread = (bytes, practice) =>
  inTurn(read, { bytes, practice });
