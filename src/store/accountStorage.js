// Where one account's database, its key and its drafts are kept on the phone.
import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';
import { v5 as nameUuid } from 'uuid';
import { createDrafts, eraseDrafts } from './drafts.js';
import { openStore } from './openStore.js';
import { StorageError, throwStorageError } from './StorageError.js';

export const databaseNameOf = (serverUrl, practitionerId) =>
  `practice-${nameUuid(`${serverUrl}/${practitionerId}`, nameUuid.URL)}`;

const keyNameOf = databaseName => `key.${databaseName}`;

// A key is made only where there is no database that an older one would open.
async function keyFor({ database, secureStorage }, name) {
  const exists = await database.exists(name).catch(throwStorageError);
  const unreadable = cause => {
    throw new StorageError('keychain', cause);
  };
  const stored = await secureStorage.get(keyNameOf(name)).catch(unreadable);
  if (stored) {
    return stored;
  }
  if (exists) {
    throw new StorageError('key_missing');
  }
  const key = bytesToHex(randomBytes(32));
  await secureStorage.set(keyNameOf(name), key).catch(unreadable);
  return key;
}

export async function openAccountStorage(settings, practitionerId) {
  const { device, serverUrl } = settings;
  const name = databaseNameOf(serverUrl, practitionerId);
  const key = await keyFor(device, name);
  const driver = await device.database
    .open({ name, key })
    .catch(throwStorageError);
  try {
    const { keyValue } = device;
    return {
      store: await openStore({ driver, practitionerId }),
      drafts: createDrafts({ keyValue, databaseName: name, key }),
    };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

export async function eraseAccountStorage(settings, practitionerId) {
  const { device, serverUrl } = settings;
  const name = databaseNameOf(serverUrl, practitionerId);
  await eraseDrafts(device.keyValue, name);
  await device.database.remove(name);
  // The key goes last, so that an interruption leaves nothing unreadable.
  await device.secureStorage.remove(keyNameOf(name));
}
