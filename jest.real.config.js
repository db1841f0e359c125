module.exports = {
  ...require('./jest.node'),
  roots: ['core', 'router', 'backend', 'dev', 'bench'],
  testMatch: ['**/*.real.(test|spec).ts'],
  testTimeout: 300_000,
};
