import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { Platform } from 'react-native';
import { expoModules, reactNativeModules } from './nativeModules.js';
import { createScreen } from './screen.js';

const ERROR_LEVEL = 3;

function bundlePath() {
  const folder = join(process.env.CONGRESS_EXPORTS, 'phones/_expo/static/js', Platform.OS);
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.js')),
  );
}

/**
 * Runs this platform's release bundle in an empty JavaScript context, given only what React Native's native side gives
 * it. `values` is the phone's storage. Gives `{screen, errors, kill}`.
 */
export function launchBundle(values) {
  const errors = [];
  const onError = (error) => errors.push(error.stack ?? error);
  const timers = new Set();
  let isKilled = false;
  const timer =
    (start) =>
    (run, delay, ...parameters) => {
      const id = start(() => {
        try {
          if (!isKilled) run(...parameters);
        } catch (error) {
          onError(error);
        }
      }, delay);
      timers.add(id);
      return Number(id);
    };
  const later = timer(setTimeout);
  const screen = createScreen();

  const context = createContext({
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: reactNativeModules({ values, later, onError }),
    nativeFabricUIManager: screen.fabric(later),
    nativeLoggingHook: (text, level) => level >= ERROR_LEVEL && onError(text),
    nativePerformanceNow: () => performance.now(),
    expo: {
      ...globalThis.expo,
      modules: expoModules(),
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    },
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    setTimeout: later,
    setInterval: timer(setInterval),
    clearTimeout,
    clearInterval,
    requestAnimationFrame: (run) => later(() => run(performance.now()), 16),
    cancelAnimationFrame: clearTimeout,
  });
  const filename = bundlePath();
  runInContext(readFileSync(filename, 'utf8'), context, { filename });
  context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }, 1);

  function kill() {
    isKilled = true;
    timers.forEach(clearTimeout);
  }
  return { screen, errors, kill };
}
