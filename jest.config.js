const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship ES modules only, so Jest must transform them too.
const ES_MODULE_PACKAGES = 'supercluster|kdbush|gifted-charts-core|standard-navigation';

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  // A cold transform of React Native counts against the first test of a file.
  testTimeout: 120000,
  // One process that runs every file nears Node's default heap limit.
  workerIdleMemoryLimit: '1GB',
};
