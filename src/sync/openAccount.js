import { openAccountStorage } from '../store/accountStorage.js';
import { recordsChanged } from '../store/state/queryCache.js';
import { practiceRead } from '../store/state/session.js';
import { syncChanged } from '../store/state/sync.js';
import { createScheduler } from './scheduler.js';
import { syncOnce } from './syncOnce.js';

const readPractice = db => db.practice();

/** Opens an account's records, and keeps them in step with Redux and server. */
export async function openAccount({ settings, backend, state, account }) {
  const { dispatch, getState } = state;
  const { store, drafts } = await openAccountStorage(
    settings,
    account.practitionerId,
  );
  let closed = false;
  const report = status => closed || dispatch(syncChanged(status));

  async function mirror(types) {
    if (types.includes('practitioner')) {
      dispatch(practiceRead(await store.read(readPractice)));
    }
    report({ queue: await store.sync.counts() });
  }

  const scheduler = createScheduler({
    run: () => syncOnce(store, backend, report),
    onStatus: report,
    online: getState().sync.online,
    timing: settings.syncTiming,
  });

  const unsubscribe = store.subscribe(({ types, local }) => {
    dispatch(recordsChanged(types));
    mirror(types).catch(error => report({ failure: error.message }));
    if (local) {
      scheduler.soon();
    }
  });

  async function close() {
    closed = true;
    scheduler.stop();
    unsubscribe();
    await store.close();
  }

  try {
    const { ready = false, lastSyncedAt = null } = store.sync.state();
    report({ ready, lastSyncedAt, queue: await store.sync.counts() });
    const practice = await store.read(readPractice);
    return { store, drafts, scheduler, practice, close };
  } catch (error) {
    await close();
    throw error;
  }
}
