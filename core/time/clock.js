// Program times are ISO 8601 strings with the event's offset, so the event's wall clock is read straight from the
// text. Nothing here depends on the device's zone or on Intl.

export const MINUTE = 60_000;

const pad = (number) => String(number).padStart(2, '0');

/** '2027-07-17' */
export const dayOf = (time) => time.slice(0, 10);

/** '08:30' */
export const clockOf = (time) => time.slice(11, 16);

/** '08:30–10:00', or the start alone for an item of no length. */
export const formatSpan = (start, end) => (start === end ? clockOf(start) : `${clockOf(start)}–${clockOf(end)}`);

/** Minutes east of UTC, from a text that ends in an offset such as '+09:00'. */
export function offsetOf(time) {
  const minutes = Number(time.slice(-5, -3)) * 60 + Number(time.slice(-2));
  return time[time.length - 6] === '-' ? -minutes : minutes;
}

/** An instant in milliseconds, written as program times are. */
export function writeTime(instant, offset) {
  const wall = new Date(instant + offset * MINUTE).toISOString().slice(0, 19);
  const size = Math.abs(offset);
  return `${wall}${offset < 0 ? '-' : '+'}${pad(Math.floor(size / 60))}:${pad(size % 60)}`;
}

/** An instant during the congress as a program time, with the offset of the last session to start before it. */
export function congressTime(program, instant) {
  const { sessions } = program;
  let low = 0;
  let high = sessions.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (Date.parse(sessions[middle].start) <= instant) low = middle;
    else high = middle - 1;
  }
  return writeTime(instant, offsetOf(sessions[low].start));
}

const WEEKDAYS = { ja: '日月火水木金土', en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] };
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** '7月17日(土)' or 'Sat, Jul 17', from a day or a program time. */
export function formatDay(dayOrTime, language) {
  const date = new Date(`${dayOf(dayOrTime)}T00:00:00Z`);
  const weekday = WEEKDAYS[language][date.getUTCDay()];
  return language === 'ja'
    ? `${date.getUTCMonth() + 1}月${date.getUTCDate()}日(${weekday})`
    : `${weekday}, ${MONTHS[date.getUTCMonth()]} ${date.getUTCDate()}`;
}
