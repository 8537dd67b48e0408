import { at, buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectAbstracts } from '../src/store/abstracts/slice.js';
import { star } from '../src/store/folder/favorites.js';
import { selectFavorite } from '../src/store/folder/stars.js';
import { createStandIn, launchApp, setNetwork, settle } from './support/app.js';
import { device } from './support/device.js';

const password = 'Pocket-2027';
const talks = [buildTalk('t1', 's1', { titleJa: '歩行の評価', hasAbstract: true }), buildTalk('t2', 's1')];
const snapshot = buildSnapshot({ talks });
const abstracts = [{ talkId: 't1', bodyJa: '【目的】ふらつきを調べた。', bodyEn: '' }];

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

async function submit(text) {
  fireEvent.changeText(await screen.findByLabelText('Password'), text);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await settle();
}

async function launchUnlocked(content = { snapshot, abstracts }) {
  const server = createStandIn({ ...content, password });
  const store = await launchApp({ snapshot: content.snapshot, server, path: '/talks/t1' });
  await press('Enter password');
  await submit(password);
  await screen.findByText(/^Abstracts unlocked/);
  return { server, store };
}

const onDevice = () => JSON.stringify([...device().files, ...device().values, ...device().secrets]);

test('acceptance check 2: a wrong password, the right one, then a restart offline', async () => {
  await launchApp({ snapshot, server: createStandIn({ snapshot, abstracts, password }), path: '/talks/t1' });
  await screen.findByText('Enter the password printed in the pocket program');
  await press('Enter password');
  await submit('pocket-2027');
  expect(await screen.findByText('Incorrect password')).toBeOnTheScreen();
  await submit(password);
  expect(await screen.findByText('ふらつきを調べた。')).toBeOnTheScreen();

  await launchApp({ path: '/talks/t1' });
  expect(await screen.findByText('ふらつきを調べた。')).toBeOnTheScreen();
});

test('acceptance check 8: katakana finds a hiragana word, and Lock again leaves no trace of it', async () => {
  await launchUnlocked();
  await launchApp({ path: `/search?q=${encodeURIComponent('フラツキ')}` });
  expect(await screen.findByText('歩行の評価')).toBeOnTheScreen();
  expect([...device().files.values()].filter((content) => content.includes?.('ふらつきを調べた'))).toHaveLength(2);

  await launchApp({ path: '/more/settings' });
  await press('Lock again');
  await press('Lock');
  await screen.findByText('Abstracts locked and erased from this device');
  expect(onDevice()).not.toMatch(/ふらつき|Pocket-2027/);
  expect(device().secrets.size).toBe(0);
});

test('offline, the open sheet tries again on reconnect', async () => {
  const server = createStandIn({ snapshot, abstracts, password });
  server.setOffline();
  await launchApp({ snapshot, server, path: '/talks/t1' });
  await setNetwork(false);
  await press('Enter password');
  await submit(password);
  await screen.findByText('Connect to the internet to unlock');
  server.setOffline(false);
  await setNetwork(true);
  expect(await screen.findByText('ふらつきを調べた。')).toBeOnTheScreen();
});

test('1,200 abstracts of 800 characters are all there after a restart offline, beside the folder', async () => {
  const many = Array.from({ length: 1200 }, (_, index) => ({
    talkId: `t${index}`,
    bodyJa: `${index}番`.padEnd(800, '心'),
    bodyEn: '',
  }));
  const sessions = Array.from({ length: 100 }, (_, index) => buildSession(`s${index}`));
  const large = buildSnapshot({
    sessions,
    talks: many.map(({ talkId }, index) => buildTalk(talkId, `s${index % 100}`, { hasAbstract: true })),
  });
  const { store } = await launchUnlocked({ snapshot: large, abstracts: many });
  await act(async () => store.dispatch(star('talk', 't7')));

  const restarted = await launchApp({ path: '/talks/t1199' });
  await screen.findByText(many[1199].bodyJa);
  expect([...selectAbstracts(restarted.getState()).byTalk.values()]).toEqual(many);
  expect(selectFavorite(restarted.getState(), 'talk', 't7')).toBeTruthy();
  // Android allows about 2 MB in one value, so the abstracts must be in a file.
  expect(JSON.stringify([...device().values]).length).toBeLessThan(10_000);
});

test('the slider scales the reader', async () => {
  await launchUnlocked();
  await launchApp({ path: '/more/settings' });
  fireEvent(await screen.findByLabelText('Abstract text size'), 'valueChange', 4);
  await settle();
  await launchApp({ path: '/talks/t1' });
  expect(await screen.findByText('ふらつきを調べた。')).toHaveStyle({ fontSize: 22.5 });
});

test('a manual check tells the truth, and leads to what changed', async () => {
  const server = createStandIn({ snapshot });
  await launchApp({ snapshot, server, path: '/more/settings' });
  await press('Check for program update');
  await screen.findByText('The program is up to date');

  const sessions = [buildSession('s1', { start: at('09:30'), end: at('10:30') })];
  server.publish(buildSnapshot({ version: 2, sessions }));
  device().beforeWrite = (operation) => {
    if (operation === 'write') throw new Error('No space left on device');
  };
  await press('Check for program update');
  await screen.findByText(/could not be saved/);
  expect(screen.getByText('Data version 1')).toBeOnTheScreen();

  device().beforeWrite = () => {};
  await press('Check for program update');
  await screen.findByText('Data version 2');
  await launchApp({ path: '/more/changes' });
  expect(await screen.findByText('Was: Sat, Jul 17 09:00–10:00')).toBeOnTheScreen();
  expect(screen.getByText('2 removed')).toBeOnTheScreen();
});
