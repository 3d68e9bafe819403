import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hexToBytes, managedNonce } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import pLimit from 'p-limit';
import { throwStorageError } from './StorageError.js';

const prefixOf = databaseName => `draft/${databaseName}/`;

async function draftKeys(keyValue, databaseName) {
  const keys = await keyValue.keys();
  return keys.filter(key => key.startsWith(prefixOf(databaseName)));
}

/** The note editor's autosaves, by note id, encrypted under the store's key. */
export function createDrafts({ keyValue, databaseName, key }) {
  const prefix = prefixOf(databaseName);
  const cipher = () => managedNonce(xchacha20poly1305)(hexToBytes(key));
  const limit = pLimit(1);
  const inTurn = work => limit(work).catch(throwStorageError);

  return {
    save: (id, draft) =>
      inTurn(() => {
        const plain = new Uint8Array(Buffer.from(JSON.stringify(draft)));
        const sealed = Buffer.from(cipher().encrypt(plain));
        return keyValue.set(prefix + id, sealed.toString('base64'));
      }),
    load: id =>
      inTurn(async () => {
        const stored = await keyValue.get(prefix + id);
        if (stored === null) {
          return null;
        }
        const sealed = new Uint8Array(Buffer.from(stored, 'base64'));
        return JSON.parse(Buffer.from(cipher().decrypt(sealed)).toString());
      }),
    remove: id => inTurn(() => keyValue.remove(prefix + id)),
    ids: () =>
      inTurn(async () =>
        (await draftKeys(keyValue, databaseName)).map(name =>
          name.slice(prefix.length),
        ),
      ),
  };
}

export async function eraseDrafts(keyValue, databaseName) {
  for (const key of await draftKeys(keyValue, databaseName)) {
    await keyValue.remove(key);
  }
}
