import { openProgram, resolveTarget } from '../program/lookups.js';
import { planDay } from '../schedule/day.js';
import { at, buildSession, buildSnapshot, buildTalk, DAY_2 } from '../testing/snapshots.js';
import { createNote, createTag, deleteRecord, saveFavorite } from './edits.js';
import { describeTarget } from './records.js';
import { isUpdated, markedSeen, presentTarget, refreshTargets } from './targets.js';
import { groupByTag } from './views.js';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
const others = [
  buildSession('early', { start: at('08:00') }),
  buildSession('day2', { start: at('08:30', DAY_2), end: at('09:00', DAY_2) }),
];
const programWith = (session) =>
  openProgram(buildSnapshot({ sessions: [buildSession('s1', session), ...others], talks: [buildTalk('t1', 's1')] }));
const first = programWith();
const without = openProgram(buildSnapshot({ sessions: others }));

const aim = (targetType, targetId) => ({
  targetType,
  targetId,
  target: describeTarget(resolveTarget(first, targetType, targetId)),
});
const star = (type, id, tags = []) => saveFavorite(undefined, { ...aim(type, id), tagIds: tags.map((tag) => tag.id) });
const idsOf = (group) => group.items.map((item) => item.favorite.targetId);

describe('lists', () => {
  const must = createTag({ name: 'Must see', color: '#215878' }, 1);
  const maybe = createTag({ name: 'Maybe', color: '#215878' }, 2);
  const favorites = byId([
    star('session', 'day2', [maybe, must]),
    star('talk', 't1', [must]),
    star('session', 's1'),
    deleteRecord(star('session', 'early')),
  ]);
  const byTag = (tags) =>
    groupByTag(planDay(first, Object.values(favorites)), tags).map((group) => [group.tag?.name, idsOf(group)]);

  test('by tag, a favorite stands under each of its tags, and the untagged come last', () => {
    expect(byTag(byId([maybe, must]))).toEqual([
      ['Must see', ['t1', 'day2']],
      ['Maybe', ['day2']],
      [undefined, ['s1']],
    ]);
  });

  test('deleting a tag leaves its favorites untagged', () => {
    expect(byTag(byId([maybe, deleteRecord(must)]))).toEqual([
      ['Maybe', ['day2']],
      [undefined, ['s1', 't1']],
    ]);
  });
});

describe('after a program update', () => {
  const refreshed = (program, favorite) =>
    refreshTargets(program, { favorites: byId([favorite]), notes: {} }).favorites[0] ?? favorite;

  test.each([
    ['start', { start: at('09:30') }],
    ['end', { end: at('10:30') }],
    ['room', { roomIds: ['annex'] }],
  ])('a new %s marks a session and its talk as updated until seen', (_name, change) => {
    const next = programWith(change);
    for (const favorite of [star('session', 's1'), star('talk', 't1')]) {
      expect(isUpdated(first, favorite)).toBe(false);
      expect(isUpdated(next, favorite)).toBe(true);
      expect(isUpdated(next, refreshed(next, favorite))).toBe(true);
      expect(isUpdated(next, markedSeen(next, refreshed(next, favorite)))).toBe(false);
      expect(isUpdated(first, refreshed(next, favorite))).toBe(false);
    }
  });

  test('a corrected title is no update, but is the one shown once the item is removed', () => {
    const renamed = programWith({ titleJa: '訂正' });
    const favorite = refreshed(renamed, star('session', 's1'));
    expect(isUpdated(renamed, favorite)).toBe(false);
    expect(presentTarget(without, refreshed(without, favorite))).toMatchObject({
      status: 'removed',
      title: { titleJa: '訂正' },
      start: at('09:00'),
    });
    expect(presentTarget(first, favorite).status).toBe('live');
  });

  test('refreshing stamps nothing, and writes nothing when nothing changed', () => {
    const note = createNote({ ...aim('session', 's1'), text: 'a' });
    const folder = { favorites: {}, notes: byId([note, createNote({ text: 'free' })]) };
    expect(refreshTargets(first, folder)).toEqual({ favorites: [], notes: [] });
    expect(refreshTargets(programWith({ start: at('09:30') }), folder).notes).toEqual([
      { ...note, target: { ...note.target, start: at('09:30') } },
    ]);
  });
});
