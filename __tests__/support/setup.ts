jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// @react-navigation/stack reads the deprecated InteractionManager when it is imported.
const logWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) logWarning(...args);
};
