/** Packages that ship JSX, Flow or ES modules. Each entry is a prefix of the package name. */
const TRANSFORMED_PACKAGES = [
  '@10play',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rn-primitives',
  '@shopify/flash-list',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'expo',
  'htmlparser2',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'standard-navigation',
];

module.exports = {
  // The first test of a file also pays for transforming its imports when the cache is cold.
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
