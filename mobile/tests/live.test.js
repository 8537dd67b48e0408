import { at, buildSession, buildSnapshot } from '@congress/core/testing/snapshots.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { star } from '../src/store/folder/favorites.js';
import { createStandIn, launchApp, settle } from './support/app.js';

const STAFF = 'staff@example.org';
const NOTE = 'folder/notes/7b1f6c1e-52a4-4c57-9d0e-3a8f2b6c9d10';

const edition = (version, fields) =>
  buildSnapshot({
    version,
    publishedAt: `2027-06-0${version}T00:00:00.000Z`,
    sessions: [
      buildSession('s1', { titleJa: 'Symposium', ...fields }),
      buildSession('s2', { titleJa: `Lecture ${version}` }),
    ],
  });
let server;

beforeEach(() => {
  const doNotFake = ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'];
  jest.useFakeTimers({ now: new Date(at('08:30')), advanceTimers: true, doNotFake });
  server = createStandIn({ snapshot: edition(1) });
  server.grantRole(STAFF, { role: 'staff' });
  server.grantRole('booth@example.org', { role: 'exhibitor', booth: 'Acme' });
});

const open = (path) => launchApp({ snapshot: edition(1), server, path });
const halfAMinute = () => act(() => jest.advanceTimersByTimeAsync(26_000));
const call = async (email, method, url, body) =>
  (await server.handle({ method, url, body, headers: { authorization: `Bearer ${server.issueToken(email)}` } })).body;
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
async function press(name) {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
  await settle(0);
}

test('an urgent notice and a starred change reach her while she types, and stay until read', async () => {
  const store = await open(NOTE);
  await act(() => store.dispatch(star('session', 's1')));
  await type('Note text', 'Half a sent');
  const field = screen.getByLabelText('Note text');

  server.publish(edition(2, { roomIds: ['Room 3'] }));
  await call(STAFF, 'POST', '/notices', { title: 'Fire drill', body: 'Use the east stairs', urgent: true });
  await call(STAFF, 'POST', '/notices', { title: 'Cloakroom', body: 'Open until six' });
  await halfAMinute();
  for (const text of ['Fire drill', 'Starred: new time or room', /Room 3/]) expect(screen.getByText(text)).toBeTruthy();
  expect([screen.queryByText('Cloakroom'), screen.queryByText('Lecture 2')]).toEqual([null, null]);
  expect(screen.getByLabelText('Note text')).toBe(field);

  await launchApp({ path: 'more' });
  await press('Fire drill');
  await screen.findByText('Use the east stairs');
  expect(screen.queryByText('Urgent notice')).toBeNull();
  await press('Starred: new time or room');
  await launchApp({ path: 'more' });
  expect(screen.queryByText(/^(Starred:|Urgent notice)/)).toBeNull();
});

test("a corrected notice waits for the one being read, then comes first; organizers' show alone; all are marked read", async () => {
  const post = async (email, title) => {
    await act(() => jest.advanceTimersByTimeAsync(10));
    return call(email, 'POST', '/notices', { title, body: 'Text' });
  };
  const { id } = await post(STAFF, 'N: lunch');
  await post('booth@example.org', 'N: demo');
  await open('more/notices');
  await press('N: demo');

  await call(STAFF, 'PUT', `/notices/${id}`, { title: 'N: lunch at one', body: 'Text' });
  await halfAMinute();
  const titles = () =>
    screen
      .getAllByText(/^N: /)
      .map((title) => [title.props.children, placeOf(title)])
      .sort((a, b) => a[1] - b[1])
      .map(([title]) => title);
  expect(titles()).toEqual(['N: demo', 'N: lunch at one']);
  await press('Show new notices (1)');
  expect(titles()).toEqual(['N: lunch at one', 'N: demo']);
  expect(screen.getByText('Corrected Sat, Jul 17 08:30')).toBeTruthy();

  await press('Organizer only');
  expect(titles()).toEqual(['N: lunch at one']);
  await press('Mark all as read');
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

/** The list reuses its cells, so their order in the tree is not that on the screen. */
const placeOf = (element) => element.props.index ?? placeOf(element.parent);

test('signing in again from the composer returns to the text', async () => {
  async function signIn() {
    await press('Staff and exhibitor sign-in');
    await type('Email address', STAFF);
    await press('Send code');
    await type('6-digit code', server.mailedCode(STAFF));
    await press('Sign in');
  }
  await open('more/notices/write');
  await signIn();
  await type('Title', 'Room change');
  await type('Body', 'To Room 3');
  await press(/^Urgent: /);
  server.refuse({ path: '/notices', times: 1, status: 401, code: 'not_signed_in' });
  await press('Publish');
  await signIn();
  await press('Publish');
  expect((await call(STAFF, 'GET', '/notices')).notices).toMatchObject([
    { title: 'Room change', body: 'To Room 3', urgent: true },
  ]);
});
