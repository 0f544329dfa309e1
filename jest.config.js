const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

// Fixed, so that file names and dates do not depend on the machine.
process.env.TZ = 'Europe/Berlin';

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
const ES_MODULE_PACKAGES = 'p-limit|yocto-queue|react-error-boundary';

module.exports = {
  preset: 'jest-expo/android',
  roots: ['src', 'test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 120_000,
  setupFilesAfterEnv: ['./test/setup.js'],
  transform: { '\\.wav$': './test/fakes/wavTransformer.js' },
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ...otherPatterns,
  ],
};
