// Titles and abstracts may hold <SUP>, <SUB>, <I>, <B>, <U> and <BR> in either case. Any other "<" is text.
// The importer resolves character references, except that it writes "&lt;" and "&amp;" for those that would otherwise
// be read as markup here.

const TOKEN = /<(\/?)(sup|sub|i|b|u)>|<\/?br\s*\/?>|&(lt|amp);/gi;
const CHARACTERS = { lt: '<', amp: '&' };

const hasMarkup = (source) => source.includes('<') || source.includes('&');

/**
 * Splits marked-up text into runs `{text, sup?, sub?, i?, b?, u?}`. Joined, their texts equal `plainText(source)`.
 * A tag left open lasts to the end, and a closing tag with nothing to close is dropped.
 */
export function parseMarkup(source) {
  if (!hasMarkup(source)) return source ? [{ text: source }] : [];
  const runs = [];
  const open = {};
  let text = '';
  let position = 0;
  const endRun = () => {
    if (text) runs.push({ text, ...open });
    text = '';
  };
  source.replace(TOKEN, (token, closing, tag, reference, index) => {
    text += source.slice(position, index);
    position = index + token.length;
    if (tag) {
      endRun();
      if (closing) delete open[tag.toLowerCase()];
      else open[tag.toLowerCase()] = true;
    } else {
      text += reference ? CHARACTERS[reference.toLowerCase()] : '\n';
    }
    return '';
  });
  text += source.slice(position);
  endRun();
  return runs;
}

export const plainText = (source) =>
  hasMarkup(source)
    ? parseMarkup(source)
        .map((run) => run.text)
        .join('')
    : source;

/** Cuts runs at `[start, end)` ranges of their joined text, sorted and disjoint, and flags the pieces inside as `hit`. */
export function markRuns(runs, ranges) {
  const pieces = [];
  let runStart = 0;
  let next = 0;
  for (const run of runs) {
    const runEnd = runStart + run.text.length;
    for (let at = runStart; at < runEnd;) {
      while (next < ranges.length && ranges[next][1] <= at) next += 1;
      const [from, to] = ranges[next] ?? [runEnd, runEnd];
      const hit = from <= at;
      const end = Math.min(runEnd, hit ? to : from);
      pieces.push({ ...run, text: run.text.slice(at - runStart, end - runStart), ...(hit && { hit }) });
      at = end;
    }
    runStart = runEnd;
  }
  return pieces;
}
