const { availableParallelism } = require('node:os');

const SHARED_OPTIONS = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

function createAppProject(platform, directories) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/app-environment.js',
    setupFiles: ['<rootDir>/test/support/emulator-environment.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app-setup.ts'],
    testMatch: [`<rootDir>/{${directories.join(',')}}/**/*.test.{ts,tsx}`],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@firebase/util/dist/postinstall))',
    ],
  };
}

module.exports = {
  // Tests mostly wait for the emulators, so two cores also gain from a second worker.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 90_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'server',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/support/emulator-environment.ts'],
      testMatch: [
        '<rootDir>/{domain,functions/src,scripts,locales,dev,test/rules,test/functions,test/content}/**/*.test.ts',
      ],
    },
    createAppProject('ios', ['test/acceptance', 'test/app', 'services', 'hooks', 'components']),
    createAppProject('android', ['test/acceptance', 'services/device']),
  ],
};
