import {
  DAY_2,
  at,
  buildCategory,
  buildPerson,
  buildSession,
  buildSnapshot,
  buildTalk,
} from '@congress/core/testing/snapshots.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { loadBundledSnapshot } from '../assets/program/index.js';
import { cameToForeground, wentToBackground } from '../src/store/connection.js';
import { launchApp, setClock, settle } from './support/app.js';

const idsOf = (kind) =>
  screen.queryAllByTestId(new RegExp(`^${kind}-`)).map((node) => node.props.testID.slice(kind.length + 1));
const press = async (role, name) => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
};

async function blocksAcrossTheGrid() {
  const seen = new Set();
  for (let x = 0; x < 6000; x += 600) {
    fireEvent.scroll(screen.getByTestId('timeline-across'), { nativeEvent: { contentOffset: { x, y: 0 } } });
    await settle(60);
    for (const id of idsOf('block')) seen.add(id);
  }
  return [...seen].sort();
}

const day2 = { start: at('08:30', DAY_2), end: at('09:30', DAY_2) };
const snapshot = buildSnapshot({
  categories: [buildCategory('oral', { nameEn: 'Oral' }), buildCategory('poster', { nameEn: 'Poster' })],
  people: [buildPerson('yamada', { nameJa: '山田 太郎', nameEn: 'Taro Yamada' })],
  sessions: [
    buildSession('first', { roomIds: ['A'], chairIds: ['sato'], titleJa: '心不全', titleEn: 'Heart failure' }),
    buildSession('wanted', { roomIds: ['A'], ...day2 }),
    buildSession('other-room', { roomIds: ['B'], ...day2 }),
    buildSession('other-category', { roomIds: ['A'], categoryId: 'poster', ...day2 }),
  ],
  talks: [
    buildTalk('T1', 'first', {
      titleJa: 'peak VO<SUB>2</SUB> と 10<SUP>6</SUP>, p<0.05',
      authorIds: ['yamada', 'sato'],
      affiliations: ['甲病院', '乙大学'],
      authorAffiliations: [[0, 1], [1]],
    }),
    buildTalk('T2', 'first', { titleJa: '二番目', withdrawn: true }),
  ],
});

test('acceptance check 1: a fresh install shows all sessions of both days offline', async () => {
  setClock('2027-07-01T00:00:00Z');
  await launchApp();
  const { days, sessions } = loadBundledSnapshot();
  for (const [index, day] of days.entries()) {
    await press('radio', new RegExp(`^Day ${index + 1}`));
    const expected = sessions.filter((session) => session.start.startsWith(day)).map((session) => session.id);
    expect(await blocksAcrossTheGrid()).toEqual(expected.sort());
  }
  expect(screen.getByText(/^Offline · program published/)).toBeTruthy();
});

describe('during the congress', () => {
  const down = () => screen.getByTestId('timeline-down');
  const scrollDown = (y) => fireEvent.scroll(down(), { nativeEvent: { contentOffset: { x: 0, y } } });
  const belowTop = () => screen.getByTestId('now-line').props.style.top - down().props.contentOffset.y;
  async function leaveUntil(store, time) {
    act(() => void store.dispatch(wentToBackground()));
    setClock(time);
    act(() => void store.dispatch(cameToForeground()));
    await settle();
  }

  test('the timeline keeps its place over a short absence, and goes to now after a long one or a tap', async () => {
    setClock(at('08:40'));
    const store = await launchApp();
    scrollDown(300);
    const first = down();
    await leaveUntil(store, at('08:50'));
    expect(down() === first).toBe(true);

    await press('radio', /^Day 2/);
    await leaveUntil(store, at('11:30'));
    expect(belowTop()).toBeCloseTo(119);
    await press('radio', /^Day 2/);
    await press('button', 'Go to now');
    expect(belowTop()).toBeCloseTo(119);
  });

  test('the present takes the place of a time on the axis that it would cover', async () => {
    const isOnAxis = (time) => screen.queryByText(time, { includeHiddenElements: true }) !== null;
    setClock(at('10:26'));
    const store = await launchApp();
    expect(['10:00', '10:26', '10:30'].map(isOnAxis)).toEqual([true, true, false]);
    await leaveUntil(store, at('10:45'));
    expect(['10:30', '10:45', '11:00'].map(isOnAxis)).toEqual([true, true, true]);
  });

  test('late in the day, the now line is in view once the grid knows its height', async () => {
    setClock(at('16:15', DAY_2));
    await launchApp();
    ScrollView.prototype.scrollTo.mockClear();
    fireEvent(down(), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
    const { y } = ScrollView.prototype.scrollTo.mock.calls.findLast(([to]) => 'y' in to)[0];
    expect(screen.getByTestId('now-line').props.style.top - y).toBeLessThan(300);
  });

  test("the program list leaves yesterday's filter behind, and Now leaves tomorrow's", async () => {
    setClock(at('09:30'));
    const store = await launchApp({ snapshot, path: '/sessions' });
    await press('checkbox', /^Day 2/);
    await press('button', 'Go to now');
    expect(idsOf('session')).toContain('first');
    await press('checkbox', /^Day 1/);
    await leaveUntil(store, at('08:45', DAY_2));
    expect(idsOf('session')).toContain('wanted');
  });
});

test('acceptance check 3: filters combine, and Clear filters restores the list', async () => {
  await launchApp({ snapshot, path: '/sessions' });
  await press('checkbox', 'Oral');
  await press('checkbox', /^Day 2/);
  await press('checkbox', 'A');
  expect(idsOf('session')).toEqual(['wanted']);

  await press('checkbox', 'B');
  expect(idsOf('session').sort()).toEqual(['other-room', 'wanted']);
  await press('button', 'Clear filters');
  expect(idsOf('session')).toHaveLength(4);
});

test('filters that nothing meets say so', async () => {
  await launchApp({ snapshot, path: '/sessions' });
  await press('checkbox', 'Poster');
  await press('checkbox', 'B');
  expect(screen.getByText('No sessions match')).toBeTruthy();
});

test('a block leads to its session, its talks and their people', async () => {
  await launchApp({ snapshot });
  await press('button', 'Heart failure, 09:00–10:00, A');
  expect(screen.getByText('Sat, Jul 17 09:00–10:00')).toBeTruthy();

  fireEvent.press(screen.getByTestId('talk-T1'));
  expect(await screen.findByText('1) 甲病院')).toBeTruthy();
  expect(screen.getByRole('heading', { name: 'peak VO2 と 10⁶, p<0.05' })).toBeTruthy();
  await press('button', 'Next talk');
  expect(screen.getByText('This talk has been withdrawn.')).toBeTruthy();
  await press('button', 'Previous talk');
  await press('button', /Taro Yamada/);
  expect(screen.getByText(/^Speaker\s+·\s+T1$/)).toBeTruthy();
});

test.each(['/sessions/none', '/talks/none', '/people/none', '/nowhere'])('%s is not found', async (path) => {
  await launchApp({ snapshot, path });
  expect(await screen.findByRole('button', { name: 'Open the timeline' })).toBeTruthy();
});

test('the language follows the system until it is set, and the setting survives a restart', async () => {
  await launchApp({ snapshot, path: '/more/settings', language: 'ja' });
  expect(screen.getByRole('tab', { name: '日程表' })).toBeTruthy();
  await press('radio', 'English');
  await launchApp();
  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeTruthy();
});
