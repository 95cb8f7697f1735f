const APP_ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];
const SERVER_ESM_PACKAGES = ['d3-', 'internmap', 'tinyqueue'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    transform: { '\\.m?[jt]s$': '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!${SERVER_ESM_PACKAGES.join('|')})`],
  };
}

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${APP_ESM_PACKAGES.join('|')})`],
    // Metro resolves these to their source, which the worklets Babel plugin has to see.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', [
      '<rootDir>/{domain,server,dev,bench,test}/**/*.test.ts',
      '!**/test/release/**',
    ]),
    createNodeProject('release', ['<rootDir>/test/release/*.test.ts']),
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
