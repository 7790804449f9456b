module.exports = {
  displayName: 'device',
  preset: 'jest-expo',
  rootDir: '../..',
  roots: ['<rootDir>/test/device'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/device/support/setup.js'],
};
