import androidPreset from 'jest-expo/android/jest-preset.js';

export default {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/nativeModules.ts'],
  transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
  testTimeout: 300_000,
};
