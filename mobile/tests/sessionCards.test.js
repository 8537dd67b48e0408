import { at, buildPerson, buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { palettes } from '../src/styles/colors.js';
import { launchApp, setClock, settle } from './support/app.js';

const label = (id, nameEn, descriptionEn = '') => ({
  id,
  nameJa: id,
  nameEn,
  color: '#FFFF00',
  descriptionJa: '',
  descriptionEn,
});
const afternoon = { start: at('13:00'), end: at('14:00') };
const snapshot = buildSnapshot({
  labels: [label('単位', 'Credits', 'Scan your <b>card</b> at the door.'), label('整理券', 'Ticket')],
  people: [buildPerson('yamada', { nameEn: 'Taro Yamada' })],
  sessions: [
    buildSession('lunch', {
      titleEn: 'Diet',
      code: 'LS1',
      roomIds: ['A'],
      labelIds: ['単位', '整理券'],
      sponsor: '<i>Acme</i>',
      descriptionEn: 'Lunch is <b>served</b>. javascript:alert(1)',
    }),
    buildSession('oral', { titleEn: 'Frailty', roomIds: ['B'], labelIds: ['単位'] }),
    buildSession('off', { titleEn: 'Yoga', roomIds: ['A'], cancelled: true, ...afternoon }),
    buildSession('posters', { roomIds: ['B'], ...afternoon }),
  ],
  talks: [
    buildTalk('L1', 'lunch', { authorIds: ['yamada'] }),
    ...['O1', 'O2', 'O3'].map((id) => buildTalk(id, 'oral', { titleEn: `Talk ${id}` })),
    buildTalk('Y1', 'off'),
    buildTalk('P1', 'posters', { board: 'B-12', keywords: ['sarcopenia', '<u>gait</u>'] }),
  ],
});

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}
const listed = () => screen.queryAllByTestId(/^session-/).map((node) => node.props.testID.slice('session-'.length));

test('cards show code, speaker, sponsor, labels and cancellation, and labels filter by AND with the rest', async () => {
  await launchApp({ snapshot, path: '/sessions' });
  expect(screen.getByTestId('session-lunch')).toHaveTextContent(
    /LS1.*Diet.*Taro Yamada.*Co-sponsored by <i>Acme<\/i>.*Credits.*Ticket/,
  );
  expect(screen.getByTestId('session-off')).toHaveTextContent(/^Cancelled/);

  await press('Credits', 'checkbox');
  expect(listed()).toEqual(['lunch', 'oral']);
  await press('B', 'checkbox');
  expect(listed()).toEqual(['oral']);
});

test("a row's star takes one tap, can be undone either way, and leads to the tags", async () => {
  await launchApp({ snapshot, path: '/sessions' });
  await press('Add to favorites: Diet');
  await press('Undo');
  await press('Add to favorites: Diet');
  await press('Tags');
  fireEvent.changeText(await screen.findByLabelText('Tag name'), 'Must see');
  await press('Done');
  await press('Remove from favorites: Diet');
  await press('Undo');

  await launchApp({ path: '/folder' });
  expect(await screen.findByRole('heading', { name: /^Must see/ })).toBeTruthy();
  expect(listed()).toEqual(['lunch']);
});

test('a session explains its labels, estimates its talks and marks the one under way; its block shows her stars', async () => {
  setClock(at('09:25'));
  await launchApp({ snapshot });
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.getByTestId('block-off')).toHaveTextContent(/^Cancelled/);
  expect(within(screen.getByTestId('block-lunch')).getAllByTestId('label-mark')).toHaveLength(2);

  await press('Frailty, 09:00–10:00, B, Credits');
  expect(screen.getByTestId('under-way')).toHaveTextContent(/O2\s+·\s+about 09:20.*About now/);
  await press('Add to favorites: Talk O3');
  await press('Credits');
  expect(screen.getByText('Scan your <b>card</b> at the door.')).toBeTruthy();
  await press('Show the 2 sessions with this label');
  expect(listed()).toEqual(['lunch', 'oral']);

  await press('Timeline', 'tab');
  expect(screen.getByTestId('block-oral')).toHaveAccessibleName(/, 1 starred talk$/);
  await press('Highlight my plan', 'switch');
  await launchApp();
  const dimmed = { backgroundColor: palettes.light.sunken };
  expect(screen.getByTestId('block-lunch')).toHaveStyle(dimmed);
  expect(screen.getByTestId('block-oral')).not.toHaveStyle(dimmed);
});

test('details show a description, a board and keywords as text, and offer no calendar for what is cancelled', async () => {
  await launchApp({ snapshot, path: '/sessions/lunch' });
  expect(screen.getByText('Lunch is <b>served</b>. javascript:alert(1)')).toBeTruthy();
  expect(screen.queryByRole('link')).toBeNull();

  await launchApp({ path: '/talks/Y1' });
  expect(screen.getByText('Cancelled')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Add to calendar' })).toBeNull();

  await launchApp({ path: '/talks/P1' });
  expect(screen.getByText('B-12')).toBeTruthy();
  expect(screen.getByText('<u>gait</u>')).toBeTruthy();
  await press('sarcopenia');
  expect(await screen.findByDisplayValue('sarcopenia')).toBeTruthy();
});

test.each([
  ['/now', 'talk-O2'],
  ['/search?q=Diet', 'session-lunch'],
  ['/people/yamada', 'talk-L1'],
])('on %s a row is starred in one tap', async (path, item) => {
  setClock(at('09:25'));
  await launchApp({ snapshot, path });
  fireEvent.press(await screen.findByTestId(`star-${item}`));
  expect(await screen.findByRole('button', { name: /^Remove from favorites: / })).toBe(
    screen.getByTestId(`star-${item}`),
  );
});
