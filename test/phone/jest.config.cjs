/** Packages that ship only JSX, Flow, TypeScript or ES modules. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@react-navigation',
  'standard-navigation',
  'lucide',
];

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
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions], '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 300_000 };
