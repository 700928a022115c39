const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@shopify/flash-list',
];
/** These need none of Babel's plugins here, and Sucrase compiles them in a fraction of the time. */
const PLAIN = [
  'expo-router',
  'react-native-(calendars|gesture-handler|reanimated|screens|svg)',
  '@shopify/flash-list',
];

const SCRIPTS = '\\.[jt]sx?$';
const sucrase = ['@sucrase/jest-plugin', { jsxRuntime: 'automatic' }];

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = transform[SCRIPTS];
  // Metro names the engine too. Without it, Babel rewrites much that Hermes and Node both know.
  const babel = [transformer, { caller: { ...caller, engine: 'hermes' } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transform: {
      [`/node_modules/(${PLAIN.join('|')})/.*${SCRIPTS}`]: sucrase,
      [SCRIPTS]: babel,
      '\\.mjs$': babel,
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  // More workers than platforms would compile the same files side by side.
  maxWorkers: 2,
  testTimeout: 120_000,
};
