import type { Config } from 'jest';

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@formatjs',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  'adhan',
  'fast-check',
  'pure-rand',
];

const sharedConfig: Config = {
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/(android|ios)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform: 'android' | 'ios'): Config {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The tests run the components as React Compiler emits them for a phone.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/test/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupTestingLibrary.ts'],
    testMatch: ['<rootDir>/src/{presentation,navigation,platform}/**/*.test.{ts,tsx}'],
  };
}

const config: Config = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/core,src/data,src/domain,plugins,scripts}/**/*.test.ts'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};

export default config;
