/** Prefixes of the packages that publish syntax which Node cannot `require`. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  '@reduxjs',
  'immer',
  'react-redux',
  '@formatjs',
  '@noble',
];

/** Jest runs `*.test.tsx`: everything that imports React Native, once for each platform. */
export default {
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/test', '<rootDir>/dev/printing'],
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/app/setUpJest.ts'],
    // The preset's own transform, with React Compiler as in the app's builds.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
