import fc from 'fast-check';
import { deleteRecord, saveFavorite } from '../folder/edits.js';
import { openProgram } from '../program/lookups.js';
import { at, buildRoom, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { digestOf, eventKey } from './events.js';
import { entryAfter } from './ledger.js';
import { planRemovals, planSaves, planUnstarred } from './plan.js';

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
const context = (program, fields) => ({
  program,
  language: 'ja',
  destination: 'device',
  ledger: {},
  owner: null,
  ...fields,
});
const planExport = (favorites, within) => planSaves(favorites, within, { mayAdd: true });

/** The ledger after the steps are done, in a calendar that uses keys for ids. */
const ledgerAfter = (steps, owner = null, now = Date.now()) =>
  Object.fromEntries(
    steps.map((step) => [step.favoriteId, entryAfter(step, step.action === 'save' && step.event.key, owner, now)]),
  );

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

test('every favorite gets a step, which says whether its event changed since it was saved', () => {
  const favorites = [star('session', 's1'), star('talk', 't1'), star('talk', 't2')];
  const ledger = ledgerAfter(planExport(favorites.slice(0, 2), context(programWith())));
  const moved = programWith({ talk: { start: at('09:30'), end: at('09:40') } });
  expect(planExport(favorites, context(moved, { ledger }))).toMatchObject([
    { unchanged: true },
    { unchanged: false, eventId: eventKey('test-congress', 'talk', 't1'), written: { location: '第1会場' } },
    { unchanged: false, eventId: undefined },
  ]);
});

test.each([
  ['un-starred', (favorite) => deleteRecord(favorite), {}],
  ['withdrawn', (favorite) => favorite, { talk: { withdrawn: true } }],
  ['removed from the program', (favorite) => favorite, { talks: [] }],
])('the event of a talk that was %s is removed, remembered or not', (_name, change, edits) => {
  const steps = planRemovals([change(star('talk', 't1')), star('session', 's1')], context(programWith(edits)));
  expect(steps).toMatchObject([{ action: 'remove', event: { key: eventKey('test-congress', 'talk', 't1') } }]);
});

test('a cancelled session loses its event, and so do its talks', () => {
  const cancelled = context(programWith({ session: { cancelled: true } }));
  const steps = planRemovals([star('talk', 't1'), star('session', 's1')], cancelled);
  expect(steps.map(({ action }) => action)).toEqual(['remove', 'remove']);
});

test('an un-starring is due until it is carried out, and so is the next one', () => {
  const tombstone = deleteRecord(star('talk', 't1'));
  const done = context(programWith(), { ledger: ledgerAfter(planUnstarred([tombstone], context(programWith()))) });
  expect(planUnstarred([tombstone], done)).toEqual([]);
  expect(planUnstarred([deleteRecord(saveFavorite(tombstone, tombstone))], done)).toHaveLength(1);
});

test.each([
  ['A', 'A', 'before', 1],
  ['A', 'B', 'after', 0],
  ['A', null, 'before', 0],
  ['A', null, 'after', 1],
  [null, 'A', 'before', 0],
  [null, 'A', 'after', 1],
])('an event saved for %s, un-starred by %s %s that, gives %i removals', (savedFor, owner, when, count) => {
  const favorite = star('talk', 't1');
  const tombstone = deleteRecord(favorite);
  const savedAt = Date.parse(tombstone.updatedAt) + (when === 'before' ? 1000 : -1000);
  const ledger = ledgerAfter(planExport([favorite], context(programWith())), savedFor, savedAt);
  expect(planRemovals([tombstone], context(programWith(), { ledger, owner }))).toHaveLength(count);
});

test('what release 1.2.1 stored in a favorite counts, for its own calendar, until the ledger knows better', () => {
  const [{ event }] = planExport([star('talk', 't1')], context(programWith()));
  const favorite = { ...star('talk', 't1'), calendarEventId: '17', calendarDigest: digestOf(event) };
  const stepIn = (fields) => planExport([favorite], context(programWith(), fields))[0];
  expect(stepIn({})).toMatchObject({ eventId: '17', unchanged: true });
  expect(stepIn({ destination: 'google' })).toMatchObject({ eventId: undefined, unchanged: false });
  expect(stepIn({ ledger: { [favorite.id]: {} } }).eventId).toBeUndefined();
});
