import { waitFor } from '@testing-library/react-native';
import { http, watchReachability } from '../../api/client.js';
import { hasImage } from '../../platform/images.js';
import { openStore, snapshotWith } from '../folder/testing/folderStore.js';
import { programOpened } from '../program/slice.js';
import { selectOfflineStatus } from './slice.js';
import { startOfflineCopy } from './start.js';

const MAPS = ['/images/first.png', '/images/second.png', '/images/third.png'];
const [first, second, third] = MAPS;

const answerWith = (type) => {
  http.defaults.adapter = async () => ({ status: 200, headers: { 'content-type': type }, data: new ArrayBuffer(1) });
};

/** Opens a program with these images, and gives the status of its offline copy and which images are then stored. */
async function openWith(urls) {
  const imageSizes = Object.fromEntries(urls.map((url) => [url, { width: 8, height: 6 }]));
  const store = await openStore(snapshotWith({}, { imageSizes }));
  const stop = store.dispatch(startOfflineCopy());
  const status = () => selectOfflineStatus(store.getState());
  await waitFor(() => expect(status()).not.toBe('saving'));
  stop();
  return [status(), ...(await Promise.all(MAPS.map(hasImage)))];
}

test('a new map replaces the old one, but a tab that is a version behind deletes none', async () => {
  answerWith('image/png');
  expect(await openWith([first, second])).toEqual(['ready', true, true, false]);
  expect(await openWith([first])).toEqual(['ready', true, true, false]);
  expect(await openWith([first, third])).toEqual(['ready', true, false, true]);
});

test('the copy is not called ready while the map of an update is still on its way', async () => {
  answerWith('image/png');
  const store = await openStore(snapshotWith({}, { imageSizes: {} }));
  store.dispatch(startOfflineCopy());
  await waitFor(() => expect(selectOfflineStatus(store.getState())).toBe('ready'));
  const statuses = [];
  store.subscribe(() => statuses.push(selectOfflineStatus(store.getState())));
  store.dispatch(programOpened(snapshotWith({}, { imageSizes: { [first]: { width: 8, height: 6 } } })));
  await waitFor(() => expect(statuses.slice(-2)).toEqual(['saving', 'ready']));
});

test("a captive portal's page is not stored as a map, and counts as offline", async () => {
  answerWith('text/html');
  const onRequest = jest.fn();
  const stop = watchReachability(onRequest);
  expect(await openWith([first])).toEqual(['incomplete', false, false, false]);
  expect(onRequest.mock.calls).toEqual([['offline']]);
  stop();
});
