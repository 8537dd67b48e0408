// What two devices do to one record without seeing each other, beyond "the latest wins".
import { createSyncWorld } from '../testing/syncWorld.js';
import { createNote, createTag, deleteRecord, editRecord, favoriteId, saveFavorite } from './edits.js';
import { saveDraft, wholeText } from './notes.js';
import { liveTagIds } from './records.js';

const TARGET = { targetType: 'session', targetId: 'S1' };
const STAR = favoriteId('session', 'S1');

let world;
let a;
let b;
const settle = async () => {
  for (const device of [a, b, a, b]) await device.sync();
};
const tag = (device, name) => device.put('tags', createTag({ name, color: '#215878' }, device.clock())).id;
const star = (device, tagIds) =>
  device.put('favorites', saveFavorite(device.folder.favorites[STAR], { ...TARGET, tagIds }, device.clock()));
const tagNames = ({ folder: { favorites, tags } }) =>
  liveTagIds(favorites[STAR], tags)
    .map((id) => tags[id].name)
    .sort();
const rewrite = (device, text) => device.put('notes', editRecord(device.folder.notes.n, { text }, device.clock()));

beforeEach(() => {
  world = createSyncWorld();
  [a, b] = [world.addDevice(), world.addDevice()];
});

test.each([
  ['earlier', () => [a, b]],
  ['later', () => [b, a]],
])('a favorite gets the tags of both devices when the %s star arrives first', async (_, order) => {
  star(a, [tag(a, 'Must see')]);
  star(b, []);
  for (const device of order()) await device.sync();
  await settle();
  expect([tagNames(a), tagNames(b)]).toEqual([['Must see'], ['Must see']]);

  star(b, []);
  await settle();
  expect(tagNames(a)).toEqual([]);
});

test('a tag survives an edit that was made while the merge was under way', async () => {
  star(a, [tag(a, 'One')]);
  await a.sync();
  star(b, []);
  await b.sync((request) => world.send(request).finally(() => star(b, [tag(b, 'Two')])));
  await settle();
  expect(tagNames(a)).toEqual(['One', 'Two']);
});

test('typing on two devices leaves one copy, however many pauses there are', async () => {
  a.put('notes', createNote({ id: 'n', text: 'start' }, a.clock()));
  await settle();
  for (let pause = 1; pause <= 5; pause++) {
    for (const [device, name] of [
      [a, 'A'],
      [b, 'B'],
    ]) {
      rewrite(device, `${name}${pause}`);
      await device.sync();
    }
  }
  await settle();
  expect([a.texts(), b.texts()]).toEqual([
    ['A5', 'B5'],
    ['A5', 'B5'],
  ]);
});

test('a copy that somebody has edited stays when its writer types on', async () => {
  a.put('notes', createNote({ id: 'n', text: 'start' }, a.clock()));
  await settle();
  rewrite(a, 'A1');
  await a.sync();
  rewrite(b, 'B1');
  await b.sync();
  const copy = b.live('notes').find((note) => note.copyOf);
  b.put('notes', editRecord(copy, { text: 'A1, with a remark' }, b.clock()));
  await b.sync();
  rewrite(a, 'A2');
  await settle();
  expect(a.texts()).toEqual(['A1, with a remark', 'A2', 'B1']);
});

test.each([
  ['shortens', () => rewrite(b, 'short'), ['short', 'the tail']],
  ['deletes', () => b.put('notes', deleteRecord(b.folder.notes.n, b.clock())), ['the tail']],
])('text past the limit becomes a note on every device when another device %s its note', async (_, act, texts) => {
  a.put('notes', saveDraft({}, { id: 'n', text: `${'x'.repeat(5000)}the tail`, baseText: '' }, a.clock())[0]);
  await settle();
  act();
  await settle();
  await settle();
  for (const device of [a, b]) expect(device.live('notes').map(wholeText).sort()).toEqual(texts);
});
