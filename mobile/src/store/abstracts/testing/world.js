// The real store, launch and API client, between a disk and a network that both can fail. Time is Jest's.
import { buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { createStandIn } from '@congress/core/testing/standIn/index.js';
import { http } from '../../../api/client.js';
import { launch } from '../../launch.js';
import { startPolling } from '../../polling.js';
import { selectSnapshot } from '../../program/slice.js';
import { checkForUpdate } from '../../program/update.js';
import { createStore } from '../../store.js';
import { openUnlockSheet, selectUnlockSheet } from '../sheet.js';
import { selectAbstracts } from '../slice.js';
import { startAbstracts } from '../start.js';
import { submitPassword } from '../unlock.js';
import { bundle, disk } from './disk.js';

jest.mock('../../../platform/documents.js', () => require('./disk.js').documents);
jest.mock('../../../platform/secrets.js', () => require('./disk.js').secrets);
jest.mock('../../../platform/keyValue.js', () => require('./disk.js').keyValue);
jest.mock('../../../platform/bundledProgram.js', () => require('./disk.js').bundle);
jest.mock('../../../platform/system.js', () => ({
  serverAddress: () => 'http://stand-in.test',
  systemLanguages: () => ['en'],
  setPageLanguage() {},
}));

export const PASSWORD = 'Pocket-2027';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** `[snapshot, abstracts]` of a version. Its one abstract reads "secret" and the version. */
export const edition = (version, fields) => [
  buildSnapshot({
    version,
    publishedAt: new Date(Date.UTC(2027, 5, version)).toISOString(),
    sessions: [buildSession('s1'), buildSession(`new-in-${version}`)],
    talks: [buildTalk('t1', 's1', { hasAbstract: true })],
    ...fields,
  }),
  [{ talkId: 't1', bodyJa: `secret ${version}`, bodyEn: '' }],
];

/** Each turns the server's reply into what the app receives, and names the problem that the app should report. */
export const FAULTS = [
  ['a cut connection', 'offline', () => Promise.reject(new Error('Network Error'))],
  ['a stall', 'offline', (_, { signal }) => new Promise((__, reject) => signal.addEventListener('abort', reject))],
  ['a captive portal', 'offline', () => ({ status: 200, headers: {}, data: '<html>Sign in to Wi-Fi</html>' })],
  ['a captive portal that answers 401', 'offline', () => ({ status: 401, headers: {}, data: '<html>Sign in</html>' })],
  ['truncated JSON', 'offline', (reply) => ({ ...reply, data: reply.data.slice(0, -9) })],
  ['JSON of the wrong shape', 'invalid', (reply) => ({ ...reply, data: '{"version":99,"abstracts":[1]}' })],
  ['a captive portal that answers 511', 'offline', () => ({ status: 511, headers: {}, data: '<html>Sign in</html>' })],
  ["a proxy's 502 page", 'server', () => ({ status: 502, headers: {}, data: '<html>Bad Gateway</html>' })],
  ["a proxy's 504 in JSON of its own", 'server', () => ({ status: 504, headers: {}, data: '{"message":"Timeout"}' })],
  ['a server error', 'server', (reply) => ({ ...reply, status: 500, data: '{"error":{"code":"server_error"}}' })],
];

export const world = {};

export function setUpWorld() {
  beforeEach(() => {
    jest.useFakeTimers();
    disk.reset();
    const [snapshot, abstracts] = edition(1);
    bundle.snapshot = snapshot;
    Object.assign(world, { server: createStandIn({ snapshot, abstracts, password: PASSWORD }), faults: {}, stops: [] });
    http.defaults.adapter = async (config) => {
      const { method, url, headers, data } = config;
      const query = new URLSearchParams(Object.entries(config.params ?? {}).filter(([, value]) => value));
      const { body, ...rest } = await world.server.handle({
        method,
        url: `${url}?${query}`,
        headers: headers.toJSON(),
        body: data,
      });
      const reply = { ...rest, data: JSON.stringify(body) };
      return world.faults[url]?.(reply, config) ?? reply;
    };
  });
  afterEach(stopApps);
}

const stopApps = () => world.stops.splice(0).forEach((stop) => stop());

function closeApps() {
  stopApps();
  const now = Date.now();
  jest.clearAllTimers(); // It also winds the clock back.
  jest.setSystemTime(now);
}

export const callsTo = (path) => world.server.requests.filter((request) => request.path === path).length;

/** Launches the app beside any that is running, as a second browser tab would be. */
export async function openApp() {
  const { dispatch, getState } = createStore();
  await dispatch(launch());
  // Jest cannot run the import() by which a first visit's launch downloads the program.
  if (!selectSnapshot(getState())) await dispatch(checkForUpdate());
  world.stops.push(dispatch(startAbstracts()), dispatch(startPolling()));
  await pass();
  return {
    dispatch,
    select: (selector) => selector(getState()),
    version: () => selectSnapshot(getState()).version,
    abstract: () => selectAbstracts(getState())?.byTalk.get('t1').bodyJa,
    sheet: () => selectUnlockSheet(getState()),
    /** Dispatches, lets `ms` pass, and gives the result if there is one by then. */
    async run(action, ms) {
      let result;
      Promise.resolve(dispatch(action)).then((value) => (result = value));
      await pass(ms);
      return result;
    },
    async type(password, ms) {
      dispatch(openUnlockSheet());
      dispatch(submitPassword(password));
      await pass(ms);
    },
  };
}

export function restart({ offline = true } = {}) {
  closeApps();
  Object.assign(disk, { killed: false, writesLeft: Infinity });
  world.server.setOffline(offline);
  return openApp();
}

export async function openUnlocked() {
  const app = await openApp();
  await app.type(PASSWORD);
  return app;
}
