import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { createDevice, switchToDevice } from './device.js';

process.env.EXPO_PUBLIC_API_URL = 'https://congress.test';

jest.mock('@react-native-async-storage/async-storage', () => require('./device.js').asyncStorage);
jest.mock('@react-native-community/netinfo', () => require('./device.js').netInfo);
jest.mock('expo-secure-store', () => require('./device.js').secureStore);
jest.mock('expo-file-system', () => require('./fileSystem.js'));
jest.mock('expo-notifications', () => require('./notifications.js'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-splash-screen', () => ({ hide() {} }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: require('./device.js').device().language }],
}));
jest.mock('expo-linking', () => require('./device.js').linking);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// Nothing has a size here, so a list is told that it is 900 px high and each row 100.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// React Navigation's stack reads a property that React Native warns about.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));

configure({ asyncUtilTimeout: 20_000 });

// The whole app runs here on real timers, and draws when its own background work ends, as on a phone. So React must
// not expect every update to come from a test's act(). Inside one, Testing Library sets this back.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const errors = [];
console.error = (...parts) => errors.push(format(...parts));

beforeEach(() => {
  switchToDevice(createDevice());
});

afterEach(() => {
  jest.useRealTimers();
  if (errors.length > 0) throw new Error(`Unexpected console.error:\n${errors.splice(0).join('\n\n')}`);
});
