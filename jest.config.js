const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
];

/** Screens, hooks, stores and services run once under each phone's preset. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    '<rootDir>/tests/screens/**/*.test.tsx',
    '<rootDir>/src/{components,hooks,stores,services,lib}/**/*.test.{ts,tsx}',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED.join('|')}))`],
  moduleNameMapper: {
    ...alias,
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/nativeMocks.tsx'],
});

const node = (displayName, testMatch) => ({
  displayName,
  testEnvironment: 'node',
  moduleFileExtensions: ['js', 'cjs', 'json', 'ts', 'native.ts', 'node'],
  testMatch,
  // Babel turns each EXPO_PUBLIC_ variable into an import from there.
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
  moduleNameMapper: alias,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    node('pure', [
      '<rootDir>/src/{features,i18n,theme}/**/*.test.ts',
      '<rootDir>/scripts/**/*.test.ts',
    ]),
    node('server', ['<rootDir>/tests/server/**/*.test.ts']),
    phone('ios'),
    phone('android'),
  ],
};
