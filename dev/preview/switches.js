const query = new URLSearchParams(window.location.search);

/** What kind of phone the address asks for; see docs/development.md. */
export const switches = {
  platform: query.get('platform') === 'android' ? 'android' : 'ios',
  fontScale: Number(query.get('fontScale')) || 1,
  notch: query.has('notch'),
  notifications: query.get('notifications') === 'denied' ? 'denied' : 'granted',
};
