import { handle } from '../handle.js';
import { switches } from '../switches.js';
import { browserStorage } from './storage.js';

const pending = browserStorage('reminder');
const permissions = browserStorage('permission');
const listeners = new Set();

handle.openReminder = id => listeners.forEach(listener => listener(id));

/** Reminders are recorded, and never shown. */
export const reminders = {
  permission: async () => (await permissions.get('reminders')) ?? 'undecided',
  async requestPermission() {
    await permissions.set('reminders', switches.notifications);
    return switches.notifications;
  },
  async openSettings() {
    handle.opened.push({ url: 'app-settings:' });
  },
  async scheduled() {
    const saved = await Promise.all((await pending.keys()).map(pending.get));
    return saved.map(text => JSON.parse(text));
  },
  schedule: reminder => pending.set(reminder.id, JSON.stringify(reminder)),
  async cancel(ids) {
    await Promise.all(ids.map(pending.remove));
  },
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
