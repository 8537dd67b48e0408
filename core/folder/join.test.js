import { createNote, createTag, deleteRecord, editRecord, saveFavorite } from './edits.js';
import { addFavorites, addNote } from './join.js';
import { byKind, liveTagIds } from './records.js';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const folderOf = (lists) => byKind((kind) => byId(lists[kind] ?? []));
const tag = (name, color = '#215878') => createTag({ name, color });
const star = (targetId, ...tags) =>
  saveFavorite(undefined, { targetType: 'session', targetId, tagIds: tags.map(({ id }) => id) });

function add(into, from, options) {
  const notes = Object.values(from.notes).flatMap((note) => addNote(into.notes, note, options) ?? []);
  const added = { ...addFavorites(into, from, options), notes };
  return byKind((kind) => ({ ...into[kind], ...byId(added[kind]) }));
}
const live = (records) => Object.values(records).filter(({ deleted }) => !deleted);
const stars = ({ favorites, tags }) =>
  live(favorites).map((favorite) => [favorite.targetId, ...liveTagIds(favorite, tags).map((id) => tags[id].name)]);
const texts = ({ notes }) => live(notes).map(({ text }) => text);

test('a favorite in both gets the tags of both, and a tag of the same name stays as the account has it', () => {
  const [own, mine, namesake] = [tag('Must see'), tag('Mine'), tag('must see', '#C0392B')];
  const account = folderOf({ tags: [own], favorites: [star('s1', own)] });
  const device = folderOf({ tags: [mine, namesake], favorites: [star('s1', mine), star('s2', namesake)] });
  const joined = add(account, device);
  expect(stars(joined)).toEqual([
    ['s1', 'Must see', 'Mine'],
    ['s2', 'Must see'],
  ]);
  expect(joined.tags[own.id]).toBe(own);
  expect(add(joined, device)).toEqual(joined);
});

test("what was done to a kept copy deletes and replaces nothing, and the account's later deletes stand", () => {
  const label = tag('Label');
  const [erased, edited, dropped] = ['erased', 'edited', 'dropped'].map((text) => createNote({ text }));
  const [first, second] = [star('s1', label), star('s2')];
  const account = folderOf({ tags: [label], favorites: [first, second], notes: [erased, edited, dropped] });

  const copy = add(folderOf({}), account, { asCopy: true });
  copy.notes[erased.id] = deleteRecord(copy.notes[erased.id]);
  copy.notes[edited.id] = editRecord(copy.notes[edited.id], { text: 'edited in the copy' });
  copy.tags[label.id] = deleteRecord(copy.tags[label.id]);
  copy.favorites[first.id] = deleteRecord(copy.favorites[first.id]);
  account.notes[dropped.id] = deleteRecord(dropped);
  account.favorites[second.id] = deleteRecord(second);

  const joined = add(account, copy);
  expect([texts(joined), stars(joined)]).toEqual([['erased', 'edited', 'edited in the copy'], [['s1', 'Label']]]);
});

test('text past the limit joins although the account knows its note', () => {
  const note = createNote({ text: 'x'.repeat(5000) });
  expect(addNote(byId([note]), { ...note, overflow: 'tail' })).toMatchObject({ overflow: 'tail' });
});
