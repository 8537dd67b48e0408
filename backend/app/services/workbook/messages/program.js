// How the rows of a workbook fit together.
import { sheetLabel } from '../layout.js';
import { LIMITS } from '../limits.js';
import { HARM, kagi, quote, sheetJa } from './wording.js';

const NOUNS = {
  sessions: { en: 'session', ja: 'セッション' },
  talks: { en: 'talk', ja: '演題' },
  rooms: { en: 'room', ja: '会場' },
  categories: { en: 'category', ja: 'カテゴリ' },
  labels: { en: 'label', ja: 'ラベル' },
  floors: { en: 'floor', ja: 'フロア' },
};

const bookedTwice = (advice) => ({
  harm: HARM.wrong,
  en: ({ name, day, span, otherSheet, otherRow, otherSpan }) =>
    `${quote(name)} is booked twice on ${day}: here at ${span}, and in ${otherSheet} row ${otherRow} at ${otherSpan}. ${advice.en}`,
  ja: ({ name, day, span, otherSheet, otherRow, otherSpan }) =>
    `${kagi(name)}の予定が ${day} に重なっています。この行は ${span}、${otherSheet} ${otherRow}行目は ${otherSpan} です。${advice.ja}`,
});

export default {
  congress_twice: {
    en: ({ firstRow }) => `Row ${firstRow} already describes the congress. Keep only one row.`,
    ja: ({ firstRow }) => `大会の情報は${firstRow}行目にあります。このシートは1行だけにしてください。`,
  },
  id_twice: {
    en: ({ kind, id, firstRow, row }) =>
      `The id ${quote(id)} is in both row ${firstRow} and row ${row}. Give the newer ${NOUNS[kind].en} an id of its own.`,
    ja: ({ kind, id, firstRow, row }) =>
      `ID${kagi(id)}が${firstRow}行目と${row}行目の両方にあります。あとから加えた${NOUNS[kind].ja}に別のIDを付けてください。`,
  },
  entry_twice: {
    en: ({ name, firstRow }) =>
      `${quote(name)} is also in row ${firstRow}. Keep one of the two rows, or give them different names.`,
    ja: ({ name, firstRow }) =>
      `${kagi(name)}は${firstRow}行目にもあります。片方の行を消すか、別の名前にしてください。`,
  },
  entry_unknown: {
    en: ({ kind, name }) =>
      `${quote(name)} is not in the ${sheetLabel(kind)} sheet. Correct the name, or add the ${NOUNS[kind].en} there.`,
    ja: ({ kind, name }) => `${kagi(name)}が${sheetJa(kind)}にありません。名前を直すか、そのシートに追加してください。`,
  },
  entry_unused: {
    harm: HARM.untidy,
    en: ({ kind, name }) =>
      `No session has the ${NOUNS[kind].en} ${quote(name)}. Delete the row if it is not a ${NOUNS[kind].en}.`,
    ja: ({ kind, name }) =>
      `${kagi(name)}を使うセッションがありません。${NOUNS[kind].ja}でなければ、この行を削除してください。`,
  },
  session_unknown: {
    en: ({ id }) => `No session has the id ${quote(id)}. Use an id from the ${sheetLabel('sessions')} sheet.`,
    ja: ({ id }) => `IDが${kagi(id)}のセッションはありません。${sheetJa('sessions')}にあるIDを入力してください。`,
  },
  too_many_rooms: {
    en: `The cell lists more than ${LIMITS.roomsOfSession} rooms. For a session in every room, leave it empty.`,
    ja: `会場が${LIMITS.roomsOfSession}を超えています。全会場にまたがるセッションは、空欄にしてください。`,
  },
  talk_outside_session: {
    harm: HARM.wrong,
    en: ({ span, sessionId, sessionSpan }) =>
      `The talk, ${span}, lies outside its session ${quote(sessionId)}, ${sessionSpan}. Check both times.`,
    ja: ({ span, sessionId, sessionSpan }) =>
      `演題の時間（${span}）が、セッション${kagi(sessionId)}の時間（${sessionSpan}）からはみ出しています。両方を確認してください。`,
  },
  room_booked_twice: bookedTwice({
    en: 'Check the times, unless they share the room.',
    ja: '同じ会場を同時に使うのでなければ、時間を確認してください。',
  }),
  person_booked_twice: bookedTwice({
    en: 'Check the times, or add #2 to a namesake.',
    ja: '時間を確認してください。同姓同名の別人なら、一方の名前に #2 を付けます。',
  }),

  position_incomplete: {
    en: 'The cell is empty. Fill in all of x, y, w and h, or none of them.',
    ja: 'セルが空です。左位置・上位置・幅・高さは、4つとも入力するか、4つとも空欄にしてください。',
  },
  position_without_size: {
    en: 'The room has no size on the map. Enter a fraction above 0.',
    ja: '地図上の会場の大きさが 0 です。0 より大きい割合を入力してください。',
  },
  position_off_map: {
    en: ({ start, length }) =>
      `The room runs off the map: ${start} + ${length} is over 1. Correct its position or size.`,
    ja: ({ start, length }) =>
      `${start} + ${length} が 1 を超えるため、会場が地図からはみ出します。位置か大きさを直してください。`,
  },
  position_without_floor: {
    en: 'The room has a position but no floor. Enter the floor whose map it is on.',
    ja: '会場に位置はありますが、フロアがありません。どのフロアの地図か入力してください。',
  },
  floors_missing: {
    harm: HARM.missing,
    en: ({ name }) =>
      `There is no ${sheetLabel('floors')} sheet, so the room is on no map. Add the sheet to show ${quote(name)}.`,
    ja: ({ name }) =>
      `${sheetJa('floors')}がないため、この会場は地図に出ません。${kagi(name)}の地図を出すには、シートを追加してください。`,
  },

  example_in_cell: {
    en: "The cell still holds the template's example. Type over it, or clear it.",
    ja: 'テンプレートの記入例が残っています。上書きするか、消してください。',
  },
  example_left_out: {
    harm: HARM.untidy,
    en: 'This example from the template was left out. You can delete the row.',
    ja: 'テンプレートの記入例のため、取り込んでいません。この行は削除してかまいません。',
  },
  template_unfilled: {
    harm: HARM.wrong,
    en: ({ mark }) =>
      `This is the template with nothing filled in, so the program is its examples. Type over the rows marked ${mark}.`,
    ja: ({ mark }) =>
      `未記入のテンプレートのため、記入例をプログラムとして取り込みました。${mark}の行を上書きしてください。`,
  },
};
