import { UNCALCULATED } from '../../cells/text.js';
import { readRuns, showRuns, unescaped } from './strings.js';
import { childOf, isTrue } from './xml.js';

const SECOND = 1000;
const DAY = 86_400 * SECOND;
const EPOCHS = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };
const CLOCK = /^T?(\d\d):(\d\d)(?::(\d\d(?:\.\d+)?))?Z?$/;
const DURATION = /^P(?:(\d+)D)?T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+(?:\.\d+)?)S)?$/;
const LOCAL_DATE = /^(1899-12-30|(?!190)(19|2\d)\d\d-\d\d-\d\d)(T[\d:.]+)?$/;

/** Strict OOXML writes dates, times and lengths of time in ISO 8601. A form with a zone is left to be read as text. */
function fromIso(text) {
  const clock = CLOCK.exec(text);
  const parts = clock ? [0, ...clock.slice(1)] : DURATION.exec(text)?.slice(1);
  if (!parts) return LOCAL_DATE.test(text) ? new Date(text.includes('T') ? `${text}Z` : text) : text;
  const [days, hours, minutes, seconds] = parts.map((part) => Number(part ?? 0));
  return new Date(EPOCHS[1900] + days * DAY + ((hours * 60 + minutes) * 60 + seconds) * SECOND);
}

/**
 * Gives a function from a `c` element to `{value, struck}`, where the value is what the cell shows: a string, number,
 * boolean, Date (to be read as UTC, with `hidesYear` if its format shows none) or `{text, marked}`.
 */
export function createCellReader({ strings, styles, dateSystem, recalculates }) {
  const formulas = new Map();
  const shownStrings = new Map();

  /** A look-up of an empty cell gives 0. So does every formula of a program that cannot calculate. */
  function fromZero(formula) {
    if (recalculates) return UNCALCULATED;
    return /[*/]/.test((formula.text || (formulas.get(formula.attributes.si) ?? '')).replace(/"[^"]*"|'[^']*'/g, ''))
      ? 0
      : '';
  }

  function fromNumber(written, formula, { isDate, hidesYear, showNumber }) {
    const number = Number(written);
    if (!Number.isFinite(number)) throw new Error('A number cell holds something else');
    if (number === 0 && formula && fromZero(formula) !== 0) return fromZero(formula);
    if (!isDate) return showNumber ? showNumber(number) : number;
    return Object.assign(new Date(EPOCHS[dateSystem] + Math.round(number * DAY)), hidesYear && { hidesYear });
  }

  function fromRuns(runs, { font, format }) {
    const shown = showRuns(runs, font);
    if (format.showText && typeof shown.value === 'string' && shown.value.trim())
      shown.value = format.showText(shown.value) || shown.value;
    return shown;
  }

  // One long string may stand in many cells.
  function fromShared(index, styleId, style) {
    const key = `${index} ${styleId}`;
    if (!shownStrings.has(key)) shownStrings.set(key, fromRuns(strings[index], style));
    return shownStrings.get(key);
  }

  return (cell) => {
    const { t: type = 'n', s: styleId } = cell.attributes;
    const style = styles.cellStyle(styleId);
    const written = childOf(cell, 'v')?.text;
    const formula = childOf(cell, 'f');
    if (formula?.text && formula.attributes.si) formulas.set(formula.attributes.si, formula.text);
    if (type === 'inlineStr') return fromRuns(readRuns(childOf(cell, 'is')), style);
    if (!written) return { value: formula && type !== 'str' ? UNCALCULATED : '' };
    if (type === 's') return fromShared(Number(written), styleId, style);
    if (type === 'str') return fromRuns([{ text: unescaped(written) }], style);
    const { struck } = style.font;
    if (type === 'n') return { value: fromNumber(written, formula, style.format), struck };
    return { value: type === 'b' ? isTrue(written) : type === 'd' ? fromIso(written) : written, struck };
  };
}
