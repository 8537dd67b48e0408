import { MINUTE } from '@congress/core/time/clock.js';
import { timesAtWallClock } from '@congress/core/time/zone.js';
import { Refusal } from '../report.js';
import { evenOut, parseDate, roundedTime } from './dates.js';
import { isNothing, toText } from './text.js';

export const DAY_MINUTES = 24 * 60;
const LATEST = 2 * DAY_MINUTES;
const CLOCK =
  /^(翌日?)? ?(午前|午後|am|pm)? ?(\d\d?)(?: ?: ?(\d\d)(?::(\d\d)(?:\.0+)?)?| ?時 ?(?:(\d\d?) ?分?(?:(\d\d?)秒)?|(半))?|(?= ?[ap]))(?: ?([ap])\.?m\.?)? ?(z|\+\d\d:\d\d|utc[+-]\d\d:\d\d)?$/;
const DATE_AND_CLOCK = /^(.{8,30}?)[ t](\d\d?:\d\d.*)$/;

const midnight = (day) => Date.parse(`${day}T00:00:00Z`);

/** Minutes since midnight as the workbook writes them: 1530 is '25:30'. */
export const formatMinutes = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

function fromExcel(date, day) {
  // A time alone counts from the day before Excel's calendar begins, which is in 1900 or, from old Macs, 1904.
  const year = new Date(roundedTime(date)).getUTCFullYear();
  const origin = year > 1904 ? day : year === 1904 ? '1904-01-01' : '1899-12-30';
  return { minutes: (roundedTime(date) - midnight(origin)) / MINUTE, dated: year > 1904 };
}

function parseClock(text, written) {
  // A range that is split over two cells may leave its tilde in either.
  const match = CLOCK.exec(text.replace(/^[~〜] ?| ?[~〜]$/g, ''));
  if (!match) {
    throw new Refusal(/^[\d.,]+$/.test(text) ? 'time_is_number' : 'time_invalid', { text: written });
  }
  const [, nextDay, before, hourText, minuteA, secondA, minuteB, secondB, halfPast, after, zone] = match;
  const half = before ?? after;
  const minute = halfPast ? 30 : Number(minuteA ?? minuteB ?? 0);
  let hour = Number(hourText);
  // 午前12時 is noon to some and midnight to others.
  if (minute > 59 || (half && hour > 12) || (half === '午前' && hour === 12)) {
    throw new Refusal('time_not_on_clock', { text: written });
  }
  if (half) hour = (hour % 12) + (half === '午後' || half[0] === 'p' ? 12 : 0);
  const minutes = (nextDay ? DAY_MINUTES : 0) + hour * 60 + minute + Number(secondA ?? secondB ?? 0) / 60;
  return { minutes, offset: zone === 'z' ? '+00:00' : zone?.slice(-6) };
}

function fromText(written, day) {
  const text = evenOut(written);
  const [, dateText, clockText] = DATE_AND_CLOCK.exec(text) ?? [];
  if (!dateText || !/\d{4}/.test(dateText)) return parseClock(text, written);
  const clock = parseClock(clockText, written);
  const date = parseDate(dateText);
  // Excel shows 25:30 as 1900/1/1 1:30, and may save it so.
  const dated = date !== '1900-01-01';
  const days = dated ? (midnight(date) - midnight(day)) / MINUTE : DAY_MINUTES;
  return { ...clock, minutes: clock.minutes + days, dated };
}

/** `{minutes, offset?, dated?}`, counted from the midnight that begins `day`; null for an empty cell. */
export function toClock(cell, day) {
  if (typeof cell === 'string' && isNothing(cell)) return null;
  const clock = cell instanceof Date ? fromExcel(cell, day) : fromText(toText(cell), day);
  // Without a readable date there is nothing to count from, and the date's own error is enough.
  if (clock.dated && !day) return undefined;
  if (!(clock.minutes >= 0 && clock.minutes <= LATEST)) {
    throw clock.dated ? new Refusal('time_on_other_day', { day }) : new Refusal('time_out_of_range');
  }
  if (clock.dated && cell instanceof Date && clock.minutes === 0) throw new Refusal('time_missing');
  if (!Number.isInteger(clock.minutes)) throw new Refusal('time_has_seconds');
  return clock;
}

/** Turns a day and a clock reading into a program time. Asking the zone is slow, and programs repeat their times. */
export function createTimekeeper(zone) {
  const cache = new Map();
  return (day, { minutes, offset }) => {
    const key = `${day} ${minutes}`;
    if (!cache.has(key)) cache.set(key, timesAtWallClock(day, minutes, zone));
    const all = cache.get(key);
    const times = offset ? all.filter((time) => time.endsWith(offset)) : all;
    if (times.length === 1) return times[0];
    const clock = formatMinutes(minutes);
    if (all.length === 0) throw new Refusal('time_skipped', { zone, clock, day });
    if (offset) throw new Refusal('time_wrong_offset', { zone, offset });
    const choices = all.map((time) => `${clock} UTC${time.slice(-6)}`);
    throw new Refusal('time_repeated', { zone, clock, day, choices });
  };
}
