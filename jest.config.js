const ES_MODULE_PACKAGES = [
  '(@)?react-native',
  '(@)?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'd3-',
  'internmap',
];

function createProject(platform, testDirectory) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Watch plugins are a global option, which Jest rejects in a project.
  const { watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    displayName: platform,
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = {
  // Only the UI depends on the platform, so the other tests run once.
  projects: [createProject('ios', '__tests__'), createProject('android', '__tests__/ui')],
  // The first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};
