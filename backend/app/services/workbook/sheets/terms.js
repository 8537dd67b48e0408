import { oneLine, toPlain } from '../cells/text.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';

function toSpellings(cell) {
  const spellings = [
    ...new Set(
      toPlain(cell)
        .split(/[;；、\n]/)
        .map(oneLine),
    ),
  ].filter(Boolean);
  if (spellings.length > LIMITS.spellingsOfTerm) throw new Refusal('term_with_too_many_spellings');
  if (spellings.some((spelling) => spelling.length > LIMITS.termLength)) throw new Refusal('term_too_long');
  return spellings;
}

/** The sets of spellings that search takes as one term. */
export function readTerms(rows) {
  rows[LIMITS.termSets]?.error('words', 'too_many_terms');
  return rows.slice(0, LIMITS.termSets).flatMap((row) => {
    const spellings = row.read('words', toSpellings) ?? [];
    if (spellings.length === 1) row.warn('words', 'term_alone', { term: spellings[0] });
    return spellings.length > 1 ? [spellings] : [];
  });
}
