import fc from 'fast-check';
import { deleteRecord, saveFavorite } from '../folder/edits.js';
import { describeTarget } from '../folder/records.js';
import { parseRecord } from '../folder/schema.js';
import { openProgram, resolveTarget } from '../program/lookups.js';
import { at, buildSession, buildSnapshot, buildTalk, DAY_1, DAY_2 } from '../testing/snapshots.js';
import { clockOf, MINUTE, writeTime } from '../time/clock.js';
import { chooseItem, takeBackChoice } from './choices.js';
import { nextItem, planDay } from './day.js';
import { dayRows, gapsOf, sessionsDuring, withNow } from './dayRows.js';
import { MAX_SCHEDULED, planReminders, wantedReminders } from './reminders.js';

const span = (id, start, end, fields) => buildSession(id, { start: at(start), end: at(end), roomIds: [id], ...fields });
const talksOf = (id, count) => Array.from({ length: count }, (_, n) => buildTalk(`${id}-${n + 1}`, id));
const programWith = (changes = {}) =>
  openProgram(
    buildSnapshot({
      sessions: [
        span('A', '09:00', '10:00'),
        span('B', '09:00', '10:00'),
        span('C', '09:00', '10:00'),
        span('P', '09:00', '10:00', { titleJa: 'ポスター' }),
        span('expo', '09:00', '17:00'),
        span('lunch', '12:00', '13:00'),
        span('late', '16:00', '17:00'),
        buildSession('next', { start: at('09:00', DAY_2), end: at('10:00', DAY_2) }),
      ].map((session) => ({ ...session, ...changes[session.id] })),
      talks: [...talksOf('A', 4), ...talksOf('B', 4), ...talksOf('P', 12)].map((talk) => ({
        ...talk,
        ...changes[talk.id],
      })),
    }),
  );
const program = programWith();

function star(targetId, from = program) {
  const targetType = from.talk(targetId) ? 'talk' : 'session';
  const target = describeTarget(resolveTarget(from, targetType, targetId));
  return saveFavorite(undefined, { targetType, targetId, target });
}
const stars = (ids) => ids.split(' ').map((id) => star(id));
const idOf = (item) => item.favorite.targetId;
const states = (favorites, from = program) => planDay(from, favorites).map((item) => `${idOf(item)} ${item.state}`);
const stored = (favorites, changed) => favorites.map((old) => changed.find(({ id }) => id === old.id) ?? old);
const edit = (change, favorites, id) =>
  stored(favorites, change(planDay(program, favorites).find((item) => idOf(item) === id)));
const outline = (rows) =>
  rows.map(({ kind, item, day, start }) => (item ? idOf(item) : (day ?? (start ? `gap ${clockOf(start)}` : kind))));

test.each([
  ['hopping between rooms', 'A-1 B-2 A-3', []],
  ['a talk inside a starred session', 'A A-2', []],
  ['talks at one time', 'A-1 B-1 B-2', ['A-1', 'B-1']],
  ['a session and a talk elsewhere', 'A B-4', ['A', 'B-4']],
  ['posters, with time left to see them', 'P-1 P-2 A-1 A-2 A-3', []],
  ['a poster, with none', 'P-1 A-1 A-2 B-3 B-4', ['A-1', 'P-1', 'A-2', 'B-3', 'B-4']],
  ['an exhibition that is open all day', 'expo A lunch', []],
])('clashes: %s', (_, ids, clashing) => {
  const items = planDay(program, stars(ids));
  expect(items.filter(({ state }) => state === 'clash').map(idOf)).toEqual(clashing);
});

test('talks without times stand in the printed order', () => {
  expect(planDay(program, stars('P-10 P-2 P P-1')).map(idOf)).toEqual(['P', 'P-1', 'P-2', 'P-10']);
});

describe('choosing', () => {
  const chosen = edit(chooseItem, stars('A B'), 'A');

  test('sets the others aside, keeps their stars, and can be changed or taken back', () => {
    expect(states(chosen)).toEqual(['A chosen', 'B aside']);
    expect(states(edit(chooseItem, chosen, 'B'))).toEqual(['A aside', 'B chosen']);
    expect(states(edit(takeBackChoice, chosen, 'A'))).toEqual(['A clash', 'B clash']);
  });

  test('travels through sync, and is open again if two devices disagree', () => {
    expect(states(chosen.map((favorite) => parseRecord('favorites', favorite).data))).toEqual(states(chosen));
    expect(states([chosen[0], edit(chooseItem, stars('A B'), 'B')[1]])).toEqual(['A clash', 'B clash']);
  });

  test('decides nothing about a later star', () => {
    expect(states([...chosen, star('C')])).toEqual(['A clash', 'B aside', 'C clash']);
  });

  test('holds through an update only while the clash does', () => {
    expect(states(chosen, programWith({ A: { end: at('10:30') } }))).toEqual(['A chosen', 'B aside']);
    expect(states(chosen, programWith({ A: { cancelled: true } }))).toEqual(['A clear', 'B clear']);
    expect(states([deleteRecord(chosen[0]), chosen[1]])).toEqual(['B clear']);
  });

  test('one talk leaves time for a poster', () => {
    const favorites = edit(chooseItem, stars('P-1 C A-1'), 'A-1');
    expect(states(favorites)).toEqual(['A-1 chosen', 'C aside', 'P-1 clear']);
  });
});

describe('the list', () => {
  const items = planDay(program, stars('expo A-1 B-1 lunch late next'));
  const rows = dayRows(items);

  test('keeps a clash together, and offers what is on in a gap', () => {
    expect(outline(rows)).toEqual([
      DAY_1,
      'clash',
      'A-1',
      'B-1',
      'expo',
      'gap 09:15',
      'lunch',
      'gap 13:00',
      'late',
      DAY_2,
      'next',
    ]);
    expect(sessionsDuring(program, rows[7]).map(({ id }) => id)).toEqual(['expo']);
  });

  test.each([
    ['08:00', 'clash', 'A-1'],
    ['11:00', 'gap 09:15', 'lunch'],
    ['16:00', 'late', 'next'],
    ['18:00', DAY_2, 'next'],
  ])('at %s now is just above %s, and %s is next', (clock, below, next) => {
    const now = withNow(rows, DAY_1, Date.parse(at(clock)));
    expect(outline(now.rows).slice(now.index, now.index + 2)).toEqual(['now', below]);
    expect(idOf(nextItem(items, Date.parse(at(clock))))).toBe(next);
  });

  test('a removed item keeps its last place, and one never known comes last', () => {
    const unknown = saveFavorite(undefined, { targetType: 'talk', targetId: 'unknown' });
    const left = planDay(programWith({ lunch: { id: 'other' } }), [unknown, ...stars('next lunch')]);
    expect(outline(dayRows(left))).toEqual([DAY_1, 'lunch', DAY_2, 'next', 'day', 'unknown']);
  });
});

describe('against a minute-by-minute search', () => {
  const ZERO = Date.parse(at('08:00'));
  const time = (minute) => writeTime(ZERO + minute * MINUTE, 540);
  const minutesOf = ({ slot }) =>
    Array.from({ length: (slot.to - slot.from) / MINUTE }, (_, n) => (slot.from - ZERO) / MINUTE + n);
  const sessionShape = fc.record({
    from: fc.nat(48).map((step) => step * 5),
    length: fc.constantFrom(0, 20, 45, 60, 90, 320),
    talks: fc.nat(5),
    isPoster: fc.boolean(),
    cancelled: fc.nat(9).map((n) => n === 0),
  });
  const plans = fc
    .tuple(
      fc.array(sessionShape, { minLength: 1, maxLength: 8 }),
      fc.array(fc.nat(), { maxLength: 16 }),
      fc.array(fc.nat(), { maxLength: 3 }),
    )
    .map(([shapes, picks, choices]) => {
      const sessions = shapes.map(({ from, length, isPoster, cancelled }, n) =>
        buildSession(`s${n}`, {
          start: time(from),
          end: time(from + length),
          cancelled,
          titleEn: isPoster ? 'Posters' : '',
        }),
      );
      const talks = shapes.flatMap((shape, n) => talksOf(`s${n}`, shape.talks));
      const random = openProgram(buildSnapshot({ sessions, talks }));
      const ids = [...sessions, ...talks].map(({ id }) => id);
      let favorites = [...new Set(picks.map((pick) => ids[pick % ids.length]))].map((id) => star(id, random));
      for (const choice of favorites.length > 0 ? choices : []) {
        favorites = stored(favorites, chooseItem(planDay(random, favorites)[choice % favorites.length]));
      }
      return planDay(random, favorites);
    });
  const isAttended = (item, kind) => !item.slot.session.cancelled && item.slot.kind === kind;

  test('items clash when they need her in two sessions in one minute', () => {
    fc.assert(
      fc.property(plans, (items) => {
        const elsewhere = (item, minute) =>
          items.filter(
            (other) =>
              isAttended(other, 'fixed') &&
              other.slot.session !== item.slot.session &&
              minutesOf(other).includes(minute),
          );
        const canVisit = (poster) =>
          minutesOf(poster)
            .map((minute) => (elsewhere(poster, minute).length > 0 ? 'x' : 'o'))
            .join('')
            .includes('ooooo');
        const pairs = items
          .filter((item) => isAttended(item, 'fixed') || (isAttended(item, 'poster') && !canVisit(item)))
          .flatMap((item) =>
            minutesOf(item).flatMap((minute) => elsewhere(item, minute).map((other) => [item, other])),
          );
        const expected = pairs.flatMap(([a, b]) => [`${idOf(a)} ${idOf(b)}`, `${idOf(b)} ${idOf(a)}`]);
        const found = items.flatMap((item) => item.rivals.map((rival) => `${idOf(item)} ${idOf(rival)}`));
        expect(found.sort()).toEqual([...new Set(expected)].sort());
      }),
      { numRuns: 300 },
    );
  });

  test('gaps are the free stretches of 20 minutes or more, and each item is listed once, beside its rivals', () => {
    fc.assert(
      fc.property(plans, (items) => {
        const planned = items.filter(
          (item) => item.state !== 'aside' && (isAttended(item, 'fixed') || isAttended(item, 'poster')),
        );
        // Each minute has a character for its first instant, which is all that an item of no length takes.
        const taken = new Set(planned.flatMap(minutesOf));
        const starts = new Set(planned.map(({ slot }) => (slot.from - ZERO) / MINUTE));
        const line = Array.from(
          { length: 600 },
          (_, minute) => (starts.has(minute) ? '|' : '') + (taken.has(minute) ? 'x' : 'o'),
        ).join('');
        const expected = [...line.matchAll(/(?<=[x|])o{20,}(?=\|)/g)].map(({ index, 0: free }) => {
          const from = line.slice(0, index).replaceAll('|', '').length;
          return [time(from), time(from + free.length)];
        });
        expect(gapsOf(items).map(({ start, end }) => [start, end])).toEqual(expected);

        const rows = dayRows(items);
        expect(rows.filter(({ kind }) => kind === 'gap')).toHaveLength(expected.length);
        const listed = rows.map((row) => row.item);
        expect(listed.filter(Boolean).map(idOf).sort()).toEqual(items.map(idOf).sort());
        for (const item of items) {
          for (const rival of item.rivals)
            expect(rows.slice(listed.indexOf(item), listed.indexOf(rival)).every((row) => row.inClash)).toBe(true);
        }
      }),
      { numRuns: 300 },
    );
  });
});

describe('reminders', () => {
  const instant = Date.parse(at('08:00'));
  const wanted = (favorites, from = program) =>
    wantedReminders(planDay(from, favorites), { minutes: 10, language: 'ja', instant });

  test('come before each item that she plans, once for posters that hang together', () => {
    const favorites = edit(chooseItem, stars('A-2 B-2 P-1 P-10 expo'), 'A-2');
    expect(wanted(favorites).map((one) => [clockOf(writeTime(one.at, 540)), one.title, one.body])).toEqual([
      ['08:50', 'ポスター', '09:00 · P · P-1, P-10'],
      ['09:05', 'A-2', '09:15頃 · A · A-2'],
    ]);
  });

  test.each([
    ['a move', { A: { start: at('09:10') } }, 1],
    ['another room', { A: { roomIds: ['B'] } }, 1],
    ['a withdrawal', { 'A-2': { withdrawn: true } }, 0],
    ['a cancellation', { A: { cancelled: true } }, 0],
  ])('%s cancels the one that was scheduled', (_, changes, added) => {
    const [{ id }] = wanted(stars('A-2'));
    const { add, cancel } = planReminders(wanted(stars('A-2'), programWith(changes)), [id], instant);
    expect([add.length, cancel]).toEqual([added, [id]]);
  });

  test('only the soonest are scheduled, and one that is late is not cancelled', () => {
    const many = Array.from({ length: 100 }, (_, n) => ({ id: `r${n}`, at: instant + (n - 1) * MINUTE }));
    expect(planReminders(many, ['r0', 'r99'], instant)).toEqual({
      add: many.slice(2, MAX_SCHEDULED + 1),
      cancel: ['r99'],
    });
  });
});
