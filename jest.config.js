const esModulePackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'uuid',
  'immer',
  '@reduxjs',
  'react-redux',
  '@shopify',
  '@formatjs',
  '@noble',
  'd3-',
  'delaunator',
  'robust-predicates',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test', '<rootDir>/widgets'],
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages.join('|')}))`],
  // The first route test of a run also compiles the app.
  testTimeout: 120_000,
};
