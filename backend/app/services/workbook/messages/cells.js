// What one cell holds: its text, a code or a choice.
import { grouped, LIMITS } from '../limits.js';
import { HARM, kagi, quote } from './wording.js';

const AS_TEXT = {
  en: 'Format the column as Text (文字列) and type the value again.',
  ja: '列の表示形式を「文字列」にして、入力し直してください。',
};

/** What an empty cell should hold, by sheet and column. */
const EXPECTED = {
  'congress.id': {
    en: 'a short permanent id for the congress, such as jacr2027',
    ja: '大会ID（jacr2027 のような、今後変えない半角英数字）',
  },
  'congress.nameJa': { en: "the congress's name", ja: '大会名' },
  'sessions.id': {
    en: 'an id that no other session has, and keep it from then on',
    ja: 'ほかのセッションと重ならない、今後変えないID',
  },
  'sessions.title': { en: "the session's title", ja: 'セッション名' },
  'sessions.category': { en: "the session's category, such as シンポジウム", ja: 'カテゴリ（例: シンポジウム）' },
  'sessions.date': { en: 'the date, as in 2027/7/17', ja: '日付（例: 2027/7/17）' },
  'sessions.start': { en: 'the time it starts, as in 9:00', ja: '開始時刻（例: 9:00）' },
  'sessions.end': { en: 'the time it ends, as in 10:30', ja: '終了時刻（例: 10:30）' },
  'talks.id': {
    en: 'an id that no other talk has, and keep it from then on',
    ja: 'ほかの演題と重ならない、今後変えないID',
  },
  'talks.sessionId': { en: 'the id of the session that the talk is in', ja: 'この演題が入るセッションのID' },
  'talks.title': { en: "the talk's title", ja: '演題名' },
  'rooms.nameJa': { en: "the room's name", ja: '会場名' },
  'categories.nameJa': { en: "the category's name", ja: 'カテゴリ名' },
  'labels.nameJa': { en: "the label's name", ja: 'ラベル名' },
  'exhibitors.name': { en: "the exhibitor's name", ja: '出展者名' },
  'people.nameJa': { en: "the person's name as the program spells it", ja: 'プログラムと同じ表記の氏名' },
  'floors.label': { en: "the floor's name, such as 1F", ja: 'フロア名（例: 1F）' },
  'floors.image': { en: "the file name of the floor's map", ja: 'フロアマップの画像のファイル名' },
  'guide.kind': {
    en: 'the kind of page, such as overview (概要) or access (アクセス)',
    ja: 'ページの種類（例: 概要、アクセス）',
  },
  'guide.title': { en: "the page's title", ja: 'ページのタイトル' },
};

const expected = ({ kind, field }) => EXPECTED[`${kind}.${field}`] ?? { en: 'a value', ja: '値' };

export default {
  cell_empty: {
    en: (params) => `The cell is empty. Enter ${expected(params).en}.`,
    ja: (params) => `セルが空です。${expected(params).ja}を入力してください。`,
  },
  cell_empty_in_both_languages: {
    en: (params) => `The cell is empty. Enter ${expected(params).en} in Japanese, English or both.`,
    ja: (params) => `セルが空です。${expected(params).ja}を日本語か英語、または両方で入力してください。`,
  },
  cell_too_long: {
    en: `The cell has more than ${grouped(LIMITS.cellLength)} characters. Shorten it.`,
    ja: `セルの文字数が${grouped(LIMITS.cellLength)}字を超えています。短くしてください。`,
  },
  cell_nul: {
    en: 'The cell holds a NUL byte, which cannot be seen. Type its text again.',
    ja: 'セルに目に見えない文字（NUL）が入っています。入力し直してください。',
  },
  text_garbled: {
    en: 'The text has garbled characters. Type them again, or save the file as .xlsx or "CSV UTF-8".',
    ja: '文字化けしています。入力し直すか、ファイルを .xlsx か「CSV UTF-8」で保存し直してください。',
  },
  character_lost: {
    harm: HARM.wrong,
    en: ({ word }) =>
      `The ? in ${quote(word)} looks like a character that was lost in saving. Type it again and save as .xlsx or "CSV UTF-8". If it is a question mark, put a space after it.`,
    ja: ({ word }) =>
      `${kagi(word)}の ? は、保存時に失われた文字のようです。入力し直して、.xlsx か「CSV UTF-8」で保存してください。本来の疑問符なら、後ろに空白を入れてください。`,
  },
  font_character: {
    harm: HARM.wrong,
    en: ({ near }) =>
      `The □ in ${quote(near)} is a character of a font such as Symbol or Wingdings, which phones cannot show. Type it again in an ordinary font.`,
    ja: ({ near }) =>
      `${kagi(near)}の □ は Symbol や Wingdings などのフォントの文字で、スマートフォンでは表示できません。通常のフォントで入力し直してください。`,
  },
  prose_in_public_cell: {
    en: 'The cell reads like an abstract, and everyone can see this column without the password. Move the text to the abstract column (抄録), and check that the cells beside it are in their own columns.',
    ja: '抄録のような文章が入っています。この列はパスワードなしで誰でも読めます。文章を「抄録」列に移し、隣のセルもずれていないか確認してください。',
  },
  cell_zero: {
    en: 'The cell holds only 0, which is what a formula gives for an empty cell. Clear it, or enter the text.',
    ja: 'セルが 0 だけになっています。数式が空のセルを参照すると 0 になります。消すか、正しい内容を入力してください。',
  },
  formula_uncalculated: {
    en: 'The formula has no result in the file. Open the file in Excel and save it again.',
    ja: '数式の計算結果がファイルに入っていません。Excel で開いて保存し直してください。',
  },
  excel_error: {
    en: ({ text }) =>
      `The cell holds the Excel error ${quote(text)}. Correct the formula or type the value, and save again in Excel.`,
    ja: ({ text }) =>
      `セルが Excel のエラー${kagi(text)}になっています。数式を直すか値を入力して、保存し直してください。`,
  },
  text_became_date: {
    en: `Excel has turned this cell into a date or time. ${AS_TEXT.en}`,
    ja: `Excel がこのセルを日付か時刻に変えています。${AS_TEXT.ja}`,
  },
  code_became_date: {
    en: ({ text }) => `${quote(text)} looks like a code that Excel turned into a date. ${AS_TEXT.en}`,
    ja: ({ text }) => `${kagi(text)}は、番号を Excel が日付に変えたもののようです。${AS_TEXT.ja}`,
  },
  code_became_number: {
    en: ({ text }) => `Excel has turned this code into the number ${text}, and digits may be lost. ${AS_TEXT.en}`,
    ja: ({ text }) => `Excel がこの番号を数値 ${text} に変えたため、桁が失われたおそれがあります。${AS_TEXT.ja}`,
  },
  code_too_long: {
    en: `This is longer than ${LIMITS.idLength} characters. Shorten it.`,
    ja: `${LIMITS.idLength}字を超えています。短くしてください。`,
  },
  id_not_linkable: {
    en: ({ text }) => `${quote(text)} cannot be part of a link. Use letters and digits on one line.`,
    ja: ({ text }) => `${kagi(text)}はIDに使えません。改行を入れず、英数字で入力してください。`,
  },
  withdrawn_unclear: {
    en: ({ text }) =>
      `${quote(text)} could mean yes or no. Write 取り下げ or yes for a withdrawn talk, and otherwise leave the cell empty.`,
    ja: ({ text }) =>
      `${kagi(text)}では、取り下げかどうか判断できません。取り下げた演題には「取り下げ」と入力し、それ以外は空欄にしてください。`,
  },
  cancelled_unclear: {
    en: ({ text }) =>
      `${quote(text)} could mean yes or no. Write 中止 or yes for a cancelled session, and otherwise leave the cell empty.`,
    ja: ({ text }) =>
      `${kagi(text)}では、中止かどうか判断できません。中止するセッションには「中止」と入力し、それ以外は空欄にしてください。`,
  },
  address_invalid: {
    en: ({ text }) =>
      `${quote(text)} is not a web address. Copy the whole address from a browser, starting with https://, into the cell as its text.`,
    ja: ({ text }) =>
      `${kagi(text)}はウェブのアドレスではありません。https:// で始まるアドレス全体をブラウザからコピーし、セルの文字として入力してください。`,
  },
  color_invalid: {
    en: ({ text }) =>
      `${quote(text)} is not a color code. Write one such as #1F7A8C, or leave the cell empty to have one chosen.`,
    ja: ({ text }) =>
      `${kagi(text)}は色コードではありません。#1F7A8C のように入力してください。空欄なら自動で選びます。`,
  },
  fraction_invalid: {
    en: ({ text }) =>
      `${quote(text)} is not a fraction of the image. Write a number from 0 to 1, such as 0.25, not pixels.`,
    ja: ({ text }) =>
      `${kagi(text)}は画像に対する割合ではありません。ピクセル数ではなく、0.25 のように 0 から 1 の数で入力してください。`,
  },
  minutes_invalid: {
    en: ({ text }) =>
      `${quote(text)} is not a number of minutes from 1 to ${LIMITS.talkMinutes}. Write how long one talk takes with its questions, such as 8.`,
    ja: ({ text }) =>
      `${kagi(text)}は 1〜${LIMITS.talkMinutes} の分数として読めません。質疑を含めた1演題の時間を、8 のように入力してください。`,
  },
  too_many_in_cell: {
    en: `The cell lists more than ${LIMITS.listedInCell} entries. Keep those that matter most.`,
    ja: `1つのセルに${LIMITS.listedInCell}を超える項目があります。主なものに絞ってください。`,
  },
};
