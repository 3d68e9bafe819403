import { memoryReminders } from './memoryReminders.js';
import { memorySharing } from './memorySharing.js';
import { sqliteDriver } from './sqliteDriver.js';

/** Secure storage, or key-value storage, in memory. */
export function memoryStorage() {
  const values = new Map();
  return {
    values,
    get: async name => values.get(name) ?? null,
    set: async (name, value) => {
      values.set(name, value);
    },
    remove: async name => {
      values.delete(name);
    },
    keys: async () => [...values.keys()],
  };
}

// A database outlives `close`, as its file would, and opens only with its key.
function memoryDatabase() {
  const files = new Map();
  return {
    files,
    exists: async name => files.has(name),
    async open({ name, key }) {
      if (!files.has(name)) {
        files.set(name, { key, driver: sqliteDriver() });
      }
      const file = files.get(name);
      if (file.key !== key) {
        throw new Error('file is not a database');
      }
      let open = true;
      return {
        execute: async (sql, params) => {
          if (!open) {
            throw new Error('database is closed');
          }
          return file.driver.execute(sql, params);
        },
        close: async () => {
          open = false;
        },
      };
    },
    remove: async name => {
      files.delete(name);
    },
  };
}

function memoryConnectivity() {
  const listeners = new Set();
  const connectivity = {
    online: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(connectivity.online);
      return () => listeners.delete(listener);
    },
    set(online) {
      connectivity.online = online;
      listeners.forEach(listener => listener(online));
    },
  };
  return connectivity;
}

function memoryHaptics() {
  const played = [];
  return {
    played,
    success: () => {
      played.push('success');
    },
    warning: () => {
      played.push('warning');
    },
  };
}

// The user cancels the picker, unless `choose` has named their next file.
function memoryFiles() {
  let chosen = null;
  const files = {
    failure: null,
    choose(name, contents) {
      const body = Buffer.from(contents);
      chosen = { name, size: body.length, body };
    },
    async pickCsv() {
      if (files.failure) {
        throw files.failure;
      }
      const file = chosen;
      chosen = null;
      return file;
    },
  };
  return files;
}

/** A phone's device interfaces, in memory. Reuse one to restart the app. */
export const memoryDevice = ({ platform = 'ios' } = {}) => ({
  secureStorage: memoryStorage(),
  keyValue: memoryStorage(),
  database: memoryDatabase(),
  connectivity: memoryConnectivity(),
  sharing: memorySharing(platform),
  reminders: memoryReminders(platform),
  haptics: memoryHaptics(),
  files: memoryFiles(),
});
