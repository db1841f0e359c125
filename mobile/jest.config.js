const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that ship only as ES modules, beyond those that the preset transforms.
const ES_MODULES = '@gorhom|@mapbox/tilebelt|@reduxjs|cheap-ruler|fflate|immer|react-redux|uuid';

const project = (platform) => ({
  displayName: platform,
  rootDir: __dirname,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

module.exports = { projects: ['ios', 'android'].map(project) };
