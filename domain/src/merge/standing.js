import { toInstant } from '../days.js';

// A phone's idea of the server's time is off by a slow round trip at most.
const CLOCK_TOLERANCE_MS = 10_000;
const SENDERS_REMEMBERED = 16;
const STAMPS_REMEMBERED = 8;

/** The first stamp at or after `time` that is later than the stored one. */
export const stampAfter = (stored, time) =>
  toInstant(Math.max(time, stored ? Date.parse(stored.updatedAt) + 1 : 0));

/** The stamps that a record has had, for the `meta` of its next version. */
export const pastStamps = stored =>
  stored &&
  [...(stored.meta?.past ?? []), stored.updatedAt].slice(-STAMPS_REMEMBERED);

/**
 * How a write stands to the stored version of its record.
 * - `repeat`: this write, or a later one from its phone, was merged before.
 * - `reupload`: an unedited copy, sent back after the server was restored.
 * - `sawStored`: its phone wrote the stored version, or started from it.
 * - `unaware`: it is no repeat, and its phone never saw the stored version.
 * - `concurrent`: it is unaware, and no reupload of a version already merged.
 * - `newer`: it wins under last write wins.
 * - `meta`: what the record must remember, whether the write wins or not.
 */
export function standingOf(write, stored, context) {
  const device = write.origin?.device ?? context.device;
  // With no origin, a write is known by its stamp as sent.
  const sender = write.origin?.device ?? `${write.deleted}@${write.updatedAt}`;
  const seq = write.origin?.seq ?? 0;
  const { [sender]: seenSeq, ...seenOthers } = stored?.meta?.seen ?? {};

  const repeat = seenSeq >= seq;
  const reupload = write.base === write.updatedAt;
  const wroteStored = (stored?.meta?.device ?? device) === device;
  const sawStored = wroteStored || write.base === stored.updatedAt;
  const unaware = !repeat && !sawStored;
  const inFuture =
    Date.parse(write.updatedAt) > context.now + CLOCK_TOLERANCE_MS;
  const stamp = inFuture ? stampAfter(stored, context.now) : write.updatedAt;
  // An edit that follows the stored version wins whatever its clock said.
  const follows = Boolean(write.origin) && sawStored && !reupload;

  const seen = Object.entries({ ...seenOthers, [sender]: seq });
  return {
    device,
    stamp,
    repeat,
    reupload,
    sawStored,
    unaware,
    concurrent: unaware && !(reupload && stored.meta.past?.includes(stamp)),
    newer: !repeat && (!stored || follows || stamp > stored.updatedAt),
    meta: repeat
      ? stored.meta
      : {
          ...stored?.meta,
          seen: Object.fromEntries(seen.slice(-SENDERS_REMEMBERED)),
        },
  };
}
