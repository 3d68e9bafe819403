import { phoneDevice } from './device/phoneDevice.js';

function readServerUrl() {
  // Babel writes the build's value in here.
  const url = (process.env.FOOTROUND_SERVER_URL ?? '').replace(/\/+$/, '');
  if (__DEV__) {
    return url || 'http://localhost:4000';
  }
  if (!/^https:\/\/\S+$/.test(url)) {
    throw new Error(
      'A release build needs FOOTROUND_SERVER_URL set to an https:// address.',
    );
  }
  return url;
}

/** What `App` is given on a phone: its server, and the real device. */
export function phoneSettings() {
  const serverUrl = readServerUrl();
  return { serverUrl, device: phoneDevice(serverUrl) };
}
