/**
 * The share sheet and links, in memory. `opened` and `shared` hold what left
 * the app. Set `failure` to an error to reject with it, or `dismisses` to have
 * the user close the share sheet.
 */
export function memorySharing(platform) {
  const sharing = {
    platform,
    opened: [],
    shared: [],
    failure: null,
    dismisses: false,

    async openUrl(url) {
      if (sharing.failure) {
        throw sharing.failure;
      }
      sharing.opened.push(url);
    },

    async share({ message, title }) {
      if (sharing.failure) {
        throw sharing.failure;
      }
      if (sharing.dismisses) {
        // Android never learns what became of its chooser.
        return sharing.platform === 'android' ? 'shared' : 'dismissed';
      }
      sharing.shared.push({ message, title });
      return 'shared';
    },
  };
  return sharing;
}
