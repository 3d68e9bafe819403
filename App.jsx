import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import CrashBoundary from './src/components/common/CrashBoundary.jsx';
import KeyboardFrame from './src/components/common/KeyboardFrame.jsx';
import ToastHost from './src/components/common/ToastHost.jsx';
import { useForeground } from './src/hooks/useForeground.js';
import { RuntimeContext } from './src/hooks/useRuntime.js';
import Root from './src/navigation/Root.jsx';
import { createRuntime } from './src/sync/createRuntime.js';

export default function App({ settings }) {
  const [runtime] = useState(() => createRuntime(settings));

  useEffect(() => {
    runtime.start();
    return () => {
      runtime.stop();
    };
  }, [runtime]);
  useForeground(runtime.syncNow);

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="dark-content" />
      <Provider store={runtime.state}>
        <RuntimeContext value={runtime}>
          <KeyboardFrame>
            <ToastHost>
              <CrashBoundary>
                <Root />
              </CrashBoundary>
            </ToastHost>
          </KeyboardFrame>
        </RuntimeContext>
      </Provider>
    </GestureHandlerRootView>
  );
}
