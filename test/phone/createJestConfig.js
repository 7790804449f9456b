module.exports = function createJestConfig(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: '../..',
    roots: ['<rootDir>/test/phone'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro also loads these from source, where worklets can be compiled.
      '^(react-native-draggable-flatlist|@gorhom/bottom-sheet|react-native-gesture-handler)$':
        '<rootDir>/node_modules/$1/src',
    },
    transformIgnorePatterns: [
      'node_modules/(?!.*(react-native|expo|react-navigation|gorhom|nativewind|react-error-boundary|franc-min|trigram-utils|n-gram|collapse-white-space|standard-navigation))',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/device/support/setup.js',
      '<rootDir>/test/phone/setup.js',
    ],
  };
};
