import fc from 'fast-check';
import { openProgram } from '../program/lookups.js';
import { at, buildRoom, buildSession, buildSnapshot, buildTalk, DAY_2 } from '../testing/snapshots.js';
import { MINUTE, writeTime } from '../time/clock.js';
import { minutesUntil, talksAt, whatsOn } from './whatsOn.js';

const session = (id, start, end, room = 'hall') => buildSession(id, { start, end, roomIds: [room] });
const ids = (records) => records.map((record) => record.id);

const program = openProgram(
  buildSnapshot({
    rooms: [buildRoom('hall'), buildRoom('annex')],
    sessions: [
      session('ends', at('09:00'), at('10:30')),
      session('spans', at('10:00'), at('12:00'), 'annex'),
      session('starts', at('10:30'), at('12:00')),
      session('instant', at('10:30'), at('10:30'), 'annex'),
      session('afternoon', at('13:00'), at('20:00')),
      session('staggered', at('13:30'), at('14:00'), 'annex'),
      session('later', at('14:00'), at('15:00'), 'annex'),
      session('party', at('23:30'), at('00:30', DAY_2)),
      session('morning', at('08:30', DAY_2), at('09:30', DAY_2)),
    ],
    talks: [
      buildTalk('first', 'starts', { start: at('10:30') }),
      buildTalk('pulled', 'starts', { start: at('10:45'), withdrawn: true }),
      buildTalk('third', 'starts', { start: at('11:00'), end: at('11:15') }),
      buildTalk('untimed', 'spans'),
    ],
  }),
);

test.each([
  ['a week before', at('10:30', '2027-07-10'), 'before', [], ['ends']],
  ['acceptance check 9: 10:30 on Day 1', at('10:30'), 'running', ['starts', 'spans'], ['afternoon', 'staggered']],
  ['the lunch break', at('12:00'), 'break', [], ['afternoon', 'staggered']],
  ['past midnight', at('00:10', DAY_2), 'running', ['party'], ['morning']],
  ['the early morning', at('06:00', DAY_2), 'night', [], ['morning']],
  ['the close', at('09:30', DAY_2), 'over', [], []],
  ['a month later', at('10:30', '2027-08-17'), 'over', [], []],
])('%s', (_, time, phase, running, next) => {
  const now = whatsOn(program, Date.parse(time));
  expect([now.phase, ids(now.running), ids(now.next)]).toEqual([phase, running, next]);
});

test.each([
  ['starts', '10:44', ['first'], 'third'],
  ['starts', '10:45', [], 'third'],
  ['starts', '11:00', ['third'], undefined],
  ['starts', '11:15', [], undefined],
  ['spans', '11:00', ['untimed'], undefined],
])('the talks of "%s" at %s', (id, clock, underWay, upcoming) => {
  const talks = talksAt(program, program.session(id), Date.parse(at(clock)));
  expect([ids(talks.underWay), talks.upcoming?.id]).toEqual([underWay, upcoming]);
});

test('counts a started minute as a whole one', () => {
  expect(minutesUntil(at('10:30'), Date.parse(at('10:29')) + 59_000)).toBe(1);
});

test('exactly the sessions that span an instant are running', () => {
  const instant = (minutes) => Date.parse(at('00:00')) + minutes * 10 * MINUTE;
  const spans = fc.array(fc.tuple(fc.nat(200), fc.nat(40)), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(spans, fc.nat(250), (given, now) => {
      const time = (minutes) => writeTime(instant(minutes), 540);
      const sessions = given.map(([start, length], id) => session(String(id), time(start), time(start + length)));
      const expected = sessions.filter((_, id) => given[id][0] <= now && now < given[id][0] + given[id][1]);
      const { running } = whatsOn(openProgram(buildSnapshot({ sessions })), instant(now));
      expect(ids(running).sort()).toEqual(ids(expected).sort());
    }),
  );
});
