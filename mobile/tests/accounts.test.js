import { buildSession, buildSnapshot } from '@congress/core/testing/snapshots.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandIn, launchApp, setClock, setNetwork, settle } from './support/app.js';
import { createDevice, switchToDevice } from './support/device.js';

const snapshot = buildSnapshot();
const NOTE = 'folder/notes/7b1f6c1e-52a4-4c57-9d0e-3a8f2b6c9d10';
let server;

beforeEach(() => void (server = createStandIn({ snapshot })));

const open = (path) => launchApp({ snapshot, server, path });
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
async function press(name) {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
  // The stand-in and the storage answer in promises, so one turn of the event loop finishes what a press starts.
  await settle(0);
}
async function signIn(email, entry = 'Sign in to sync') {
  await open('more/settings');
  await press(entry);
  await type('Email address', email);
  await press('Send code');
  await type('6-digit code', server.mailedCode(email));
  await press('Sign in');
}
async function writeNote(text) {
  await open(NOTE);
  await type('Note text', text);
  await screen.findByText('Saved');
}
// A launch syncs. Launches are also what these tests spend their time on, so make no more than are needed.
async function syncAndOpenNotes() {
  const countSyncs = () => server.requests.filter(({ path }) => path === '/sync').length;
  const before = countSyncs();
  await open('folder');
  await waitFor(() => expect(countSyncs()).toBeGreaterThan(before));
  await press('Notes');
}
const call = async (email, method, url, body) =>
  (await server.handle({ method, url, body, headers: { authorization: `Bearer ${server.issueToken(email)}` } })).body;

test('acceptance check 10: a note and its deletion reach the other device', async () => {
  const a = switchToDevice(createDevice());
  await writeNote('Ask about the dose');
  await signIn('hana@example.org');
  await press('Add to this account');

  switchToDevice(createDevice());
  await signIn('hana@example.org');
  await syncAndOpenNotes();
  await press('Ask about the dose');
  fireEvent.press(await screen.findByLabelText('Delete note'));
  await press('Delete');
  await syncAndOpenNotes();

  switchToDevice(a);
  await syncAndOpenNotes();
  expect(screen.getByText('No notes yet')).toBeTruthy();
});

const notesOf = async (email) =>
  (await call(email, 'POST', '/sync', {})).changes.notes.flatMap((note) => (note.deleted ? [] : note.text));

test("a second person on the device sees and changes nothing of the first one's account", async () => {
  server.grantRole('staff@example.org', { role: 'staff' });
  await signIn('hana@example.org');
  await writeNote('private');
  await open('more/settings');
  await press('Sign out');
  await press(/^Keep .* and sign out$/);

  await signIn('staff@example.org', 'Staff and exhibitor sign-in');
  await screen.findByText('Add this device’s folder to staff@example.org?');
  expect(screen.getByText(/^Favorites: 0, notes: 1, tags: 0/)).toBeTruthy();
  await press('Don’t add');
  await writeNote('for the staff');
  await open('search?q=staff');
  await screen.findByTestId('result-note');
  await press('More');
  await press('Settings');
  await press('Sign out');
  await press('Remove it and sign out');
  await press('Search');
  await waitFor(() => expect(screen.getByRole('searchbox').props.defaultValue).toBe(''));

  // The kept copy is back, and anybody may write over it.
  await writeNote('a stranger’s');
  await signIn('hana@example.org');
  await press('Add to this account');
  await screen.findByText('Added to My Folder');
  await waitFor(async () => expect(await notesOf('hana@example.org')).toEqual(['private', 'a stranger’s']));
  expect(await notesOf('staff@example.org')).toEqual(['for the staff']);
});

test('a 401 returns to sign-in and keeps the folder for the same account', async () => {
  await signIn('hana@example.org');
  await writeNote('private');
  await open('more/settings');
  server.endSessions();
  await press('Sync now');
  expect(await screen.findByLabelText('Email address')).toBeTruthy();
  await open(NOTE);
  await screen.findByDisplayValue('private');
  await open('folder');
  await screen.findByText(/^This folder belongs to hana@example.org/);

  await signIn('ken@example.org');
  await syncAndOpenNotes();
  expect(screen.getByText('No notes yet')).toBeTruthy();
  expect(await notesOf('ken@example.org')).toEqual([]);
});

test("staff see a colleague's edit of a notice before they can replace it", async () => {
  for (const email of ['staff@example.org', 'other@example.org']) server.grantRole(email, { role: 'staff' });
  const { id } = await call('other@example.org', 'POST', '/notices', { title: 'Lunch', body: 'In Hall A' });
  const published = async () => (await call('other@example.org', 'GET', '/notices')).notices[0];
  await signIn('staff@example.org', 'Staff and exhibitor sign-in');
  await press('My notices');
  await press('Edit');
  await type('Title', 'Lunch at noon');
  await call('other@example.org', 'PUT', `/notices/${id}`, { title: 'Lunch', body: 'In Hall B' });
  await press('Publish');
  await screen.findByText(/your text has not been published/);
  expect(await published()).toMatchObject({ title: 'Lunch', body: 'In Hall B' });
  await type('Body', 'In Hall B');
  await press('Replace it with my text');
  expect(await published()).toMatchObject({ title: 'Lunch at noon', body: 'In Hall B' });
});

test("acceptance check 12: an exhibitor's notice is unread, and once withdrawn leaves list and search", async () => {
  server.grantRole('booth@example.org', { role: 'exhibitor', booth: 'Acme' });
  server.grantRole('staff@example.org', { role: 'staff' });
  await call('staff@example.org', 'POST', '/notices', { title: 'Welcome', body: 'Doors open at eight.' });
  await signIn('booth@example.org', 'Staff and exhibitor sign-in');
  await press('Write a notice');
  await type('Title', 'Treadmill demo');
  await type('Body', 'At noon');
  await press('Publish');
  await open('more/notices');
  await screen.findByText('Welcome');
  expect(screen.getAllByText('Edit')).toHaveLength(1);

  switchToDevice(createDevice());
  await open('more/notices');
  await screen.findByText('Exhibitor');
  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
  await press('Treadmill demo');
  await launchApp({ snapshot, path: 'more/notices' });
  await screen.findByText('Treadmill demo');
  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
  await open('search?q=treadmill');
  await screen.findByText('Acme');

  const [{ id }] = (await call('booth@example.org', 'GET', '/notices')).notices;
  await call('booth@example.org', 'POST', `/notices/${id}/withdraw`);
  await open('search?q=treadmill');
  expect(screen.queryByText('Acme')).toBeNull();
  await open('more/notices');
  await screen.findByText('Welcome');
  expect(screen.queryByText('Treadmill demo')).toBeNull();
});

test("a notice's time follows the event zone's daylight saving, and a search result opens that notice", async () => {
  // The sessions are in July, when Berlin is two hours ahead of UTC. In January it is one.
  const berlin = buildSnapshot({
    eventTimeZone: 'Europe/Berlin',
    sessions: [buildSession('s1', { start: '2027-07-17T09:00:00+02:00', end: '2027-07-17T10:00:00+02:00' })],
    talks: [],
  });
  setClock('2027-01-15T12:00:00Z');
  server = createStandIn({ snapshot: berlin });
  server.grantRole('staff@example.org', { role: 'staff' });
  for (const title of ['Registration', 'Hotels'])
    await call('staff@example.org', 'POST', '/notices', { title, body: 'Open' });
  await launchApp({ snapshot: berlin, server, path: 'search?q=registration' });
  await press('Registration');
  expect(await screen.findByText('Fri, Jan 15 13:00')).toBeTruthy();
  expect(screen.queryByText('Hotels')).toBeNull();
  await press('Show all notices');
  await screen.findByText('Hotels');
  expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
});

test("a zone that the phone does not know falls back on the sessions' offset", async () => {
  const unknown = { ...snapshot, eventTimeZone: 'Asia/Unknown', publishedAt: '2027-06-01T00:00:00.000Z' };
  await launchApp({ snapshot: unknown, path: 'more/settings' });
  await screen.findByText('Data version 1');
  await settle(200);
  expect(screen.getByText('Published Tue, Jun 1 09:00')).toBeTruthy();
});

test("one congress's notices do not show under the next, even offline", async () => {
  server.grantRole('staff@example.org', { role: 'staff' });
  await call('staff@example.org', 'POST', '/notices', { title: 'Welcome', body: 'Doors open at eight.' });
  await open('more/notices');
  await screen.findByText('Welcome');
  const next = { ...snapshot, congress: { ...snapshot.congress, id: 'next' }, version: 2 };
  await launchApp({ snapshot: next, path: 'more/notices' });
  await screen.findByText('No notices');
});

test('a note written offline is sent on reconnecting', async () => {
  await signIn('hana@example.org');
  server.setOffline();
  await writeNote('In the basement');
  await setNetwork(false);
  server.setOffline(false);
  await setNetwork(true);
  await settle(0);
  expect((await call('hana@example.org', 'POST', '/sync', {})).changes.notes).toMatchObject([
    { text: 'In the basement' },
  ]);
});
