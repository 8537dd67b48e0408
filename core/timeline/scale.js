// Sizes in px at the standard font size. The last level shows one room, whatever the screen.
const LEVELS = [
  { columnWidth: 56, laneWidth: 40, minuteHeight: 1.2 },
  { columnWidth: 80, laneWidth: 56, minuteHeight: 1.6 },
  { columnWidth: 112, laneWidth: 84, minuteHeight: 2 },
  { columnWidth: 170, laneWidth: 112, minuteHeight: 3 },
  { columnWidth: Infinity, laneWidth: 112, minuteHeight: 4.8 },
];
const WIDE_SCREEN = 700;
const WIDE_FACTOR = 1.35;

export const DEFAULT_ZOOM = 2;
export const MAX_ZOOM = LEVELS.length - 1;

/** The sizes that `layOutDay` takes, for a grid that shows `viewWidth` px at a time. */
export function timelineScale(zoom, viewWidth, fontScale) {
  const level = LEVELS[zoom];
  const text = Math.max(1, fontScale);
  const across = text * (viewWidth >= WIDE_SCREEN ? WIDE_FACTOR : 1);
  return {
    columnWidth: Math.min(level.columnWidth * across, viewWidth),
    laneWidth: Math.min(level.laneWidth * across, viewWidth),
    minuteHeight: level.minuteHeight * text,
    minBlockHeight: 24 * text,
    minWidth: viewWidth,
  };
}

/** How far below the top the now line is put, to show what has just begun. Less in a low window. */
export const nowMargin = (view) => Math.min(120, view.height / 3);

/** The scroll position in layout `to` that has the same time at the top, and the same room at the left, as in `from`. */
export function carryPosition({ x, y }, from, to) {
  // By id, since the layouts may be of two versions. If a room has gone, the next one takes its place.
  const columnIn = ({ room }) => to.columns.find((column) => column.room?.id === room?.id);
  const was = from.columns.find((column) => column.left + column.width > x + 1 && columnIn(column));
  const now = was && columnIn(was);
  return {
    x: now ? now.left + (Math.max(0, x - was.left) / was.width) * now.width : 0,
    y: to.topOf(from.instantAt(y)),
  };
}
