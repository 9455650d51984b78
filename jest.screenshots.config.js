const { projects } = require('./jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'acceptance'),
  displayName: 'screenshots',
  testMatch: ['<rootDir>/test/screenshots/**/*.screenshots.ts'],
  testTimeout: 120_000,
  globals: { DEVICE_SCALE_FACTOR: 2 },
};
