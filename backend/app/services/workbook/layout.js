// The sheets and columns of a workbook. Each has a list of other names; the first is the one that the template uses.
import { AUTHOR_COLUMNS, CHAIR_COLUMNS, PERSON_COLUMNS } from './people/columns.js';

const inLanguage = (name, words) => words.flatMap((word) => [`${name}（${word}）`, `${word}${name}`]);
const inBothLanguages = (field, names) => ({
  [`${field}Ja`]: [...names, field].flatMap((name) => [name, ...inLanguage(name, ['日本語', '和文', 'Japanese'])]),
  [`${field}En`]: [...names, field].flatMap((name) => inLanguage(name, ['英語', '英文', 'English'])),
});

// For a field whose Japanese form has no ending.
const withEnglish = (field, names) => {
  const { [`${field}Ja`]: japanese, ...english } = inBothLanguages(field, names);
  return { [field]: [...japanese, `${field}Ja`], ...english };
};

const COLOR = ['色', 'カラー', 'colour'];
const LOGO = ['ロゴ', 'ロゴ画像', 'ロゴファイル'];
const WEBSITE = ['ウェブサイト', 'ホームページ', 'Webサイト', '公式サイト', 'HP', 'ホームページURL', 'website'];

/** The columns that some submission systems have in place of one for all keywords. */
export const NUMBERED_KEYWORDS = [1, 2, 3, 4, 5, 6].map((number) => `keyword${number}`);

const TIMES = {
  start: ['開始', '開始時刻', '開始時間', 'startTime'],
  end: ['終了', '終了時刻', '終了時間', 'endTime'],
};

/** `required` lists the columns that a sheet must have; of an inner list, one is enough. */
export const SHEETS = {
  congress: {
    names: ['大会', '学会', '学術集会', '大会情報'],
    required: [['id'], ['nameJa']],
    columns: {
      id: ['大会ID', '学会ID'],
      ...inBothLanguages('name', ['大会名', '学会名', '学術集会名', '名称', '名前']),
      timeZone: ['タイムゾーン', '時間帯'],
      privacyUrl: ['プライバシーポリシーURL', 'プライバシーポリシー', '個人情報保護方針', 'privacyPolicy'],
      ...inBothLanguages('shortName', ['略称', '大会略称', '短縮名']),
      color: ['テーマカラー', '大会カラー', ...COLOR],
      logo: [...LOGO, '大会ロゴ'],
      url: [...WEBSITE, '大会URL', '大会ホームページ'],
      contact: ['問い合わせ先', 'お問い合わせ先', '問合せ先', 'お問合せ先', 'お問い合わせ', '問い合わせ'],
    },
  },
  sessions: {
    names: ['セッション', 'session'],
    required: [['id'], ['titleJa', 'titleEn'], ['category'], ['room'], ['date'], ['start'], ['end']],
    columns: {
      id: ['セッションID', 'sessionId'],
      ...inBothLanguages('title', [
        'セッション名',
        'セッション名称',
        'タイトル',
        '題名',
        'セッションタイトル',
        'sessionTitle',
      ]),
      category: ['カテゴリ', 'カテゴリー', '区分', '種別', '分類', 'セッション種別'],
      room: ['会場', '会場名', '部屋', 'rooms'],
      date: ['日付', '開催日', '日程', '年月日', '月日'],
      ...TIMES,
      ...CHAIR_COLUMNS,
      // 備考 is no name for the note: secretariats keep private remarks under it, and the note is public.
      ...inBothLanguages('note', ['公開注記', '注記']),
      ...withEnglish('code', ['セッション番号', 'セッションコード', 'セッション記号', 'セッション略称', 'sessionCode']),
      labels: ['ラベル', 'label'],
      ...withEnglish('sponsor', [
        '共催',
        '共催企業',
        '共催社',
        '共催者',
        '共催社名',
        '共催企業名',
        'スポンサー',
        'sponsors',
      ]),
      cancelled: ['中止', '開催中止', 'キャンセル', '取り下げ', 'canceled', 'withdrawn'],
      talkMinutes: [
        '1演題の時間（分）',
        '1演題の時間',
        '1演題あたりの時間',
        '持ち時間',
        '持ち時間（分）',
        '発表時間（分）',
      ],
      ...inBothLanguages('description', ['公開説明', '説明', '概要', 'セッション概要', '趣旨', '企画趣旨', 'ねらい']),
    },
  },
  talks: {
    names: ['演題', 'talk'],
    required: [['id'], ['sessionId'], ['titleJa', 'titleEn']],
    columns: {
      id: ['演題ID', 'talkId'],
      sessionId: ['セッションID', 'セッション'],
      number: ['演題番号', '番号'],
      ...inBothLanguages('title', ['演題名', 'タイトル', '題名', '演題タイトル', 'talkTitle']),
      ...TIMES,
      ...AUTHOR_COLUMNS,
      ...inBothLanguages('abstract', ['抄録', '抄録本文', '要旨']),
      withdrawn: ['取り下げ', '取下げ', '取下', '演題取り下げ', '演題中止', '発表中止'],
      keywords: ['キーワード', 'keyword'],
      ...Object.fromEntries(
        NUMBERED_KEYWORDS.map((field, index) => [field, [`キーワード${index + 1}`, `keywords${index + 1}`]]),
      ),
      board: [
        'パネル番号',
        'ポスター番号',
        'ボード番号',
        'ポスターパネル番号',
        'ポスターボード',
        '掲示番号',
        'boardNumber',
        'posterBoard',
      ],
    },
  },
  rooms: {
    names: ['会場', '部屋', 'room'],
    required: [['nameJa']],
    columns: {
      ...inBothLanguages('name', ['会場名', '会場', '名称', '名前']),
      floor: ['フロア', '階', 'フロア名'],
      x: ['左位置'],
      y: ['上位置'],
      w: ['幅', 'width'],
      h: ['高さ', 'height'],
    },
  },
  categories: {
    names: ['カテゴリ', 'カテゴリー', '区分', '種別', '分類', 'category'],
    required: [['nameJa']],
    columns: {
      ...inBothLanguages('name', ['カテゴリ名', 'カテゴリー名', 'カテゴリ', 'カテゴリー', '区分', '名称', '名前']),
      color: COLOR,
    },
  },
  labels: {
    names: ['ラベル', 'label'],
    required: [['nameJa']],
    columns: {
      ...inBothLanguages('name', ['ラベル名', 'ラベル', '名称', '名前']),
      color: COLOR,
      ...inBothLanguages('description', ['説明', '公開説明']),
    },
  },
  exhibitors: {
    names: ['出展者', '出展社', '出展企業', '企業展示', '展示企業', '展示', 'exhibitor'],
    required: [['nameJa', 'nameEn']],
    columns: {
      ...inBothLanguages('name', [
        '出展者名',
        '出展社名',
        '出展者',
        '出展社',
        '出展企業',
        '企業名',
        '会社名',
        '社名',
        '名称',
        '名前',
        'company',
      ]),
      booth: ['小間番号', 'ブース番号', 'ブース', '小間No', 'ブースNo', 'boothNumber'],
      url: WEBSITE,
      ...inBothLanguages('description', ['紹介文', '出展内容', '展示内容', '説明', '公開説明', '概要']),
      logo: LOGO,
      room: ['会場', '会場名', '展示会場', 'hall'],
    },
  },
  people: {
    names: ['人名', '人物', '氏名', '人名索引', '索引'],
    required: [['nameJa']],
    columns: {
      ...inBothLanguages('name', ['氏名', '名前', '人名']),
      nameKana: [
        'ふりがな',
        'フリガナ',
        'よみ',
        '読み',
        'よみがな',
        'ヨミガナ',
        'かな',
        'カナ',
        '氏名かな',
        '氏名カナ',
      ],
      ...PERSON_COLUMNS,
    },
  },
  floors: {
    names: ['フロア', 'フロアマップ', '会場図', 'floor'],
    required: [['label'], ['image']],
    columns: {
      ...withEnglish('label', ['フロア名', 'フロア', '階', '名称', 'ラベル']),
      image: ['画像', '画像ファイル'],
    },
  },
  guide: {
    names: ['案内', 'ガイド', 'ご案内'],
    required: [['kind'], ['titleJa', 'titleEn'], ['bodyJa', 'bodyEn']],
    columns: {
      kind: ['種類', '種別'],
      ...inBothLanguages('title', ['タイトル', '題名', '見出し']),
      ...inBothLanguages('body', ['本文']),
      images: ['画像', '画像ファイル', 'image'],
    },
  },
  terms: {
    names: ['同義語', '検索用語', '類義語', 'synonyms'],
    required: [['words']],
    columns: { words: ['同義語', '用語', '表記'] },
  },
};

export const REQUIRED_SHEETS = ['congress', 'sessions'];

/** A heading without its width, case, spaces and marks. */
export const headingKey = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}_\-.:*()[\]【】]|必須|任意|一覧$/gu, '');

const indexNames = (entries) =>
  new Map(entries.flatMap(([field, names]) => [field, ...names].map((name) => [headingKey(name), field])));

const SHEET_NAMES = indexNames(Object.entries(SHEETS).map(([kind, { names }]) => [kind, names]));
const COLUMN_NAMES = new Map(
  Object.entries(SHEETS).map(([kind, { columns }]) => [kind, indexNames(Object.entries(columns))]),
);

export const sheetKind = (name) => SHEET_NAMES.get(headingKey(name));

/** Starts the field of a column that stands for a label. A sheet may have any number, one for each kind of credit. */
export const LABEL_COLUMN = 'label:';
const LABEL_HEADING =
  /^([^;、,]{0,20}単位(数|認定|対象)?|要?事前(参加)?(登録|申し?込み?|予約)制?|整理券|同時通訳|(オンデマンド|ライブ)(配信)?|credits?|ondemand)$/;

export function columnField(kind, heading) {
  const key = headingKey(heading);
  return (
    COLUMN_NAMES.get(kind).get(key) ?? (kind === 'sessions' && LABEL_HEADING.test(key) ? LABEL_COLUMN + key : undefined)
  );
}

export const sheetLabel = (kind) => `${kind} (${SHEETS[kind].names[0]})`;

export const columnLabel = (kind, field) => `${field} (${SHEETS[kind].columns[field][0]})`;

/** A, B ... Z, AA, from 0. */
export const columnLetter = (index) =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
