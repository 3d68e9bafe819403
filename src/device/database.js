// Encrypted SQLite files.
//   exists(name)         whether the file is there; never creates it
//   open({ name, key })  a driver, given a key of 64 hex digits:
//                        execute(sql, params) → rows, and close()
//   remove(name)         erases the file and its journals, if any
import { isSQLCipher, open } from '@op-engineering/op-sqlite';

// AppDelegate.swift keeps this folder out of backups, by name.
const location = 'records';
const SQLITE_CANTOPEN = 14;

// SQLite reads nothing before its first statement, so this needs no key.
function openIfThere(name) {
  try {
    return open({ name, location, failOnCreate: true });
  } catch (error) {
    if (error.code === SQLITE_CANTOPEN) {
      return null;
    }
    throw error;
  }
}

export const database = {
  async exists(name) {
    const file = openIfThere(name);
    file?.close();
    return file !== null;
  },

  async open({ name, key }) {
    // Plain SQLite would ignore the key and store the records in the clear.
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher.');
    }
    // x'…' marks a raw key, which skips the slow derivation for passphrases.
    const file = open({ name, location, encryptionKey: `x'${key}'` });
    return {
      execute: async (sql, params) => (await file.execute(sql, params)).rows,
      close: async () => file.close(),
    };
  },

  async remove(name) {
    openIfThere(name)?.delete();
  },
};
