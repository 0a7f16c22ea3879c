const { join } = require('node:path');

/** Packages that ship only as ES modules, which Jest has to compile. */
const ES_MODULES = 'image-dimensions|pretty-bytes|quick-lru';
const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [reactNativeSetup, ...expoSetup] = preset.setupFiles;
  const [compiled, ...neverCompiled] = preset.transformIgnorePatterns;
  const [, { caller }] = preset.transform[SCRIPTS];
  return {
    displayName: preset.displayName,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'cjs'],
    moduleNameMapper: preset.moduleNameMapper,
    rootDir: join(__dirname, '../..'),
    roots: [__dirname],
    testEnvironment: join(__dirname, 'environment.mjs'),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      [SCRIPTS]: ['babel-jest', { caller, presets: ['babel-preset-expo'] }],
      '\\.bin$': join(__dirname, 'asset-transform.cjs'),
    },
    transformIgnorePatterns: [compiled.replace('(?!(', `(?!(${ES_MODULES}|`), ...neverCompiled],
    setupFiles: [
      reactNativeSetup,
      join(__dirname, 'native/hermes.ts'),
      ...expoSetup,
      'react-native-gesture-handler/jestSetup.js',
      join(__dirname, 'native/install.ts'),
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 300_000 };
