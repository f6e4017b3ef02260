import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Jest reports React Native version 1000.0, which Modalize takes for a version below 0.65.
jest.mock('react-native-modalize/lib/utils/libraries', () => ({
  isBelowRN65: false,
  isRNGH2: () => true,
}));
// No test looks at an animation or inside an icon, and both are slow to render.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('reicon-react-native/createIcon', () => () => () => null);
