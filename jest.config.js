const { availableParallelism } = require('node:os');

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
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 6),
  // With a cold cache, the first screen test also transforms React Native's lazy modules.
  testTimeout: 180_000,
  projects: [...['core', 'router', 'backend', 'dev'].map(nodeProject), ...phones.projects],
};
