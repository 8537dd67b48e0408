import { openProgram } from '../program/lookups.js';
import { at, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { addChanges, kindOfChange } from './starredChanges.js';

const programWith = ({ session, talk, talks = [buildTalk('t1', 's1', talk)] } = {}) =>
  openProgram(buildSnapshot({ sessions: [buildSession('s1', session)], talks }));

test.each([
  [{}, {}, undefined, undefined],
  [{}, { session: { start: at('09:20') } }, 'moved', 'moved'],
  [{}, { session: { roomIds: ['other'] } }, 'moved', 'moved'],
  [{}, { session: { cancelled: true } }, 'cancelled', 'cancelled'],
  [{ session: { cancelled: true } }, { session: { cancelled: true, roomIds: ['other'] } }, undefined, undefined],
  [{ session: { cancelled: true } }, {}, 'restored', 'restored'],
  [{}, { talk: { withdrawn: true } }, undefined, 'withdrawn'],
  [{}, { talk: { authorIds: ['someone'] } }, undefined, 'edited'],
  [{}, { talks: [] }, undefined, 'removed'],
  [{ talks: [] }, { talks: [] }, undefined, undefined],
])('from %j to %j, a starred session is %s and its starred talk %s', (before, after, ofSession, ofTalk) => {
  const kindFor = (targetType, targetId) =>
    kindOfChange(programWith(before), programWith(after), { targetType, targetId });
  expect([kindFor('session', 's1'), kindFor('talk', 't1')]).toEqual([ofSession, ofTalk]);
});

test('an item is told once, and a later edit does not hide its move', () => {
  const change = (targetId, kind) => ({ targetType: 'session', targetId, kind });
  const unread = [change('a', 'moved'), change('b', 'moved')];
  expect(addChanges(unread, [change('a', 'edited'), change('b', 'cancelled'), change('c', 'edited')])).toEqual([
    change('b', 'cancelled'),
    change('c', 'edited'),
    change('a', 'moved'),
  ]);
});
