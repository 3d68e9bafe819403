// Secrets, in the iOS keychain or under the Android keystore.
//   get(name)  the text, or null if there is none; a failed read rejects
//   set(name, value)
//   remove(name)
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// A service holds one secret, so clearing the tokens cannot touch a key.
const serviceOf = name => `app.footround.${name}`;

export const secureStorage = {
  async get(name) {
    const found = await getGenericPassword({ service: serviceOf(name) });
    return found ? found.password : null;
  },

  async set(name, value) {
    const stored = await setGenericPassword(name, value, {
      service: serviceOf(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The phone’s secure storage could not be written.');
    }
  },

  async remove(name) {
    if (!(await resetGenericPassword({ service: serviceOf(name) }))) {
      throw new Error('The phone’s secure storage could not be cleared.');
    }
  },
};
