import { ApiError } from '../api/ApiError.js';
import { pull } from './pull.js';
import { push } from './push.js';

async function exchange(store, backend, onProgress) {
  for (let again = true; again;) {
    const sent = await push(store, backend);
    const received = await pull(store, backend, onProgress);
    // What went in or came down may be the parent that a write lacked.
    again = (sent || received) && (await store.sync.requeueOrphans());
  }
}

// A transient failure does not fail the sync: the next sync retries the link.
async function fetchPaymentLinks(store, backend) {
  for (const id of await store.sync.invoicesWantingLinks()) {
    try {
      const { url } = await backend.createPaymentLink(id);
      await store.sync.storeLink(id, url);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 401) {
        throw error;
      }
      if (error.refused) {
        await store.sync.refuseLink(id, error.message);
      } else if (error.code === 'unreachable' || error.status === 429) {
        // The remaining requests would hit the same timeout or rate limit.
        return;
      }
    }
  }
}

/** One whole sync: push, pull, then the payment links that are owed. */
export async function syncOnce(store, backend, onProgress) {
  try {
    await exchange(store, backend, onProgress);
  } catch (error) {
    if (error.code !== 'server_restored') {
      throw error;
    }
    await store.sync.startAgain();
    await exchange(store, backend, onProgress);
  }
  await fetchPaymentLinks(store, backend);
}
