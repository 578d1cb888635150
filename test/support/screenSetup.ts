import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first call to a function waits for the emulator to start its process.
configure({ asyncUtilTimeout: 40_000 });

// Real listeners update the screens whenever the emulators answer, outside any `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// After a request that got no answer, Firebase Auth leaves a timer that would keep Jest waiting.
const timers = [];
const startTimer = setTimeout;
globalThis.setTimeout = (...settings) => {
  const timer = startTimer(...settings);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach(timer => timer.unref()));
