// The year of a date that is written without one, such as 7月17日（土）.
import { toDay, yearsIn } from '../cells/dates.js';
import { toText, unformatted } from '../cells/text.js';
import { fieldsFor, findHeader } from '../files/grid.js';

const distinct = (years) => [...new Set(years)].filter(Boolean);
const yearOf = (day) => Number(day?.slice(0, 4));

function titleTexts(sheets) {
  return ['congress', 'sessions', 'talks'].flatMap((kind) => {
    const lines = sheets[kind]?.lines ?? [];
    const { at } = findHeader(lines, fieldsFor(kind));
    return lines.slice(0, Math.max(at, 0)).flatMap(({ cells }) => cells.map((cell) => String(unformatted(cell))));
  });
}

/**
 * Gives a function that reads a session's date. A missing year is that of the other dates, or else the one in the
 * congress's name or id. Titles and guide pages name other years too, so theirs counts only if a weekday confirms it.
 */
export function createDayReader(tables, sheets) {
  const texts = (kind, fields) =>
    (tables[kind] ?? []).flatMap((row) => fields.map((field) => row.peek(field, toText) ?? ''));
  const named = distinct(texts('congress', ['nameJa', 'nameEn', 'id']).flatMap(yearsIn));
  let known;
  function findYears() {
    const shown = (cell) => (cell.hidesYear ? undefined : toDay(cell));
    const dated = distinct(tables.sessions.map((row) => yearOf(row.peek('date', shown))));
    const mentioned = [...titleTexts(sheets), ...texts('guide', ['bodyJa', 'bodyEn'])].flatMap(yearsIn);
    return { stated: dated.length > 0 ? dated : named, mentioned: distinct(mentioned) };
  }

  const warned = new Set();
  return (row) =>
    row.require('date', (cell) => {
      const warnOnce = (code, params) => !warned.has(code) && warned.add(code) && row.warn('date', code, params);
      const day = toDay(cell, (hasWeekday) => {
        const { stated, mentioned } = (known ??= findYears());
        if (!hasWeekday && stated.length === 1) warnOnce('year_assumed', { year: stated[0] });
        return stated.length === 0 && hasWeekday ? mentioned : stated;
      });
      // Excel completes 7/17 with the year in which it is typed, and then does not show that year.
      if (cell.hidesYear && named.length > 0 && !named.includes(yearOf(day))) {
        row.error('date', 'hidden_year_differs', { day, year: named[0] });
      }
      return day;
    });
}
