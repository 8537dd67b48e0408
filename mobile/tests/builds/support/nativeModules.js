// The native modules that a release bundle finds: jest-expo's and the Expo packages' own fakes, and those that they lack.
import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { FRAME as frame, nativeDom } from './screen.js';

const nothing = () => {};
const isOff = (reply) => reply(false);
const emitter = { addListener: nothing, removeListeners: nothing };
const linking = { ...emitter, getInitialURL: async () => null };
const withConstants = (constants, methods) => ({ getConstants: () => constants, ...methods });

const asyncStorage = (values) => ({
  getAllKeys: (reply) => reply(null, [...values.keys()]),
  multiGet: (keys, reply) =>
    reply(
      null,
      keys.map((key) => [key, values.get(key) ?? null]),
    ),
  multiSet: (pairs, reply) => reply(pairs.forEach(([key, text]) => values.set(key, text))),
  multiRemove: (keys, reply) => reply(keys.forEach((key) => values.delete(key))),
});

/** `values` is the phone's storage. `later` runs a function from the phone's event loop. */
export function reactNativeModules({ values, later, onError }) {
  const window = { ...frame, scale: 3, fontScale: 1 };
  const added = {
    RNCAsyncStorage: asyncStorage(values),
    RNCNetInfo: { ...emitter, configure: nothing, getCurrentState: async () => ({ type: 'none', isConnected: false }) },
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: { frame, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
    }),
    RNGetRandomValues: { getRandomBase64: (length) => randomBytes(length).toString('base64') },
    DeviceInfo: withConstants({ Dimensions: { window, screen: window } }),
    AppState: withConstants({ initialAppState: 'active' }, { ...emitter, getCurrentAppState: nothing }),
    AccessibilityManager: {
      getCurrentReduceMotionState: isOff,
      getCurrentVoiceOverState: isOff,
      announceForAccessibility: nothing,
    },
    AccessibilityInfo: {
      isReduceMotionEnabled: isOff,
      isTouchExplorationEnabled: isOff,
      announceForAccessibility: nothing,
    },
    Appearance: { ...emitter, getColorScheme: () => 'light', setColorScheme: nothing },
    ExceptionsManager: {
      reportException: ({ message, stack }) => onError(`${message} ${JSON.stringify(stack?.slice(0, 6))}`),
    },
    RNGestureHandlerModule: require('react-native-gesture-handler/src/RNGestureHandlerModule').default,
    NativeAnimatedTurboModule: NativeModules.NativeAnimatedModule,
    LinkingManager: linking,
    IntentAndroid: linking,
    // A flag with no answer takes its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => nothing }),
    NativeDOMCxx: nativeDom,
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run) => later(() => run({ timeRemaining: () => 50 })),
      cancelIdleCallback: clearTimeout,
    },
  };
  return new Proxy(added, { get: (_, name) => added[name] ?? NativeModules[name] });
}

export function expoModules() {
  const native = (fake) => Object.assign(new globalThis.expo.NativeModule(), fake);
  return {
    ...globalThis.expo.modules,
    ExponentConstants: { executionEnvironment: 'bare', manifest: require('../../../app.config.js') },
    ExpoAsset: native(require('../../../../node_modules/expo-asset/mocks/ExpoAsset')),
    ExpoDocumentPicker: native({ getDocumentAsync: async () => ({ canceled: true, assets: null }) }),
    ExpoFontLoader: native(require('../../../../node_modules/expo-font/mocks/ExpoFontLoader')),
    ExpoLinking: native(require('../../../../node_modules/expo-linking/mocks/ExpoLinking')),
    ExpoLocalization: native(require('../../../../node_modules/expo-localization/mocks/ExpoLocalization')),
    ExpoSharing: native({ shareAsync: async () => {} }),
    FileSystem: native(require('../../../../node_modules/expo-file-system/mocks/FileSystem')),
  };
}
