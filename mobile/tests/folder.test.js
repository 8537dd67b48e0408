import { at, buildRoom, buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phone } from '../src/platform/calendars/testing/nativeCalendar.js';
import { star } from '../src/store/folder/favorites.js';
import { saveTag } from '../src/store/folder/tags.js';
import { nextTagColor } from '../src/styles/tagColors.js';
import { createStandIn, launchApp, settle } from './support/app.js';

jest.mock(
  '../../node_modules/expo-calendar/src/legacy/ExpoCalendar',
  () => require('../src/platform/calendars/testing/nativeCalendar.js').nativeModule,
);

const edition = (version, times) =>
  buildSnapshot({
    version,
    publishedAt: `2027-06-0${version}T00:00:00.000Z`,
    rooms: [buildRoom('hall', { nameEn: 'Main Hall' })],
    sessions: [buildSession('s1', { titleEn: 'Exercise testing', ...times }), buildSession('s2')],
    talks: [buildTalk('t1', 's1', { titleEn: 'Frailty' }), buildTalk('t2', 's1')],
  });
const moved = edition(2, { start: at('09:30'), end: at('10:30') });

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const open = (path, options) => launchApp({ snapshot: edition(1), path, ...options });
const headings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);

async function checkForUpdate(snapshot) {
  const server = createStandIn({ snapshot: edition(1), abstracts: [], password: 'password' });
  await launchApp({ server, path: '/more/settings' });
  await settle();
  server.publish(snapshot, []);
  await press('Check for program update');
  await press('My Folder', 'tab');
}

beforeEach(phone.reset);

test('acceptance checks 4 and 5: a favorite stands under its tag, and under Untagged once the tag is deleted', async () => {
  await open('/sessions/s1');
  await press('Favorite');
  await type('Tag name', 'Must see');
  await press('Add tag');
  expect(screen.getByRole('checkbox', { name: 'Must see' })).toBeChecked();
  await press('Done');

  await launchApp({ path: '/folder' });
  await screen.findByText('Exercise testing');
  expect(headings()).toEqual(['My Folder', 'Must see']);

  await press('Tags', 'radio');
  await press('Delete tag Must see');
  await press('Delete');
  await press('Favorites', 'radio');
  await screen.findByText('Exercise testing');
  expect(headings()).toEqual(['My Folder', 'Untagged']);
});

test('closing the tag picker or the tag editor asks before a typed name is lost', async () => {
  await open('/sessions/s1');
  await press('Favorite');
  await type('Tag name', 'Must see');
  await press('Close');
  await press('Cancel');
  await press('Add tag');
  await press('Close');
  expect(screen.queryByLabelText('Tag name')).toBeNull();

  await press('My Folder', 'tab');
  await press('Tags', 'radio');
  await press('Edit tag Must see');
  await type('Tag name', 'Maybe');
  await press('Close');
  await press('Discard');
  expect(screen.queryByLabelText('Tag name')).toBeNull();
  expect(screen.getByRole('button', { name: 'Edit tag Must see' })).toBeTruthy();
});

test("a block's one stop for a screen reader names its title, time, room and star", async () => {
  await open('/sessions/s1');
  await press('Favorite');
  await press('Done');
  await launchApp();
  const block = screen.getByRole('button', { name: /Exercise testing/ });
  expect(block).toHaveAccessibleName('Exercise testing, 09:00–10:00, Main Hall, starred');
});

test('a known tag name applies that tag, and a long name or a 31st tag gets a message and stays typed', async () => {
  const store = await open('/sessions/s1');
  for (let count = 1; count < 30; count += 1) {
    await act(() => store.dispatch(saveTag({ name: `Tag ${count}`, color: nextTagColor([]) })));
  }
  await press('Favorite');

  async function expectRefused(name, message) {
    await type('Tag name', name);
    await press('Done');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue(name);
  }
  await expectRefused('あ'.repeat(21), /up to 20 characters/);
  await type('Tag name', 'ＴＡＧ １');
  await press('Add tag');
  expect(screen.getByRole('checkbox', { name: 'Tag 1' })).toBeChecked();
  await type('Tag name', 'あ'.repeat(20));
  await press('Add tag');
  await expectRefused('One too many', /up to 30 tags/);
});

test('a note of 5,001 characters gets a message, and keeps all of them across a restart', async () => {
  const text = `${'心'.repeat(5000)}臓`;
  await open('/sessions/s1');
  await press('Add note');
  await type('Note text', text);
  expect(await screen.findByText(/up to 5,000 characters/)).toBeOnTheScreen();
  await press('Back');

  await launchApp({ path: '/sessions/s1' });
  await press(/心心心/);
  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue(text);
});

test('a double tap on the trash of what is no longer in the program removes one favorite, which Undo brings back', async () => {
  const store = await open('/folder');
  for (const id of ['gone', 'also gone']) await act(() => store.dispatch(star('session', id)));
  const trash = () => screen.getAllByRole('button', { name: 'Remove from favorites' });
  // However slow the machine, both taps come at one moment.
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  trash().forEach((button) => fireEvent.press(button));
  clock.mockRestore();
  await settle();
  expect(trash()).toHaveLength(1);
  await press('Undo');
  expect(trash()).toHaveLength(2);
});

test('a note leads to its talk', async () => {
  await open('/folder/notes/new?targetType=talk&targetId=t1');
  await press(/Frailty/);
  expect(await screen.findByRole('button', { name: 'Next talk' })).toBeTruthy();
});

test('acceptance check 6: the event appears at the event-zone time, and un-favoriting removes it', async () => {
  await open('/sessions/s1');
  expect(phone.prompts).toBe(0);
  await press('Add to calendar');
  await screen.findByText('Added to your calendar');
  await press('Add to calendar');
  expect(phone.prompts).toBe(1);
  expect(phone.events).toMatchObject([
    {
      title: 'Exercise testing',
      location: 'Main Hall',
      startDate: '2027-07-17T00:00:00.000Z',
      endDate: '2027-07-17T01:00:00.000Z',
      timeZone: 'Asia/Tokyo',
    },
  ]);

  await launchApp({ path: '/sessions/s1' });
  await press('In favorites');
  await press('Remove from favorites');
  expect(phone.events).toEqual([]);
});

test('acceptance check 7: with permission denied, the message links to the system settings', async () => {
  phone.permission = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open('/sessions/s1');
  await press('Add to calendar');
  await screen.findByText('Allow calendar access in system settings');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(phone.events).toEqual([]);
});

test('acceptance check 11: a moved favorite shows its new time as Updated until seen, and its note is kept', async () => {
  await open('/sessions/s1');
  await press('Favorite');
  await press('Done');
  await press('Add note');
  await type('Note text', 'Ask about the ramp protocol');
  await press('Back');

  await checkForUpdate(moved);
  expect(await screen.findByText('Updated')).toBeOnTheScreen();
  await press(/Exercise testing.*09:30–10:30/);
  expect(await screen.findByText('Ask about the ramp protocol')).toBeOnTheScreen();

  await launchApp({ path: '/folder' });
  await screen.findByText('Exercise testing');
  expect(screen.queryByText('Updated')).toBeNull();
});

test('two talks of one session, exported twice, moved and synced, are two events at their new times', async () => {
  for (const id of ['t1', 't2']) {
    await open(`/talks/${id}`);
    await press('Favorite');
  }
  await launchApp({ path: '/folder' });
  await press('Export all to calendar');
  await press('Export all to calendar');

  await checkForUpdate(moved);
  await press('Sync to calendar');
  expect(phone.events.map((event) => [event.title, ...event.notes.split('\n', 2), event.startDate])).toEqual([
    ['Exercise testing', 't1 Frailty', 'about 09:30 (estimated)', '2027-07-17T00:30:00.000Z'],
    ['Exercise testing', 't2 t2', 'about 10:00 (estimated)', '2027-07-17T01:00:00.000Z'],
  ]);
});
