import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { device } from '../../../tests/support/device.js';
import { cameToForeground } from '../connection.js';
import { programOpened } from '../program/slice.js';
import { createStore } from '../store.js';
import { selectToast } from '../toasts.js';
import { setFavoriteTag, star, unstar } from './favorites.js';
import { selectFolder } from './folderSlice.js';
import { loadWholeFolder, updateFolder } from './folderThunks.js';
import { deleteNote, saveNote } from './notes.js';
import { openNote } from './openNote.js';
import { restoreStars, selectFavorite } from './stars.js';
import { startFolder } from './start.js';
import { saveTag } from './tags.js';
import { openStore, snapshotWith } from './testing/folderStore.js';

const identity = { id: 'n1', targetType: 'none', targetId: null };
const draft = (text, baseText = '', id = 'n1') => ({ ...identity, id, text, baseText });
const textsOf = (store) => Object.values(selectFolder(store.getState()).notes).map((note) => note.text);
const starOf = (store) => selectFavorite(store.getState(), 'session', 's1');
const failNextWrite = () => {
  device().beforeWrite = jest.fn().mockImplementationOnce(() => {
    throw new Error('full');
  });
};
const nextYear = snapshotWith({}, { congress: { id: 'next-year', nameJa: '次回', nameEn: '' } });
const addTag = async (store, name) => (await store.dispatch(saveTag({ name, color: '#215878' }))).tag;

test('launch reads the stars and no note', async () => {
  const earlier = await openStore();
  await earlier.dispatch(star('session', 's1'));
  await earlier.dispatch(saveNote(draft('text')));
  const reads = jest.spyOn(AsyncStorage, 'multiGet');

  const store = createStore();
  store.dispatch(programOpened(snapshotWith()));
  await store.dispatch(restoreStars());
  expect(starOf(store)).toBeDefined();
  expect(reads.mock.calls.flat(2)).toEqual([expect.stringContaining('/favorites/')]);
});

test('each congress has its own folder', async () => {
  const store = await openStore();
  await store.dispatch(star('session', 's1'));
  store.dispatch(programOpened(nextYear));
  expect(starOf(store)).toBeUndefined();
  await store.dispatch(saveNote(draft('next year')));

  store.dispatch(programOpened(snapshotWith()));
  await store.dispatch(loadWholeFolder());
  expect([Boolean(starOf(store)), textsOf(store)]).toEqual([true, []]);
});

test("a tab that has not heard of another's changes does not overwrite them", async () => {
  const first = await openStore();
  const [a, b] = [await addTag(first, 'a'), await addTag(first, 'b')];
  await first.dispatch(star('session', 's1'));
  await first.dispatch(saveNote(draft('base')));
  const second = await openStore();

  await first.dispatch(setFavoriteTag('session', 's1', a.id, true));
  await first.dispatch(saveNote(draft('first', 'base')));
  await second.dispatch(setFavoriteTag('session', 's1', b.id, true));
  await second.dispatch(saveNote(draft('second', 'base')));

  const later = await openStore();
  expect(starOf(later).tagIds).toEqual([a.id, b.id]);
  expect(textsOf(later).sort()).toEqual(['first', 'second']);
});

test('starring again brings the tags back', async () => {
  const store = await openStore();
  const tag = await addTag(store, 'a');
  await store.dispatch(star('session', 's1'));
  await store.dispatch(setFavoriteTag('session', 's1', tag.id, true));
  await store.dispatch(unstar('session', 's1'));
  await store.dispatch(star('session', 's1'));
  expect(starOf(store).tagIds).toEqual([tag.id]);
});

test('a star that cannot be written is not shown, and the user is told', async () => {
  const store = await openStore();
  failNextWrite();
  await store.dispatch(star('session', 's1'));
  expect([starOf(store), selectToast(store.getState()).tone]).toEqual([undefined, 'danger']);
});

test('a note that cannot be written outlives its editor, and is stored once there is room', async () => {
  const store = await openStore();
  await store.dispatch(saveNote(draft('old', '', 'n0')));
  const editor = openNote(store, identity, () => {});
  editor.type('precious');
  failNextWrite();
  await editor.flush();
  expect(openNote(store, identity, () => {}).view()).toMatchObject({ text: 'precious', status: 'failed' });

  await store.dispatch(deleteNote('n0'));
  expect(textsOf(await openStore()).sort()).toEqual(['', 'precious']);
});

test('a note that cannot be written is stored when the user comes back from freeing storage', async () => {
  const store = await openStore();
  const stop = store.dispatch(startFolder());
  failNextWrite();
  expect(await store.dispatch(saveNote(draft('precious')))).toBe(false);
  store.dispatch(cameToForeground());
  expect(textsOf(await openStore())).toEqual(['precious']);
  stop();
});

test('text typed as another congress arrives is stored with the congress that it was about', async () => {
  const store = await openStore();
  const editor = openNote(store, { ...identity, targetType: 'session', targetId: 's1' }, () => {});
  editor.type('about this year');
  store.dispatch(programOpened(nextYear));
  await editor.flush();
  expect([textsOf(await openStore()), textsOf(await openStore(nextYear))]).toEqual([['about this year'], []]);
});

test('a page that Back restores no longer shows a folder that another tab has erased', async () => {
  const listeners = {};
  globalThis.addEventListener = (event, listener) => (listeners[event] = listener);
  const restored = await openStore();
  const stop = restored.dispatch(startFolder());
  delete globalThis.addEventListener;
  await restored.dispatch(saveNote(draft('private')));
  device().values.clear();

  await listeners.pageshow({ persisted: true });
  expect(textsOf(restored)).toEqual([]);
  stop();
});

test('typing during a save is saved too, as the same note', async () => {
  const editor = openNote(await openStore(), identity, () => {});
  editor.type('a');
  const saving = editor.flush();
  editor.type('ab');
  await saving;
  expect([editor.view().status, textsOf(await openStore())]).toEqual(['saved', ['ab']]);
});

test('an idle editor shows what was written elsewhere, and one being typed in keeps both texts', async () => {
  const store = await openStore();
  const editor = openNote(store, identity, () => {});
  store.subscribe(editor.follow);
  await store.dispatch(saveNote(draft('theirs')));
  expect(editor.view()).toMatchObject({ initialText: 'theirs', revision: 1 });

  editor.type('theirs, mine');
  await store.dispatch(saveNote(draft('theirs again', 'theirs')));
  await editor.flush();
  expect([editor.view().revision, textsOf(store)]).toEqual([1, ['theirs, mine', 'theirs again']]);
});

test('deleting a note with unsaved text does not bring it back', async () => {
  const store = await openStore();
  await store.dispatch(saveNote(draft('a')));
  const editor = openNote(store, identity, () => {});
  editor.type('ab');
  await editor.remove();
  await editor.flush();
  expect(selectFolder(store.getState()).notes.n1).toMatchObject({ deleted: true, text: '' });
});

test('an editor whose text has lost to another device types on in its copy', async () => {
  const store = await openStore();
  const editor = openNote(store, identity, () => {});
  store.subscribe(editor.follow);
  editor.type('mine');
  await editor.flush();
  const lose = ({ notes: { n1 } }) => ({
    notes: [
      { ...n1, id: 'copy', copyOf: 'n1' },
      { ...n1, text: 'theirs' },
    ],
  });
  await store.dispatch(updateFolder(snapshotWith().congress.id, lose));
  editor.type('mine, and more');
  await editor.flush();
  expect([editor.view().revision, textsOf(store)]).toEqual([0, ['theirs', 'mine, and more']]);
});

test('a tail that was left on a short note becomes a note of its own', async () => {
  const store = await openStore();
  await store.dispatch(saveNote(draft('short')));
  const addTail = ({ notes }) => ({ notes: [{ ...notes.n1, overflow: 'tail' }] });
  await store.dispatch(updateFolder(snapshotWith().congress.id, addTail));
  const stop = store.dispatch(startFolder());
  await waitFor(() => expect(textsOf(store)).toEqual(['short', 'tail']));
  stop();
});
