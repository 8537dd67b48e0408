import fc from 'fast-check';
import { isGarbled } from '../../app/services/workbook/cells/garbled.js';
import { writePeople } from '../../app/services/workbook/people/writePeople.js';
import { authorsIn, chairsIn, importSessions, importTalks } from '../support/people.js';
import { contentOf, importCsv, session, talk, workbook } from '../support/workbookImports.js';

const JAPANESE = {
  names: [
    '山田 太郎',
    '佐藤花子',
    '髙橋　恵',
    '林 健',
    '勅使河原 健太郎',
    '阿部 雄大',
    '森 さくら',
    '𠮷田 進',
    'ジョン・スミス',
  ],
  places: ['A大学 第2内科', 'B病院', '東大', 'C医療センター 看護部', '株式会社D'],
  separators: ['、', '; ', '\n', '，', '・', '／'],
  titles: ['', ' 先生', '教授', '（PT）'],
  others: '、他',
};
const ENGLISH = {
  names: ['Mary Holt', "Ann O'Neil", 'Taro YAMADA', 'Ana de la Cruz', 'J. R. Roe', 'Ivo Perković', 'Cy Young Jr.'],
  places: ['University of Northfield', 'B Hospital', 'C Inc.', 'Dept. of Cardiology, D Univ.'],
  separators: [', ', '; ', '\n', ' and ', ' / '],
  titles: ['', ', MD', ', MD, PhD', ' (RN)'],
  others: ', et al.',
};

const MARKS = [(n) => `${n})`, (n) => `<sup>${n}</sup>`, (n) => '①②③④⑤'[n - 1], (n) => `*${n}`, (n) => `${n}`];
const placesOf = (people) => [...new Set(people.map(({ place }) => place))];
const marked = (people, mark) => people.map(({ text, place }) => text + mark(placesOf(people).indexOf(place) + 1));
const listed = (people, mark) => placesOf(people).map((place, at) => mark(at + 1) + place);
const isLastOfGroup = (people, at) => people[at].place !== people[at + 1]?.place;

// Each style writes people `{text, place}` as the entries of a cell, with `before` them or a list in another cell.
const STYLES = {
  'a bracket after each': (people) => ({ entries: people.map(({ text, place }) => `${text}（${place}）`) }),
  'a bracket after each group': (people) => ({
    entries: people.map(({ text, place }, at) => (isLastOfGroup(people, at) ? `${text} (${place})` : text)),
    needsOneLine: true,
  }),
  'a bracket before each group': (people) => ({
    entries: people.map(({ text, place }, at) =>
      at === 0 || isLastOfGroup(people, at - 1) ? `(${place}) ${text}` : text,
    ),
  }),
  'marks and a list beside': (people, mark) => ({
    entries: marked(people, mark),
    list: listed(people, mark).join('; '),
  }),
  'marks and a list before': (people) => ({
    before: `(${listed(people, MARKS[1]).join('・')}) `,
    entries: marked(people, MARKS[1]),
  }),
  'an affiliation after a colon': (people) => ({ lines: people.map(({ text, place }) => `${text}: ${place}`) }),
  'an affiliation after a slash': (people) => ({ lines: people.map(({ text, place }) => `${text}／${place}`) }),
  'an affiliation on the next line': (people) => ({ lines: people.map(({ text, place }) => `${text}\n${place}`) }),
};

const columns = fc.constantFrom(JAPANESE, ENGLISH).chain(({ names, places, separators, titles, others }) =>
  fc.record({
    rows: fc.array(
      fc.record({
        people: fc.uniqueArray(fc.record({ name: fc.constantFrom(...names), place: fc.constantFrom(...places) }), {
          selector: ({ name }) => name,
          minLength: 1,
          maxLength: 5,
        }),
        speaker: fc.nat(),
      }),
      { minLength: 1, maxLength: 6 },
    ),
    separator: fc.constantFrom(...separators),
    title: fc.constantFrom(...titles),
    ending: fc.constantFrom('', others),
    mark: fc.constantFrom(...MARKS),
    sign: fc.constantFrom('○', '〇', '◎ ', '*'),
  }),
);

function write(style, people, { separator, title, ending, mark }, signOf = () => '') {
  const entered = people.map(({ name, place }, at) => ({ text: signOf(at) + name + title, place }));
  const { before = '', entries, lines, list = '', needsOneLine } = style(entered, mark);
  if (lines) return { cell: lines.join('\n'), list };
  return { cell: before + entries.join(needsOneLine && /[;\n]/.test(separator) ? '、' : separator) + ending, list };
}

describe.each(Object.entries(STYLES))('people written with %s', (_name, style) => {
  const RUNS = { numRuns: 12 };

  test('are read back as authors', () =>
    fc.assert(
      fc.asyncProperty(columns, async ({ rows, sign, ...habits }) => {
        const cells = rows.map(({ people, speaker }) => {
          const { cell, list } = write(style, people, habits, (at) => (at === speaker % people.length ? sign : ''));
          return { authors: cell, affiliations: list };
        });
        expect(authorsIn(await importTalks(cells))).toEqual(
          rows.map(({ people, speaker }) =>
            people.map(({ name, place }, at) => `${at === speaker % people.length ? '○' : ''}${name}|${place}`),
          ),
        );
      }),
      RUNS,
    ));

  test('are read back as chairs', () =>
    fc.assert(
      fc.asyncProperty(columns, async ({ rows, ...habits }) => {
        const cells = rows.map(({ people }) => {
          const { cell, list } = write(style, people, habits);
          return { chairs: `Commentators：${cell}`, chairAffiliations: list };
        });
        expect(chairsIn(await importSessions(cells))).toEqual(
          rows.map(({ people }) => people.map(({ name, place }) => `Commentators:${name}|${place}`)),
        );
      }),
      RUNS,
    ));
});

// In braces anything is a name, so these programs include whatever an earlier release took for one.
const ODD = [
  ...'山田ア aA1,、;:()（）○*#・/&<¹同-"',
  '先生',
  '大学',
  '座長',
  'MD',
  ' and ',
  '&amp;',
  '&#123;',
  '<sup>',
  '未定',
  '1)',
];
const odd = fc
  .string({ unit: fc.constantFrom(...ODD), minLength: 1, maxLength: 5 })
  .filter((text) => /\p{L}/u.test(text) && !isGarbled(text));
const inBraces = odd.map((text) => `{${text.trim()}}`);
const name = fc.oneof(
  fc.constantFrom(
    ...JAPANESE.names,
    '山﨑 一郎',
    '山崎 一郎',
    'Taro Yamada',
    'YAMADA Taro',
    '{Taro YAMADA}',
    'Holt, Mary',
  ),
  inBraces,
);
const place = fc.oneof(
  fc.constantFrom(...JAPANESE.places, ...ENGLISH.places, '{PT}', '{やまだ たろう}', 'Ｂ病院'),
  inBraces,
);
const person = fc.tuple(name, fc.constantFrom('', '', '#2', '#10')).map((parts) => parts.join(''));
const party = (fields) =>
  fc.uniqueArray(fc.record({ person, ...fields }), { selector: (one) => one.person, maxLength: 4 });
const programs = fc.record({
  chairs: party({
    role: fc.oneof(fc.constantFrom('座長', '司会', '企画/Planner'), inBraces),
    place: fc.option(place, { nil: '' }),
  }),
  talks: fc.array(
    fc.record({
      authors: party({ speaks: fc.boolean(), numbers: fc.shuffledSubarray([1, 2]) }),
      places: fc.tuple(place, place),
      english: fc.constantFrom('', '1) - 2) X Univ.', '1) {Y, 2) Z} 2) X Univ.'),
    }),
    { maxLength: 4 },
  ),
  listed: fc.subarray([
    { nameJa: '山田 太郎', nameKana: 'やまだ たろう', nameEn: 'Taro Yamada', spellings: '' },
    { nameJa: '山﨑 一郎', nameKana: '', nameEn: 'R&amp;amp;D', spellings: '山崎 一郎' },
  ]),
});

const importCells = (chairs, talks, people) =>
  importCsv(
    workbook({
      sessions: [session(chairs)],
      talks: talks.map((cells, at) => talk({ id: `T${at}`, ...cells })),
      people,
    }),
  );

test('the people of any program, written out, import as the same people with no doubtful cell', () =>
  fc.assert(
    fc.asyncProperty(programs, async ({ chairs, talks, listed: rows }) => {
      const first = await importCells(
        { chairs: chairs.map((one) => `${one.role}: ${one.person} (${one.place})`).join('; ') },
        talks.map(({ authors, places, english }) => ({
          authors: authors.map((one) => `${one.speaks ? '○' : ''}${one.person} (${one.numbers})`).join('; '),
          affiliations: `1) ${places[0]} 2) ${places[1]}`,
          affiliationsEn: english,
        })),
        rows,
      );
      fc.pre(!first.errors.some(({ code }) => /person_twice|garbled/.test(code)));
      const content = contentOf(first);
      const cells = writePeople(content);
      const again = await importCells(
        cells.chairsOf(content.sessions[0]),
        content.talks.map(cells.authorsOf),
        cells.listed,
      );
      expect(contentOf(again)).toEqual(content);
      expect(again.warnings.filter(({ params }) => params.reading)).toEqual([]);
    }),
    { numRuns: 100 },
  ));

test('ordinary people are written without braces', async () => {
  const talks = [{ authors: '林 健 (A大学)、○Smith, John#2 (B病院)' }];
  const content = contentOf(await importCells({ chairs: '森 恵（C医院）\n司会：原 実' }, talks, []));
  const cells = writePeople(content);
  expect(cells.chairsOf(content.sessions[0])).toEqual({ chairs: '座長: 森 恵 (C医院); 司会: 原 実 ()' });
  expect(cells.authorsOf(content.talks[0])).toEqual({
    authors: '林 健 1); ○Smith, John#2 2)',
    affiliations: '1) A大学\n2) B病院',
    affiliationsEn: '',
  });
});
