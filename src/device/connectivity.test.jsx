// Runs netinfo's own JavaScript, over a native module that sends no events.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { AppState, NativeModules } from 'react-native';

test('signal that came back in the background is noticed on return', async () => {
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 200 });
  let isConnected = false;
  NativeModules.RNCNetInfo = {
    getCurrentState: async () => ({
      type: 'cellular',
      isConnected,
      isInternetReachable: isConnected,
    }),
    configure() {},
    addListener() {},
    removeListeners() {},
  };
  const { createConnectivity } = require('./connectivity.js');
  const heard = [];
  const stop = createConnectivity('https://footround.invalid').subscribe(
    online => heard.push(online),
  );
  await nextTurn();

  isConnected = true;
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('active');
  await nextTurn();
  stop();

  expect(heard).toEqual([false, true]);
});
