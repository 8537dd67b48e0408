import fc from 'fast-check';
import { openProgram } from '../program/lookups.js';
import { DAY_1, DAY_2, at, buildSession, buildSnapshot } from '../testing/snapshots.js';
import { MINUTE, writeTime } from '../time/clock.js';
import { MIN_BLOCK, columnRange, layOutDay } from './layout.js';
import { DEFAULT_ZOOM, MAX_ZOOM, carryPosition, timelineScale } from './scale.js';
import { currentDay } from './today.js';

const programOf = (sessions) => openProgram(buildSnapshot({ sessions }));
const layOut = (program, zoom = DEFAULT_ZOOM) => layOutDay(program, DAY_1, timelineScale(zoom, 348, 1));
const blocksOf = (layout) => [...layout.columns.flatMap((column) => column.blocks), ...layout.bands];
const timeAt = (minutes) => writeTime(Date.parse(at('00:00')) + minutes * MINUTE, 540);
const between = (id, start, end, roomIds) => buildSession(id, { start: at(start), end: at(end), roomIds });

const anySessions = fc
  .array(
    fc.record({
      start: fc.nat(24 * 60 - 1),
      length: fc.oneof(fc.nat(12), fc.nat(400)),
      roomIds: fc.subarray(['A', 'B', 'C']),
    }),
    { minLength: 1, maxLength: 25 },
  )
  .map((rows) =>
    rows.map(({ start, length, roomIds }, n) =>
      buildSession(`s${n}`, { start: timeAt(start), end: timeAt(start + length), roomIds }),
    ),
  );
const anyScale = fc
  .tuple(fc.nat(MAX_ZOOM), fc.integer({ min: 240, max: 1900 }), fc.constantFrom(0.85, 1, 1.3, 2))
  .map((values) => timelineScale(...values));

const shared = (a, b, from, size) => Math.min(a[from] + a[size], b[from] + b[size]) - Math.max(a[from], b[from]);

test('no two blocks overlap, and each lies at its time, in its room, large enough to tap', () => {
  fc.assert(
    fc.property(anySessions, anyScale, (sessions, scale) => {
      const layout = layOutDay(programOf(sessions), DAY_1, scale);
      const blocks = blocksOf(layout);
      expect(blocks).toHaveLength(sessions.reduce((sum, session) => sum + Math.max(1, session.roomIds.length), 0));
      const overlapping = blocks.filter((a) =>
        blocks.some((b) => a !== b && shared(a, b, 'left', 'width') > 0.01 && shared(a, b, 'top', 'height') > 0.01),
      );
      expect(overlapping).toEqual([]);
      for (const { session, top, height, width } of blocks) {
        const [start, end] = [Date.parse(session.start), Date.parse(session.end)];
        expect(layout.instantAt(top)).toBe(start);
        expect(top + height + 0.01).toBeGreaterThan(layout.topOf(end));
        expect(height + 0.01).toBeGreaterThan(((end - start) / MINUTE) * scale.minuteHeight);
        expect(Math.min(width, height) + 0.01).toBeGreaterThan(MIN_BLOCK);
        expect(top >= 0 && top + height <= layout.height + 0.01).toBe(true);
      }
      for (const { room, left, width, blocks: inColumn } of layout.columns) {
        const inside = (block) => block.left >= left && block.left + block.width <= left + width + 0.01;
        expect(
          inColumn.every(
            (block) => inside(block) && (room ? block.session.roomIds.includes(room.id) : !block.session.roomId),
          ),
        ).toBe(true);
      }
    }),
  );
});

test('items that follow each other share one lane, however short, and only their stretch of the axis grows', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 20 }),
      anyScale,
      (lengths, scale) => {
        let minutes = 600;
        const run = lengths.map((length, n) =>
          buildSession(`s${n}`, { start: timeAt(minutes), end: timeAt((minutes += length)), roomIds: ['A'] }),
        );
        const sessions = [between('first', '09:00', '10:00', ['A']), ...run, between('last', '22:00', '23:00', ['A'])];
        const [{ blocks, width }] = layOutDay(programOf(sessions), DAY_1, { ...scale, minWidth: 0 }).columns;
        expect(width).toBeCloseTo(scale.columnWidth);
        expect(blocks[0].height).toBeCloseTo(60 * scale.minuteHeight);
        expect(blocks[blocks.length - 1].height).toBeCloseTo(60 * scale.minuteHeight);
      },
    ),
  );
});

test('the grid grows to the whole hours around its sessions, and leaves out unused rooms', () => {
  const layout = layOut(
    programOf([
      between('early', '07:10', '09:00', ['A']),
      buildSession('next', { start: at('09:00', DAY_2), end: at('10:00', DAY_2), roomIds: ['B'] }),
    ]),
  );
  expect([layout.start, layout.end]).toEqual([Date.parse(at('07:00')), Date.parse(at('09:00'))]);
  expect(layout.columns.map((column) => column.room.id)).toEqual(['A']);
});

test('a session with no room spans the grid, unless that would cover another', () => {
  const layout = layOut(
    programOf([
      between('talk', '09:00', '10:00', ['A']),
      between('lunch', '12:00', '13:00', []),
      between('desk', '09:00', '11:00', []),
    ]),
  );
  expect(layout.bands).toMatchObject([{ session: { id: 'lunch' }, left: 0, width: layout.width }]);
  expect(layout.columns.map((column) => column.blocks[0].session.id)).toEqual(['desk', 'talk']);
});

test('zooming keeps the time and the room in view', () => {
  const program = programOf([...'ABCDEFGH'].map((room) => between(room, '09:00', '18:00', [room])));
  const [from, to] = [layOut(program), layOut(program, MAX_ZOOM)];
  const noon = Date.parse(at('12:00'));
  const moved = carryPosition({ x: from.columns[3].left, y: from.topOf(noon) }, from, to);
  expect(moved).toEqual({ x: to.columns[3].left, y: to.topOf(noon) });
  expect(columnRange(to, moved.x, moved.x + 348, 0)).toEqual([3, 3]);
  expect(columnRange(from, 0, 348, 2)).toEqual([0, 5]);
});

test('an update keeps the time and the room in view, though the day starts earlier and a room is emptied', () => {
  const allDay = (rooms) => [...rooms].map((room) => between(room, '09:00', '18:00', [room]));
  const from = layOut(programOf(allDay('ABCDEFGH')));
  const to = layOut(programOf([...allDay('BCDEFGH'), between('early', '07:30', '08:30', ['B'])]));
  const noon = Date.parse(at('12:00'));
  const moved = carryPosition({ x: from.columns[3].left, y: from.topOf(noon) }, from, to);
  expect(moved).toEqual({ x: to.columns[2].left, y: to.topOf(noon) });
});

test.each([
  [at('10:00'), DAY_1],
  [at('00:10', DAY_2), DAY_1],
  [at('00:30', DAY_2), DAY_2],
  [at('10:00', '2027-08-17'), null],
])('at %s the current day is %s', (now, day) => {
  const program = programOf([
    buildSession('late', { start: at('23:30'), end: at('00:30', DAY_2) }),
    buildSession('next', { start: at('08:30', DAY_2), end: at('09:30', DAY_2) }),
  ]);
  expect(currentDay(program, Date.parse(now))).toBe(day);
});
