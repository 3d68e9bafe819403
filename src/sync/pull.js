import { RECORD_TYPES } from '@footround/domain/records/types';

// A sync that brings nothing is not worth a write to disk each time.
const CLOCK_DRIFT_MS = 2000;
const SYNC_TIME_STALE_MS = 60_000;

function isWorthSaving(next, saved) {
  return (
    next.cursor !== saved.cursor ||
    Math.abs(next.clockOffset - saved.clockOffset) > CLOCK_DRIFT_MS ||
    !(Math.abs(next.lastSyncedAt - saved.lastSyncedAt) < SYNC_TIME_STALE_MS)
  );
}

/** Takes in all that changed on the server. Resolves to whether anything had. */
export async function pull(store, backend, onProgress = () => {}) {
  const { now, state } = store.sync;

  function fetchPage(cursor) {
    const fetching = backend.pull(cursor).then(page => ({
      ...page,
      clockOffset: Date.parse(page.serverTime) - now(),
    }));
    // It is awaited later, unless storing the page before it fails.
    fetching.catch(() => {});
    return fetching;
  }

  let anyNew = false;
  for (let coming = fetchPage(state().cursor); coming;) {
    const { records, cursor, more, clockOffset, ...page } = await coming;
    // The next page travels while this one is stored.
    coming = more ? fetchPage(cursor) : null;

    const ready = Boolean(state().ready || page.ready || !more);
    const lastSyncedAt = more ? (state().lastSyncedAt ?? null) : now();
    const next = { cursor, clockOffset, ready, lastSyncedAt };
    if (records.length || isWorthSaving(next, state())) {
      const known = records.filter(record => RECORD_TYPES[record.type]);
      await store.sync.receivePage(known, next);
    }
    const progress = more ? (page.progress ?? null) : null;
    onProgress({ ready, lastSyncedAt, progress });
    anyNew ||= records.length > 0;
  }
  return anyNew;
}
