// Feedback that can be felt through a glove. Both return at once.
//   success()
//   warning()
import { Platform, Vibration } from 'react-native';

const PULSE_MS = 30;
const GAP_MS = 70;

// iOS has one buzz, of 400 ms, which is too much for anything but a warning.
export const haptics = {
  success() {
    if (Platform.OS === 'android') {
      Vibration.vibrate(PULSE_MS);
    }
  },

  warning() {
    if (Platform.OS === 'android') {
      Vibration.vibrate([0, PULSE_MS, GAP_MS, PULSE_MS]);
    } else {
      Vibration.vibrate();
    }
  },
};
