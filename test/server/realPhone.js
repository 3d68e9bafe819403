import { createRuntime } from '../../src/sync/createRuntime.js';
import { memoryDevice } from '../standIns/memoryDevice.js';
import { bodyOf } from './httpClient.js';
import { visitWrites } from './practiceWrites.js';

/** The app's own store, API client and sync, signed in to a hosted server. */
export async function startRealPhone(host, email) {
  const device = memoryDevice();
  // It has a signal only when told to sync.
  device.connectivity.set(false);
  const runtime = createRuntime({ serverUrl: host.url, device });

  async function signIn() {
    bodyOf(await host.http.post('/auth/code', { email }));
    await runtime.signIn(email, host.mail.codeFor(email));
  }

  /** Resolves to the app's state afterwards. */
  async function sync() {
    device.connectivity.set(true);
    await runtime.syncNow();
    device.connectivity.set(false);
    return runtime.state.getState();
  }

  const save = writes =>
    runtime.store.act(async tx => {
      for (const { type, data } of writes) {
        await tx.save(type, data);
      }
    });
  const get = ({ type, id }) => runtime.store.read(db => db.get(type, id));

  /** Does the core job and syncs. Gives its `writes` and the synced `invoice`. */
  async function visit() {
    const job = visitWrites();
    await save(Object.values(job));
    await sync();
    return { writes: Object.values(job), invoice: await get(job.invoice) };
  }

  await signIn();
  const { practitionerId } = runtime.state.getState().session.account;
  return { practitionerId, signIn, sync, save, get, visit, stop: runtime.stop };
}
