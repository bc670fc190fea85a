const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'toastify-react-native',
];

const ROOT_DIRECTORY_PATTERN = __dirname.replace(/[$()*+.?[\]^{|}]/g, '\\$&');

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests', '<rootDir>/src'],
    testPathIgnorePatterns: ['<rootDir>/tests/release/'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    // Tests run src/ as Metro ships it: through React Compiler.
    transform: { [`^${ROOT_DIRECTORY_PATTERN}/src/.+\\.tsx?$`]: ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    createProject('android'),
    { displayName: 'release', roots: ['<rootDir>/tests/release'] },
  ],
  // The first test of a file includes transforming React Native when the cache is cold.
  testTimeout: 300_000,
};
