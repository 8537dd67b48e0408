/** One account's folders in memory. `open(congressId, epoch)` gives the store that answerSync works on. */
export function createMemoryFolders(saved = { rows: [], position: 0, count: 0 }) {
  const state = JSON.parse(JSON.stringify(saved));

  const open = (congressId, epoch) => {
    const own = () => state.rows.filter((row) => row.congressId === congressId);
    return {
      epoch,
      position: state.position,
      count: state.count,
      find: async (kind, ids) => own().filter((row) => row.kind === kind && (!ids || ids.includes(row.record.id))),
      after: async (position, limit) =>
        own()
          .filter((row) => row.position > position)
          .slice(0, limit),
      async write(rows, count) {
        const keyOf = (row) => `${row.kind}/${row.record.id}`;
        const replaced = new Set(rows.map(keyOf));
        state.rows = state.rows.filter((row) => row.congressId !== congressId || !replaced.has(keyOf(row)));
        state.rows.push(...rows.map((row) => ({ ...row, congressId })));
        state.position = rows[rows.length - 1].position;
        state.count = count;
      },
    };
  };

  return { open, backup: () => JSON.parse(JSON.stringify(state)) };
}
