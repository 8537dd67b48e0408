import { DAY_2, at, buildSession } from '../testing/snapshots.js';
import { rowAtTime, withTimeHeadings } from './filters.js';

const { rows } = withTimeHeadings([
  buildSession('exhibition', { start: at('08:00'), end: at('18:00') }),
  buildSession('long', { start: at('09:00'), end: at('12:00') }),
  buildSession('short', { start: at('10:00'), end: at('10:30') }),
  buildSession('afternoon', { start: at('13:00'), end: at('14:00') }),
  buildSession('next day', { start: at('09:00', DAY_2), end: at('10:00', DAY_2) }),
]);

test.each([
  [at('07:00'), at('08:00')],
  [at('08:30'), at('09:00')],
  [at('10:00'), at('09:00')],
  [at('10:30'), at('09:00')],
  [at('12:30'), at('13:00')],
  [at('17:00'), at('08:00')],
  [at('20:00'), at('09:00', DAY_2)],
  [at('09:59', DAY_2), at('09:00', DAY_2)],
  [at('10:00', DAY_2), at('09:00', DAY_2)],
  [at('00:00', '2027-07-19'), at('08:00')],
])('at %s the list opens at the heading of %s', (now, heading) => {
  expect(rows[rowAtTime(rows, Date.parse(now))].heading).toBe(heading);
});
