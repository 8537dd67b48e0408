import { byKey, table } from './tables.js';

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const toClock = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** Every slot of the timetable as `{kind, date, from, roomKeys}`, by time and then room; `from` is in minutes. */
export function readTimetable() {
  const kinds = byKey(table('kinds'));
  const slots = table('timetable').flatMap(({ date, rooms, entries }) =>
    entries.split(', ').flatMap((entry) => {
      const [start, kind, count = 1] = entry.split(/[ *]/);
      return Array.from({ length: Number(count) }, (_, hour) => ({
        kind: kinds.get(kind),
        date: String(date),
        from: toMinutes(start) + hour * 60,
        roomKeys: rooms === null ? [] : String(rooms).split('+'),
      }));
    }),
  );
  return slots.sort((a, b) => Date.parse(a.date) - Date.parse(b.date) || a.from - b.from);
}
