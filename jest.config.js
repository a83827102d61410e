const shared = {modulePathIgnorePatterns: ['<rootDir>/build/']};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      // These are published as ES modules only.
      transformIgnorePatterns: [
        'node_modules/(?!(kdbush|content-disposition|cookie)/)',
      ],
      testMatch: [
        '<rootDir>/test/{model,services,server,project}/**/*.test.ts',
      ],
    },
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: {
        '\\.svg$': '<rootDir>/test/support/svgTransformer.js',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        'node_modules/(?!(react-native|@react-native|@react-navigation))',
      ],
    },
  ],
};
