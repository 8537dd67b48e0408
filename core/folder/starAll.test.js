import { openProgram, resolveTarget } from '../program/lookups.js';
import { buildSession, buildSnapshot } from '../testing/snapshots.js';
import { createTag, saveFavorite } from './edits.js';
import { MAX_TAGS } from './records.js';
import { areAllStarred, starAll, tagNameFor } from './starAll.js';
import { tagsOf } from './views.js';

const program = openProgram(buildSnapshot({ sessions: [buildSession('a'), buildSession('b')] }));
const targets = ['a', 'b'].map((id) => resolveTarget(program, 'session', id));
const added = (known, records) => ({ ...known, ...Object.fromEntries(records.map((record) => [record.id, record])) });
const apply = (folder, { tags = [], favorites = [] }) => ({
  tags: added(folder.tags, tags),
  favorites: added(folder.favorites, favorites),
});
const tagNamed = (name) => createTag({ name, color: '#215878' });
const summary = ({ favorites, tags }) =>
  Object.values(favorites)
    .filter(({ deleted }) => !deleted)
    .map((favorite) => [favorite.targetId, ...tagsOf(favorite, tags).map(({ name }) => name)]);
const person = { name: '佐藤 花子', color: '#215878' };

test.each([
  ['a new tag', ['Must see'], '佐藤 花子'],
  ['the tag that she has', ['Must see', '佐藤花子'], '佐藤花子'],
])('stars all under %s, and undo leaves what was there before', (_, names, name) => {
  const tags = names.map(tagNamed);
  const favorites = [saveFavorite(undefined, { targetType: 'session', targetId: 'a', tagIds: [tags[0].id] })];
  const before = apply({}, { tags, favorites });
  const { changes, undo } = starAll(before, targets, person);
  const after = apply(before, changes);
  expect(summary(after)).toEqual([
    ['a', 'Must see', name],
    ['b', name],
  ]);
  expect([before, after].map((folder) => areAllStarred(folder, targets, person.name))).toEqual([false, true]);

  const undone = apply(after, undo(after));
  expect(summary(undone)).toEqual(summary(before));
  expect(Object.values(undone.tags).filter(({ deleted }) => !deleted)).toEqual(tags);
});

test('with no room for a tag the stars are still set', () => {
  const full = apply({}, { tags: Array.from({ length: MAX_TAGS }, (_, n) => tagNamed(`Tag ${n}`)) });
  const { changes, tag } = starAll(full, targets, person);
  expect([tag, summary(apply(full, changes))]).toEqual([undefined, [['a'], ['b']]]);
});

test('a long name is cut to a tag that can be made', () => {
  expect(tagNameFor('Maximilian Alexandre von Humboldt')).toBe('Maximilian Alexandre');
});
