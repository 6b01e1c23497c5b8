const path = require('node:path');

const appConfig = require('../../jest.config');

const rootDir = path.dirname(require.resolve('../../jest.config'));
const { testTimeout, ...appProject } = appConfig;

module.exports = {
  rootDir,
  testTimeout,
  projects: [
    {
      displayName: 'prebuild',
      rootDir,
      roots: ['<rootDir>/test/native'],
      globalSetup: '<rootDir>/test/native/createPrebuild.ts',
      globalTeardown: '<rootDir>/test/native/deletePrebuild.ts',
    },
    // `test:app` runs the same file under the iOS preset, whose compiled modules it already has.
    {
      ...appProject,
      rootDir,
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/productionEntry.test.tsx'],
    },
  ],
};
