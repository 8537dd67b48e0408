import { formatMinutes, DAY_MINUTES } from '../cells/times.js';
import { toId } from '../cells/values.js';

// What sessions and talks have in common: a permanent id, and a start and an end.

export const idKey = (id) => id.normalize('NFKC');

/** Reads each row's id. One that an earlier row has is reported, and comes back undefined. */
export function createIdReader(kind) {
  const firstRow = new Map();
  return (row) => {
    const id = row.require('id', toId);
    if (!id) return undefined;
    const first = firstRow.get(idKey(id));
    if (!first) {
      firstRow.set(idKey(id), row.number);
      return id;
    }
    row.error('id', 'id_twice', { kind, id, firstRow: first, row: row.number });
    return undefined;
  };
}

/** Program times for the clock readings `from` and `to` of a row on `day`. Each is null where it is absent or refused. */
export function placeInTime(row, day, from, to, timeAt) {
  const at = (field, clock) => (day && clock && row.read(field, () => timeAt(day, clock))) || null;
  const start = at('start', from);
  const end = at('end', to);
  if (start && end ? Date.parse(end) < Date.parse(start) : from && to && to.minutes < from.minutes) {
    const [startText, endText, nextDay] = [from.minutes, to.minutes, to.minutes + DAY_MINUTES].map(formatMinutes);
    row.error('end', 'end_before_start', { start: startText, end: endText, nextDay });
    return { start, end: null };
  }
  return { start, end };
}
