import fc from 'fast-check';
import { formatDay, offsetOf, writeTime } from './clock.js';
import { timeInZone, timesAtWallClock } from './zone.js';

test('a written time keeps its instant and its offset', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), fc.integer({ min: -720, max: 840 }), (seconds, offset) => {
      const time = writeTime(seconds * 1000, offset);
      expect([Date.parse(time), offsetOf(time)]).toEqual([seconds * 1000, offset]);
    }),
  );
});

test('days are written in each language', () => {
  expect(['ja', 'en'].map((language) => formatDay('2027-07-18T08:30:00+09:00', language))).toEqual([
    '7月18日(日)',
    'Sun, Jul 18',
  ]);
});

test.each([
  ['2027-07-17', 1530, 'Asia/Tokyo', ['2027-07-18T01:30:00+09:00']],
  ['2027-03-28', 150, 'Europe/Berlin', []],
  ['2027-10-31', 150, 'Europe/Berlin', ['2027-10-31T02:30:00+02:00', '2027-10-31T02:30:00+01:00']],
])('%s plus %i minutes in %s', (day, minutes, zone, times) => {
  expect(timesAtWallClock(day, minutes, zone)).toEqual(times);
});

test('an instant takes the offset that its zone has then', () => {
  const inBerlin = (time) => timeInZone(Date.parse(time), 'Europe/Berlin');
  expect(['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z'].map(inBerlin)).toEqual([
    '2027-03-28T01:59:00+01:00',
    '2027-03-28T03:00:00+02:00',
  ]);
});
