import { createConnectivity } from './connectivity.js';
import { database } from './database.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { keyValue } from './keyValue.js';
import { createReminders } from './reminders.js';
import { secureStorage } from './secureStorage.js';
import { sharing } from './sharing.js';

/** All that the app asks of a phone. Each file describes its own interface. */
export const phoneDevice = serverUrl => ({
  secureStorage,
  keyValue,
  database,
  connectivity: createConnectivity(serverUrl),
  sharing,
  reminders: createReminders(keyValue),
  haptics,
  files,
});
