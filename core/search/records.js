// A segment's records lie end to end in one `text`, and `bounds` says where. A string of its own for each would make
// opening a stored index copy all of the text, so a record is cut out only when a query has to read it.
import { createMarks, loosen, packMarks } from '../text/loose.js';

/** Ends each field of a text. Folding removes it from text and query alike, so no match can cross it. */
export const BREAK = '\n';

// A record is its titles, its details and its id. `bounds` has the start of each part, and lastly the end of all.
export const PARTS = 3;

// Names and affiliations come again and again, and are most of a program's text. Longer texts seldom do.
const MAX_REPEATED_LENGTH = 150;

/** Gives a `loosen` that remembers short texts. */
function createLoosener() {
  const known = new Map();
  return (field) => {
    if (known.has(field)) return known.get(field);
    const { text, marks } = loosen(field);
    const loose = { text, marks };
    if (field.length <= MAX_REPEATED_LENGTH) known.set(field, loose);
    return loose;
  };
}

/** A generator that returns `{text, marks, bounds}`. `textsOf(record)` gives `[titles, details]`, two lists of plain texts. */
export function* layOutRecords(records, textsOf) {
  const pieces = [];
  const loosenOnce = createLoosener();
  const bounds = new Int32Array(PARTS * records.length + 1);
  let marks = createMarks(0);
  let length = 0;
  let part = 0;
  function append(text, ownMarks) {
    if ((length + text.length) >> 4 >= marks.length - 1) {
      const grown = createMarks(2 * (length + text.length));
      grown.set(marks);
      marks = grown;
    }
    packMarks(ownMarks, marks, length);
    pieces.push(text);
    length += text.length;
  }
  for (const record of records) {
    for (const fields of textsOf(record)) {
      for (const loose of fields.map(loosenOnce)) append(loose.text + BREAK, loose.marks);
      bounds[(part += 1)] = length;
    }
    // An id can hold any character, and as JSON it holds none that a file would lose.
    append(JSON.stringify(record.id), []);
    bounds[(part += 1)] = length;
    yield;
  }
  return { text: pieces.join(''), marks: marks.slice(0, createMarks(length).length), bounds };
}

export const countOf = ({ bounds }) => (bounds.length - 1) / PARTS;

/** A record's titles and details. */
export const textAt = ({ text, bounds }, place) => text.slice(bounds[PARTS * place], bounds[PARTS * place + 2]);

/** Where the titles end in `textAt`. */
export const titleEndAt = ({ bounds }, place) => bounds[PARTS * place + 1] - bounds[PARTS * place];

/** Where the marks of `textAt` begin. */
export const firstMarkAt = ({ bounds }, place) => bounds[PARTS * place] - bounds[0];

export const idAt = ({ text, bounds }, place) =>
  JSON.parse(text.slice(bounds[PARTS * place + 2], bounds[PARTS * place + 3]));
