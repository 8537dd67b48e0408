import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import { findTexts } from '../support/leaks.js';
import {
  contentOf,
  expectRefusal,
  FORMATS,
  importCsv,
  pngBytes,
  scratch,
  session,
  talk,
  withTalk,
  workbook,
} from '../support/workbookImports.js';
import { writeCsvWorkbook } from '../support/workbooks.js';

const withSession = (cells, sheets) => workbook({ sessions: [session(cells)], ...sheets });
const labelsOf = ({ labels, sessions }) =>
  sessions.map(({ labelIds }) => labelIds.map((id) => labels.find((label) => label.id === id).nameJa));

/** The smallest workbook with every sheet that has a new column, and `value` in one cell of it. */
function withCell(kind, field, value) {
  const sheets = workbook({
    talks: [talk()],
    exhibitors: [{ nameJa: 'A社' }],
    guide: [{ kind: '概要', titleJa: '題', bodyJa: '文' }],
    ...(kind === 'labels' && { labels: [{ nameJa: '単位' }] }),
  });
  sheets[kind][0][field] = value;
  return sheets;
}

test.each(FORMATS)("a congress office's headings are read from %s", async (_, importSheets) => {
  const result = await importSheets({
    大会: [
      {
        大会ID: 'c',
        大会名: '学術集会',
        略称: '心リハ27',
        テーマカラー: '#14606e',
        ホームページ: 'https://example.org',
        お問い合わせ: 'a@example.org',
      },
    ],
    sessions: [
      session({
        セッション番号: 'ランチョンセミナー1',
        単位: '○',
        事前登録: '要',
        共催: '共催：A社\nB社',
        '共催（英語）': 'Sponsored by A',
        中止: '',
        持ち時間: '発表6分・質疑2分',
        概要: '趣旨です。',
      }),
      session({ id: 'S2', 中止: '中止' }),
    ],
    talks: [talk({ キーワード: '心不全、栄養', パネル番号: 'P-001' })],
    企業展示: [{ 企業名: 'A社', 小間番号: '1-2', URL: 'https://example.org/a', 出展内容: '心電計', 会場: '展示場' }],
    guide: ['託児', '概要', '託児'].map((kind) => ({ kind, titleJa: '題', bodyJa: '文' })),
  });
  const content = contentOf(result);
  // The cancelled session does not book its room twice.
  expect(result.warnings).toEqual([]);
  expect(content).toMatchObject({
    congress: { shortNameJa: '心リハ27', color: '#14606e', url: 'https://example.org/', contact: 'a@example.org' },
    sessions: [
      {
        code: 'ランチョンセミナー1',
        sponsor: 'A社 / B社',
        sponsorEn: 'A',
        cancelled: false,
        talkMinutes: 8,
        descriptionJa: '趣旨です。',
      },
      { cancelled: true, talkMinutes: null },
    ],
    talks: [{ keywords: ['心不全', '栄養'], board: 'P-001' }],
    exhibitors: [{ nameJa: 'A社', booth: '1-2', descriptionJa: '心電計', logoUrl: null, roomId: content.rooms[1].id }],
    guidePages: ['託児', '', '託児'].map((kindName) => ({ kind: 'overview', kindName })),
  });
  expect(labelsOf(content)).toEqual([['単位', '事前登録'], []]);
  expect(new Set(content.guidePages.map(({ id }) => id)).size).toBe(3);
});

describe('labels', () => {
  test.each([
    [{ labels: '指導士単位； English、整理券; english' }, ['指導士単位', 'English', '整理券']],
    [{ 単位: '1' }, ['1単位']],
    [{ 指導士単位: '２単位', 専門医単位: '○' }, ['指導士 2単位', '専門医単位']],
    [{ 単位: '指導士単位\n看護' }, ['指導士単位', '単位：看護']],
    [{ 事前登録: '定員30名', オンデマンド配信: 'TRUE' }, ['事前登録：定員30名', 'オンデマンド配信']],
    [{ 事前申込: '要事前申込' }, ['要事前申込']],
    [{ 単位: '0', 事前登録: '不要', 整理券: '×', 同時通訳: '－' }, []],
    [{ 単位申請担当者: '山田' }, []],
  ])('%j gives %j', async (cells, names) => {
    expect(labelsOf(contentOf(await importCsv(withSession(cells))))).toEqual([names]);
  });

  test('their sheet gives order, color and explanation, and a column of its own needs no row there', async () => {
    const labels = [
      { nameJa: '整理券', color: '#123456', descriptionJa: '朝に配ります。' },
      { nameJa: '医師、看護師' },
    ];
    const content = contentOf(await importCsv(withSession({ labels: '医師、看護師; 整理券', 単位: '○' }, { labels })));
    expect(content.labels).toMatchObject([...labels, { nameJa: '単位' }]);
    expect(labelsOf(content)).toEqual([['医師、看護師', '整理券', '単位']]);
    expectRefusal(
      await importCsv(withSession({ labels: '整理圏' }, { labels })),
      { column: 'labels' },
      'not in the labels',
    );
  });
});

test.each([
  [{ keywords: '1,25-dihydroxyvitamin D, VE/VCO2,栄養　運動' }, ['1,25-dihydroxyvitamin D', 'VE/VCO2', '栄養', '運動']],
  [{ keywords: 'failure, chronic; 栄養;' }, ['failure, chronic', '栄養']],
  [{ キーワード1: '心不全', キーワード２: '-', キーワード3: '栄養' }, ['心不全', '栄養']],
])('the keywords of %j are %j', async (cells, keywords) => {
  expect(contentOf(await importCsv(withTalk(cells))).talks[0].keywords).toEqual(keywords);
});

test.each(['中止', '開催中止', '取り下げ', '○', 'TRUE', 'Cancelled'])('%s cancels a session', async (cancelled) => {
  expect(contentOf(await importCsv(withSession({ cancelled }))).sessions[0].cancelled).toBe(true);
});

test.each([
  ['sessions', 'cancelled', '未定', 'yes or no'],
  ['sessions', 'talkMinutes', '9:00', 'number of minutes'],
  ['sessions', 'talkMinutes', '0', 'number of minutes'],
  ['sessions', 'labels', [...Array(51).keys()].join(';'), 'more than 50'],
  ['talks', 'board', '1月2日', 'turned into a date'],
  ['exhibitors', 'booth', '2-Jan', 'turned into a date'],
  ['exhibitors', 'nameJa', '', 'is empty'],
  ['exhibitors', 'logo', '../logo.png', 'folder'],
  ['congress', 'color', 'red; x', 'not a color code'],
  ['congress', 'url', 'javascript:alert(1)', 'not a web address'],
  ['congress', 'logo', 'javascript:alert(1)', 'folder'],
  ['exhibitors', 'url', 'JavaScript://example.org/%0Aalert(1)', 'not a web address'],
  ['exhibitors', 'url', 'data:text/html,<script>', 'not a web address'],
])('%s.%s refuses %j', async (kind, column, value, cause) => {
  const sheets = withCell(kind, column, value);
  sheets.exhibitors[0].descriptionJa = '紹介';
  expectRefusal(await importCsv(sheets), { sheet: `${kind}.csv`, row: 2, column }, cause);
});

test('an exhibitor keeps its id when its booth changes, and may have two booths but not one twice', async () => {
  const at = (...booths) => importCsv(workbook({ exhibitors: booths.map((booth) => ({ nameJa: 'A社', booth })) }));
  const [[moved], [first, second]] = [contentOf(await at('9')).exhibitors, contentOf(await at('1', '2')).exhibitors];
  expect([moved.id === first.id, first.id === second.id]).toEqual([true, false]);
  expectRefusal(await at('1', '１'), { row: 3 }, 'also in row 2');
});

test('logos are stored with the other images, and a floor has its English name', async () => {
  const sheets = withCell('congress', 'logo', 'a.png');
  sheets.exhibitors[0].logo = 'a.png';
  const folder = await writeCsvWorkbook(scratch(), {
    ...sheets,
    floors: [{ フロア名: '1階', 'フロア名（英語）': '1F', 画像: 'a.png' }],
  });
  await writeFile(join(folder, 'a.png'), pngBytes(4, 4));
  const { congress, exhibitors, floorMaps, imageSizes } = contentOf(await readWorkbook(folder));
  const [url] = Object.keys(imageSizes);
  expect([congress.logoUrl, exhibitors[0].logoUrl, floorMaps[0].floorLabelEn]).toEqual([url, url, '1F']);
});

describe('the new columns are public', () => {
  const ABSTRACT = '【目的】ふらつきの要因を調べた。【方法】入院患者80例を測定した。【結論】筋力が関連した。';
  const MARKUP = '<img src=x onerror=alert(1)> javascript:alert(1) <B>';
  const columns = (byKind) => Object.entries(byKind).flatMap(([kind, fields]) => fields.map((field) => [kind, field]));
  const SHORT = columns({
    congress: ['shortNameJa', 'shortNameEn', 'contact'],
    sessions: ['code', 'codeEn', 'labels', '単位', 'sponsor', 'sponsorEn'],
    talks: ['keywords', 'keyword1', 'board'],
    labels: ['nameJa', 'nameEn'],
    exhibitors: ['nameJa', 'nameEn', 'booth', 'room'],
    guide: ['kind'],
  });
  const PROSE = columns({ sessions: ['descriptionJa'], labels: ['descriptionJa'], exhibitors: ['descriptionEn'] });

  test.each(SHORT)('an abstract in %s.%s is refused, and not quoted', async (kind, column) => {
    const result = await importCsv(withCell(kind, column, ABSTRACT));
    expectRefusal(result, { column }, 'reads like an abstract');
    expect(findTexts(JSON.stringify(result), ['ふらつき'])).toEqual([]);
  });

  test.each(PROSE)('%s.%s is for prose, and is in the snapshot', async (kind, field) => {
    expect(contentOf(await importCsv(withCell(kind, field, ABSTRACT)))[kind][0][field]).toBe(ABSTRACT);
  });

  test.each([...SHORT, ...PROSE])('markup in %s.%s is kept as the text that it is', async (kind, field) => {
    expect(JSON.stringify(contentOf(await importCsv(withCell(kind, field, MARKUP))))).toContain(MARKUP);
  });

  test.each(['概要', '説明', '演題概要', '発表概要', 'Description', 'Talk description'])(
    'in one sheet for talks and sessions, %s is never taken for the description',
    async (heading) => {
      const row = {
        セッションID: 'S1',
        セッション名: '心不全',
        カテゴリ: '口述',
        会場: 'A',
        日付: '2027/7/17',
        開始: '9:00',
        終了: '10:00',
        演題ID: 'T1',
        演題名: '題',
        [heading]: ABSTRACT,
      };
      const content = contentOf(await importCsv({ congress: workbook().congress, talks: [row] }));
      expect(findTexts(JSON.stringify(content), ['ふらつき'])).toEqual([]);
    },
  );
});

test('one sheet for talks and sessions has the new columns too', async () => {
  const repeated = {
    セッションID: 'S1',
    セッションコード: 'P1',
    セッション名: '心不全',
    カテゴリ: 'ポスター',
    会場: 'A',
    日付: '2027/7/17',
    開始: '9:00',
    終了: '10:00',
    単位: '○',
    ラベル: 'English',
    共催: 'A社',
    中止: '○',
    セッション概要: '趣旨',
    '発表時間（分）': '6',
  };
  const talks = [1, 2].map((n) => ({
    ...repeated,
    演題ID: `T${n}`,
    演題名: '題',
    ポスター番号: n,
    キーワード: `語${n}`,
  }));
  const result = await importCsv({ congress: workbook().congress, talks });
  expect(result.warnings).toEqual([]);
  expect(contentOf(result)).toMatchObject({
    sessions: [{ code: 'P1', sponsor: 'A社', cancelled: true, descriptionJa: '趣旨', talkMinutes: 6 }],
    talks: [1, 2].map((n) => ({ board: `${n}`, keywords: [`語${n}`], withdrawn: false })),
  });
  expect(labelsOf(result.content)).toEqual([['English', '単位']]);
});
