import { createSyncWorld } from '../testing/syncWorld.js';
import { createNote, createTag, deleteRecord, editRecord, saveFavorite } from './edits.js';
import { MAX_HISTORY } from './history.js';
import { liveTagIds } from './records.js';
import { countQueued } from './syncDevice.js';

const DAY = 86_400_000;
const TARGET = { targetType: 'session', targetId: 'S1' };

let world;
let a;
let b;
const settle = async () => {
  for (const device of [a, b, a]) await device.sync();
};
const first = (device, kind) => Object.values(device.folder[kind])[0];
const rewrite = (device, text) => device.put('notes', editRecord(first(device, 'notes'), { text }, device.clock()));
const remove = (device, kind) => device.put(kind, deleteRecord(first(device, kind), device.clock()));
const star = (device, fields) =>
  device.put('favorites', saveFavorite(undefined, { ...TARGET, ...fields }, device.clock()));
const tag = (device, name) => device.put('tags', createTag({ name, color: '#215878' }, device.clock()));
const loseReply = (device) =>
  expect(device.sync((request) => world.send(request).then(() => Promise.reject(new Error('lost'))))).rejects.toThrow(
    'lost',
  );

async function start(skewOfB) {
  world = createSyncWorld();
  [a, b] = [world.addDevice(), world.addDevice(skewOfB)];
  a.put('notes', createNote({ text: 'original' }, a.clock()));
  await settle();
}

beforeEach(() => start(0));

test.each([-DAY, DAY])('an edit beats the version it changed, on a clock %i ms off', async (skew) => {
  await start(skew);
  for (const [device, text] of [
    [b, 'by B'],
    [a, 'by A'],
    [b, 'by B again'],
  ]) {
    rewrite(device, text);
    await settle();
    expect([a.texts(), b.texts()]).toEqual([[text], [text]]);
  }
});

test('of two edits the later wins, and the earlier is kept as one copy', async () => {
  rewrite(b, 'earlier');
  const { id } = rewrite(a, 'later');
  await a.sync();
  await loseReply(b);
  await settle();
  expect(a.live('notes')).toMatchObject([
    { id, text: 'later' },
    { copyOf: id, text: 'earlier' },
  ]);
});

test('the same text typed on both devices makes no copy', async () => {
  rewrite(a, 'same');
  rewrite(b, 'same');
  await settle();
  expect(a.texts()).toEqual(['same']);
});

test('text that a delete had not seen is kept', async () => {
  rewrite(a, 'unseen');
  const { id } = remove(b, 'notes');
  await settle();
  expect(b.live('notes')).toMatchObject([{ copyOf: id, text: 'unseen' }]);
});

test('typing on after a lost reply makes no copy, and an edit made during a sync stays queued', async () => {
  rewrite(a, 'one');
  await loseReply(a);
  rewrite(a, 'one two');
  await a.sync((request) => world.send(request).finally(() => rewrite(a, 'one two three')));
  expect(countQueued(a.folder)).toBe(1);
  await settle();
  expect(b.texts()).toEqual(['one two three']);
});

test('a device that missed more changes than a history holds still catches up', async () => {
  for (let i = 0; i <= MAX_HISTORY + 5; i++) await (rewrite(a, `version ${i}`) && a.sync());
  await b.sync();
  expect(b.texts()).toEqual(a.texts());
  expect(first(b, 'notes').history).toHaveLength(MAX_HISTORY);
});

test('a favorite removed on one device stays removed when the other sends its old copy', async () => {
  star(a);
  await settle();
  remove(a, 'favorites');
  await a.sync();
  b.cursor = null;
  await settle();
  expect([a.live('favorites'), b.live('favorites')]).toEqual([[], []]);
});

test('two devices star one session as one record, and calendar ids stay where they were made', async () => {
  a.put('favorites', { ...star(a), calendarEventId: '17' });
  star(b);
  await settle();
  expect(a.live('favorites')).toMatchObject([{ calendarEventId: '17' }]);
  expect(b.live('favorites')).toEqual([expect.not.objectContaining({ calendarEventId: '17' })]);
});

test('tags of one name become one, which the favorites of both then carry', async () => {
  const older = tag(a, 'Must see');
  star(b, { tagIds: [tag(b, 'ｍｕｓｔ　see').id] });
  await settle();
  for (const device of [a, b]) {
    expect(device.live('tags')).toMatchObject([{ id: older.id }]);
    expect(liveTagIds(first(device, 'favorites'), device.folder.tags)).toEqual([older.id]);
  }
  a.put('tags', deleteRecord(a.folder.tags[older.id]));
  expect(liveTagIds(first(a, 'favorites'), a.folder.tags)).toEqual([]);
});

test('merging keeps more tags than a user may create', async () => {
  for (let i = 0; i < 30; i++) [a, b].forEach((device, n) => tag(device, `${n}-${i}`));
  await settle();
  expect(a.live('tags')).toHaveLength(60);
});

test('a record that the server refuses stays queued, and holds up no other', async () => {
  const { id } = rewrite(a, 'x'.repeat(5001));
  star(a);
  expect(await a.sync()).toEqual([{ kind: 'notes', id, code: 'invalid_record' }]);
  await b.sync();
  expect([countQueued(a.folder), b.live('favorites').length]).toEqual([1, 1]);
});

test('a restore loses no text of a copy that the device was typing into when its newer version arrived', async () => {
  await start(DAY);
  rewrite(b, 'winner');
  await b.sync();
  const backup = world.backup();
  const losing = (text) => a.put('notes', editRecord(first(a, 'notes'), { text }, world.now - 60_000));
  const typingMeanwhile = (type) => a.sync((request) => world.send(request).finally(type));
  losing('first draft');
  await typingMeanwhile(() => losing('second draft'));
  const copy = a.live('notes').find((note) => note.copyOf);
  await typingMeanwhile(() => a.put('notes', editRecord(copy, { text: 'typed into the copy' }, a.clock())));
  world.restore(backup);
  await settle();
  expect(b.texts()).toEqual(['second draft', 'typed into the copy', 'winner']);
  expect(JSON.stringify(a.folder)).not.toContain('rivals');
});

test('an edit that loses to a note with a full history leaves the queue', async () => {
  await start(0);
  rewrite(a, 'offline');
  for (let i = 0; i < MAX_HISTORY; i++) {
    rewrite(b, 'busy');
    await b.sync();
  }
  await settle();
  expect(countQueued(a.folder)).toBe(0);
  expect(a.texts()).toEqual(['busy', 'offline']);
});

test('two phones restored from one backup both keep what they add to a note that was never sent', async () => {
  const made = createNote({ text: 'from the backup' }, a.clock());
  const backedUp = { ...made, changeId: 'earlier-run', history: [['earlier-run', Date.parse(made.updatedAt)]] };
  a.put('notes', editRecord(backedUp, { text: 'old phone' }, a.clock()));
  b.put('notes', editRecord(backedUp, { text: 'new phone' }, b.clock() + 1000));
  await settle();
  const texts = Object.values(a.folder.notes).map((note) => note.text);
  expect(texts.sort()).toEqual(['new phone', 'old phone', 'original']);
});
