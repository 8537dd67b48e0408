import { DAY_1, DAY_2, at, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { appearancesOf } from './appearances.js';
import { countChanges, diffPrograms } from './diff.js';
import { SAMPLE_CONGRESS_ID, supersedes } from './edition.js';
import { NO_FILTERS, filterSessions, knownFilters } from './filters.js';
import { openProgram, resolveTarget } from './lookups.js';
import { snapshotSchema } from './schema.js';

const sessions = [
  buildSession('late', { roomIds: ['A'], start: at('09:00', DAY_2), end: at('10:00', DAY_2), chairIds: ['p'] }),
  buildSession('inB', { roomIds: ['B'], categoryId: 'poster' }),
  buildSession('inBoth', { roomIds: ['A', 'B'] }),
];
const talks = [
  buildTalk('t1', 'inB', { start: at('09:00'), authorIds: ['q', 'p'] }),
  buildTalk('t2', 'inB', { start: at('09:20'), authorIds: ['p'] }),
];
const snapshot = buildSnapshot({ sessions, talks });
const program = openProgram(snapshot);

test.each([
  [{}, ['inBoth', 'inB', 'late']],
  [{ roomIds: ['B'] }, ['inBoth', 'inB']],
  [{ categoryIds: ['oral', 'poster'], days: [DAY_1] }, ['inBoth', 'inB']],
  [{ categoryIds: ['poster'], roomIds: ['A'] }, []],
])('filters %j give %j, by start and then room', (filters, ids) => {
  expect(filterSessions(program, { ...NO_FILTERS, ...filters }).map((session) => session.id)).toEqual(ids);
});

test('a filter on something that left the program is dropped', () => {
  const chosen = { days: ['2020-01-01'], categoryIds: ['gone'], roomIds: ['A', 'gone'], labelIds: ['gone'] };
  expect(knownFilters(program, chosen)).toEqual({
    ...NO_FILTERS,
    roomIds: ['A'],
  });
});

test('a talk with only a start runs until the next, and the last until its session ends', () => {
  expect(talks.map(({ id }) => resolveTarget(program, 'talk', id).end)).toEqual([at('09:20'), at('10:00')]);
});

test("a person's roles come in time order", () => {
  expect(appearancesOf(program, 'p').map(({ id, role }) => `${role} ${id}`)).toEqual([
    'coauthor t1',
    'speaker t2',
    'chair late',
  ]);
});

test('the schema drops unknown fields and refuses a dangling id', () => {
  expect(
    snapshotSchema.parse({ ...snapshot, talks: talks.map((talk) => ({ ...talk, abstractJa: 'secret' })) }),
  ).toEqual(snapshot);
  expect(snapshotSchema.safeParse({ ...snapshot, people: [] }).success).toBe(false);
});

test('the diff tells new times from new rooms, and withdrawn talks from removed ones', () => {
  const after = buildSnapshot({
    sessions: [buildSession('new'), { ...sessions[1], end: at('10:30') }, buildSession('inBoth', { roomIds: ['A'] })],
    talks: [{ ...talks[0], withdrawn: true }],
  });
  const diff = diffPrograms(snapshot, after);
  expect(countChanges(diff.sessions)).toEqual({ added: 1, removed: 1, withdrawn: 0, newTime: 1, newRoom: 1 });
  expect(countChanges(diff.talks)).toEqual({ added: 0, removed: 1, withdrawn: 1, newTime: 0, newRoom: 0 });
});

const edition = (congressId, version, month) => ({
  congressId,
  version,
  publishedAt: `2027-0${month}-01T00:00:00.000Z`,
});

test.each([
  ['a later publication with a lower version', edition('real', 1, 2), edition('real', 9, 1)],
  ['the higher version on a tie', edition('real', 2, 1), edition('real', 1, 1)],
  ['an older real congress over the sample', edition('real', 1, 1), edition(SAMPLE_CONGRESS_ID, 5, 6)],
])('%s wins', (_, winner, loser) => {
  expect([supersedes(winner, loser), supersedes(loser, winner), supersedes(winner, winner)]).toEqual([
    true,
    false,
    false,
  ]);
});
