/** Packages that ship JSX, Flow or ES modules. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@formatjs',
  '@gorhom',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'jail-monkey',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  '@reduxjs',
  'rodnecislo',
  'standard-navigation',
]

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/device.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Node's build makes real requests, where a phone would use its own network.
    '^axios$': require.resolve('axios'),
  },
})

module.exports = {
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [phone('ios'), phone('android')],
}
