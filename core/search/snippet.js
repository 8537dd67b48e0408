import { markRuns } from '../text/markup.js';

// In half-width columns. The hit has to fall within two lines of a 320 px screen.
const BEFORE = 24;
const AFTER = 150;

const ELLIPSIS = { text: '…' };
// A cut here would split a character from its second half, its accent, its glyph selector or its dakuten.
const CONTINUES = /[\udc00-\udfff\udb40\u0300-\u036f\ufe00-\ufe0f\u3099\u309aﾞﾟ]/;
const LETTER = /[A-Za-z0-9]/;

/** Walks from a position, by steps of 1 or -1, until the columns are used up or the text ends. */
function walk(text, from, step, columns) {
  let at = from;
  for (let left = columns; left > 0 && at + step >= 0 && at + step <= text.length; at += step) {
    left -= text.charCodeAt(step > 0 ? at : at - 1) > 0x2000 ? 2 : 1;
  }
  const splits = () => CONTINUES.test(text[at]) || (LETTER.test(text[at]) && LETTER.test(text[at - 1]));
  while (at !== from && at > 0 && at < text.length && splits()) at -= step;
  return at;
}

function sliceRuns(runs, start, end) {
  let runEnd = 0;
  return runs.flatMap((run) => {
    const runStart = runEnd;
    runEnd += run.text.length;
    if (runEnd <= start || runStart >= end) return [];
    return { ...run, text: run.text.slice(Math.max(0, start - runStart), end - runStart) };
  });
}

/**
 * A line or two of `runs` around the range `focus`, with `ranges` marked and an ellipsis where text is left out.
 * `text` is the runs' joined text, to which the ranges refer.
 */
export function snippet(runs, text, ranges, focus) {
  const start = walk(text, focus[0], -1, BEFORE);
  const end = walk(text, focus[1], 1, AFTER);
  const near = ranges.filter(([from, to]) => to > start && from < end).map(([from, to]) => [from - start, to - start]);
  const pieces = markRuns(sliceRuns(runs, start, end), near).map((run) => ({
    ...run,
    text: run.text.replace(/\s+/g, ' '),
  }));
  return [...(start > 0 ? [ELLIPSIS] : []), ...pieces, ...(end < text.length ? [ELLIPSIS] : [])];
}
