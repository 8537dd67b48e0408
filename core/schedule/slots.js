// Where a session or a talk stands in an attendee's day.
import { perProgram, resolveTarget } from '../program/lookups.js';
import { MINUTE } from '../time/clock.js';
import { spanOf } from './overlap.js';
import { talkTime } from './talkTimes.js';

// Nobody sits through something this long that has no talks: it is an exhibition or a desk.
const ALL_DAY = 5 * 60 * MINUTE;

function kindOf({ session, talk }, time, { from, to }) {
  const isLong = to - from >= ALL_DAY;
  if (talk) return time ? 'fixed' : isLong ? 'allDay' : 'poster';
  return isLong && session.talkIds.length === 0 ? 'allDay' : 'fixed';
}

function findSlot(program, type, id) {
  const target = resolveTarget(program, type, id);
  if (!target) return undefined;
  const { session, talk, rooms } = target;
  const time = talk && talkTime(program, talk);
  const span = spanOf(time ?? target);
  return Object.assign(target, { estimated: false }, time, span, {
    use: session.id,
    kind: kindOf(target, time, span),
    roomOrder: rooms[0]?.order ?? -1,
    position: talk ? session.talkIds.indexOf(id) : -1,
  });
}

const knownSlots = perProgram(() => ({ session: new Map(), talk: new Map() }));

/**
 * What resolveTarget gives, as a booking for `collide`, with a talk's `start` and `end` `estimated` where none are
 * printed. Its `kind` is 'fixed' for what is attended from start to end, 'poster' for what is visited at some moment of
 * its session, and 'allDay' for what is simply open.
 */
export function slotOf(program, type, id) {
  const known = knownSlots(program)[type];
  if (known && !known.has(id)) known.set(id, findSlot(program, type, id));
  return known?.get(id);
}

const compare = (a, b) => (a < b ? -1 : Number(a > b));

/** For a favorite or a note whose item the program has lost: the time last known, if any. */
function lastPlaceOf({ targetType, targetId, target }) {
  const from = target?.start ? Date.parse(target.start) : Infinity;
  return { from, roomOrder: -1, use: `${targetType} ${targetId}`, position: -1 };
}

/** `{record, slot}` for each favorite or note: by time and room, a session before its talks, and those as printed. */
export function inProgramOrder(program, records) {
  return records
    .map((record) => {
      const slot = slotOf(program, record.targetType, record.targetId);
      return { record, slot, place: slot ?? lastPlaceOf(record) };
    })
    .sort(
      ({ place: a }, { place: b }) =>
        compare(a.from, b.from) || a.roomOrder - b.roomOrder || compare(a.use, b.use) || a.position - b.position,
    );
}
