// Small texts by name. They are not encrypted, and go when the app does.
//   get(name)  the text, or null if there is none; a failed read rejects
//   set(name, value)
//   remove(name)
//   keys()     every name
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('footround');

export const keyValue = {
  get: name => storage.getItem(name),
  set: (name, value) => storage.setItem(name, value),
  remove: name => storage.removeItem(name),
  keys: () => storage.getAllKeys(),
};
