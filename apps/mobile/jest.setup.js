/* global jest */
// Babel writes this value into the files that it compiles. The others read it here.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });

require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('./global.css', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
