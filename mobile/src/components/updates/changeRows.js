import { countChanges, countEdits } from '@congress/core/program/diff.js';

// As `[group, kind]`. What can send someone to the wrong room comes first.
const GROUPS = [
  ['withdrawn', 'sessions'],
  ['moved', 'sessions'],
  ['moved', 'talks'],
  ['renamed', 'rooms'],
  ['withdrawn', 'talks'],
  ['removed', 'sessions'],
  ['removed', 'talks'],
  ['added', 'sessions'],
  ['added', 'talks'],
  ['edited', 'sessions'],
  ['edited', 'talks'],
  ['corrected', 'abstracts'],
];

const inTimeOrder = (entries) => [...entries].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));

/** `{kind, counts}` for each kind that changed, where `counts` are `[name, number]`. */
const countLines = ({ sessions, talks, rooms, abstracts }) =>
  Object.entries({
    sessions: {
      cancelled: sessions.withdrawn.length,
      ...countChanges(sessions),
      withdrawn: 0,
      ...countEdits(sessions),
    },
    talks: { ...countChanges(talks), ...countEdits(talks) },
    rooms: { renamed: rooms.renamed.length },
    abstracts: { corrected: abstracts.corrected.length },
  })
    .map(([kind, counts]) => ({ kind, counts: Object.entries(counts).filter(([, count]) => count > 0) }))
    .filter((line) => line.counts.length > 0);

/** One flat list: for each update a summary, then a heading and the entries of each group that has any. */
export const changeRows = (updates) =>
  updates.flatMap((update) => {
    const prefix = `${update.to.publishedAt}/${update.to.version}`;
    const groups = GROUPS.flatMap(([group, kind]) => {
      const isRoom = kind === 'rooms';
      const entries = isRoom ? update[kind][group] : inTimeOrder(update[kind][group]);
      if (entries.length === 0) return [];
      return [
        { type: 'heading', key: `${prefix}/${group}/${kind}`, group, kind, count: entries.length },
        ...entries.map((entry) => ({
          type: isRoom ? 'room' : 'entry',
          key: `${prefix}/${kind}/id/${entry.id}`,
          group,
          entry,
        })),
      ];
    });
    return [{ type: 'summary', key: prefix, update, counts: countLines(update) }, ...groups];
  });
