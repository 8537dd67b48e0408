// An attendee's favorites as her plan: which of them clash, and what she chose.
import { isCancelled } from '../program/lookups.js';
import { MINUTE } from '../time/clock.js';
import { collide } from './overlap.js';
import { inProgramOrder } from './slots.js';

/** The time it takes to see a poster. */
const POSTER_VISIT = 5 * MINUTE;

/** Whether `others`, sorted by start, leave no time for a visit to the poster. */
export function crowdOut(poster, others) {
  const needed = Math.min(POSTER_VISIT, poster.slot.to - poster.slot.from);
  let freeFrom = poster.slot.from;
  for (const { slot } of others) {
    if (slot.from - freeFrom >= needed) return false;
    freeFrom = Math.max(freeFrom, slot.to);
  }
  return poster.slot.to - freeFrom < needed;
}

function findRivals(items) {
  const ofKind = (kind) => items.filter((item) => item.isOn && item.slot.kind === kind);
  const fixed = ofKind('fixed');
  const link = (a, b) => {
    a.rivals.push(b);
    b.rivals.push(a);
  };
  fixed.forEach((item, index) => {
    for (let next = index + 1; next < fixed.length && fixed[next].slot.from < item.slot.to; next += 1) {
      if (collide(item.slot, fixed[next].slot)) link(item, fixed[next]);
    }
  });
  for (const poster of ofKind('poster')) {
    const during = fixed.filter((item) => collide(item.slot, poster.slot));
    if (crowdOut(poster, during)) during.forEach((item) => link(poster, item));
  }
}

const prefers = (a, b) => a.favorite.chosenOver?.includes(b.favorite.id) ?? false;

// Two devices may have chosen differently, and then the question is open again.
const prevails = (a, b) => prefers(a, b) && !prefers(b, a);

function settleClashes(items) {
  for (const item of items) if (item.rivals.some((rival) => prevails(rival, item))) item.state = 'aside';
  const standing = (item) => item.rivals.filter((rival) => rival.state !== 'aside');
  const posters = items.filter((item) => item.rivals.length > 0 && item.slot.kind === 'poster');
  const freed = new Set(posters.filter((poster) => !crowdOut(poster, standing(poster))));
  for (const item of items) {
    if (item.state === 'aside') continue;
    const isOpen = !freed.has(item) && item.rivals.some((rival) => rival.state !== 'aside' && !freed.has(rival));
    if (isOpen) item.state = 'clash';
    else if (item.rivals.some((rival) => prevails(item, rival))) item.state = 'chosen';
  }
}

/**
 * An item `{favorite, slot, isOn, rivals, state}` for each live favorite, in program order. `slot` is undefined if the
 * program has lost it, and `isOn` is false then and when it is cancelled. `rivals` are the items that it clashes with,
 * and `state` is 'clear', 'clash', or once she has chosen between them 'chosen' or 'aside'.
 */
export function planDay(program, favorites) {
  const live = favorites.filter((favorite) => !favorite.deleted);
  const items = inProgramOrder(program, live).map(({ record, slot }) => ({
    favorite: record,
    slot,
    isOn: Boolean(slot) && !isCancelled(slot),
    rivals: [],
    state: 'clear',
  }));
  findRivals(items);
  settleClashes(items);
  return items;
}

/** Whether she means to go. */
export const isPlanned = (item) => item.isOn && item.state !== 'aside';

/** Whether an item holds her at some time, as an exhibition that is open all day does not. */
export const takesTime = (item) => isPlanned(item) && item.slot.kind !== 'allDay';

/** The first of her items to start after an instant. */
export const nextItem = (items, instant) => items.find((item) => takesTime(item) && item.slot.from > instant);
