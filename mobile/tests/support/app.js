import { createStandIn } from '@congress/core/testing/standIn/index.js';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App.js';
import { launch } from '../../src/store/launch.js';
import { storeSnapshot } from '../../src/store/program/stored.js';
import { createStore } from '../../src/store/store.js';
import { device } from './device.js';
import { connectTo } from './network.js';

/** Sets the clock, which then runs on. Timers stay real. */
export function setClock(time) {
  const timers = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate'];
  const others = [
    'nextTick',
    'queueMicrotask',
    'performance',
    'hrtime',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ];
  jest.useFakeTimers({ now: new Date(time), advanceTimers: true, doNotFake: [...timers, ...others] });
}

/** Lets timers and promises that are due run. In steps, so that a stalled machine gives chains of them as many turns. */
export const settle = (ms = 100) =>
  act(async () => {
    for (let left = ms; left >= 0; left -= 10) await new Promise((resolve) => setTimeout(resolve, Math.min(left, 10)));
  });

export const setNetwork = (isConnected) =>
  act(async () => device().networkListeners.forEach((listener) => listener({ isConnected })));

let running = null;

/**
 * Starts the whole app on the device in use; calling it again is a restart. `snapshot` is put on the device first,
 * else it has the bundled sample. With no `server` the device is offline. Resolves to the store.
 */
export async function launchApp({ snapshot, server, path, language } = {}) {
  running?.unmount();
  if (snapshot) await storeSnapshot(snapshot);
  Object.assign(device(), { url: path ? `congress:/${path}` : null }, language && { language });
  connectTo(server ?? { handle: () => Promise.reject(new Error('offline')) });

  const store = createStore();
  await store.dispatch(launch());
  running = render(<App store={store} />);
  await screen.findAllByRole('tab');
  await settle();
  return store;
}

afterEach(() => {
  running = null;
});

export { createStandIn };
