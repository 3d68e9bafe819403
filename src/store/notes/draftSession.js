import { blankNote } from '@footround/domain/notes/locking';
import pLimit from 'p-limit';
import { saveDraft } from './actions.js';

const NOTHING = { edits: {}, bases: {} };

// What was typed while `sent` was on its way into the store.
function typedSince(sent, { edits, bases }) {
  const left = Object.entries(edits).filter(
    ([key, value]) => value !== sent.edits[key],
  );
  return left.length
    ? { edits: Object.fromEntries(left), bases: { ...bases, ...sent.edits } }
    : NOTHING;
}

/**
 * A note while it is being written: the stored draft, with this phone's edits
 * over it. It lives outside React, so that a keystroke redraws one field.
 * - `state()` is `{ draft, unqueued, savedAt, failure, closed }`.
 * - `change(draft => fields)` edits it.
 * - `autosave()` keeps the edits in `drafts`, where they outlive the app.
 * - `queue()` moves them on into the store, and so to the server.
 */
export async function openDraftSession({ store, drafts }, visit) {
  const { id } = visit;
  const inTurn = pLimit(1);
  const listeners = new Set();
  const readStored = async () =>
    (await store.read(db => db.get('note', id))) ?? blankNote(visit);

  let autosaved = (await drafts.load(id)) ?? NOTHING;
  let pending = autosaved;
  let stored = await readStored();
  let state = { savedAt: null, failure: null, closed: false };

  function publish(news) {
    const draft = { ...stored, ...pending.edits };
    state = { ...state, ...news, draft, unqueued: pending !== NOTHING };
    listeners.forEach(listener => listener());
  }

  function change(edit) {
    for (const [key, value] of Object.entries(edit(state.draft))) {
      if (value !== state.draft[key]) {
        const base = key in pending.edits ? pending.bases[key] : stored[key];
        pending = {
          edits: { ...pending.edits, [key]: value },
          bases: { ...pending.bases, [key]: base },
        };
      }
    }
    publish();
  }

  async function writeAutosave() {
    const saving = pending;
    if (saving !== autosaved) {
      await (saving === NOTHING ? drafts.remove(id) : drafts.save(id, saving));
      autosaved = saving;
      publish({ savedAt: Date.now(), failure: null });
    }
  }

  async function writeToStore() {
    // Either place keeps the text, so the store gets its turn if this fails.
    await writeAutosave().catch(() => {});
    const sent = pending;
    if (sent !== NOTHING) {
      stored = await store.act(saveDraft, { id, ...sent });
      pending = typedSince(sent, pending);
      publish({ savedAt: Date.now(), failure: null });
      await writeAutosave();
    }
  }

  // Resolves to whether the work succeeded. A failure shows in the state.
  const attempt = work =>
    inTurn(work).then(
      () => true,
      error => {
        publish({ failure: error.message });
        return false;
      },
    );

  async function takeStored() {
    stored = await readStored();
    publish();
  }

  const stopWatching = store.subscribe(({ types }) => {
    if (types.includes('note')) {
      attempt(takeStored);
    }
  });

  publish();
  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    change,
    autosave: () => attempt(writeAutosave),
    queue: () => attempt(writeToStore),
    /** Whether every edit would outlive the app. */
    isKept: () => pending === NOTHING || pending === autosaved,
    close() {
      stopWatching();
      publish({ closed: true });
      return attempt(writeToStore);
    },
  };
}

/** Queues the autosaves that a killed app or an ended sign-in left behind. */
export async function queueLeftoverDrafts({ store, drafts }) {
  async function queueOne(id) {
    const left = await drafts.load(id);
    if (left && (await store.read(db => db.get('appointment', id)))) {
      await store.act(saveDraft, { id, ...left });
    }
    await drafts.remove(id);
  }
  await Promise.all((await drafts.ids()).map(queueOne));
}
