import { v4 as randomId } from 'uuid';
import { bytesOf } from '../folder/syncServer.js';

/** One account's folders in memory. `open(congressId)` gives the store that answerSync works on. */
export function createMemoryFolders(saved = { rows: [], epochs: [randomId()], bytes: 0 }) {
  const state = JSON.parse(JSON.stringify(saved));

  function open(congressId) {
    const own = () => state.rows.filter((row) => row.congressId === congressId);
    const find = (kind, ids) => own().filter((row) => row.kind === kind && (!ids || ids.includes(row.record.id)));
    const after = (position, limit) =>
      own()
        .filter((row) => row.position > position)
        .slice(0, limit);
    return {
      position: state.epochs.length - 1,
      epochAt: (position) => state.epochs[position],
      bytes: state.bytes,
      count: () => own().length,
      find,
      after,
      sizesOf: (kind, ids) => new Map(find(kind, ids).map(({ record }) => [record.id, bytesOf(record)])),
      sizesAfter: (position, limit) => after(position, limit).map(({ record }) => bytesOf(record)),
      write(rows, bytes) {
        const keyOf = (row) => `${row.kind}/${row.record.id}`;
        const replaced = new Set(rows.map(keyOf));
        state.rows = state.rows.filter((row) => row.congressId !== congressId || !replaced.has(keyOf(row)));
        state.rows.push(...rows.map((row) => ({ ...row, congressId })));
        state.epochs.push(...Array(rows.length).fill(randomId()));
        state.bytes = bytes;
      },
    };
  }

  return { open, backup: () => JSON.parse(JSON.stringify(state)) };
}
