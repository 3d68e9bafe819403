// A first pull has three stages: what is current, the history up to the
// counter as it stood at the start (the high-water mark), and the changes since.
// Every later pull is that last stage. A record that changes moves past the
// mark, so whatever the first two stages miss, the third brings.
import { DAY_MS, toInstant } from '@footround/domain/days';
import { readCursor, writeCursor } from './cursor.js';
import { outline, wireText } from './stageQueries.js';

const PAGE = { records: 2000, bytes: 2 * 1024 * 1024 };
const STILL_CURRENT_MS = 2 * DAY_MS;
const CURRENT_SHARE = 0.1;

const start = (account, now) => ({
  stage: 'current',
  after: 0,
  highWater: account.counter,
  cutOff: Math.floor(now - STILL_CURRENT_MS),
});

/** The cursor that stands for a pull from the start, in this epoch. */
export const firstCursor = (session, now) =>
  writeCursor(session.epoch, start(session, now));

const nextStage = place =>
  place.stage === 'current'
    ? { ...place, stage: 'history', after: 0 }
    : { stage: 'changes', after: place.highWater };

function progressAt({ stage, after, highWater }) {
  const done = Math.min(after / Math.max(highWater, 1), 1);
  return {
    current: CURRENT_SHARE * done,
    history: CURRENT_SHARE + (1 - CURRENT_SHARE) * done,
    changes: 1,
  }[stage];
}

/** As much of a stage as there is room for, worked out from sizes alone. */
async function planSlice(db, { practitionerId, counter }, place, room) {
  const end = place.stage === 'history' ? place.highWater : counter;
  const whole = { ...place, practitionerId, upTo: end };
  const entries =
    place.after < end ? await outline(db, whole, room.records + 1) : [];

  const left = { ...room };
  const types = new Set();
  for (const { type, seq, bytes } of entries) {
    if (left.records === 0 || left.bytes <= 0) {
      return { range: { ...whole, upTo: seq - 1 }, types, finished: false };
    }
    left.records -= 1;
    left.bytes -= bytes;
    types.add(type);
  }
  return { range: whole, types, left, finished: true };
}

async function readPage(db, account, from, pageSize) {
  const texts = [];
  for (let place = from, room = pageSize; ;) {
    const slice = await planSlice(db, account, place, room);
    // Today can be shown now, so don't hold it back for a page of history.
    if (
      from.stage === 'current' &&
      place.stage === 'history' &&
      !slice.finished
    ) {
      return { texts, place, more: true };
    }
    texts.push(...(await wireText(db, slice.range, slice.types)));
    if (!slice.finished || place.stage === 'changes') {
      const reached = { ...place, after: slice.range.upTo };
      return { texts, place: reached, more: !slice.finished };
    }
    place = nextStage(place);
    room = slice.left;
  }
}

/**
 * The next page after a cursor, as JSON text. `session` is fresh from
 * `authenticate`, whose counter shows with no more reading that nothing is new.
 */
export async function pull({ db, now }, session, since, pageSize = PAGE) {
  const from = since ? readCursor(since, session) : start(session, now());
  const { texts, place, more } = await readPage(db, session, from, pageSize);
  const rest = JSON.stringify({
    cursor: writeCursor(session.epoch, place),
    more,
    ready: place.stage !== 'current',
    progress: progressAt(place),
    serverTime: toInstant(now()),
  });
  return `{"records":[${texts.join(',')}],${rest.slice(1)}`;
}
