// Sorted keys, each with a few numbers, for what is looked up whole and not searched for inside a text: names and codes.
// As a segment's records do, the keys lie end to end in one `text`.

/** A generator that returns a table of `entries`, each `[key, ...numbers]` with as many numbers as the others. */
export function* buildTable(entries) {
  const byKey = new Map();
  const byInitial = new Map();
  for (const entry of entries) {
    const [key] = entry;
    if (!byInitial.has(key[0])) byInitial.set(key[0], []);
    if (!byKey.has(key)) byInitial.get(key[0]).push(key);
    byKey.set(key, [...(byKey.get(key) ?? []), entry]);
    yield;
  }
  const keys = [];
  const bounds = [0];
  const values = [];
  // Sorted a letter at a time, since one sort of them all could not pause.
  for (const initial of [...byInitial.keys()].sort()) {
    for (const key of byInitial.get(initial).sort()) {
      for (const entry of byKey.get(key)) {
        keys.push(key);
        bounds.push(bounds[bounds.length - 1] + key.length);
        values.push(...entry.slice(1));
      }
    }
    yield;
  }
  return { text: keys.join(''), bounds: Int32Array.from(bounds), values: Int32Array.from(values) };
}

function firstFrom({ text, bounds }, key, first) {
  let low = first;
  for (let high = bounds.length - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (text.slice(bounds[middle], bounds[middle + 1]) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The rows whose key begins with `prefix`: `from` the first, up `to` but not including the other. */
export function rowsBeginning(table, prefix) {
  const from = firstFrom(table, prefix, 0);
  const isThere = from < table.bounds.length - 1 && table.text.startsWith(prefix, table.bounds[from]);
  return { from, to: isThere ? firstFrom(table, `${prefix}\uffff`, from) : from };
}
