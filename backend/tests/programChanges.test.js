import { describeTarget } from '@congress/core/folder/records.js';
import { isUpdated } from '@congress/core/folder/targets.js';
import { openProgram, resolveTarget } from '@congress/core/program/lookups.js';
import { DAY_2, at, buildRoom, buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { formatPreview } from '../app/commands/previewText.js';
import { saveDraft } from '../app/services/program/drafts.js';
import { publish } from '../app/services/program/publishing.js';
import { readSettings } from '../config/settings.js';
import { openDatabase } from '../database/connection.js';
import { createStorage } from './support/databases.js';

let storage, db;
beforeEach(async () => {
  storage = await createStorage('sqlite');
  db = await openDatabase(readSettings(storage.env));
});
afterEach(async () => {
  await db.destroy();
  await storage.remove();
});

const draft = (fields) => saveDraft(db, { content: buildSnapshot(fields), abstracts: [] });

async function release(fields) {
  const preview = await draft(fields);
  await publish(db, { confirmed: preview.basis });
  const { content } = await db.selectFrom('edition').select('content').executeTakeFirst();
  return { ...preview, program: openProgram(JSON.parse(content)) };
}

describe('rooms, whose ids come from their names as in an import,', () => {
  /** Session n is in the room named by letter n. */
  const inRooms = (letters, rooms = []) => ({
    sessions: [...letters].map((name, n) => buildSession(`s${n}`, { roomIds: [name] })),
    rooms,
  });
  const spot = (x) => ({ hotspot: { x, y: 0, w: 0.1, h: 0.1 } });

  test.each([
    ['a new name over the same sessions', inRooms('AAB'), inRooms('XXB'), [], ['X']],
    ['a new name, while one session leaves', inRooms('AAAB'), inRooms('XXBB'), ['s2'], ['X']],
    ['two new names', inRooms('AABB'), inRooms('XXYY'), [], ['X', 'Y']],
    [
      'the same English name',
      inRooms('A', [buildRoom('A', { nameEn: 'Hall' })]),
      inRooms('X', [buildRoom('X', { nameEn: 'Hall' })]),
      [],
      ['X'],
    ],
    [
      'the same spot on the map',
      inRooms('A', [buildRoom('A', spot(0))]),
      inRooms('X', [buildRoom('X', spot(0))]),
      [],
      ['X'],
    ],
    [
      'another spot on the map',
      inRooms('AA', [buildRoom('A', spot(0))]),
      inRooms('XX', [buildRoom('X', spot(0.5))]),
      ['s0', 's1'],
      [],
    ],
    ['the old room still listed', inRooms('AA'), inRooms('XX', [buildRoom('A')]), ['s0', 's1'], []],
    ['a lone session', inRooms('AB'), inRooms('XB'), ['s0'], []],
    ['swapped names', inRooms('AABB'), inRooms('BBAA'), ['s0', 's1', 's2', 's3'], []],
  ])('with %s', async (_, before, after, moved, renamed) => {
    await release(before);
    const { diff } = await draft(after);
    expect(diff.sessions.moved.map(({ id }) => id).sort()).toEqual(moved);
    expect(diff.rooms.renamed.map(({ nameJa }) => nameJa)).toEqual(renamed);
  });

  test('keep their identity over later imports, even when the old name goes to a new room', async () => {
    const first = await release(inRooms('AA'));
    const favorite = {
      targetType: 'session',
      targetId: 's0',
      target: describeTarget(resolveTarget(first.program, 'session', 's0')),
    };
    const second = await release(inRooms('XX'));
    expect(formatPreview(second)).toContain('renamed A -> X');
    expect(isUpdated(second.program, favorite)).toBe(false);

    const { program, diff } = await release(inRooms('XXA'));
    expect([diff.sessions.moved, diff.rooms.renamed, isUpdated(program, favorite)]).toEqual([[], [], false]);
    expect(program.sessions.map(({ roomId }) => program.room(roomId).nameJa).sort()).toEqual(['A', 'X', 'X']);
  });
});

test('a renamed category corrects no session', async () => {
  const of = (categoryId) => ({ sessions: ['s0', 's1'].map((id) => buildSession(id, { categoryId })) });
  await release(of('口演'));
  expect((await draft(of('一般口演'))).corrections).toMatchObject({ sessions: [], otherParts: ['categories'] });
});

describe('a session with timed talks', () => {
  const timed = (from, to, day) => ({ start: at(from, day), end: at(to, day) });
  const program = (session, talk, sessionId = 's1') => ({
    sessions: [buildSession('s1', session), buildSession('late', timed('15:00', '16:00'))],
    talks: [buildTalk('t1', sessionId, talk)],
  });
  const TALK = timed('09:20', '09:40');
  beforeEach(() => release(program({}, TALK)));

  test.each([
    ['moved without them', program(timed('09:30', '10:30'), TALK)],
    ['cut short', program(timed('09:00', '09:30'), TALK)],
    ['moved to the afternoon of another day', program(timed('13:00', '14:00', DAY_2), timed('09:20', '09:40', DAY_2))],
    ['left by a talk that keeps its times', program({}, TALK, 'late')],
  ])('is refused when %s', async (_, next) => {
    await expect(draft(next)).rejects.toMatchObject({
      code: 'talks_left_behind',
      message: expect.stringContaining('t1 (09:20)'),
    });
    expect(await db.selectFrom('draft').select('id').execute()).toEqual([]);
  });

  test.each([
    ['moved with them', program(timed('09:30', '10:30'), timed('09:50', '10:10'))],
    ['moved with their times emptied', program(timed('09:30', '10:30'), {})],
    ['overrun by a talk that staff made longer', program({}, timed('09:20', '10:05'))],
  ])('is taken when %s', async (_, next) => {
    expect((await draft(next)).diff.talks.moved.map(({ id }) => id)).toEqual(['t1']);
  });
});

test('the preview tells of a cancellation, a new sponsor and board, and the exhibitors', async () => {
  const programWith = (first, second, board, exhibitors) => ({
    sessions: [buildSession('s1', first), buildSession('s2', second)],
    talks: [buildTalk('t1', 's2', { board })],
    exhibitors,
  });
  const exhibitor = { id: 'e', nameJa: 'A社', nameEn: '', booth: '1', url: '', descriptionJa: '', descriptionEn: '' };
  await release(programWith({}, {}, '1', []));
  const preview = await draft(
    programWith({ cancelled: true }, { sponsor: 'A社' }, '2', [{ ...exhibitor, logoUrl: null, roomId: null }]),
  );
  expect(formatPreview(preview).split('\n')).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^Sessions: .*1 cancelled/),
      '  cancelled s1 s1',
      '  changed s2 sponsor: (none) -> A社',
      '  changed t1 board: 1 -> 2',
      'Also changed: exhibitors',
    ]),
  );
});
