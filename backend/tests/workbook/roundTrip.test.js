import { plainText } from '@congress/core/text/markup.js';
import fc from 'fast-check';
import { SHEETS } from '../../app/services/workbook/layout.js';
import { contentOf, importCsv, importXlsx, session, talk, workbook } from '../support/workbookImports.js';
import { toLines } from '../support/workbooks.js';

const NAMES = ['山田 太郎', '髙橋　恵', '𠮷田 健', 'ジョン・スミス', 'Smith, John', "Ann O'Neil", '林(森) 花子'];
const PLACES = ['A大学 第2内科', 'B病院、循環器科', '(株)C', 'R&D Center, Tokyo'];
const ROOMS = ['第1会場', '第2・3会場', 'Hall "A", 2F'];
const PIECES = [...'心臓リハあｱＡa1𠮷≥,;"\'=<>&#\\ \t\n、', '<sup>', '</SUP>', '&lt;', '&amp;', '&ge;'];

const text = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 12 }).map((inner) => `文${inner}。`);
const some = (values) => fc.shuffledSubarray(values);
const talks = fc.array(
  fc.record({
    title: text,
    abstract: fc.option(text, { nil: '' }),
    offset: fc.option(fc.nat(60)),
    authors: fc.uniqueArray(
      fc.record({ name: fc.constantFrom(...NAMES), places: some(PLACES), speaker: fc.boolean() }),
      { selector: ({ name }) => name },
    ),
  }),
  { maxLength: 3 },
);
const programs = fc.array(
  fc.record({
    title: text,
    category: fc.constantFrom('シンポジウム', 'Poster, day 1'),
    rooms: some(ROOMS),
    day: fc.integer({ min: 1, max: 28 }),
    start: fc.nat(26 * 60),
    length: fc.integer({ min: 60, max: 300 }),
    chairs: some(NAMES),
    talks,
  }),
  { minLength: 1, maxLength: 5 },
);

const pad = (number) => String(number).padStart(2, '0');
const DATE_STYLES = [(day) => `2027-07-${pad(day)}`, (day) => `2027/7/${day}`, (day) => `２０２７年７月${day}日`];
const TIME_STYLES = [(h, m) => `${pad(h)}:${pad(m)}`, (h, m) => `${h}：${pad(m)}`, (h, m) => `${h}時${pad(m)}分`];
const EXCEL_CELLS = {
  date: (day) => new Date(Date.UTC(2027, 6, day)),
  time: (h, m) => ({ value: h / 24 + m / 1440, numFmt: '[h]:mm' }),
};
const styles = fc.record({
  date: fc.constantFrom(...DATE_STYLES),
  time: fc.constantFrom(...TIME_STYLES),
  separator: fc.constantFrom('; ', '、', '\n'),
  numbers: fc.constantFrom(
    (list) => `${list})`,
    (list) => `<sup>${list}</sup>`,
  ),
  japanese: fc.boolean(),
  reversed: fc.boolean(),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n'),
  encode: fc.constantFrom(
    String,
    (csv) => `\ufeff${csv}`,
    (csv) => Buffer.from(`\ufeff${csv}`, 'utf16le'),
  ),
});

function toSheets(program, style) {
  const escape = (value) => value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const clock = (minutes) => style.time(Math.floor(minutes / 60), minutes % 60);
  const author = ({ name, places, speaker }) =>
    (speaker ? '○' : '') +
    name +
    (places.length > 0 ? style.numbers(places.map((place) => PLACES.indexOf(place) + 1)) : ' ()');
  const sheets = workbook({
    sessions: program.map((item, index) => ({
      id: `${index}-1`,
      titleJa: escape(item.title),
      category: item.category,
      room: item.rooms.join(';'),
      date: style.date(item.day),
      start: clock(item.start),
      end: clock(item.start + item.length),
      chairs: item.chairs.join(style.separator),
    })),
    talks: program.flatMap((item, index) =>
      item.talks.map((entry, position) => ({
        id: `0${index}.${position}0`,
        sessionId: `${index}-1`,
        titleEn: escape(entry.title),
        start: entry.offset === null ? '' : clock(item.start + entry.offset),
        authors: entry.authors.map(author).join(style.separator),
        affiliations: entry.authors.some(({ places }) => places.length > 0)
          ? PLACES.map((place, at) => `${at + 1}) ${place}`).join(style.separator)
          : '',
        abstractJa: escape(entry.abstract),
      })),
    ),
  });
  return Object.fromEntries(
    Object.entries(sheets).map(([kind, rows]) => {
      const [header = [], ...body] = toLines(rows);
      const lines = [style.japanese ? header.map((field) => SHEETS[kind].columns[field][0]) : header, ...body];
      return [
        style.japanese ? SHEETS[kind].names[0] : kind,
        style.reversed ? lines.map((line) => line.toReversed()) : lines,
      ];
    }),
  );
}

function expected(program) {
  const instant = (day, minutes) => Date.UTC(2027, 6, day, -9, minutes);
  return program.map(({ day, start, length, talks: entries, ...rest }, index) => ({
    ...rest,
    id: `${index}-1`,
    start: instant(day, start),
    end: instant(day, start + length),
    talks: entries.map(({ offset, authors, ...texts }, position) => ({
      ...texts,
      id: `0${index}.${position}0`,
      start: offset === null ? null : instant(day, start + offset),
      authors: authors.map((author, at) => ({
        ...author,
        speaker: authors.some(({ speaker }) => speaker) ? author.speaker : at === 0,
      })),
    })),
  }));
}

function asShown(result) {
  const content = contentOf(result);
  const find = (list, id) => content[list].find((record) => record.id === id);
  const nameIn = (list) => (id) => find(list, id).nameJa;
  return content.sessions.map((item) => ({
    id: item.id,
    title: plainText(item.titleJa),
    category: nameIn('categories')(item.categoryId),
    rooms: item.roomIds.map(nameIn('rooms')),
    start: Date.parse(item.start),
    end: Date.parse(item.end),
    chairs: item.chairIds.map(nameIn('people')),
    talks: item.talkIds.map((id) => {
      const entry = find('talks', id);
      return {
        id,
        title: plainText(entry.titleEn),
        abstract: plainText(result.abstracts.find(({ talkId }) => talkId === id)?.bodyJa ?? ''),
        start: entry.start && Date.parse(entry.start),
        authors: entry.authorIds.map((personId, at) => ({
          name: nameIn('people')(personId),
          places: entry.authorAffiliations[at].map((position) => entry.affiliations[position]),
          speaker: entry.speakerIds.includes(personId),
        })),
      };
    }),
  }));
}

test('any program written as CSV files imports to the same program', () =>
  fc.assert(
    fc.asyncProperty(programs, styles, async (program, style) => {
      expect(asShown(await importCsv(toSheets(program, style), style))).toEqual(expected(program));
    }),
  ));

test('any program written as an .xlsx file imports to the same program', () =>
  fc.assert(
    fc.asyncProperty(programs, styles, fc.boolean(), async (program, style, ownCells) => {
      expect(asShown(await importXlsx(toSheets(program, { ...style, ...(ownCells && EXCEL_CELLS) })))).toEqual(
        expected(program),
      );
    }),
    { numRuns: 50 },
  ));

test('whatever a cell holds, the answer is a program or errors with their place, never a crash', () => {
  const noise = fc.string({
    unit: fc.constantFrom(...PIECES, ...'0129()（）:/-.○時\0\x1b¹', '2027/7/17', '&#0;', '&#xD800;'),
    maxLength: 8,
  });
  const sheets = workbook({
    talks: [talk()],
    sessions: [session()],
    rooms: [{ nameJa: '第1会場' }],
    categories: [{ nameJa: '講演' }],
    people: [{ nameJa: '林' }],
    guide: [{ kind: '概要', titleJa: '題', bodyJa: '文' }],
  });
  const columns = Object.keys(sheets).flatMap((kind) =>
    Object.keys(SHEETS[kind].columns).map((field) => [kind, field]),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.constantFrom(...columns), noise), { maxLength: 3 }), async (changes) => {
      const changed = structuredClone(sheets);
      for (const [[kind, field], value] of changes) changed[kind][0][field] = value;
      const { content, errors } = await importCsv(changed);
      expect(content === null).toBe(errors.length > 0);
      expect(errors.filter(({ sheet, message }) => !sheet || /undefined|NaN/.test(message))).toEqual([]);
    }),
    { numRuns: 200 },
  );
});
