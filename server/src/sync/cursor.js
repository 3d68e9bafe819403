import { randomBytes } from 'node:crypto';
import { HttpError } from '../http/HttpError.js';

// "epoch.after", and during a first pull also ".stage.highWater.cutOff".
const CURSOR =
  /^([\da-f]{16})\.(\d{1,15})(?:\.(current|history)\.(\d{1,15})\.(\d{1,15}))?$/;

export const newEpoch = () => randomBytes(8).toString('hex');

export const writeCursor = (epoch, { stage, after, highWater, cutOff }) =>
  stage === 'changes'
    ? `${epoch}.${after}`
    : `${epoch}.${after}.${stage}.${highWater}.${cutOff}`;

export function readCursor(cursor, account) {
  const match = typeof cursor === 'string' && CURSOR.exec(cursor);
  if (!match) {
    throw new HttpError(
      400,
      'invalid',
      'since: Give the cursor from the last pull, or none',
    );
  }
  const [, epoch, after, stage = 'changes', highWater = 0, cutOff = 0] = match;
  if (epoch !== account.epoch || Math.max(after, highWater) > account.counter) {
    throw new HttpError(
      409,
      'server_restored',
      'The server was restored from a backup. Sync again from the start.',
    );
  }
  return {
    stage,
    after: Number(after),
    highWater: Number(highWater),
    cutOff: Number(cutOff),
  };
}
