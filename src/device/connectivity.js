// Whether the phone has a network.
//   subscribe(listener)  calls listener(online) soon, then on each change;
//                        returns the function that stops it
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createConnectivity(serverUrl) {
  // Left alone, netinfo would probe one of Google's servers.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });

  return {
    subscribe(listener) {
      let reported = null;
      const stopListening = NetInfo.addEventListener(({ isConnected }) => {
        // null means not yet known, which is no reason to hold a sync back.
        const online = isConnected !== false;
        if (online !== reported) {
          reported = online;
          listener(online);
        }
      });
      // iOS does not report signal that came back while the app was put away.
      const returns = AppState.addEventListener('change', state => {
        if (state === 'active') {
          NetInfo.refresh();
        }
      });
      return () => {
        stopListening();
        returns.remove();
      };
    },
  };
}
