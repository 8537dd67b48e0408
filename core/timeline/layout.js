import { perProgram } from '../program/lookups.js';
import { MINUTE, dayOf, offsetOf } from '../time/clock.js';
import { timeAxis } from './axis.js';

export const ROW_MINUTES = 15;
export const MIN_BLOCK = 24;

const HOUR = 60 * MINUTE;
// Rounding must not make a block overlap the one that starts as it ends.
const EPSILON = 0.001;

function floorToHour(instant, offset) {
  const shift = offset * MINUTE;
  return Math.floor((instant + shift) / HOUR) * HOUR - shift;
}

/** For each day: its sessions with their instants, and the whole hours `[start, end]` that hold them. */
export const timelineDays = perProgram((program) => {
  const days = new Map();
  for (const session of program.sessions) {
    const item = { session, start: Date.parse(session.start), end: Date.parse(session.end) };
    const offset = offsetOf(session.start);
    const key = dayOf(session.start);
    if (!days.has(key)) days.set(key, { day: key, items: [], start: floorToHour(item.start, offset), end: 0 });
    const day = days.get(key);
    day.items.push(item);
    day.end = Math.max(day.end, floorToHour(Math.max(item.end - 1, item.start), offset) + HOUR);
  }
  return days;
});

/**
 * Gives each block, sorted by top, the first free lane. Blocks that overlap, directly or through others, form a
 * cluster, and share its number of lanes. Returns the most lanes that any cluster needs.
 */
function assignLanes(blocks) {
  let most = 1;
  let cluster = [];
  let laneEnds = [];
  let clusterEnd = -Infinity;
  const closeCluster = () => {
    for (const block of cluster) block.lanes = laneEnds.length;
    most = Math.max(most, laneEnds.length);
    cluster = [];
    laneEnds = [];
  };
  for (const block of blocks) {
    if (block.top + EPSILON >= clusterEnd) closeCluster();
    const free = laneEnds.findIndex((end) => end <= block.top + EPSILON);
    block.lane = free === -1 ? laneEnds.length : free;
    laneEnds[block.lane] = block.top + block.height;
    clusterEnd = Math.max(clusterEnd, block.top + block.height);
    cluster.push(block);
  }
  closeCluster();
  return most;
}

/** From the start of each item to that of the one which follows it in its room, where that is under `length` ms. */
function closeStarts(items, length) {
  const starts = [];
  const recentByRoom = new Map();
  for (const item of items) {
    const { roomIds } = item.session;
    for (const roomId of roomIds.length ? roomIds : [null]) {
      const recent = (recentByRoom.get(roomId) ?? []).filter(({ start }) => item.start - start < length);
      const before = recent.filter(({ start, end }) => start < item.start && end <= item.start).pop();
      if (before) starts.push({ from: before.start, to: item.start });
      recentByRoom.set(roomId, item.end - item.start < length ? [...recent, item] : recent);
    }
  }
  return starts;
}

const overlapsInTime = (a, b) => a.top + EPSILON < b.top + b.height && b.top + EPSILON < a.top + a.height;

/**
 * Places one day's sessions. Rooms in use become columns, `columnWidth` wide or as wide as their lanes need, and
 * stretched to fill `minWidth`. A session with no room is a band across all columns; where that would cover another
 * session, it goes in a first column whose `room` is null, and `shaded` marks its time across the grid.
 * Where an item is too short for its block and another follows it, the time axis stretches, so the column need not.
 */
export function layOutDay(program, day, { minuteHeight, columnWidth, laneWidth, minBlockHeight, minWidth }) {
  const { items, start, end } = timelineDays(program).get(day);
  const least = Math.max(minBlockHeight, MIN_BLOCK);
  const stretches = closeStarts(items, (least / minuteHeight) * MINUTE);
  const { topOf, instantAt } = timeAxis(start, minuteHeight, stretches, least);
  const spans = items.map((item) => ({
    session: item.session,
    top: topOf(item.start),
    height: Math.max(topOf(item.end) - topOf(item.start), least),
  }));

  const byRoom = new Map();
  const bands = [];
  for (const span of spans) {
    const { roomIds } = span.session;
    if (roomIds.length === 0 && !spans.some((other) => other !== span && overlapsInTime(span, other))) {
      bands.push(span);
      continue;
    }
    for (const roomId of roomIds.length ? roomIds : [null]) {
      if (!byRoom.has(roomId)) byRoom.set(roomId, []);
      byRoom.get(roomId).push({ ...span });
    }
  }

  const columns = [...byRoom].map(([roomId, blocks]) => ({
    room: program.room(roomId) ?? null,
    blocks,
    width: Math.max(columnWidth, assignLanes(blocks) * Math.max(laneWidth, MIN_BLOCK)),
  }));
  columns.sort((a, b) => (a.room?.order ?? -1) - (b.room?.order ?? -1));

  const natural = columns.reduce((sum, column) => sum + column.width, 0);
  const width = Math.max(natural, minWidth);
  let left = 0;
  for (const column of columns) {
    column.left = left;
    column.width *= width / natural;
    for (const block of column.blocks) {
      block.width = column.width / block.lanes;
      block.left = left + block.lane * block.width;
    }
    left += column.width;
  }

  return {
    start,
    end,
    topOf,
    instantAt,
    width,
    height: spans.reduce((most, span) => Math.max(most, span.top + span.height), topOf(end)),
    columns,
    bands: bands.map((band) => ({ ...band, left: 0, width })),
    shaded: byRoom.get(null) ?? [],
  };
}

/** The `[first, last]` columns that touch the stretch from `left` to `right`, and `extra` more on each side. */
export function columnRange({ columns }, left, right, extra) {
  const first = columns.findIndex((column) => column.left + column.width > left);
  const after = columns.findIndex((column) => column.left >= right);
  const last = after === -1 ? columns.length - 1 : after - 1;
  return [Math.max(0, (first === -1 ? last : first) - extra), Math.min(columns.length - 1, last + extra)];
}
