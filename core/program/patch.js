// What turns one version of a snapshot, or of the abstracts' reply, into another. A patch has the `fields` that differ
// and, for each of the `lists` that does, its parts in order: a `count` of the old records `from` a place, or new `records`.
import * as z from 'zod';

const place = z.number().int().min(0);
const part = z.union([z.object({ from: place, count: place }), z.object({ records: z.array(z.unknown()) })]);

export const patchReplySchema = z.object({
  since: z.string(),
  patch: z.object({ fields: z.record(z.string(), z.unknown()), lists: z.record(z.string(), z.array(part)) }),
});

/** Names the edition that a device holds. The number alone would not, since a restored server uses numbers again. */
export const sinceOf = ({ version, publishedAt }) => `${version}_${publishedAt}`;

function partsOf(before, after) {
  const texts = before.map((record) => JSON.stringify(record));
  const places = new Map(texts.map((text, from) => [text, from]));
  const parts = [];
  for (const record of after) {
    const text = JSON.stringify(record);
    const last = parts[parts.length - 1];
    if (last?.count && texts[last.from + last.count] === text) last.count += 1;
    else if (places.has(text)) parts.push({ from: places.get(text), count: 1 });
    else if (last?.records) last.records.push(record);
    else parts.push({ records: [record] });
  }
  return parts;
}

export function makePatch(before, after) {
  const patch = { fields: {}, lists: {} };
  for (const [name, value] of Object.entries(after)) {
    if (Array.isArray(value) && Array.isArray(before[name])) {
      const parts = partsOf(before[name], value);
      const isSame = value.length === before[name].length && parts.every(({ from }) => from === 0) && parts.length < 2;
      if (!isSame) patch.lists[name] = parts;
    } else if (JSON.stringify(value) !== JSON.stringify(before[name])) {
      patch.fields[name] = value;
    }
  }
  return patch;
}

/** Null if the patch asks for records that `before` lacks. */
export function applyPatch(before, { fields, lists }) {
  const after = { ...before, ...fields };
  for (const [name, parts] of Object.entries(lists)) {
    const old = Array.isArray(before[name]) ? before[name] : [];
    if (parts.some(({ from, count }) => from + count > old.length)) return null;
    after[name] = parts.flatMap(({ records, from, count }) => records ?? old.slice(from, from + count));
  }
  return after;
}
