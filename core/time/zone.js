// The only user of date-fns-tz, which needs Intl. Keep it off the launch path.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { MINUTE, offsetOf, writeTime } from './clock.js';

const DAY = 24 * 60 * MINUTE;

export const isTimeZone = (zone) => zone !== '' && !Number.isNaN(getTimezoneOffset(zone));

// Near a change of offset, the library's other results depend on the device's own zone. This pattern's does not.
const offsetAt = (instant, zone) => offsetOf(formatInTimeZone(instant, zone, 'xxx'));

/** An instant in milliseconds as a program time, whatever the device's zone. */
export const timeInZone = (instant, zone) => writeTime(instant, offsetAt(instant, zone));

/**
 * The program times at which the zone's clocks show `minutes` after the midnight that begins `day` (1530 is 25:30).
 * There is usually one: none in the hour that daylight saving skips, and two, earlier first, in the hour it repeats.
 */
export function timesAtWallClock(day, minutes, zone) {
  const wall = Date.parse(`${day}T00:00:00Z`) + minutes * MINUTE;
  const offsets = new Set([offsetAt(wall - DAY, zone), offsetAt(wall + DAY, zone)]);
  return [...offsets]
    .filter((offset) => offsets.size === 1 || offsetAt(wall - offset * MINUTE, zone) === offset)
    .map((offset) => writeTime(wall - offset * MINUTE, offset));
}
