const { projects, ...runOptions } = require('./jest.config');

module.exports = {
  ...runOptions,
  ...projects.find(({ displayName }) => displayName === 'acceptance'),
  displayName: 'screenshots',
  testMatch: ['<rootDir>/test/screenshots/**/*.screenshots.ts'],
  globals: { DEVICE_SCALE_FACTOR: 2 },
};
