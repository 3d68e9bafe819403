// Jest's stand-ins for the native side of the libraries that screens use.
import 'react-native-gesture-handler/jestSetup.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset runs as iOS, which has no back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android.js'),
);

// The real runtime, watched so that renderApp can reach the one that App makes.
jest.mock('../src/sync/createRuntime.js', () => {
  const { createRuntime } = jest.requireActual('../src/sync/createRuntime.js');
  return {
    createRuntime(settings) {
      const runtime = createRuntime(settings);
      settings.onRuntime?.(runtime);
      return runtime;
    },
  };
});

configure({ asyncUtilTimeout: 15_000 });

// The library's own waits a turn first, in which a timer can fire outside act.
afterEach(cleanupAsync);

// Unmounting leaves Redux a last batch of notices, due within 600 ms.
afterAll(() => sleep(650));
