const OPENING = '([{【〔';
const CLOSING = ')]}】〕';

/**
 * A half-width text with the inside of each outermost pair of brackets blanked out by `_`, so that a pattern run on it
 * sees only what is outside brackets, at the same positions. A closing bracket with nothing to close stays.
 */
export function maskBrackets(text) {
  let masked = '';
  let position = 0;
  let depth = 0;
  for (const { 0: bracket, index } of text.matchAll(/[()[\]{}【】〔〕]/g)) {
    if (OPENING.includes(bracket)) {
      if (depth === 0) {
        masked += text.slice(position, index + 1);
        position = index + 1;
      }
      depth += 1;
    } else if (depth > 0 && (depth -= 1) === 0) {
      masked += '_'.repeat(index - position);
      position = index;
    }
  }
  return masked + text.slice(position);
}

export function isBalanced(text) {
  const open = [];
  for (const character of text) {
    if (OPENING.includes(character)) open.push(OPENING.indexOf(character));
    else if (CLOSING.includes(character) && open.pop() !== CLOSING.indexOf(character)) return false;
  }
  return open.length === 0;
}

/** The pieces of `text` between the matches of a global pattern in its masked form. */
export function splitAt(text, masked, pattern) {
  const pieces = [];
  let position = 0;
  for (const match of masked.matchAll(pattern)) {
    // A first group, if the pattern has one, belongs to the piece before.
    pieces.push(text.slice(position, match.index + (match[1]?.length ?? 0)));
    position = match.index + match[0].length;
  }
  return [...pieces, text.slice(position)].map((piece) => piece.trim()).filter(Boolean);
}
