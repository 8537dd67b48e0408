import { at, buildPerson, buildSession, buildSnapshot, buildTalk, DAY_2 } from '@congress/core/testing/snapshots.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { finishUnlock, lockAgain, submitPassword } from '../src/store/abstracts/unlock.js';
import { cameToForeground } from '../src/store/connection.js';
import { programOpened } from '../src/store/program/slice.js';
import { createStandIn, launchApp, setClock, settle } from './support/app.js';
import { device } from './support/device.js';

const PASSWORD = 'pocket-2027';
const session = (id, start, end, room) => buildSession(id, { start, end, roomIds: [room] });

const snapshot = buildSnapshot({
  people: [
    buildPerson('yamada', { nameJa: '山田　太郎', nameKana: 'やまだ たろう', affiliation: '北大学' }),
    buildPerson('watanabe', { nameJa: '渡辺 一', nameKana: 'わたなべ はじめ', affiliation: '北大学' }),
    buildPerson('goto', { nameJa: '後藤 二', nameKana: 'ごとう じ' }),
    buildPerson('smith', { nameJa: 'John Smith' }),
    buildPerson('hayashi', { nameJa: '林 三' }),
  ],
  sessions: [
    session('ends', at('09:00'), at('10:30'), 'A'),
    session('starts', at('10:30'), at('12:00'), 'A'),
    session('spans', at('10:00'), at('11:00'), 'B'),
    session('afternoon', at('13:00'), at('14:00'), 'A'),
    session('party', at('23:30'), at('00:30', DAY_2), 'A'),
    session('morning', at('08:30', DAY_2), at('09:30', DAY_2), 'A'),
  ],
  terms: [['栄養', 'nutrition']],
  talks: [
    buildTalk('O-1', 'starts', { titleJa: '頸部の運動', start: at('10:30'), authorIds: ['yamada'], hasAbstract: true }),
    buildTalk('O-2', 'starts', { titleJa: '栄養', start: at('11:00') }),
  ],
});
const abstracts = [{ talkId: 'O-1', bodyJa: '歩行時のふらつきが減った。', bodyEn: '' }];

const type = async (text) => {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
  await settle();
};
const hits = () => screen.queryAllByTestId('hit').map((node) => node.props.children);
const sessionIds = () => screen.queryAllByTestId(/^session-/).map((node) => node.props.testID.slice('session-'.length));
const cachedText = () => [...device().files].filter(([uri]) => uri.includes('/search/')).join();

async function launchUnlocked() {
  const server = createStandIn({ snapshot, abstracts, password: PASSWORD });
  const store = await launchApp({ snapshot, server, path: '/search' });
  await act(() => store.dispatch(submitPassword(PASSWORD)));
  await act(async () => store.dispatch(finishUnlock()));
  return store;
}

describe('Search', () => {
  test('finds a variant spelling offline, says that abstracts were left out, and remembers the query', async () => {
    await launchApp({ snapshot, path: '/search' });
    await type('頚部 ﾔﾏﾀﾞ');
    expect(await screen.findByTestId('result-talk')).toHaveTextContent(/O-1 · Sat, Jul 17 10:30–11:00 · A/);
    expect(hits()).toEqual(['頸部', 'やまだ']);
    expect(screen.getByText('Abstracts are locked and were not searched')).toBeTruthy();
    // A value handed back to the field would break Japanese composition on iOS.
    expect(screen.getByRole('searchbox').props).toMatchObject({ defaultValue: '' });
    expect(screen.getByRole('searchbox').props.value).toBeUndefined();

    fireEvent.press(screen.getByTestId('result-talk'));
    await settle();
    await launchApp({ path: '/search' });
    fireEvent.press(await screen.findByText('頚部 ﾔﾏﾀﾞ'));
    expect(await screen.findByTestId('result-talk')).toBeTruthy();
  });

  test('acceptance check 8: katakana finds hiragana in an abstract, until Lock again erases it', async () => {
    const store = await launchUnlocked();
    await type('フラツキ');
    expect(await screen.findByTestId('result-talk')).toHaveTextContent(/Abstract 歩行時のふらつきが減った。/);
    expect(cachedText()).toContain('ふらつき');

    await act(() => store.dispatch(lockAgain()));
    expect(await screen.findByText('No results')).toBeTruthy();
    expect(cachedText()).not.toContain('ふらつき');
  });

  test('the stored index is reused, and rebuilt when damaged or after an update', async () => {
    const findAgain = async () => {
      const store = await launchApp({ path: '/search?q=栄養' });
      await screen.findByTestId('result-talk');
      return store;
    };
    await launchApp({ snapshot });
    expect(cachedText()).toBe('');
    await findAgain();

    const writes = [];
    device().beforeWrite = (_, uri) => uri.includes('/search/program') && writes.push(uri);
    await findAgain();
    expect(writes).toEqual([]);

    const [textFile] = [...device().files.keys()].filter((uri) => uri.endsWith('/program/text'));
    device().files.set(textFile, device().files.get(textFile).slice(0, -9));
    const store = await findAgain();
    expect(writes).toContain(textFile);

    const talks = snapshot.talks.map((talk) => ({ ...talk, titleJa: `${talk.id}の栄養` }));
    await act(async () => store.dispatch(programOpened({ ...snapshot, talks, version: 2 })));
    expect(await screen.findByText('2 results')).toBeTruthy();
  });

  test('narrows by day, names the word that found nothing, and offers the search without it', async () => {
    await launchApp({ snapshot, path: '/search' });
    await type('nutrition 睡眠');
    expect(await screen.findByText('Nothing matches “睡眠”.')).toBeTruthy();
    fireEvent.press(screen.getByText('Search without “睡眠” (1)'));
    expect(await screen.findByTestId('result-talk')).toHaveTextContent(/O-2/);
    expect(hits()).toEqual(['栄養']);

    fireEvent.press(screen.getByRole('checkbox', { name: /Day 2/ }));
    fireEvent.press(await screen.findByText('Clear filters (1)'));
    expect(await screen.findByTestId('result-talk')).toBeTruthy();
  });

  test('says when the abstracts are older than the program', async () => {
    const store = await launchUnlocked();
    await type('ふらつき');
    await screen.findByTestId('result-talk');
    expect(screen.queryByText(/older than the program/)).toBeNull();
    await act(async () => store.dispatch(programOpened({ ...snapshot, version: 2 })));
    expect(await screen.findByText(/older than the program/)).toBeTruthy();
  });

  test('works when the index cannot be stored', async () => {
    device().beforeWrite = (_, uri) => {
      if (uri.includes('/search/')) throw new Error('disk full');
    };
    await launchApp({ snapshot, path: '/search?q=北大学' });
    fireEvent.press(await screen.findByTestId('result-affiliation'));
    expect(await screen.findAllByTestId('name-row')).toHaveLength(2);
  });
});

test('the name index has kana rows, a Latin group and an other group, and filters by reading', async () => {
  await launchApp({ snapshot, path: '/people', language: 'ja' });
  await screen.findAllByTestId('name-row');
  expect(screen.getByTestId('names')).toHaveTextContent(/か行後藤.*や行山田.*わ行渡辺.*A–ZJohn Smith.*その他.*林/);
  await type('ﾜﾀﾅﾍﾞ');
  expect(await screen.findByTestId('name-row')).toHaveTextContent(/渡辺 一/);
  await type('Gotoh sensei');
  expect(await screen.findByTestId('name-row')).toHaveTextContent(/後藤 二/);
});

describe('Now in session', () => {
  test('acceptance check 9: at 10:30 on Day 1 it lists exactly the sessions that span it', async () => {
    setClock(at('10:30'));
    const store = await launchApp({ snapshot });
    fireEvent.press(await screen.findByText('2 sessions are on now'));
    expect(await screen.findAllByTestId('running')).toHaveLength(2);
    expect(sessionIds()).toEqual(['starts', 'spans', 'afternoon']);
    expect(screen.getByTestId('talk-under-way')).toHaveTextContent(/O-1/);

    setClock(at('12:15'));
    await act(async () => store.dispatch(cameToForeground()));
    expect(await screen.findByText('Sessions resume after the break, at 13:00.')).toBeTruthy();
    expect(screen.queryByTestId('running')).toBeNull();
  });

  test.each([
    [at('10:30', '2027-07-10'), 'The first session starts on Sat, Jul 17 at 09:00.', null],
    [at('00:10', DAY_2), '20 min left', '1 session is on now'],
    [at('06:00', DAY_2), 'Sessions resume on Sun, Jul 18 at 08:30.', 'Today starts at 08:30'],
    [at('10:30', '2027-08-17'), 'The congress has ended. Thank you for coming.', null],
  ])('at %s it says "%s"', async (time, text, banner) => {
    setClock(time);
    await launchApp({ snapshot });
    if (banner) expect(screen.getByText(banner)).toBeTruthy();
    else expect(screen.queryByTestId('now-banner')).toBeNull();
    await launchApp({ path: '/now' });
    expect(await screen.findByText(text)).toBeTruthy();
  });
});
