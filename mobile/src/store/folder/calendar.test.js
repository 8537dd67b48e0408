import { eventKey } from '@congress/core/calendar/events.js';
import { favoriteId } from '@congress/core/folder/edits.js';
import { at } from '@congress/core/testing/snapshots.js';
import { i18n } from '../../locales/i18n.js';
import { loadCalendar, loadGoogle } from '../../platform/calendars/calendars.js';
import { createMemoryCalendar } from '../../platform/calendars/memoryCalendar.js';
import { connectGoogle } from '../calendar/google.js';
import { catchUpRemovals } from '../calendar/start.js';
import { programOpened } from '../program/slice.js';
import { selectToast } from '../toasts.js';
import { exportToCalendar, syncCalendars } from './calendar.js';
import { star, unstar } from './favorites.js';
import { openStore, snapshotWith } from './testing/folderStore.js';

jest.mock('../../platform/calendars/calendars.js', () => ({ loadCalendar: jest.fn(), loadGoogle: jest.fn() }));

let calendars;
let store;
const toast = () => selectToast(store.getState());
const startsIn = (destination) => [...calendars[destination].events.values()].map((event) => event.start);

beforeEach(async () => {
  await i18n.changeLanguage('en');
  calendars = { device: createMemoryCalendar(), google: createMemoryCalendar() };
  loadCalendar.mockImplementation(async (destination) => calendars[destination]);
  const connect = async () => {
    calendars.google.failure = null;
    return true;
  };
  loadGoogle.mockResolvedValue({ account: { connect } });
  store = await openStore();
  await store.dispatch(connectGoogle());
  await store.dispatch(star('talk', 't1'));
  await store.dispatch(star('talk', 't2'));
});

test('two talks of one session, exported twice, moved and synced, are two events at their new times', async () => {
  await Promise.all(['device', 'device', 'google'].map((destination) => store.dispatch(exportToCalendar(destination))));
  store.dispatch(programOpened(snapshotWith({ start: at('09:30') })));
  await store.dispatch(syncCalendars());
  expect([startsIn('device'), startsIn('google')]).toEqual(Array(2).fill([at('09:30'), at('09:45')]));

  await store.dispatch(syncCalendars());
  expect(toast().text).toBe('Your calendar is up to date');
});

test.each([
  ['unavailable', 'Google Calendar could not be updated', 'Retry'],
  ['signIn', 'Connect Google Calendar again to continue', 'Connect'],
])('after Google fails as %s, the toast adds the same item again', async (failure, text, label) => {
  calendars.google.failure = failure;
  await store.dispatch(exportToCalendar('google', favoriteId('talk', 't1')));
  expect(toast()).toMatchObject({ text, action: { label } });

  if (failure === 'unavailable') calendars.google.failure = null;
  await toast().action.run();
  expect([startsIn('google').length, toast().text]).toEqual([1, 'Added to your calendar']);
});

test("one calendar's failure spares the other, and the removal is made up unasked after a restart", async () => {
  await store.dispatch(exportToCalendar('device'));
  await store.dispatch(exportToCalendar('google'));
  calendars.device.failure = 'denied';
  await store.dispatch(unstar('talk', 't1'));
  expect([startsIn('device').length, startsIn('google').length]).toEqual([2, 1]);

  calendars.device.failure = null;
  await (await openStore()).dispatch(catchUpRemovals());
  expect(startsIn('device')).toHaveLength(1);
});

test('a sync adds to the calendar chosen last, also what was deleted there by hand', async () => {
  await store.dispatch(exportToCalendar('google', favoriteId('talk', 't1')));
  await store.dispatch(exportToCalendar('device', favoriteId('talk', 't1')));
  calendars.device.events.clear();
  await store.dispatch(syncCalendars());
  expect([startsIn('device').length, startsIn('google').length, toast().text]).toEqual([2, 1, 'Calendar updated']);
});

test('an event that is refused keeps no other out, and the toast counts what is left', async () => {
  calendars.google.refused.add(eventKey('test-congress', 'talk', 't1'));
  await store.dispatch(syncCalendars());
  expect([startsIn('google').length, toast().text]).toEqual([
    1,
    'The calendar was only partly updated. Events left to do: 1',
  ]);
});

test('un-starring with no signal says nothing of a calendar that is not known to have the event', async () => {
  calendars.google.failure = 'unavailable';
  calendars.device.failure = 'denied';
  await store.dispatch(unstar('talk', 't1'));
  expect(toast()).toBeNull();
});
