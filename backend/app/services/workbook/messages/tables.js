// Sheets, their headers, and rows as a whole.
import { columnLabel, sheetLabel, SHEETS } from '../layout.js';
import { columnJa, HARM, kagi, listEn, listJa, quote, sheetJa } from './wording.js';

const KINDS = Object.keys(SHEETS);
const CHOOSE = {
  en: 'Unhide or delete what is hidden, or choose to include or skip it (--hidden include, --hidden skip).',
  ja: '再表示か削除をするか、非表示の部分を含める（--hidden include）か除く（--hidden skip）かを選んでください。',
};

const oneOfEn = (kind, fields) => fields.map((field) => columnLabel(kind, field)).join(' or ');
const oneOfJa = (kind, fields) => fields.map((field) => columnJa(kind, field)).join('か');
const spansOf = (spans) => spans.map(([first, last]) => (first === last ? first : `${first}–${last}`));

export default {
  sheet_missing: {
    en: ({ kind }) => `The workbook has no such sheet. Add a sheet of that name or, in a folder, ${kind}.csv.`,
    ja: ({ kind }) =>
      `${sheetJa(kind)}がありません。この名前のシート（CSV なら ${SHEETS[kind].names[0]}.csv）を追加してください。`,
  },
  sheet_without_rows: {
    en: ({ kind }) => `The sheet has no rows of your own. Enter the ${kind} under the header.`,
    ja: ({ kind }) => `${sheetJa(kind)}にデータがありません。見出しの下に入力してください。`,
  },
  sheet_twice: {
    en: ({ kind, first }) => `${quote(first)} is already the ${kind} sheet. Remove or rename one of the two.`,
    ja: ({ kind, first }) =>
      `${sheetJa(kind)}には、すでに${kagi(first)}があります。片方を削除するか、名前を変えてください。`,
  },
  sheet_unknown: {
    harm: HARM.missing,
    en: `This sheet was not read. If it is part of the program, name it one of: ${KINDS.map(sheetLabel).join(', ')}.`,
    ja: `このシートは読み込んでいません。プログラムの一部なら、次のどれかの名前にしてください: ${KINDS.map((kind) => SHEETS[kind].names[0]).join('、')}。`,
  },
  sheet_empty: {
    harm: HARM.missing,
    en: 'The sheet is empty, without even a header. If it should hold data, export it again.',
    ja: 'シートが空で、見出しもありません。データがあるはずなら、書き出し直してください。',
  },

  header_missing: {
    en: ({ kind }) =>
      `No header row was found. Put a row above the data that names the columns: ${SHEETS[kind].required.map((fields) => oneOfEn(kind, fields)).join(', ')}. If it is there, the text is garbled: save as .xlsx or "CSV UTF-8".`,
    ja: ({ kind }) =>
      `見出しの行が見つかりません。データの上に、列名 ${SHEETS[kind].required.map((fields) => oneOfJa(kind, fields)).join('、')} の行を入れてください。すでにある場合は文字化けしているので、.xlsx か「CSV UTF-8」で保存し直してください。`,
  },
  column_missing: {
    en: 'The header has no such column. Add it, or correct its heading.',
    ja: '見出しにこの列がありません。列を追加するか、見出しを直してください。',
  },
  column_twice: {
    en: ({ letter, heading, field }) =>
      `Column ${letter}, ${quote(heading)}, is already the ${field} column. Remove or rename one of the two.`,
    ja: ({ letter, heading }) =>
      `${letter}列の${kagi(heading)}と同じ意味の列です。片方を削除するか、見出しを変えてください。`,
  },
  columns_unknown: {
    harm: HARM.missing,
    en: ({ columns }) =>
      `Unknown columns, neither read nor stored: ${columns.map(({ heading, letter }) => (heading ? quote(heading) : `${letter} (no heading)`)).join(', ')}. If one is part of the program, correct its heading.`,
    ja: ({ columns }) =>
      `次の列は、読み込みも保存もしていません: ${columns.map(({ heading, letter }) => (heading ? kagi(heading) : `${letter}列（見出しなし）`)).join('、')}。プログラムの一部なら、見出しを直してください。`,
  },

  row_above_header: {
    en: 'This row looks like data, but it is above the header. Move the header above it.',
    ja: 'データらしい行が、見出しより上にあります。見出しの行をいちばん上に移してください。',
  },
  row_too_long: {
    en: ({ cells, headings }) =>
      `The row has ${cells} cells but the header has ${headings}. Put "..." around any cell that holds the file's separator (comma, semicolon or tab).`,
    ja: ({ cells, headings }) =>
      `見出しは${headings}列ですが、この行には${cells}個のセルがあります。区切り文字（カンマ・セミコロン・タブ）を含むセルは "…" で囲んでください。`,
  },
  band_passed_over: {
    harm: HARM.missing,
    en: 'This row is one merged cell, and was passed over as a heading. If it is part of the program, fill in its columns.',
    ja: '結合されたセルだけの行のため、見出しとみなして読み飛ばしました。プログラムの一部なら、各列に入力してください。',
  },
  text_struck: {
    en: ({ kind }) =>
      `Text is struck through, but the app would show it as valid. Delete it${kind === 'talks' ? ', mark the talk as withdrawn (取り下げ)' : ''} or remove the line.`,
    ja: ({ kind }) =>
      `取り消し線の付いた文字がありますが、アプリでは有効な内容として表示されます。その文字を消すか、${kind === 'talks' ? '演題を「取り下げ」にするか、' : ''}取り消し線を外してください。`,
  },
  strike_rule_unknown: {
    en: ({ formula, range }) =>
      `The conditional format ${quote(formula)} on ${quote(range)} can strike text through, and the file does not show where it does. Delete or withdraw what it strikes, then remove the rule (Home > Conditional Formatting > Manage Rules).`,
    ja: ({ formula, range }) =>
      `範囲${kagi(range)}の条件付き書式${kagi(formula)}は取り消し線を付けますが、どのセルに付くかはファイルから判断できません。線の付いた内容を削除するか取り下げにしてから、ルールを削除してください（ホーム > 条件付き書式 > ルールの管理）。`,
  },

  hidden_rows: {
    en: ({ spans }) =>
      `Hidden or filtered-out rows hold data that may not be meant for the program: ${listEn(spansOf(spans))}. ${CHOOSE.en}`,
    ja: ({ spans }) =>
      `非表示の行（フィルターで隠れた行を含む）に、公開してよいか分からないデータがあります。行番号: ${listJa(spansOf(spans))}。${CHOOSE.ja}`,
  },
  hidden_rows_included: {
    harm: HARM.wrong,
    en: ({ spans }) => `Hidden rows are in the program, as you chose: ${listEn(spansOf(spans))}.`,
    ja: ({ spans }) => `指定どおり、非表示の行もプログラムに含めました。行番号: ${listJa(spansOf(spans))}。`,
  },
  hidden_rows_skipped: {
    harm: HARM.missing,
    en: ({ spans }) => `Hidden rows were left out, as you chose: ${listEn(spansOf(spans))}.`,
    ja: ({ spans }) => `指定どおり、非表示の行を除きました。行番号: ${listJa(spansOf(spans))}。`,
  },
  hidden_sheet: {
    en: `The sheet is hidden, so it may not be meant for the program. ${CHOOSE.en}`,
    ja: `このシートは非表示のため、公開してよいか分かりません。${CHOOSE.ja}`,
  },
  hidden_sheet_included: {
    harm: HARM.wrong,
    en: 'This hidden sheet is in the program, as you chose.',
    ja: '指定どおり、この非表示のシートもプログラムに含めました。',
  },
  hidden_sheet_skipped: {
    harm: HARM.missing,
    en: 'This hidden sheet was left out, as you chose.',
    ja: '指定どおり、この非表示のシートを除きました。',
  },

  session_id_column_missing: {
    en: "Add a column セッションID (sessionId), with a code such as S1 that is the same in all rows of a session and never changes. Favorites hang on it, so a session's title, time, room or number cannot serve.",
    ja: '「セッションID」列を追加し、同じセッションの行すべてに、今後変えない記号（S1 など）を入力してください。参加者のお気に入りが紐づくため、変わることのあるセッション名・時間・会場・番号では代用できません。',
  },
  talk_id_column_missing: {
    en: "Add a column 演題ID (talkId) with a code for each talk that never changes, such as its submission number (登録番号). Favorites and notes hang on it, so a talk's title or program number cannot serve.",
    ja: '「演題ID」列を追加し、演題ごとに今後変えない記号（登録番号など）を入力してください。参加者のお気に入りとメモが紐づくため、変わることのある演題名や演題番号では代用できません。',
  },
  session_rows_differ: {
    en: ({ id, firstRow }) =>
      `Row ${firstRow} has something else in this column for the same session, ${quote(id)}. Make them the same, or give different sessions different ids. If the column is not about the session, rename it.`,
    ja: ({ id, firstRow }) =>
      `同じセッション${kagi(id)}の${firstRow}行目と、この列の内容が違います。内容をそろえるか、別のセッションなら別のIDにしてください。セッションの情報でない列なら、見出しを変えてください。`,
  },
};
