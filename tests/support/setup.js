// Every test starts on a fresh phone: in Paris, on Wednesday 2027-01-06 at 10:00, with an empty disk.
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { agenda } from '../fakes/expoCalendar';
import { shelf } from '../fakes/expoFiles';
import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import { logged } from './logged';
import { endProcess } from './process';

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('../fakes/sqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-notifications', () => require('../fakes/expoNotifications'));
jest.mock('expo-calendar/legacy', () => require('../fakes/expoCalendar'));
jest.mock('expo-file-system', () => require('../fakes/expoFiles'));
jest.mock('expo-document-picker', () => require('../fakes/expoFiles'));
jest.mock('expo-localization', () => require('../fakes/phone'));
jest.mock('zustand', () => require('../fakes/zustand'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('../../node_modules/expo-linking/build/Linking', () => ({
  ...jest.requireActual('../../node_modules/expo-linking/build/Linking'),
  openURL: jest.fn(async () => {}),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: 'light' },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

fc.configureGlobal({ seed: 20270106 });

beforeEach(async () => {
  jest.useRealTimers();
  await disk.reset();
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z') });
  jest.clearAllMocks();
  [phone, tray, agenda, shelf].forEach((fake) => fake.reset());
  endProcess();
  logged.start();
});

afterEach(() => logged.expectNothingLeft());
