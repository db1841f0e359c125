const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that ship only as ES modules, beyond those that the preset transforms.
const ES_MODULES = '@gorhom|@mapbox/tilebelt|@reduxjs|cheap-ruler|fflate|immer|react-redux|uuid';

const createProject = (platform, testMatch) => ({
  displayName: platform,
  rootDir: __dirname,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Only screens and adapters depend on the platform.
    createProject('android', ['<rootDir>/{adapters,test/screens}/**/*.test.ts?(x)']),
  ],
};
