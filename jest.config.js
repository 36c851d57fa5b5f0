// A zone with daylight saving time and an offset from UTC exposes date faults that UTC hides.
process.env.TZ = 'Europe/Oslo';

const transformedPackages = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'fast-check',
  'pure-rand',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts', '**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
