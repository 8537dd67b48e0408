import { buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { snapshotSchema } from './schema.js';
import { PROGRAM_FORMAT, upgradeProgram } from './upgrade.js';

const today = buildSnapshot({ sessions: [buildSession('s1')], talks: [buildTalk('t1', 's1', { authorIds: ['a'] })] });
const { format, labels, exhibitors, terms, ...rest } = today;
const first = { ...rest, talks: today.talks.map(({ keywords, board, ...talk }) => talk) };

test('a program without a number gains the later fields, and is not changed itself', () => {
  const before = JSON.stringify(first);
  expect(upgradeProgram(first)).toEqual(today);
  expect(JSON.stringify(first)).toBe(before);
});

test("today's program is handed back as it is", () => {
  expect(upgradeProgram(today)).toBe(today);
});

test("an earlier server's snapshot is valid", () => {
  expect(snapshotSchema.parse(first)).toEqual(today);
});

test("a later server's snapshot loses its unknown fields, and with them its number", () => {
  expect(snapshotSchema.parse({ ...today, format: PROGRAM_FORMAT + 1, later: 'field' })).toEqual(today);
});

test.each([null, 5, 'text', [], {}, { sessions: 1, talks: [null], congress: null }])('%j is refused', (value) => {
  expect(snapshotSchema.safeParse(value).success).toBe(false);
});
