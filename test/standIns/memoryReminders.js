const MOST_SCHEDULED = { ios: 64, android: 50 };

/**
 * Scheduled notifications, in memory. `pending` holds them by id, `status` is
 * the permission and `answer` what the user says when asked. `press(id)` taps
 * one. Set `failure` to an error to have scheduling reject with it.
 */
export function memoryReminders(platform) {
  const listeners = new Set();
  let launchedBy = null;

  const reminders = {
    pending: new Map(),
    status: 'undecided',
    answer: 'granted',
    failure: null,

    permission: async () => reminders.status,

    async requestPermission() {
      if (reminders.status === 'undecided') {
        reminders.status = reminders.answer;
      }
      return reminders.status;
    },

    async openSettings() {
      reminders.settingsOpened = true;
    },

    scheduled: async () =>
      [...reminders.pending.values()].map(({ id, at }) => ({ id, at })),

    async schedule({ id, at, title, body }) {
      if (reminders.failure) {
        throw reminders.failure;
      }
      if (!(at > Date.now())) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      const { pending } = reminders;
      pending.delete(id);
      pending.set(id, { id, at, title, body });
      // Past its cap a phone drops some without a word.
      if (pending.size > MOST_SCHEDULED[platform]) {
        const [firstScheduled] = pending.keys();
        pending.delete(firstScheduled);
      }
    },

    async cancel(ids) {
      ids.forEach(id => reminders.pending.delete(id));
    },

    onOpen(listener) {
      listeners.add(listener);
      if (launchedBy) {
        Promise.resolve(launchedBy).then(listener);
        launchedBy = null;
      }
      return () => listeners.delete(listener);
    },

    /** With the app closed, the press waits for its first listener. */
    press(id) {
      reminders.pending.delete(id);
      launchedBy = listeners.size === 0 ? id : null;
      listeners.forEach(listener => listener(id));
    },
  };
  return reminders;
}
