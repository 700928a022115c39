import { getMockContext } from 'expo-router/testing-library';

// That import swaps in a mock that lacks `useReducedMotion`, and is slow to compile.
jest.dontMock('react-native-reanimated');

export const appRoutes = getMockContext('./app');
