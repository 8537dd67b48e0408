/** A fault in the user's file. Its message gives the cause and what to do; whoever catches it knows the place. */
export class Refusal extends Error {}

/** Collects problems as `{sheet?, row?, column?, cell?, message}`. `cell` is an address such as F5. */
export function createReport() {
  const errors = [];
  const warnings = [];
  const error = (place, message) => void errors.push({ ...place, message });
  return {
    errors,
    warnings,
    error,
    warn: (place, message) => void warnings.push({ ...place, message }),
    refuse(place, thrown) {
      if (!(thrown instanceof Refusal)) throw thrown;
      error(place, thrown.message);
    },
  };
}

/** A user's text inside a message, cut to a readable length. */
export function quote(text) {
  const characters = [...String(text).slice(0, 200)];
  return `"${characters.slice(0, 60).join('')}${characters.length > 60 ? '…' : ''}"`;
}

function formatProblem({ sheet, row, column, cell, message }) {
  const place = [sheet, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
  const line = place ? `${place}${cell ? ` (cell ${cell})` : ''}: ${message}` : message;
  // The report goes to a terminal, which would obey control characters that came from a cell or a file name.
  return `  ${line.replace(/\p{Cc}+/gu, ' ')}`;
}

function formatSection(problems, noun, meaning) {
  if (problems.length === 0) return [];
  const sheets = [...new Set(problems.map((problem) => problem.sheet))];
  const position = new Map(sheets.map((sheet, index) => [sheet, index]));
  const sorted = problems.toSorted(
    (a, b) => position.get(a.sheet) - position.get(b.sheet) || (a.row ?? 0) - (b.row ?? 0),
  );
  const heading = `${problems.length} ${noun}${problems.length === 1 ? '' : 's'} (${meaning}):`;
  return [[heading, ...sorted.map(formatProblem)].join('\n')];
}

/** Every problem on a line of its own, or '' if there is none. Errors come last, where a terminal leaves them in view. */
export const formatReport = ({ errors, warnings }) =>
  [
    ...formatSection(warnings, 'warning', 'to check; warnings do not stop an import'),
    ...formatSection(errors, 'error', 'to correct before importing again'),
  ].join('\n\n');
