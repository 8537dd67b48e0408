// The whole app, on expo-calendar's and expo-auth-session's own code, with stand-ins for the phone and for Google.
import { eventKey } from '@congress/core/calendar/events.js';
import { startGoogleServer } from '@congress/core/testing/googleServer.js';
import { at, buildSession, buildSnapshot } from '@congress/core/testing/snapshots.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { phone } from '../src/platform/calendars/testing/nativeCalendar.js';
import { signInAs } from '../src/store/account/testing.js';
import { catchUpRemovals } from '../src/store/calendar/start.js';
import { exportToCalendar, syncCalendars } from '../src/store/folder/calendar.js';
import { star, unstar } from '../src/store/folder/favorites.js';
import { createStandIn, launchApp } from './support/app.js';
import { createDevice, device, switchToDevice } from './support/device.js';

jest.mock(
  '../../node_modules/expo-calendar/src/legacy/ExpoCalendar',
  () => require('../src/platform/calendars/testing/nativeCalendar.js').nativeModule,
);
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => require('../src/platform/calendars/testing/crypto.js'));
// Jest cannot run the import() that loads Google's code on first use.
jest.mock('../src/platform/calendars/calendars.js', () => {
  const actual = jest.requireActual('../src/platform/calendars/calendars.js');
  const loadGoogle = async () => require('../src/platform/calendars/google.js').createGoogle('test-client');
  const loadCalendar = async (name) => (name === 'google' ? (await loadGoogle()).calendar : actual.loadCalendar(name));
  return { ...actual, googleClientId: () => 'test-client', loadGoogle, loadCalendar };
});

const IDS = ['s1', 's2', 's3'];
const edition = (version, times) =>
  buildSnapshot({
    version,
    publishedAt: `2027-06-0${version}T00:00:00.000Z`,
    sessions: IDS.map((id) => buildSession(id, { titleEn: id, ...times })),
    talks: [],
  });

let store;
let google;

const run = (thunk) => act(() => store.dispatch(thunk));
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const onPhone = () => phone.events.map((event) => event.title).sort();
const inGoogle = () =>
  google
    .liveEvents()
    .map((event) => event.summary)
    .sort();

async function starAll(options) {
  store = await launchApp({ snapshot: edition(1), ...options });
  for (const id of IDS) await run(star('session', id));
}

async function syncAndSee(message) {
  await press('Sync to calendar');
  await screen.findByText(message);
}

beforeEach(phone.reset);

test('Sync adds the favorites that the calendar lacks, and only then calls it up to date', async () => {
  await starAll({ path: '/sessions/s1' });
  await press('Add to calendar');
  await screen.findByText('Added to your calendar');
  await press('My Folder', 'tab');
  await syncAndSee('Calendar updated');
  expect(onPhone()).toEqual(IDS);
  await syncAndSee('Your calendar is up to date');
});

test('permission refused and later granted: nothing asks again, and what was missed is made up', async () => {
  phone.answer = 'denied';
  await starAll({ path: '/folder' });
  await syncAndSee('Allow calendar access in system settings');

  phone.permission = 'granted';
  await syncAndSee('Calendar updated');
  expect([phone.prompts, onPhone()]).toEqual([1, IDS]);

  phone.permission = 'denied';
  await run(unstar('session', 's2'));
  await screen.findByText('Allow calendar access in system settings');

  // Both systems restart an app whose permission has changed.
  phone.permission = 'granted';
  await launchApp();
  await waitFor(() => expect(onPhone()).toEqual(['s1', 's3']));
});

describe('with Google connected', () => {
  async function connect(options) {
    await starAll({ path: '/more/settings', ...options });
    await press('Connect');
    await screen.findByRole('button', { name: 'Disconnect' });
    await press('My Folder', 'tab');
  }

  beforeEach(async () => {
    google = await startGoogleServer();
    const toStandIn = (url) => url.replace(/^https:\/\/\w+\.googleapis\.com/, new URL(google.apiUrl).origin);
    jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => google.fetch(toStandIn(url), options));
    openAuthSessionAsync.mockImplementation(async (url) => ({ type: 'success', url: google.consent(url) }));
  });
  afterEach(() => google.close());

  test('un-starring removes an event whose reply was lost, and one that another device made', async () => {
    await connect();
    google.loseReply('POST');
    await run(exportToCalendar('google'));
    expect(inGoogle()).toHaveLength(1);
    await run(unstar('session', inGoogle()[0]));
    expect(inGoogle()).toEqual([]);

    await run(exportToCalendar('google'));
    const [kept, unstarred] = inGoogle();
    switchToDevice(createDevice());
    await connect();
    await run(unstar('session', unstarred));
    expect(inGoogle()).toEqual([kept]);
  });

  test("a moved event keeps the user's text, and one that Google will not restore stops no other", async () => {
    await connect();
    await run(exportToCalendar('google'));
    const eventOf = (id) => google.events.get(eventKey('test-congress', 'session', id));
    eventOf('s1').status = 'cancelled';
    google.refuse(403, 'forbidden', 'PATCH');
    eventOf('s2').description += '<br>Meet <b>Dr. Sato</b>';
    eventOf('s3').summary = '★ s3';

    store = await launchApp({ snapshot: edition(2, { start: at('09:30') }) });
    await run(exportToCalendar('google'));
    expect(google.liveEvents().map(({ start }) => start.dateTime)).toEqual(Array(3).fill(at('09:30')));
    expect([eventOf('s2').description, eventOf('s3').summary]).toEqual([
      'Test Congress<br>Meet <b>Dr. Sato</b>',
      '★ s3',
    ]);
  });

  test('a token that ran out is renewed unseen and kept; an ended grant asks for consent and then goes on', async () => {
    await connect();
    google.accessTokens.clear();
    await syncAndSee('Calendar updated');
    await launchApp({ path: '/folder' });
    await syncAndSee('Your calendar is up to date');
    expect([inGoogle(), google.requests.filter((request) => request.endsWith('401'))]).toEqual([IDS, ['GET 401']]);

    google.accessTokens.clear();
    google.refreshTokens.clear();
    google.events.clear();
    await syncAndSee('Connect Google Calendar again to continue');
    await press('Connect');
    await screen.findByText('Calendar updated');
    expect([inGoogle(), onPhone()]).toEqual([IDS, []]);
  });

  test("signing out disconnects Google and leaves every event, whatever the next person's stars", async () => {
    const server = createStandIn({ snapshot: edition(1) });
    store = await launchApp({ snapshot: edition(1), server });
    await act(() => signInAs(store, server, 'hana@example.org'));
    await connect({ server });
    await run(exportToCalendar('device'));
    await run(exportToCalendar('google'));

    store = await launchApp({ server, path: '/more/settings' });
    await press('Sign out');
    await press('Remove it and sign out');
    await screen.findByRole('button', { name: 'Connect' });
    expect([...device().secrets.keys()].filter((key) => key.endsWith('google'))).toEqual([]);
    await run(syncCalendars());

    await act(() => signInAs(store, server, 'ken@example.org'));
    await run(star('session', 's1'));
    await run(unstar('session', 's1'));
    await run(catchUpRemovals());
    await run(syncCalendars());
    expect([onPhone(), inGoogle()]).toEqual([IDS, IDS]);
  });

  test('disconnecting tells Google nothing, so other devices stay connected', async () => {
    await connect();
    await launchApp({ path: '/more/settings' });
    fetch.mockClear();
    await press('Disconnect');
    await screen.findByRole('button', { name: 'Connect' });
    expect([fetch.mock.calls, device().secrets.size]).toEqual([[], 0]);
  });
});
