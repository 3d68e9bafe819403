import { queueLeftoverDrafts } from '../store/notes/draftSession.js';
import { queuedByType } from '../store/practice/queue.js';

async function unsentWork({ store, drafts }) {
  const queued = await store.read(queuedByType, { withRefused: true });
  const { length: count } = await drafts.ids();
  return count ? [...queued, { type: 'noteDraft', count }] : queued;
}

/**
 * Tries to send all that only this phone holds, before it is cleared. Resolves
 * to what is left, autosaved drafts included, as a list of `{ type, count }`.
 */
export async function sendUnsentWork(runtime) {
  const { store, drafts } = runtime;
  // A draft that cannot be queued stays where it is, and is counted below.
  await queueLeftoverDrafts({ store, drafts }).catch(() => {});
  // An empty queue is no proof: only a sync shows that the server was restored,
  // and has lost what it once took. A first download is not worth waiting for.
  const downloaded = store.sync.state().lastSyncedAt;
  if (downloaded || (await unsentWork({ store, drafts })).length) {
    await runtime.syncNow();
  }
  if (runtime.store !== store) {
    throw new Error('That was not done. Sign in, then try again.');
  }
  return unsentWork({ store, drafts });
}
