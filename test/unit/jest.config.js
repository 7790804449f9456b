module.exports = {
  displayName: 'unit',
  rootDir: '../..',
  roots: ['<rootDir>/test/unit'],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // These packages are published as ES modules only.
  transformIgnorePatterns: [
    'node_modules/(?!(franc-min|trigram-utils|n-gram|collapse-white-space|expo/virtual)/)',
  ],
};
