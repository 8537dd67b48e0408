import fc from 'fast-check';
import { deleteRecord, saveFavorite } from '../folder/edits.js';
import { openProgram } from '../program/lookups.js';
import { at, buildRoom, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { eventKey } from './events.js';
import { eventFields, planExport, planSync } from './plan.js';

const programWith = ({ session, talk, ...fields } = {}) =>
  openProgram(
    buildSnapshot({
      rooms: [buildRoom('hall', { nameJa: '第1会場', nameEn: 'Room 1' }), buildRoom('annex', { nameJa: '別館' })],
      sessions: [buildSession('s1', { titleJa: 'peak VO<SUB>2</SUB><BR>を測る', ...session })],
      talks: [
        buildTalk('t1', 's1', { number: 'O-1', titleJa: '心不全', start: at('09:00'), end: at('09:10'), ...talk }),
        buildTalk('t2', 's1'),
      ],
      ...fields,
    }),
  );

const star = (targetType, targetId) => saveFavorite(undefined, { targetType, targetId });
const context = (program, fields) => ({ program, language: 'ja', destination: 'device', ...fields });

/** The favorites after the steps are done, in a calendar that uses keys for ids. */
const after = (favorites, steps) =>
  favorites.map((favorite) => {
    const step = steps.find(({ favoriteId }) => favoriteId === favorite.id);
    return step ? { ...favorite, ...eventFields('device', step, step.event.key) } : favorite;
  });
const exported = (favorites) => after(favorites, planExport(favorites, context(programWith())));

test('an event has the session title, the rooms as location and the talk in its notes', () => {
  const program = programWith({ session: { roomIds: ['hall', 'annex'] } });
  const [step] = planExport([star('talk', 't1')], context(program, { language: 'en' }));
  expect(step.event).toEqual({
    key: eventKey('test-congress', 'talk', 't1'),
    title: 'peak VO2 を測る',
    location: 'Room 1 / 別館',
    notes: 'O-1 心不全\nTest Congress',
    start: at('09:00'),
    end: at('09:10'),
    timeZone: 'Asia/Tokyo',
  });
});

test('event keys are valid Google ids, and differ by congress, type and id', () => {
  const name = fc.tuple(fc.string(), fc.constantFrom('session', 'talk'), fc.string());
  fc.assert(
    fc.property(name, name, (a, b) => {
      expect(eventKey(...a)).toMatch(/^[0-9a-v]{32}$/);
      expect(eventKey(...a) === eventKey(...b)).toBe(JSON.stringify(a) === JSON.stringify(b));
    }),
  );
});

test('exporting leaves out removed favorites, withdrawn talks and items no longer in the program', () => {
  const favorites = [deleteRecord(star('session', 's1')), star('talk', 't1'), star('talk', 'gone'), star('talk', 't2')];
  const steps = planExport(favorites, context(programWith({ talk: { withdrawn: true } })));
  expect(steps.map((step) => step.favoriteId)).toEqual([favorites[3].id]);
});

test('syncing touches only the events that changed, and then has nothing left to do', () => {
  const favorites = [...exported([star('session', 's1'), star('talk', 't1')]), star('talk', 't2')];
  expect(planSync(favorites, context(programWith()))).toEqual([]);

  const moved = context(programWith({ talk: { start: at('09:30'), end: at('09:40') } }));
  const steps = planSync(favorites, moved);
  expect(steps).toMatchObject([
    { action: 'save', favoriteId: favorites[1].id, eventId: favorites[1].calendarEventId, unchanged: false },
  ]);
  expect(planSync(after(favorites, steps), moved)).toEqual([]);
});

test.each([
  ['un-starred', (favorite) => deleteRecord(favorite), {}],
  ['withdrawn', (favorite) => favorite, { talk: { withdrawn: true } }],
  ['removed from the program', (favorite) => favorite, { talks: [] }],
])('syncing removes the event of a talk that was %s, once', (_name, change, edits) => {
  const favorites = exported([star('talk', 't1')]).map(change);
  const steps = planSync(favorites, context(programWith(edits)));
  expect(steps).toMatchObject([{ action: 'remove', eventId: eventKey('test-congress', 'talk', 't1') }]);
  expect(planSync(after(favorites, steps), context(programWith(edits)))).toEqual([]);
});

test('each calendar has its own account of what it holds', () => {
  const favorites = exported([star('talk', 't1')]);
  const google = context(programWith(), { destination: 'google' });
  expect(planExport(favorites, context(programWith()))).toMatchObject([{ unchanged: true }]);
  expect(planExport(favorites, google)).toMatchObject([{ unchanged: false, eventId: null }]);
  expect(planSync(favorites.map(deleteRecord), google)).toEqual([]);
});
