// Her plan as the rows of a list. Each row has a `key`, a `kind`, and the instant `until` which it lies ahead.
//
//   day    day, or null for items with no known time
//   clash  count, isSettled: heads the items that clash with one another
//   item   item, and under such a heading inClash, isSettled, endsClash
//   gap    start, end, from, to
//   now    where the present is, with inClash and isSettled if that is among the items of a clash
import { dayOf, MINUTE } from '../time/clock.js';
import { takesTime } from './day.js';
import { collide, spanOf } from './overlap.js';

/** Less than this goes to the walk between rooms. */
const SHORTEST_GAP = 20 * MINUTE;
const WORTH_GOING = 10 * MINUTE;

const dayOfItem = ({ slot, favorite }) => {
  const start = (slot ?? favorite.target)?.start;
  return start ? dayOf(start) : null;
};

/** The free stretches between her items within a day, each with the item `before` which it lies. */
export function gapsOf(items) {
  const gaps = [];
  let last;
  for (const item of items.filter(takesTime)) {
    const { slot } = item;
    if (last && dayOf(last.start) === dayOf(slot.start) && slot.from - last.to >= SHORTEST_GAP) {
      gaps.push({ before: item, start: last.end, end: slot.start, from: last.to, to: slot.from });
    }
    if (!last || slot.to > last.to || dayOf(last.start) !== dayOf(slot.start)) last = slot;
  }
  return gaps;
}

/** The sessions that she could go to in a gap. */
export const sessionsDuring = (program, gap) =>
  program.sessions.filter((session) => {
    const { from, to } = spanOf(session);
    const shared = Math.min(to, gap.to) - Math.max(from, gap.from);
    return !session.cancelled && collide({ from, to, use: session }, gap) && shared >= Math.min(WORTH_GOING, to - from);
  });

/** For each item that clashes, the list of all that are linked to it by clashes, in the order of `items`. */
function clashGroups(items) {
  const groups = new Map();
  for (const item of items) {
    if (item.rivals.length === 0) continue;
    if (!groups.has(item)) {
      const group = [];
      const linked = new Set([item]);
      // A Set's forEach also visits what is added meanwhile.
      linked.forEach((one) => {
        groups.set(one, group);
        one.rivals.forEach(linked.add, linked);
      });
    }
    groups.get(item).push(item);
  }
  return groups;
}

const untilOf = (item) => (takesTime(item) ? item.slot.to : -Infinity);

function clashRows(group) {
  const isSettled = group.every((item) => item.state !== 'clash');
  const last = group[group.length - 1];
  const heading = {
    key: `clash ${group[0].favorite.id}`,
    kind: 'clash',
    count: group.length,
    isSettled,
    until: group.find(takesTime)?.slot.to ?? -Infinity,
  };
  const toRow = (item) => ({
    key: item.favorite.id,
    kind: 'item',
    item,
    until: untilOf(item),
    inClash: true,
    isSettled,
    endsClash: item === last,
  });
  return [heading].concat(group.map(toRow));
}

export function dayRows(items) {
  const groups = clashGroups(items);
  const gaps = new Map(gapsOf(items).map(({ before, ...gap }) => [before, gap]));
  const rows = [];
  function addGapBefore(item) {
    if (gaps.has(item))
      rows.push({ key: `gap ${item.favorite.id}`, kind: 'gap', ...gaps.get(item), until: item.slot.from });
  }
  let day;
  for (const item of items) {
    const group = groups.get(item);
    if (group && group[0] !== item) continue;
    if (dayOfItem(item) !== day) {
      day = dayOfItem(item);
      rows.push({ key: `day ${day}`, kind: 'day', day, until: -Infinity });
    }
    const first = group ? group.find(takesTime) : item;
    addGapBefore(first);
    rows.push(...(group ? clashRows(group) : [{ key: item.favorite.id, kind: 'item', item, until: untilOf(item) }]));
    // A choice can free some time among the items of a clash. That is offered after them, so that they stay together.
    group?.filter((one) => one !== first).forEach(addGapBefore);
  }
  return rows;
}

/** The rows with a 'now' before the first of `today` that is not over, or after its last. `index` is that row's. */
export function withNow(rows, today, instant) {
  const found = rows.findIndex((row) =>
    row.kind === 'day' ? row.day === null || row.day > today : row.until > instant,
  );
  const index = found === -1 ? rows.length : found;
  const { inClash, isSettled } = rows[index] ?? {};
  const now = { key: 'now', kind: 'now', inClash, isSettled };
  return { rows: [...rows.slice(0, index), now, ...rows.slice(index)], index };
}
