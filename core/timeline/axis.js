import { MINUTE } from '../time/clock.js';

/** The last of the rising `points` whose `field` is at most `value`, or else the first. */
function pointAt(points, field, value) {
  let low = 0;
  let high = points.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (points[middle][field] <= value) low = middle;
    else high = middle - 1;
  }
  return points[low];
}

/**
 * Turns instants into px below `start`, and back. A minute is `minuteHeight` px, except that each of `stretches`,
 * `{from, to}`, is at least `least` px tall.
 */
export function timeAxis(start, minuteHeight, stretches, least) {
  const latestFrom = new Map();
  for (const { from, to } of stretches) latestFrom.set(to, Math.max(from, latestFrom.get(to) ?? from));
  const instants = [...new Set(stretches.flatMap(({ from, to }) => [from, to]))].filter((instant) => instant > start);

  const tops = new Map([[start, 0]]);
  const points = [{ instant: start, top: 0, minuteHeight }];
  for (const instant of instants.sort((a, b) => a - b)) {
    const before = points[points.length - 1];
    const minutes = (instant - before.instant) / MINUTE;
    const wanted = latestFrom.has(instant) ? tops.get(latestFrom.get(instant)) + least : 0;
    const top = Math.max(before.top + minutes * minuteHeight, wanted);
    before.minuteHeight = (top - before.top) / minutes;
    tops.set(instant, top);
    points.push({ instant, top, minuteHeight });
  }

  return {
    topOf(instant) {
      const point = pointAt(points, 'instant', instant);
      return point.top + ((instant - point.instant) / MINUTE) * point.minuteHeight;
    },
    instantAt(top) {
      const point = pointAt(points, 'top', top);
      return point.instant + Math.round(((top - point.top) / point.minuteHeight) * MINUTE);
    },
  };
}
