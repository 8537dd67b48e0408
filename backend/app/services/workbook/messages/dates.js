// Dates, times and the time zone.
import { HARM, kagi, quote } from './wording.js';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const DATE = {
  en: 'Write year, month and day, as in 2027/7/17.',
  ja: '2027/7/17 のように年・月・日の順で入力してください。',
};
const TIME = {
  en: 'Write hours and minutes, as in 9:00 or 13:30.',
  ja: '9:00 や 13:30 のように時と分を入力してください。',
};
const ZONE = { en: 'Write a name such as Asia/Tokyo.', ja: 'Asia/Tokyo のような名前で入力してください。' };

/** A message that quotes the cell, says what is wrong with it, and ends in `advice`. */
const aboutText = (advice, en, ja) => ({
  en: ({ text }) => `${quote(text)} ${en} ${advice.en}`,
  ja: ({ text }) => `${kagi(text)}${ja}${advice.ja}`,
});

export default {
  date_order_unclear: aboutText(
    DATE,
    'is ambiguous: the month could come first or second.',
    'は、どちらの数字が月か判断できません。',
  ),
  date_year_unclear: aboutText(
    DATE,
    'is ambiguous: it does not show which number is the year.',
    'は、どの数字が年か判断できません。',
  ),
  date_without_year: aboutText(
    DATE,
    'has no year, and the rest of the workbook does not settle it.',
    'には年がなく、ほかのセルからも年を特定できません。',
  ),
  date_is_number: aboutText(
    DATE,
    'is a plain number, perhaps a date that lost its format. Format the cell as a date.',
    'はただの数値です。日付の表示形式が外れたのであれば、セルの表示形式を「日付」にしてください。',
  ),
  date_invalid: aboutText(DATE, 'is not a date.', 'は日付として読めません。'),
  date_not_in_calendar: {
    en: ({ text }) => `${quote(text)} is not in the calendar. Correct the month or the day.`,
    ja: ({ text }) => `${kagi(text)}は存在しない日付です。月か日を直してください。`,
  },
  date_wrong_weekday: {
    en: ({ text, year, weekday }) =>
      `${quote(text)} names the wrong weekday: in ${year} that date is a ${WEEKDAYS[weekday]}. Correct the date or the weekday.`,
    ja: ({ text, year, weekday }) =>
      `${kagi(text)}の曜日が合いません。${year}年のこの日は${'日月火水木金土'[weekday]}曜日です。日付か曜日を直してください。`,
  },
  date_out_of_range: {
    en: `The cell holds a time alone, or a date in the wrong century. ${DATE.en}`,
    ja: `セルに時刻だけが入っているか、年が大きくずれています。${DATE.ja}`,
  },
  year_assumed: {
    harm: HARM.wrong,
    en: ({ year }) =>
      `Dates without a year were read as in ${year}, the year that the workbook gives elsewhere. If that is wrong, write their year.`,
    ja: ({ year }) =>
      `年のない日付は、ブックのほかの箇所に合わせて${year}年として読みました。違う場合は、年から入力してください。`,
  },
  hidden_year_differs: {
    en: ({ day, year }) =>
      `The cell shows no year but holds ${day}, and the congress is named for ${year}. Excel adds the year in which a date is typed. Type it again with its year or, if it is right, choose a format that shows the year.`,
    ja: ({ day, year }) =>
      `年が表示されていませんが、セルの中身は ${day} で、大会名・大会IDの${year}年と合いません。Excel は入力した時点の年を補います。年から入力し直してください。正しい場合は、年の見える表示形式にしてください。`,
  },
  days_far_apart: {
    harm: HARM.wrong,
    en: ({ day, gap, earlier, earlierRow }) =>
      `${day} is ${gap} days after the day before it, ${earlier} (row ${earlierRow}). Check the year and month of both.`,
    ja: ({ day, gap, earlier, earlierRow }) =>
      `${day} は、その前の開催日 ${earlier}（${earlierRow}行目）から${gap}日も離れています。両方の年と月を確認してください。`,
  },

  time_is_number: aboutText(TIME, 'is a plain number, not a time.', 'はただの数値で、時刻ではありません。'),
  time_invalid: aboutText(TIME, 'is not a single time.', 'は1つの時刻として読めません。'),
  time_not_on_clock: aboutText(TIME, 'is not a time on the clock.', 'では時刻が定まりません。'),
  time_out_of_range: {
    en: `The cell is not between 0:00 and 48:00. ${TIME.en}`,
    ja: `時刻が 0:00 から 48:00 の範囲にありません。${TIME.ja}`,
  },
  time_on_other_day: {
    en: ({ day }) => `The cell holds a date that is not the session's, ${day}. Correct one of the two. ${TIME.en}`,
    ja: ({ day }) => `セルに、セッションの日付（${day}）と違う日付が入っています。どちらかを直してください。${TIME.ja}`,
  },
  time_missing: {
    en: `The cell holds a date but no time. ${TIME.en}`,
    ja: `セルに日付だけが入っていて、時刻がありません。${TIME.ja}`,
  },
  time_has_seconds: { en: `The time has seconds. ${TIME.en}`, ja: `時刻に秒が含まれています。${TIME.ja}` },
  time_skipped: {
    en: ({ zone, clock, day }) =>
      `Clocks in ${zone} skip ${clock} on ${day} for daylight saving. Enter a time that exists.`,
    ja: ({ zone, clock, day }) =>
      `${zone} では、夏時間への切り替えのため ${day} に ${clock} はありません。存在する時刻を入力してください。`,
  },
  time_repeated: {
    en: ({ zone, clock, day, choices }) =>
      `Clocks in ${zone} show ${clock} twice on ${day}, as daylight saving ends. Write ${choices.join(' or ')}.`,
    ja: ({ zone, clock, day, choices }) =>
      `${zone} では、夏時間が終わる ${day} に ${clock} が2回あります。${choices.join(' か ')} と入力してください。`,
  },
  time_wrong_offset: {
    en: ({ zone, offset }) => `${zone} is not at UTC${offset} then. Write the time as clocks at the venue show it.`,
    ja: ({ zone, offset }) => `この日時の ${zone} は UTC${offset} ではありません。会場の現地時刻で入力してください。`,
  },
  end_before_start: {
    en: ({ start, end, nextDay }) =>
      `The end, ${end}, is before the start, ${start}. Correct one of them, by the 24-hour clock. If it ends on the next day, write ${nextDay}.`,
    ja: ({ start, end, nextDay }) =>
      `終了（${end}）が開始（${start}）より前です。どちらかを24時間制で直してください。翌日に終わる場合は ${nextDay} と入力します。`,
  },
  end_without_start: {
    en: 'The talk has an end but no start. Enter the start, or remove the end.',
    ja: '演題に終了時刻だけがあり、開始時刻がありません。開始を入力するか、終了を消してください。',
  },

  zone_abbreviated: aboutText(
    ZONE,
    'is an abbreviation, which zones can share.',
    'は略称のため、地域を特定できません。',
  ),
  zone_unknown: aboutText(ZONE, 'is not a time zone.', 'というタイムゾーンはありません。'),
};
