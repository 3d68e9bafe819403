import { v7 as uuid } from 'uuid';
import { createConnection } from './connection.js';
import { migrate } from './migrate.js';
import { countOutbox, enqueueEverything, getNextBatch } from './outbox.js';
import {
  invoicesWantingLinks,
  storeLink,
  storeLinkRefusal,
} from './paymentLinks.js';
import { createReader } from './reader.js';
import {
  discardRefused,
  receivePage,
  receiveResults,
  requeueRefused,
} from './receive.js';
import { loadSyncState, saveSyncState } from './syncState.js';
import { createWriter } from './writer.js';

/**
 * One account's records on this phone.
 * - `read(query, argument)` runs `query(db, argument)`; see reader.js.
 * - `act(action, argument)` runs `action(tx, argument)` as one transaction;
 *   see writer.js.
 * - `subscribe(listener)` hears `{ types, local }` after each change.
 * - `sync` is the side that the sync engine uses.
 */
export async function openStore({
  driver,
  practitionerId,
  now = () => Date.now(),
  // In order of time, so that new records share the pages of each index.
  newId = uuid,
}) {
  const connection = createConnection(driver);
  await migrate(connection);
  let state = await connection.read(loadSyncState);
  const listeners = new Set();

  function announce(types, local) {
    if (types.size) {
      listeners.forEach(listener => listener({ types: [...types], local }));
    }
  }

  // `work` resolves to the records that it changed.
  async function change(work, { saving, local = false } = {}) {
    const changed = await connection.transaction(async sql => {
      if (saving) {
        await saveSyncState(sql, saving);
      }
      return work(sql);
    });
    state = { ...state, ...saving };
    const types = (changed ?? []).map(record => record.type);
    announce(new Set(types).add('outbox'), local);
  }

  const saveState = saving => change(() => {}, { saving });
  if (!state.deviceId) {
    await saveState({ deviceId: newId(), clockOffset: 0 });
  }

  const environment = {
    practitionerId,
    now,
    newId: () => newId(),
    deviceId: state.deviceId,
    serverNow: () => now() + state.clockOffset,
  };

  return {
    read: (query, argument) =>
      connection.read(sql => query(createReader(sql, environment), argument)),

    async act(action, argument) {
      const types = new Set();
      const result = await connection.transaction(sql =>
        action(createWriter(sql, environment, types), argument),
      );
      announce(types, true);
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: connection.close,

    sync: {
      now,
      state: () => state,
      saveState,
      counts: () => connection.read(countOutbox),
      getNextBatch: () =>
        connection.read(sql => getNextBatch(sql, state.deviceId)),
      // With no cursor, a phone would not notice a restore that lost its writes.
      receiveResults: (writes, results, firstCursor = null) =>
        change(sql => receiveResults(sql, writes, results, practitionerId), {
          saving: state.cursor ? null : { cursor: firstCursor },
        }),
      receivePage: (records, saving) =>
        change(sql => receivePage(sql, records, practitionerId), { saving }),
      startAgain: () => change(enqueueEverything, { saving: { cursor: null } }),
      requeueOrphans: () =>
        connection.transaction(sql =>
          requeueRefused(sql, "refusalCode = 'missing_parent'"),
        ),
      resend: ({ type, id }) =>
        change(
          async sql => {
            await requeueRefused(sql, 'type = ? AND id = ?', [type, id]);
          },
          { local: true },
        ),
      discard: entry =>
        change(sql => discardRefused(sql, entry, practitionerId)),
      invoicesWantingLinks: () => connection.read(invoicesWantingLinks),
      storeLink: (id, url) => change(sql => storeLink(sql, id, url)),
      refuseLink: (id, reason) =>
        change(sql => storeLinkRefusal(sql, id, reason)),
      retryLink: id =>
        change(sql => storeLinkRefusal(sql, id, null), { local: true }),
    },
  };
}
