import { at, buildPerson, buildRoom, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { countEdits, diffAbstracts, diffPrograms, hasChanges, withAllGroups } from './diff.js';
import { contrast } from './edits.js';
import { openProgram } from './lookups.js';

const programWith = ({ session, talk, ...fields } = {}) =>
  buildSnapshot({
    sessions: [buildSession('s1', { chairIds: ['佐藤', '鈴木'], ...session }), buildSession('s2')],
    talks: [buildTalk('t1', 's1', { authorIds: ['山田', '田中'], ...talk })],
    ...fields,
  });
const diffTo = (changes) => withAllGroups(diffPrograms(programWith(), programWith(changes)));
const written = ({ edits }) => edits.map(({ field, before, after }) => [field, ...contrast(before, after, 'ja')]);

test.each([
  ['sessions', { session: { titleJa: '新題' } }, ['title', 's1', '新題']],
  ['sessions', { session: { titleEn: 'English only' } }, ['title', 's1', 'English only']],
  ['sessions', { session: { chairIds: ['佐藤'] } }, ['chairs', '佐藤 / 鈴木', '佐藤']],
  ['sessions', { session: { noteJa: '中止' } }, ['note', '', '中止']],
  ['sessions', { session: { code: '口述1' } }, ['code', '', '口述1']],
  ['sessions', { session: { sponsorEn: 'A Inc.' } }, ['sponsor', '', 'A Inc.']],
  ['sessions', { session: { descriptionJa: '趣旨' } }, ['description', '', '趣旨']],
  ['sessions', { session: { talkMinutes: 8 } }, ['talkMinutes', '', '8']],
  ['sessions', { session: { labelIds: ['l'] }, labels: [{ id: 'l', nameJa: '単位' }] }, ['labels', '', '単位']],
  ['talks', { talk: { board: '12' } }, ['board', '', '12']],
  ['talks', { talk: { keywords: ['心不全', '栄養'] } }, ['keywords', '', '心不全 / 栄養']],
  ['talks', { talk: { number: 'O-2' } }, ['number', 't1', 'O-2']],
  ['talks', { talk: { authorIds: ['林', '田中'] } }, ['speakers', '山田', '林']],
  ['talks', { talk: { authorIds: ['山田'] } }, ['coauthors', '田中', '']],
  ['talks', { talk: { sessionId: 's2' } }, ['session', 's1', 's2']],
])('%s with %j are listed old beside new, and nothing else is', (kind, changes, edit) => {
  const diff = diffTo(changes);
  expect(diff[kind].edited.map(written)).toEqual([[edit]]);
  expect(hasChanges({ ...diff, [kind]: { ...diff[kind], edited: [] } })).toBe(false);
});

test('a cancelled session is listed once, without its talks, and as added when it is on again', () => {
  const cancelled = programWith({ session: { cancelled: true, code: '口述1', start: at('09:30') } });
  const off = withAllGroups(diffPrograms(programWith(), cancelled));
  expect(off.sessions.withdrawn).toMatchObject([{ id: 's1', number: '口述1' }]);
  expect(hasChanges({ ...off, sessions: { ...off.sessions, withdrawn: [] } })).toBe(false);
  expect(hasChanges(withAllGroups(diffPrograms(cancelled, cancelled)))).toBe(false);
  expect(diffPrograms(cancelled, programWith()).sessions.added).toMatchObject([{ id: 's1' }]);
});

test('a talk that is put into a cancelled session is listed as withdrawn', () => {
  const withTalkIn = (sessionId) => programWith({ session: { cancelled: true }, talk: { sessionId } });
  expect(diffPrograms(withTalkIn('s2'), withTalkIn('s1')).talks.withdrawn).toMatchObject([{ id: 't1' }]);
});

test('a session that is both moved and retitled is listed once, with both', () => {
  const { sessions } = diffTo({ session: { titleJa: '新題', end: at('10:30') } });
  expect([sessions.moved.map(written), sessions.edited]).toEqual([[[['title', 's1', '新題']]], []]);
  expect(countEdits(sessions)).toEqual({ title: 1 });
});

test('the same people, in another order or with an English name, are no change', () => {
  const people = [buildPerson('山田', { nameEn: 'Yamada' })];
  expect(hasChanges(diffTo({ session: { chairIds: ['鈴木', '佐藤'] }, people }))).toBe(false);
});

test('a renamed room is listed once, in the language that shows the difference, and moves nothing', () => {
  const named = (nameJa) => programWith({ rooms: [buildRoom('hall', { nameJa, nameEn: 'Room 2' })] });
  const { sessions, talks, rooms } = diffPrograms(named('第2会場'), named('大ホール'));
  expect([sessions.moved, talks.moved]).toEqual([[], []]);
  expect(rooms.renamed.map((room) => contrast([room.before], [room], 'en'))).toEqual([['第2会場', '大ホール']]);
});

test('a corrected abstract is listed by its talk, without its text', () => {
  const set = (bodyJa) => new Map([['t1', { bodyJa, bodyEn: '' }]]);
  const diff = (before, after) => diffAbstracts(openProgram(programWith()), before, after).corrected;
  expect(diff(set('secret 1'), set('secret 2')).map(({ id }) => id)).toEqual(['t1']);
  expect(JSON.stringify(diff(set('secret 1'), set('secret 2')))).not.toContain('secret');
  expect([diff(set('same'), set('same')), diff(new Map(), set('new'))]).toEqual([[], []]);
});
