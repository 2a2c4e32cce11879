const ES_MODULES =
  'react-native|@react-native|expo|@expo|standard-navigation|@shopify|@texel|lucide-react-native';

module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.tsx', '<rootDir>/test/support/runtime.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    // It is exported for `import` alone, which Jest does not look under.
    moduleNameMapper: { '^@texel/color$': '<rootDir>/../../node_modules/@texel/color/src/index.js' },
    transform: { '\\.mjs$': 'babel-jest' },
  })),
};
