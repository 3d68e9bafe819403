// The app's real store, API client and sync, on storage that outlives a kill.
import { setImmediate } from 'node:timers/promises';
import { ApiError } from '../../src/api/ApiError.js';
import { createBackend } from '../../src/api/backend.js';
import { createTokens } from '../../src/api/tokens.js';
import { openStore } from '../../src/store/openStore.js';
import { refusedWrites } from '../../src/store/practice/queue.js';
import { syncOnce } from '../../src/sync/syncOnce.js';
import { memoryStorage } from '../standIns/memoryDevice.js';
import { sqliteDriver } from '../standIns/sqliteDriver.js';
import { createFuse, wasKilled } from './fuse.js';

export async function startSimulatedPhone(name, { server, network, clock }) {
  const database = sqliteDriver();
  const keychain = memoryStorage();
  const { practitionerId } = await server.signIn();
  let clockError = 0;
  let idsMade = 0;
  let app;

  // Each launch has its own fuse, so that a killed app stays dead.
  async function launch() {
    const fuse = createFuse();
    const mortal =
      (call, writes = () => true) =>
      async (...args) => {
        if (fuse.blown || writes(...args)) {
          fuse.burn();
        }
        return call(...args);
      };
    // As SQLite does on opening a file whose last transaction never ended.
    await database.execute('ROLLBACK', []).catch(() => {});

    const line = network.openLine();
    const tokens = createTokens({ ...keychain, set: mortal(keychain.set) });
    await tokens.load();
    const backend = createBackend({
      httpAdapter: mortal(line.httpAdapter, () => false),
      tokens,
      onSignedOut: () => {},
    });
    const store = await openStore({
      driver: {
        execute: mortal(database.execute, sql => !/^\s*SELECT/.test(sql)),
      },
      practitionerId,
      now: () => clock.now() + clockError,
      newId: () => `${String((idsMade += 1)).padStart(4, '0')}-${name}`,
    });
    app = { fuse, line, tokens, backend, store, syncing: null };
  }

  async function unlessKilled(work) {
    try {
      return await work();
    } catch (error) {
      if (!wasKilled(error)) {
        throw error;
      }
      return undefined;
    } finally {
      if (app.fuse.blown) {
        await launch();
      }
    }
  }

  async function syncToTheEnd(running) {
    running.wentWell = false;
    try {
      if (!running.tokens.current()) {
        await running.tokens.save(await server.signIn());
      }
      await syncOnce(running.store, running.backend);
      running.wentWell = true;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
    } finally {
      running.syncing = null;
    }
  }

  /** Starts or resumes a sync. Resolves when it ends or waits on a late reply. */
  const sync = (fates = []) =>
    unlessKilled(async () => {
      const { line } = app;
      line.fates = [...fates];
      const held = new Promise(resolve => {
        line.onHold = resolve;
      });
      line.heldReplies.splice(0).forEach(release => release());
      app.syncing ??= syncToTheEnd(app);
      // A page may still be being stored when the reply after it is held.
      await Promise.race([app.syncing, held.then(() => setImmediate())]);
    });

  await launch();
  return {
    name,
    get store() {
      return app.store;
    },
    get lastSyncWentWell() {
      return app.wentWell;
    },
    sync,
    /** Resolves to the action's result, or to undefined if the app was killed. */
    act: (action, argument) =>
      unlessKilled(() => app.store.act(action, argument)),
    /** Discards the first refused write, if there is one, and resolves to it. */
    discardRefusedWrite: () =>
      unlessKilled(async () => {
        const [write] = await app.store.read(refusedWrites, 1);
        if (write) {
          await app.store.sync.discard(write);
        }
        return write;
      }),
    killAfter: writes => app.fuse.set(writes),
    setClockError(ms) {
      clockError = ms;
    },
    close: database.close,
  };
}
