const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@op-engineering',
  '@shopify',
  'd3-',
  'internmap',
  'lucide',
  'standard-navigation',
  'uuid',
];

function project(platform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // Jest takes these only at the root.
  delete preset.watchPlugins;
  delete preset.passWithNoTests;
  const [babelJest, options] = preset.transform['\\.[jt]sx?$'];
  // The app's own code goes through React Compiler, as it does in a build.
  const compiled = {
    ...options,
    caller: { ...options.caller, supportsReactCompiler: true },
    // Metro handles `import()` itself, so Expo's preset leaves it.
    plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
  };
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/{src,testing}/**/*.test.{ts,tsx}'],
    // The app holds on to this function, and each launch in a test installs a new fake clock.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/testing/nativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/patience.js', '<rootDir>/testing/cleanUp.js'],
    transform: {
      '/apps/mobile/src/.+(?<!\\.test)\\.tsx?$': [babelJest, compiled],
      ...preset.transform,
      '\\.mjs$': [babelJest, options],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest would pick op-sqlite's Node build, which phones never run.
      '^@op-engineering/op-sqlite$':
        '<rootDir>/../../node_modules/@op-engineering/op-sqlite/lib/module/index.js',
      // The router's test library swaps in this mock, on which gestures don't run.
      '^react-native-reanimated/mock$': '<rootDir>/testing/realReanimated.js',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 600_000 };
