import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { plainText } from '@congress/core/text/markup.js';
import { snapshotSchema as earlierSchema } from '../../fixtures/1.2.1/programSchema.js';
import { readWorkbook } from '../app/services/workbook/readWorkbook.js';
import { writeSampleWorkbook } from '../database/seeders/sample/index.js';

let root;
let sample;

async function importSample(name, options) {
  await writeSampleWorkbook(join(root, name), options);
  return readWorkbook(join(root, name));
}

const problems = ({ errors, warnings }) => [...errors, ...warnings];
const titlesOf = ({ content }) => content.talks.map((talk) => talk.titleJa || talk.titleEn);

beforeAll(async () => {
  root = await mkdtemp(join(tmpdir(), 'sample-'));
  sample = await importSample('default');
}, 60_000);

afterAll(() => rm(root, { recursive: true }));

test('imports as a two-day congress that says it is fictional, without a warning', () => {
  const { congress, days, rooms, sessions, talks } = sample.content;
  expect(problems(sample)).toEqual([]);
  expect(congress).toMatchObject({
    id: SAMPLE_CONGRESS_ID,
    nameJa: expect.stringContaining('架空'),
    nameEn: expect.stringContaining('Fictional'),
    privacyUrl: '',
  });
  expect(days).toEqual(['2027-07-17', '2027-07-18']);
  expect([rooms.length, sessions.length, talks.length]).toEqual([12, 135, 641]);
  expect(rooms.filter((room) => !room.hotspot)).toEqual([]);
  expect(sessions.filter((session) => !session.titleEn)).toEqual([]);
  expect(new Set(titlesOf(sample)).size).toBe(talks.length);
});

test('holds the awkward cases of a real program', () => {
  const { sessions, talks, people } = sample.content;
  const ids = (records) => records.map((record) => record.id);
  expect(ids(sessions.filter((session) => session.roomIds.length === 2))).toEqual(['KL2']);
  expect(ids(sessions.filter((session) => session.roomId === null))).toEqual(['EV2']);
  expect(ids(talks.filter((talk) => talk.withdrawn)).sort()).toEqual(['O14-4', 'P8-6']);
  expect(people.filter((person) => person.nameJa === '山田 太郎')).toHaveLength(2);
  expect(people.some((person) => person.nameJa.startsWith('山﨑'))).toBe(true);
  expect(people.some((person) => !person.nameKana && !person.nameJa.match(/[a-z]/))).toBe(true);
  expect(sample.abstracts.some(({ bodyJa }) => bodyJa.includes('ふらつき'))).toBe(true);
});

test("shows all that a congress's workbook can hold", () => {
  const { congress, labels, exhibitors, sessions, talks, guidePages } = sample.content;
  const count = (records, field) => records.filter((record) => record[field]?.length ?? record[field]).length;
  expect(congress).toMatchObject({ color: '#14606E', logoUrl: expect.stringMatching(/png$/) });
  expect([labels.length, count(exhibitors, 'booth'), count(guidePages, 'kindName')]).toEqual([5, 9, 2]);
  expect(sessions.filter((session) => session.cancelled).map(({ id }) => id)).toEqual(['HS6']);
  expect(['sponsor', 'descriptionJa', 'talkMinutes'].map((field) => count(sessions, field))).toEqual([13, 8, 30]);
  expect(count(talks, 'board')).toBe(240);
});

test('an installed app of release 1.2.1 accepts it', () => {
  const snapshot = earlierSchema.parse({ version: 1, publishedAt: '2027-06-01T00:00:00.000Z', ...sample.content });
  expect(snapshot.guidePages.map(({ kind }) => kind)).toEqual(['overview', 'access', 'overview', 'overview']);
  expect(snapshot.sessions).toHaveLength(135);
});

test('writes whole abstracts of a usual length', () => {
  expect(JSON.stringify([sample.content.talks, sample.abstracts])).not.toMatch(/undefined|NaN|Infinity|[^:]null/);
  const lengths = sample.abstracts
    .filter(({ bodyJa }) => bodyJa.startsWith('【'))
    .map(({ bodyJa }) => plainText(bodyJa).length);
  expect(lengths.length).toBeGreaterThan(500);
  expect(lengths.filter((length) => length < 400 || length > 800)).toEqual([]);
});

test('the seed alone decides the content', async () => {
  await writeSampleWorkbook(join(root, 'again'));
  await writeSampleWorkbook(join(root, 'other'), { seed: 1 });
  const [first, again, other] = await Promise.all(
    ['default', 'again', 'other'].map((name) => readFile(join(root, name, 'talks.csv'), 'utf8')),
  );
  expect([again === first, other === first]).toEqual([true, false]);
}, 60_000);

test('scale multiplies the congress and keeps it valid', async () => {
  const large = await importSample('large', { seed: 7, scale: 3, congressId: 'large' });
  expect(problems(large)).toEqual([]);
  expect(large.content.congress.id).toBe('large');
  expect(new Set(titlesOf(large)).size).toBe(3 * sample.content.talks.length);
  expect(large.content.people.length).toBeGreaterThan(2.8 * sample.content.people.length);
  await expect(writeSampleWorkbook(root, { scale: 0 })).rejects.toThrow('whole number');
}, 60_000);
