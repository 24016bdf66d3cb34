const { testEnvironmentOptions, transform } = require('jest-expo/ios/jest-preset');

// Metro handles import() itself, so Expo's preset leaves it in place. Jest needs a require().
const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babelOptions] = transform[SCRIPTS];
const babel = [
  babelJest,
  { ...babelOptions, plugins: [require.resolve('@babel/plugin-transform-dynamic-import')] },
];

const shipsAsEsm = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@hookform',
  '@noble',
  '@scure',
  'age-encryption',
  'country-to-currency',
  'lucide-react-native',
  'mobx',
  'modern-tar',
  'p-limit',
  'p-map',
  'react-error-boundary',
  'yocto-queue',
];

module.exports = {
  preset: 'jest-expo/ios',
  passWithNoTests: false,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  // Jest's clean-up of globals between files overflows the stack on MobX's.
  testEnvironmentOptions: { ...testEnvironmentOptions, globalsCleanup: 'off' },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.js', '<rootDir>/test/setup/phoneRuntime.js'],
  transform: { [SCRIPTS]: babel, '\\.mjs$': babel },
  transformIgnorePatterns: [
    `/node_modules/(?!(${shipsAsEsm.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
