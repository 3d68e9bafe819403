import { handle } from '../handle.js';
import { startDatabase } from './database.js';
import { reminders } from './reminders.js';
import { sharing } from './sharing.js';
import { browserStorage } from './storage.js';

const connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const tell = () => listener(navigator.onLine);
    window.addEventListener('online', tell, { signal: subscription.signal });
    window.addEventListener('offline', tell, { signal: subscription.signal });
    tell();
    return () => subscription.abort();
  },
};

const haptics = {
  success() {
    handle.haptics.push('success');
  },
  warning() {
    handle.haptics.push('warning');
  },
};

const files = {
  pickCsv: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,text/csv';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ name: file.name, size: file.size, body: file });
      };
      input.click();
    }),
};

/** The interfaces of src/device, for a browser. Nothing here is encrypted. */
export const createBrowserDevice = async ({ onInUse }) => ({
  database: await startDatabase({ onInUse }),
  secureStorage: browserStorage('secure'),
  keyValue: browserStorage('value'),
  connectivity,
  sharing,
  reminders,
  haptics,
  files,
});
