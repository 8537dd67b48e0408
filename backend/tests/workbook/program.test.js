import { sharedData } from '@congress/core/testing/sharedData.js';
import { parseMarkup, plainText } from '@congress/core/text/markup.js';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import { formatReport } from '../../app/services/workbook/reportText.js';
import { contentOf, expectRefusal, FORMATS, importCsv, session, talk, workbook } from '../support/workbookImports.js';

const numbered = (rows) => rows.map((cells, index) => session({ id: `S${index + 1}`, ...cells }));
const names = (records) => records.map(({ nameJa }) => nameJa);

test("the congress's privacy policy is a web address, and nothing else", async () => {
  const importUrl = (privacyUrl) => importCsv(workbook({ congress: [{ id: 'c', nameJa: 'c', privacyUrl }] }));
  for (const [typed, read] of [
    ['', ''],
    [' HTTPS://Example.org/個人?a=1&copy=2 ', 'https://example.org/%E5%80%8B%E4%BA%BA?a=1&copy=2'],
    ['ｈｔｔｐ：／／ｅｘａｍｐｌｅ．ｏｒｇ', 'http://example.org/'],
  ]) {
    expect(contentOf(await importUrl(typed)).congress.privacyUrl).toBe(read);
  }
  for (const typed of ['javascript:alert(1)', 'example.org', 'こちら', 'https://a.org@b.org', 'https://a.org/ b']) {
    expectRefusal(await importUrl(typed), { column: 'privacyUrl' }, 'not a web address');
  }
});

describe.each(FORMATS)('in %s', (_format, importSheets) => {
  test('two sessions with one id are refused, and both rows named', async () => {
    const result = await importSheets(workbook({ sessions: [session(), session({ id: 'S2' }), session()] }));
    expectRefusal(result, { row: 4, column: 'id' }, 'both row 2 and row 4');
  });

  test("one report lists every error, by the user's own sheet, row and heading", async () => {
    const result = await importSheets({
      congress: [{ id: 'c', nameJa: '' }],
      セッション: [
        ['日程表'],
        [''],
        ['ID', 'タイトル', '区分', '会場', '開催日', '開始時刻', '終了'],
        ['S1', '二\n行', '', 'A', '7/8/27', '11:00', '10:00'],
        ['S2', '', 'x', 'A', '2027/7/17', '朝', '10:00'],
      ],
      talks: [talk({ sessionId: 'S9', withdrawn: '×' }), talk({ end: '9:30' })],
    });
    const places = formatReport(result)
      .replaceAll('.csv', '')
      .replace(/\): .*/g, ')');
    expect(places.split('\n')).toEqual(
      [
        '10 errors (to correct before importing again)',
        '  congress, row 2, column nameJa (cell B2)',
        '  セッション, row 4, column 区分 (cell C4)',
        '  セッション, row 4, column 開催日 (cell E4)',
        '  セッション, row 4, column 終了 (cell G4)',
        '  セッション, row 5, column タイトル (cell B5)',
        '  セッション, row 5, column 開始時刻 (cell F5)',
        '  talks, row 2, column sessionId (cell B2)',
        '  talks, row 2, column withdrawn (cell D2)',
        '  talks, row 3, column id (cell A3)',
        '  talks, row 3, column start (開始)',
      ].map((line, index) => (index === 0 ? `${line}:` : line)),
    );
  });
});

test('shuffled rows and a corrected title leave every id as it was', async () => {
  const sessions = numbered([{ chairs: '林 健' }, { room: 'B会場', category: '演題', chairs: '森 恵' }]);
  const talks = [talk(), talk({ id: 'T2', authors: '原 実' })];
  const before = contentOf(await importCsv(workbook({ sessions, talks })));
  const after = contentOf(
    await importCsv(
      workbook({ sessions: [{ ...sessions[1], titleJa: '訂正' }, sessions[0]], talks: talks.toReversed() }),
    ),
  );
  expect(after.sessions).toEqual([
    { ...before.sessions[1], titleJa: '訂正' },
    { ...before.sessions[0], talkIds: ['T2', 'T1'] },
  ]);
  expect(after.talks).toEqual(before.talks.toReversed());
  expect(after.people).toEqual(expect.arrayContaining(before.people));
});

describe('titles and abstracts', () => {
  const imported = async (text) => {
    const result = await importCsv(workbook({ talks: [talk({ titleJa: text, abstractEn: text })] }));
    expect(result.abstracts[0].bodyEn).toBe(contentOf(result).talks[0].titleJa);
    return result.abstracts[0].bodyEn;
  };

  test('keep their tags, and lose no text', async () => {
    expect(parseMarkup(await imported('peak VO<SUB>2</SUB>, p<0.05, &#8805; 3 <I>open'))).toEqual([
      { text: 'peak VO' },
      { text: '2', sub: true },
      { text: ', p<0.05, ≥ 3 ' },
      { text: 'open', i: true },
    ]);
  });

  test.each(['R&D', '?a&copy=1', 'A&B; C &unknown;', '<script>a<b</script>', 'ﬁ か\u3099 ＣＴ', '=1+1'])(
    '%j is stored unchanged',
    async (text) => {
      expect(await imported(text)).toBe(text);
    },
  );

  test.each([
    ['&ge; &alpha; &#x2103; &#134071;', '≥ α ℃ 𠮷', '≥ α ℃ 𠮷'],
    ['p&lt;0.05 R&amp;D &gt;', 'p<0.05 R&D >', 'p<0.05 R&D >'],
    ['&lt;i&gt;<i>x</i>', '&lt;i><i>x</i>', '<i>x'],
    ['<br&gt; &#60;/B>', '&lt;br> &lt;/B>', '<br> </B>'],
    ['&amp;lt; &amp;amp; &amp;ge;', '&amp;lt; &amp;amp; &ge;', '&lt; &amp; &ge;'],
  ])('%j is stored as %j and reads %j', async (text, stored, shown) => {
    expect(await imported(text)).toBe(stored);
    expect(plainText(stored)).toBe(shown);
  });
});

test('abstracts stay out of the content, and a withdrawn talk has none', async () => {
  const talks = [
    talk({ abstractJa: '秘密1' }),
    talk({ id: 'T2', abstractJa: '秘密2', withdrawn: '取り下げ' }),
    talk({ id: 'T3', withdrawn: 'FALSE' }),
  ];
  const result = await importCsv(workbook({ talks }));
  expect(contentOf(result).talks.map(({ hasAbstract, withdrawn }) => [hasAbstract, withdrawn])).toEqual([
    [true, false],
    [false, true],
    [false, false],
  ]);
  expect(result.abstracts).toEqual([{ talkId: 'T1', bodyJa: '秘密1', bodyEn: '' }]);
  expect(JSON.stringify(result.content)).not.toContain('秘密');
});

describe('rooms and categories', () => {
  test('are made in order of first use, ignoring width, case and spaces', async () => {
    const rooms = ['Hall B', 'ｈａｌｌｂ；第1・2会場', '', '第１・２ 会場; Hall B; hall b'];
    const content = contentOf(
      await importCsv(
        workbook({ sessions: numbered(rooms.map((room) => ({ room, category: room ? 'Talk' : 'ＴＡＬＫ' }))) }),
      ),
    );
    const [hall, first] = content.rooms.map(({ id }) => id);
    expect(names(content.rooms)).toEqual(['Hall B', '第1・2会場']);
    expect(names(content.categories)).toEqual(['Talk']);
    expect(content.sessions.map(({ roomId, roomIds }) => [roomId, roomIds])).toEqual([
      [hall, [hall]],
      [hall, [hall, first]],
      [null, []],
      [first, [first, hall]],
    ]);
  });

  test('follow their sheets, where an unknown or repeated name is an error', async () => {
    const rooms = [{ nameJa: '展示' }, { nameJa: '第１会場', nameEn: 'Room 1' }];
    const categories = [{ nameJa: '他' }, { nameJa: '講演', color: '2b6cb0' }];
    const content = contentOf(
      await importCsv(workbook({ rooms, categories, sessions: numbered([{}, { room: 'room 1' }]) })),
    );
    expect(content.rooms).toMatchObject([
      { nameJa: '展示', order: 0 },
      { nameJa: '第１会場', nameEn: 'Room 1', order: 1 },
    ]);
    expect(content.sessions.map(({ roomId }) => roomId)).toEqual([content.rooms[1].id, content.rooms[1].id]);
    expect(content.categories.map(({ color }) => color)).toEqual(['#2F7D5B', '#2b6cb0']);
    expectRefusal(await importCsv(workbook({ rooms: [rooms[0]] })), { column: 'room' }, 'not in the rooms');
    expectRefusal(
      await importCsv(workbook({ categories: [categories[0]] })),
      { column: 'category' },
      'not in the categories',
    );
    expectRefusal(
      await importCsv(workbook({ rooms: [...rooms, { nameJa: '第1 会場' }] })),
      { row: 4 },
      'also in row 3',
    );
    expectRefusal(
      await importCsv(workbook({ categories: [{ nameJa: '講演', color: '赤' }] })),
      { column: 'color' },
      'not a color code',
    );
  });

  test('a thousand categories get a thousand colors', async () => {
    const sessions = numbered(Array.from({ length: 1000 }, (_, index) => ({ category: `c${index}`, room: '' })));
    expect(new Set(contentOf(await importCsv(workbook({ sessions }))).categories.map(({ color }) => color)).size).toBe(
      1000,
    );
  });
});

test('the report is empty for a clean workbook, and passes no control character to the terminal', async () => {
  expect(formatReport(await importCsv(workbook()))).toBe('');
  expect(formatReport({ errors: [], warnings: [{ sheet: 'a\x1b[2J', message: 'b\nc' }] })).toContain('  a [2J: b c');
});

(sharedData('programs') ? describe : describe.skip)('real programs', () => {
  test.each([
    ['nlp2025', [3, 7, 70, 777, 777]],
    ['fosdem2021', [2, 106, 773, 0, 0]],
    ['36c3-before', [5, 65, 1028, 0, 0]],
    ['36c3-after', [5, 92, 1348, 0, 0]],
  ])('%s has its days, rooms, sessions, talks and abstracts', async (name, counts) => {
    const result = await readWorkbook(sharedData(`programs/${name}`));
    const { days, rooms, sessions, talks } = contentOf(result);
    expect([days, rooms, sessions, talks, result.abstracts].map(({ length }) => length)).toEqual(counts);
  });
});

test('a footnote under the rooms or the categories is warned of', async () => {
  const { errors, warnings } = await importCsv(
    workbook({
      rooms: [{ nameJa: '第1会場' }, { nameJa: '注: 変更の場合あり' }],
      categories: [{ nameJa: '講演' }, { nameJa: '以上' }],
    }),
  );
  expect(errors).toEqual([]);
  expect(warnings).toMatchObject([
    { sheet: 'rooms.csv', row: 3, message: expect.stringContaining('No session has the room') },
    { sheet: 'categories.csv', row: 3, message: expect.stringContaining('No session has the category "以上"') },
  ]);
});
