// A server and one phone on SQLite files in a folder, which may hold a fixture.
import path from 'node:path';
import { createBackend } from '../../src/api/backend.js';
import { createTokens } from '../../src/api/tokens.js';
import { openAccountStorage } from '../../src/store/accountStorage.js';
import { syncOnce } from '../../src/sync/syncOnce.js';
import { startTestServer } from '../server/testServer.js';
import { memoryStorage } from '../standIns/memoryDevice.js';
import { sqliteDriver } from '../standIns/sqliteDriver.js';

export const DATABASES = ['phone.sqlite', 'server.sqlite'];
export const PUBLIC_URL = 'https://footround.example';

function storageWith(entries = {}) {
  const storage = memoryStorage();
  Object.entries(entries).forEach(entry => storage.values.set(...entry));
  return storage;
}

export const startServerIn = folder =>
  startTestServer({
    PUBLIC_URL,
    DATABASE_URL: path.join(folder, 'server.sqlite'),
    SECRET_KEY: 'the key of the stored-format fixtures',
  });

export async function startPhoneIn(folder, server, held) {
  const device = {
    secureStorage: storageWith(held.secureStorage),
    keyValue: storageWith(held.keyValue),
    database: {
      exists: async () => Boolean(held.secureStorage),
      open: async () => sqliteDriver(path.join(folder, 'phone.sqlite')),
    },
  };
  const tokens = createTokens(device.secureStorage);
  await tokens.load();
  const { store, drafts } = await openAccountStorage(
    { device, serverUrl: PUBLIC_URL },
    held.practitionerId,
  );
  const backend = createBackend({ serverUrl: server.url, tokens });
  return {
    device,
    tokens,
    store,
    drafts,
    sync: () => syncOnce(store, backend),
  };
}
