import { phoneDevice } from './device/phoneDevice.js';

function readServerUrl() {
  // babel.config.cjs writes the value in, and refuses a release without https.
  const url = (process.env.FOOTROUND_SERVER_URL ?? '').replace(/\/+$/, '');
  return __DEV__ && !url ? 'http://localhost:4000' : url;
}

/** What `App` is given on a phone: its server, and the real device. */
export function phoneSettings() {
  const serverUrl = readServerUrl();
  return { serverUrl, device: phoneDevice(serverUrl) };
}
