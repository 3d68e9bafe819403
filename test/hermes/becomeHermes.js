// Import this first. It leaves a test file only what a phone's JavaScript has.
import { getRandomValues } from 'node:crypto';
import { AbortController, AbortSignal } from 'abort-controller';
// eslint-disable-next-line @react-native/no-deep-imports -- it has no public name
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';
import lacks from './lacks.cjs';

// As React Native and react-native-get-random-values set them up.
const polyfills = {
  AbortController,
  AbortSignal,
  URL,
  URLSearchParams,
  crypto: { getRandomValues },
  navigator: { product: 'ReactNative' },
};
for (const [name, value] of Object.entries(polyfills)) {
  Object.defineProperty(global, name, { value, configurable: true });
}

const find = path => path.split('.').reduce((at, name) => at[name], global);

// V8 refuses to let go of the well-known symbols. ESLint still bans them.
const remove = (owner, names) =>
  names.forEach(name => Reflect.deleteProperty(owner, name));

remove(global, lacks.globals);
for (const [owner, names] of Object.entries(lacks.statics)) {
  remove(find(owner), names);
}
for (const [owner, names] of Object.entries(lacks.methods)) {
  remove(find(owner).prototype, names);
}
