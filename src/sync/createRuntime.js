import { createBackend } from '../api/backend.js';
import { createTokens } from '../api/tokens.js';
import { eraseAccountStorage } from '../store/accountStorage.js';
import { createState } from '../store/state/createState.js';
import { queryCache } from '../store/state/queryCache.js';
import { signedIn, signedOut, startFailed } from '../store/state/session.js';
import { syncChanged } from '../store/state/sync.js';
import { StorageError, throwStorageError } from '../store/StorageError.js';
import { clearReminders } from '../store/workflow/visitReminders.js';
import { openAccount } from './openAccount.js';

// Unlike the keychain, this goes with the app when it is uninstalled.
const ACCOUNT_KEY = 'account';

const SIGN_IN_ENDED =
  'Your sign-in has ended. Sign in again: your work is safe on this phone.';

/**
 * All of the app that is not a screen: Redux `state`, the `backend`, the
 * `device`, and the signed-in account's `store` and `drafts`.
 */
export function createRuntime(settings) {
  const { device, serverUrl, httpAdapter } = settings;
  let opened = null;
  let stopWatchingSignal = null;
  let signingOut = null;

  const state = createState(() => opened.store);
  const tokens = createTokens(device.secureStorage);
  const backend = createBackend({
    serverUrl,
    httpAdapter,
    tokens,
    onSignedOut: () =>
      leave({
        notice: SIGN_IN_ENDED,
        lastEmail: state.getState().session.account?.email,
      }),
  });

  async function savedAccount() {
    const saved = await device.keyValue
      .get(ACCOUNT_KEY)
      .catch(throwStorageError);
    const account = JSON.parse(saved);
    return account?.serverUrl === serverUrl ? account : null;
  }

  async function closeAccount() {
    const closing = opened;
    opened = null;
    await closing?.close();
  }

  async function leave(details) {
    state.dispatch(signedOut(details));
    await closeAccount();
    state.dispatch(queryCache.util.resetApiState());
    // One that stays names nobody, and the next start tries again.
    await clearReminders(device.reminders).catch(() => {});
  }

  async function resume() {
    const account = await savedAccount();
    const held = await (account ? tokens.load() : tokens.clear()).catch(
      cause => {
        throw new StorageError('keychain', cause);
      },
    );
    if (!held) {
      return leave();
    }
    await closeAccount();
    opened = await openAccount({ settings, backend, state, account });
    state.dispatch(signedIn({ account, practice: opened.practice }));
    opened.scheduler.now();
  }

  /** Opens the last account, or shows Welcome. Call it again to retry. */
  async function start() {
    stopWatchingSignal ??= device.connectivity.subscribe(online => {
      state.dispatch(syncChanged({ online }));
      opened?.scheduler.setOnline(online);
    });
    await resume().catch(({ code, message }) =>
      state.dispatch(startFailed({ code, message })),
    );
  }

  async function signIn(email, code) {
    const session = await backend.createSession(email, code);
    const { practitionerId, needsSetup } = session;
    // Welcome shows before a sign-out has ended, and its end would clear these.
    await signingOut;
    // In this order, no interruption pairs an account with another's tokens.
    await tokens.clear();
    await device.keyValue.set(
      ACCOUNT_KEY,
      JSON.stringify({ serverUrl, practitionerId, email, needsSetup }),
    );
    await tokens.save(session);
    await start();
  }

  /**
   * Ends the sign-in, unless the server has `alreadyEnded` it, and erases this
   * account from the phone, sent or not.
   */
  async function signOut({ notice = null, alreadyEnded = false } = {}) {
    const account = await savedAccount();
    opened?.scheduler.stop();
    if (!alreadyEnded) {
      // With no signal the sign-in lapses on the server by itself.
      await backend.endSession().catch(() => {});
    }
    await leave({ notice });
    await tokens.clear();
    if (account) {
      await eraseAccountStorage(settings, account.practitionerId);
    }
    await device.keyValue.remove(ACCOUNT_KEY);
  }

  return {
    state,
    backend,
    device,
    get store() {
      return opened?.store;
    },
    get drafts() {
      return opened?.drafts;
    },
    start,
    signIn,
    signOut(options) {
      const done = signOut(options);
      signingOut = done.catch(() => {});
      return done;
    },
    syncNow: async () => opened?.scheduler.now(),
    async stop() {
      stopWatchingSignal?.();
      stopWatchingSignal = null;
      await closeAccount();
    },
  };
}
