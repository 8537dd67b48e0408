import { countChanges } from '@congress/core/program/diff.js';

// What can send someone to the wrong room comes first.
const GROUPS = ['moved', 'withdrawn', 'removed', 'added'];
const KINDS = ['sessions', 'talks'];

const inTimeOrder = (entries) => [...entries].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

/** One flat list: for each update a summary, then a heading and the entries of each group that has any. */
export const changeRows = (updates) =>
  updates.flatMap((update) => {
    const prefix = `${update.to.publishedAt}/${update.to.version}`;
    const counts = KINDS.map((kind) => ({
      kind,
      counts: Object.entries(countChanges(update[kind])).filter(([, count]) => count > 0),
    })).filter((line) => line.counts.length > 0);

    const groups = GROUPS.flatMap((group) =>
      KINDS.flatMap((kind) => {
        const entries = inTimeOrder(update[kind][group]);
        if (entries.length === 0) return [];
        return [
          { type: 'heading', key: `${prefix}/${group}/${kind}`, group, kind, count: entries.length },
          ...entries.map((entry) => ({ type: 'entry', key: `${prefix}/${kind}/id/${entry.id}`, group, entry })),
        ];
      }),
    );
    return [{ type: 'summary', key: prefix, update, counts }, ...groups];
  });
