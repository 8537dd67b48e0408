import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { at, buildPerson, buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { signOut } from '../src/store/account/leaving.js';
import { signInAs } from '../src/store/account/testing.js';
import { star, unstar } from '../src/store/folder/favorites.js';
import { saveNote } from '../src/store/folder/notes.js';
import { programOpened } from '../src/store/program/slice.js';
import { createStandIn, launchApp, setClock, settle } from './support/app.js';
import { device } from './support/device.js';

const edition = (changes = {}) =>
  buildSnapshot({
    people: [buildPerson('sato', { nameEn: 'Hanako Sato' })],
    sessions: [
      buildSession('A', { roomIds: ['East'] }),
      buildSession('B', { roomIds: ['West'] }),
      buildSession('lunch', { start: at('12:00'), end: at('13:00') }),
      buildSession('late', { start: at('16:00'), end: at('17:00'), chairIds: ['sato'] }),
    ].map((session) => ({ ...session, ...changes[session.id] })),
    talks: [
      buildTalk('A-1', 'A'),
      buildTalk('A-2', 'A', { authorIds: ['sato'] }),
      buildTalk('B-1', 'B', { authorIds: ['other', 'sato'] }),
      buildTalk('B-2', 'B'),
    ].map((talk) => ({ ...talk, ...changes[talk.id] })),
  });

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

async function open(path, ids, { server } = {}) {
  const store = await launchApp({ snapshot: edition(), path, server });
  if (server) await act(() => signInAs(store, server, 'hana@example.org'));
  for (const id of ids) await act(() => store.dispatch(star(id.includes('-') ? 'talk' : 'session', id)));
  return store;
}

const scheduled = () =>
  [...device().notifications.scheduled.values()]
    .sort((a, b) => a.trigger.date - b.trigger.date)
    .map(({ trigger, content }) => `${new Date(trigger.date).toISOString().slice(11, 16)}Z ${content.body}`);
const expectScheduled = (expected) => waitFor(() => expect(scheduled()).toEqual(expected));

beforeEach(() => setClock(at('08:40')));

test("a speaker's duties become her day, where a clash is settled for good and a gap offers what is on", async () => {
  await open('/people/sato', ['B-2']);
  await press('Add all duties to favorites (2)');
  await press('Added. Show my day');
  expect(await screen.findAllByText('Clash')).toHaveLength(2);
  expect(screen.queryByTestId('day-talk-B-1')).toBeNull();
  expect(screen.getByTestId('day-talk-A-2')).toHaveTextContent(/about 09:30.*Next, in 50 min.*Hanako Sato.*East/);

  await press('Choose: B-2');
  await launchApp();
  expect(await screen.findByTestId('next-banner')).toHaveTextContent(/Next: about 09:30 · West · B-2/);
  fireEvent.press(screen.getByTestId('next-banner'));
  expect(within(await screen.findByTestId('day-talk-A-2')).getByText('Set aside')).toBeTruthy();
  expect(screen.queryByText('Clash')).toBeNull();

  await press(/Free 10:00–16:00/);
  expect(await screen.findByTestId('session-lunch')).toBeTruthy();
});

test('reminders are off until asked for, and follow the stars, the program and a sign-out', async () => {
  const store = await open('/folder', ['A-2', 'lunch', 'late'], { server: createStandIn({ snapshot: edition() }) });
  expect([scheduled(), device().notifications.permission]).toEqual([[], undefined]);
  await press('Reminders');
  await press('10 minutes before', 'radio');
  await expectScheduled(['00:20Z about 09:30 · East · A-2', '02:50Z 12:00 · hall', '06:50Z 16:00 · hall']);

  await act(() => store.dispatch(unstar('session', 'lunch')));
  await expectScheduled(['00:20Z about 09:30 · East · A-2', '06:50Z 16:00 · hall']);
  const update = (changes) => act(async () => store.dispatch(programOpened(edition(changes))));
  await update({ 'A-2': { withdrawn: true }, late: { start: at('16:30') } });
  await expectScheduled(['07:20Z 16:30 · hall']);
  await update({ late: { cancelled: true } });
  await expectScheduled(['00:20Z about 09:30 · East · A-2']);

  const { scheduled: pending, shown } = device().notifications;
  pending.forEach((request, id) => shown.set(id, request));
  await act(() => store.dispatch(signOut({ keepCopy: false })));
  await expectScheduled([]);
  await waitFor(() => expect(shown.size).toBe(0));
});

test('refused permission gives a message, and changes nothing', async () => {
  device().notifications.answer = 'denied';
  await open('/folder', ['lunch']);
  await press('Reminders');
  await press('5 minutes before', 'radio');
  expect(await screen.findByText(/Allow notifications in system settings/)).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  await press('Done');
  expect([scheduled(), Boolean(screen.getByTestId('session-lunch'))]).toEqual([[], true]);
});

test('the report goes to the share sheet, the printer and a file, with a note as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const store = await open('/folder', ['A-2']);
  const note = { id: 'n1', targetType: 'talk', targetId: 'A-2', text: '=1+1 <b>', baseText: '' };
  await act(() => store.dispatch(saveNote(note)));
  device().folders.add('file:///cache');
  await press('Report');
  for (const way of ['Share', 'Print', 'Excel']) await press(way);
  expect(share.mock.calls[0][0].message).toMatch(/about 09:30 \| A-2 \| A-2\nSpeaker: Hanako Sato\n[^]*> =1\+1 <b>\n/);
  expect(printAsync.mock.calls[0][0].html).toContain('=1+1 &lt;b&gt;');
  expect([...device().files.get(shareAsync.mock.calls[0][0]).slice(0, 2)]).toEqual([0x50, 0x4b]);
});

const NLP2025 = join(__dirname, '../../../shared/programs/nlp2025');

// The importer runs on Node alone.
const importWorkbook = (path) =>
  JSON.parse(
    execFileSync(process.execPath, [join(__dirname, 'support/importWorkbook.mjs'), path], { maxBuffer: Infinity }),
  );

const dayShown = async () =>
  (await screen.findAllByTestId(/^day-(talk|session)-/)).map(({ props }) => props.testID.replace(/^day-\w+-/, ''));

(existsSync(NLP2025) ? test : test.skip)('planning a real meeting that prints no times for talks', async () => {
  setClock(at('08:00', '2025-03-11'));
  const store = await launchApp({ snapshot: importWorkbook(NLP2025), path: '/folder' });
  for (const id of ['P1-10', 'P1-2', 'A1-2', 'B1-2', 'C1-3']) await act(() => store.dispatch(star('talk', id)));
  // A list that has grown draws its rows in any order.
  await launchApp({ path: '/folder' });
  expect(await dayShown()).toEqual(['P1-2', 'P1-10', 'A1-2', 'B1-2', 'C1-3']);
  expect(screen.getAllByText('Clash')).toHaveLength(2);
  expect(screen.getByTestId('day-talk-C1-3')).toHaveTextContent(/^about 09:00/);
});

test('planning the sample: a talk inside a starred session clashes only with what is elsewhere', async () => {
  const store = await launchApp({ path: '/folder' });
  await act(() => store.dispatch(star('session', 'SY1')));
  await act(() => store.dispatch(star('talk', 'SY1-2')));
  expect([await dayShown(), screen.queryByText('Clash')]).toEqual([['SY1', 'SY1-2'], null]);
  await act(() => store.dispatch(star('session', 'PD1')));
  expect(await screen.findAllByText('Clash')).toHaveLength(3);
});
