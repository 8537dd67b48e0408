import fc from 'fast-check';
import { openProgram } from '../program/lookups.js';
import { at, buildCategory, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { MINUTE, writeTime } from '../time/clock.js';
import { formatTime, talkTime } from './talkTimes.js';

function timesOf(session, talks, categories) {
  const program = openProgram(
    buildSnapshot({
      categories,
      sessions: [buildSession('s', session)],
      talks: talks.map((fields, index) => buildTalk(`t${index}`, 's', fields)),
    }),
  );
  return program.talks.map((talk) => talkTime(program, talk));
}

const shown = (...given) => timesOf(...given).map((time) => time && formatTime(time, 'ja'));

test.each([
  ['an even share', {}, [{}, {}, {}], ['09:00頃', '09:20頃', '09:40頃']],
  ['talkMinutes', { talkMinutes: 8 }, [{}, {}, {}], ['09:00頃', '09:08頃', '09:16頃']],
  ['talkMinutes that do not fit', { talkMinutes: 45 }, [{}, {}, {}], ['09:00頃', '09:20頃', '09:40頃']],
  ['a withdrawn talk', {}, [{}, { withdrawn: true }, {}], ['09:00頃', undefined, '09:20頃']],
  [
    'printed times among them',
    {},
    [{}, { start: at('09:10'), end: at('09:30') }, {}, {}],
    ['09:00頃', '09:10–09:30', '09:30頃', '09:45頃'],
  ],
  ['a printed start alone', {}, [{ start: at('09:20') }, {}], ['09:20–09:40', '09:40頃']],
  ['no time left', {}, [{ start: at('09:00'), end: at('10:00') }, {}], ['09:00–10:00', undefined]],
  ['posters by title', { titleJa: 'ﾎﾟｽﾀｰ1' }, [{}, {}], [undefined, undefined]],
  ['posters by board', {}, [{ board: '12' }, {}], [undefined, undefined]],
  ['posters presented in turn', { titleEn: 'Posters', talkMinutes: 5 }, [{}, {}], ['09:00頃', '09:05頃']],
  ['too many to be given in turn', {}, Array(40).fill({}), Array(40).fill(undefined)],
])('%s', (_, session, talks, expected) => {
  expect(shown(session, talks)).toEqual(expected);
});

test('posters are known by their category too', () => {
  expect(shown({}, [{}], [buildCategory('oral', { nameJa: '一般演題（示説）' })])).toEqual([undefined]);
});

test('an estimate is marked in English too', () => {
  expect(formatTime(timesOf({}, [{}])[0], 'en')).toBe('about 09:00');
});

test('estimates follow one another from the start of the session, and stay inside it', () => {
  const lengths = fc.option(fc.integer({ min: 1, max: 40 }));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 24, max: 200 }), lengths, (count, minutes, each) => {
      const end = writeTime(Date.parse(at('09:00')) + minutes * MINUTE, 540);
      const times = timesOf({ end, talkMinutes: each }, Array(count).fill({}));
      expect(times.map((time) => time.start)).toEqual([at('09:00'), ...times.slice(0, -1).map((time) => time.end)]);
      expect(times.every((time) => time.estimated && time.start < time.end && time.end <= end)).toBe(true);
    }),
  );
});
