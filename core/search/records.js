// A segment's records lie end to end in one `text`, and `bounds` says where. A string of its own for each would make
// opening a stored index copy all of the text, so a record is cut out only when a query has to read it.

// A record is its titles, its details and its id. `bounds` has the start of each part, and lastly the end of all.
export const PARTS = 3;

/** A generator that returns `{text, bounds}`. `textsOf(record)` gives its folded `[titles, details]`. */
export function* layOutRecords(records, textsOf) {
  const parts = [];
  const bounds = new Int32Array(PARTS * records.length + 1);
  for (const record of records) {
    // An id can hold any character, and as JSON it holds none that a file would lose.
    for (const part of [...textsOf(record), JSON.stringify(record.id)]) {
      bounds[parts.length + 1] = bounds[parts.length] + part.length;
      parts.push(part);
    }
    yield;
  }
  return { text: parts.join(''), bounds };
}

export const countOf = ({ bounds }) => (bounds.length - 1) / PARTS;

/** A record's titles and details. */
export const textAt = ({ text, bounds }, place) => text.slice(bounds[PARTS * place], bounds[PARTS * place + 2]);

/** Where the titles end in `textAt`. */
export const titleEndAt = ({ bounds }, place) => bounds[PARTS * place + 1] - bounds[PARTS * place];

export const idAt = ({ text, bounds }, place) =>
  JSON.parse(text.slice(bounds[PARTS * place + 2], bounds[PARTS * place + 3]));

export const beginsWith = ({ text, bounds }, place, prefix) => text.startsWith(prefix, bounds[PARTS * place]);
