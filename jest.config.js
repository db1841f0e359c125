const node = require('./jest.node');
const phones = require('./mobile/jest.config');

const nodeProject = (name) => ({
  ...node,
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.(test|spec).ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.real\\.'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [...['core', 'router', 'backend', 'dev'].map(nodeProject), ...phones.projects],
};
