// How a favorite or a note stands to the program of the day.
import { isCancelled, resolveTarget } from '../program/lookups.js';
import { slotOf } from '../schedule/slots.js';
import { describeTarget } from './records.js';

/** When and where, as one comparable text. A favorite's `seen` is the one that the user last looked at. */
const placeOf = ({ start, end, roomIds }) => JSON.stringify([Date.parse(start), Date.parse(end), [...roomIds].sort()]);

const resolve = (program, { targetType, targetId }) =>
  targetType === 'none' ? undefined : resolveTarget(program, targetType, targetId);

const seenPlace = (favorite) => favorite.seen ?? (favorite.target && placeOf(favorite.target));

/**
 * What to show for a record's target: `{status, title, number, speakerIds, start, end, estimated}`, where `title` has
 * titleJa and titleEn, and `status` is 'live', 'withdrawn', 'cancelled' or 'removed'. A removed item shows as last known.
 */
export function presentTarget(program, record) {
  const live = slotOf(program, record.targetType, record.targetId);
  if (live) {
    const { record: title, talk, start, end, estimated } = live;
    const status = title.withdrawn ? 'withdrawn' : isCancelled(live) ? 'cancelled' : 'live';
    return { status, title, number: talk?.number ?? '', speakerIds: talk?.speakerIds ?? [], start, end, estimated };
  }
  const last = record.target ?? { titleJa: record.targetId, titleEn: '', start: null, end: null };
  return { status: 'removed', title: last, number: '', speakerIds: [], start: last.start, end: last.end };
}

/** Whether a favorite's time or room differs from what the user last saw. */
export function isUpdated(program, favorite) {
  const live = resolve(program, favorite);
  const seen = seenPlace(favorite);
  return Boolean(live && seen) && !isCancelled(live) && seen !== placeOf(describeTarget(live));
}

/** The favorite with its "Updated" cleared. */
export const markedSeen = (program, favorite) => ({
  ...favorite,
  seen: placeOf(describeTarget(resolve(program, favorite))),
});

const sameTarget = (a, b) => a.titleJa === b.titleJa && a.titleEn === b.titleEn && placeOf(a) === placeOf(b);

/** The records whose remembered target the program has changed, brought up to date. "Updated" stays as it was. */
export function refreshTargets(program, folder) {
  const refresh = (records, extraFields) =>
    Object.values(records).flatMap((record) => {
      const live = !record.deleted && resolve(program, record);
      const target = live && describeTarget(live);
      if (!target || (record.target && sameTarget(record.target, target))) return [];
      return { ...record, ...extraFields?.(record), target };
    });
  return {
    favorites: refresh(folder.favorites, (favorite) => ({ seen: seenPlace(favorite) })),
    notes: refresh(folder.notes),
  };
}
