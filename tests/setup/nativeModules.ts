import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../fakes/asyncStorage')
);

jest.mock('expo-notifications', () => jest.requireActual('../fakes/notifications'));

// As in metro.config.js. expo-router's testing library asks for the `/mock` entry.
jest.mock('react-native-worklets', () => undefined);
jest.mock('react-native-reanimated', () => undefined);
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Renders as a host element that keeps its props, so a test can fire the picker's events.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

jest.mock('expo-speech', () => jest.requireActual('../fakes/speech'));
jest.mock('expo-audio', () => jest.requireActual('../fakes/audio'));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-network', () => jest.requireActual('../fakes/network'));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-location', () => jest.requireActual('../fakes/location'));
jest.mock('react-native-maps', () => jest.requireActual('../fakes/maps'));
jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, task) => tasks.set(name, task) };
});
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-file-system', () => jest.requireActual('../fakes/files'));
jest.mock('expo-sharing', () => jest.requireActual('../fakes/files'));
jest.mock('expo-document-picker', () => jest.requireActual('../fakes/files'));
