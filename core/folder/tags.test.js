import { tagProblem } from './tags.js';

const tagsNamed = (...names) => Object.fromEntries(names.map((name, id) => [`t${id}`, { id: `t${id}`, name }]));
const many = (count) => tagsNamed(...Array.from({ length: count }, (_, index) => `tag ${index}`));

test.each([
  ['', 'empty'],
  [' \u3000\u200b', 'empty'],
  ['あ'.repeat(21), 'tooLong'],
  [' ＭＵＳＴ　ｓｅｅ ', 'duplicate'],
  ['心ﾘﾊ', 'duplicate'],
  ['𠮷'.repeat(20), null],
  ['が'.normalize('NFD').repeat(20), null],
  ['Must hear', null],
])('the name %j gives %s', (name, problem) => {
  expect(tagProblem(tagsNamed('Must see', '心リハ'), name)).toBe(problem);
});

test('a deleted tag frees its name and its place', () => {
  const tags = many(30);
  expect(tagProblem(tags, 'one more')).toBe('tooMany');
  expect(tagProblem({ ...tags, t0: { ...tags.t0, deleted: true } }, 'tag 0')).toBeNull();
});

test('a tag can be edited in a folder that sync took past the limit, but not to the name of another', () => {
  expect(tagProblem(many(35), 'TAG 0', 't0')).toBeNull();
  expect(tagProblem(many(35), 'tag 1', 't0')).toBe('duplicate');
  expect(tagProblem(tagsNamed('りは', 'リハ'), 'リハ', 't1')).toBeNull();
});
