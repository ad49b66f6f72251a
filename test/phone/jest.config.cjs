/** Packages that ship only JSX, Flow, TypeScript or ES modules. */
const UNCOMPILED_PACKAGES = ['react-native', '@react-native', 'expo', '@react-navigation', 'standard-navigation'];

/** Plain CommonJS inside those packages, which is slow to compile again. */
const PRECOMPILED_PATHS = ['/lib/commonjs/', '/Renderer/implementations/', '/expo/virtual/streams'];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: `${__dirname}/../..`,
    roots: [__dirname],
    testEnvironment: require.resolve('./support/environment.cjs'),
    setupFiles: ['@testing-library/react-native/dont-cleanup-after-each'],
    setupFilesAfterEnv: [require.resolve('./support/set-up-tests.ts')],
    moduleNameMapper: {
      '^lucide-react-native/(icons/.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js',
    },
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`, ...PRECOMPILED_PATHS],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 300_000 };
