// What an update did to the sessions and talks that the user starred.
import { findEdits } from '../program/edits.js';
import { isCancelled, resolveTarget } from '../program/lookups.js';
import { describeTarget } from './records.js';
import { isUpdated } from './targets.js';

/** 'removed', 'withdrawn', 'cancelled', 'restored', 'moved' or 'edited', or undefined if nothing changed for her. */
export function kindOfChange(before, after, { targetType, targetId }) {
  const [was, now] = [before, after].map((program) => resolveTarget(program, targetType, targetId));
  if (!now) return was && 'removed';
  const wasOn = was && !isCancelled(was);
  if (isCancelled(now)) return wasOn ? (now.record.withdrawn ? 'withdrawn' : 'cancelled') : undefined;
  if (!wasOn) return 'restored';
  if (isUpdated(after, { targetType, targetId, target: describeTarget(was) })) return 'moved';
  return findEdits(before, after, targetType, targetId).length > 0 ? 'edited' : undefined;
}

export const isSameTarget = (a, b) => a.targetType === b.targetType && a.targetId === b.targetId;

/** Lists of `{targetType, targetId, kind}`, the newest first. A mere edit does not hide a change that is still unread. */
export function addChanges(unread, changes) {
  const isIn = (list, change) => list.some((other) => isSameTarget(other, change));
  const added = changes.filter((change) => change.kind !== 'edited' || !isIn(unread, change));
  return [...added, ...unread.filter((change) => !isIn(added, change))];
}
