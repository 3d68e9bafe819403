// Handing text and links to other apps.
//   platform                   'ios' or 'android'
//   openUrl(url)               rejects if no app takes it
//   share({ message, title })  'shared' or 'dismissed'; Android cannot tell,
//                              and always says 'shared'
import { Linking, Platform, Share } from 'react-native';

// React Native drops iOS's answer when an app is chosen and then cancelled. If
// the sheet closes with it, only the next share shows that this one has ended.
let endLastShare = () => {};

export const sharing = {
  platform: Platform.OS,

  // canOpenURL is not asked: on Android it says no to links that do open.
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch {
      // The platform's own error quotes the link, with the patient's message.
      throw new Error('No app on this phone could open that.');
    }
  },

  async share({ message, title }) {
    endLastShare();
    const { action } = await new Promise((resolve, reject) => {
      endLastShare = () => resolve({ action: Share.dismissedAction });
      // An e-mail's subject is `title` on Android and `subject` on iOS.
      Share.share({ message, title }, { subject: title }).then(resolve, reject);
    });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
};
