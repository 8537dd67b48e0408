import { say } from './language.js';

const amount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const ENGLISH_NAMES = { newTime: 'with a new time', newRoom: 'with a new room' };

const JAPANESE_NAMES = {
  Sessions: 'セッション',
  Talks: '演題',
  Abstracts: '抄録',
  Caution: '注意',
  'Also changed': 'その他の変更',
  added: '追加',
  removed: '削除',
  withdrawn: '取り下げ',
  cancelled: '中止',
  moved: '移動',
  changed: '変更',
  corrected: '修正',
  renamed: '名称変更',
  newTime: '時間変更',
  newRoom: '会場変更',
  title: 'タイトル',
  chairs: '座長',
  note: '注記',
  number: '演題番号',
  session: 'セッション',
  speakers: '発表者',
  coauthors: '共同演者',
  code: 'セッション番号',
  labels: 'ラベル',
  sponsor: '共催',
  description: '説明',
  talkMinutes: '1演題の時間',
  board: 'パネル番号',
  keywords: 'キーワード',
  exhibitors: '出展者',
  terms: '同義語',
  congress: '大会情報',
  'time zone': 'タイムゾーン',
  rooms: '会場',
  categories: 'カテゴリ',
  people: '人名',
  'floor maps': 'フロアマップ',
  guide: '案内',
};

const inJapanese = (name) => JAPANESE_NAMES[name] ?? name;

/** The words of the preview. `name` gives the one for a kind of record, of change or of field. */
export const WORDS = say({
  en: {
    name: (name) => name,
    comma: ', ',
    none: '(none)',
    counted: (count, what) => `${count} ${ENGLISH_NAMES[what] ?? what}`,
    moreLines: (count, what) => `... and ${count} more ${what}`,
    moreIds: (count) => ` and ${count} more`,
    draft: (congress, sessions, talks, abstracts) =>
      `Draft of ${congress}: ${amount(sessions, 'session')}, ${amount(talks, 'talk')}, ${amount(abstracts, 'abstract')}.`,
    makes: (version, replacesSample) =>
      `Publishing it makes version ${version}${replacesSample ? ', in place of the sample' : ''}.`,
    keepOldRoom: 'If the sessions move to another room instead, keep the old room in the rooms sheet too.',
  },
  ja: {
    name: inJapanese,
    comma: '、',
    none: '（なし）',
    counted: (count, what) => `${inJapanese(what)} ${count}件`,
    moreLines: (count, what) => `…${inJapanese(what)}はほかに${count}件`,
    moreIds: (count) => ` ほか${count}件`,
    draft: (congress, sessions, talks, abstracts) =>
      `${congress} の下書き: セッション ${sessions}件、演題 ${talks}件、抄録 ${abstracts}件。`,
    makes: (version, replacesSample) =>
      `公開すると${replacesSample ? '、サンプルに代わって' : ''}第${version}版になります。`,
    keepOldRoom: '名称変更ではなく別の会場への移動であれば、元の会場も「会場」シートに残してください。',
  },
});
