import { format, getFormatDateInfo, isDateFormat, isValidFormat } from 'numfmt';

// Formats that a file may use without spelling them out (ECMA-376 part 1, 18.8.30), with those of Japanese Excel.
const BUILT_IN_DATES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
];
const BUILT_IN_WITHOUT_YEAR = [16, 35, 53, 56];
const LONGEST_FORMAT = 255;
// Commas, decimals and the like dress a number up, and leave it the same number.
const DRESSED_NUMBER = /^[¥$]? ?([1-9][\d,]*|0)(\.\d+)?(E\+\d+|%)?$/;
const NUMERALS = { 1: '〇一二三四五六七八九', 2: '〇壱弐参四伍六七八九', 3: '０１２３４５６７８９' };

/** The library leaves out [DBNum1] to [DBNum3], which write digits as kanji or at full width. */
function inNumerals(shown, code) {
  const style = /\[DBNum([123])\]/i.exec(code)?.[1];
  if (!style) return shown;
  const spellTens = (_, tens, ones) => `${tens === '1' ? '' : tens}十${ones === '0' ? '' : ones}`;
  const digits = style === '1' && /General/i.test(code) ? shown.replace(/\b([1-9])(\d)\b/, spellTens) : shown;
  return digits.replace(/\d/g, (digit) => NUMERALS[style][digit]);
}

function readCustom(code) {
  if (code.length > LONGEST_FORMAT || /^(General|@)$/i.test(code) || !isValidFormat(code)) return {};
  if (isDateFormat(code)) {
    const { year, day } = getFormatDateInfo(code);
    return { isDate: true, hidesYear: day && !year };
  }
  const show = (value) => format(code, value, { throws: false, nbsp: false }).trim();
  return {
    showNumber(number) {
      if (!Number.isSafeInteger(number) || number < 0) return number;
      const shown = inNumerals(show(number), code);
      return shown === '' || (number === 0 && shown.endsWith('-')) || DRESSED_NUMBER.test(shown) ? number : shown;
    },
    showText: code.includes('@') ? show : undefined,
  };
}

/**
 * What a number format does to a cell: `{isDate, hidesYear}`, or `{showNumber, showText}` for one such as 000,
 * "第"0"会場" or "O-"@. A format that the file spells out counts whatever its id: Apple Numbers uses low ones.
 */
export function readNumberFormat(id, code) {
  if (code !== undefined) return readCustom(code);
  const isDate = BUILT_IN_DATES.some(([first, last]) => id >= first && id <= last);
  return { isDate, hidesYear: BUILT_IN_WITHOUT_YEAR.includes(id) };
}
