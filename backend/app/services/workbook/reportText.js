import { listEn, listJa } from './messages/wording.js';

const SHOWN_OF_A_KIND = 10;

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const joined = (parts, separator) => parts.filter(Boolean).join(separator);

const TEXTS = {
  en: {
    warnings: (count) => `${counted(count, 'warning')} (to check; warnings do not stop an import):`,
    errors: (count) => `${counted(count, 'error')} (to correct before importing again):`,
    place: ({ sheet, row, column, cell }) =>
      joined([sheet, row && `row ${row}`, column && `column ${column}`], ', ') + (cell ? ` (cell ${cell})` : ''),
    more: (places) => `... and ${places.length} more of this kind: ${listEn(places)}`,
  },
  ja: {
    warnings: (count) => `警告 ${count}件（確認してください。警告があっても取り込めます）:`,
    errors: (count) => `エラー ${count}件（修正してから、もう一度取り込んでください）:`,
    place: ({ sheet, row, column, cell }) =>
      joined([sheet, row && `${row}行目`, column && `「${column}」列`], ' ') + (cell ? `（セル ${cell}）` : ''),
    more: (places) => `…同じ種類の警告があと${places.length}件あります: ${listJa(places)}`,
  },
};

// The report goes to a terminal, which would obey control characters that came from a cell or a file name.
const indented = (line) => `  ${line.replace(/\p{Cc}+/gu, ' ')}`;

function byKind(warnings) {
  const kinds = new Map(warnings.map(({ code }) => [code, []]));
  for (const warning of warnings) kinds.get(warning.code).push(warning);
  return [...kinds.values()];
}

/**
 * A line for every error and for the first warnings of each kind, or '' if there is neither. Errors come last, where
 * a terminal leaves them in view.
 */
export function formatReport({ errors, warnings }, language = 'en') {
  const texts = TEXTS[language];
  const describe = (problem) => indented(joined([texts.place(problem), problem.message], ': '));
  function describeKind(kind) {
    const others = kind.slice(SHOWN_OF_A_KIND).map(({ sheet, row, cell }) => joined([sheet, cell ?? row], ' '));
    const lines = kind.slice(0, SHOWN_OF_A_KIND).map(describe);
    return joined([...lines, others.length > 0 && indented(texts.more(others))], '\n');
  }
  return joined(
    [
      warnings.length > 0 && `${texts.warnings(warnings.length)}\n${byKind(warnings).map(describeKind).join('\n\n')}`,
      errors.length > 0 && `${texts.errors(errors.length)}\n${errors.map(describe).join('\n')}`,
    ],
    '\n\n',
  );
}
