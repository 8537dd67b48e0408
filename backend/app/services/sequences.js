// Nothing tells a server that its data folder was copied back, or its database rolled back, and it then hands out
// positions that devices already hold. So each write leaves a random mark, and a cursor counts only with the mark of
// the write that filled its position.
import { randomBytes } from 'node:crypto';
import { readEpoch } from './epoch.js';

/** A device that is further behind than this starts again, which costs one full sync. */
const POSITIONS_KEPT = 20_000;

/** An account's sequence of folder changes or, without an account, that of the notices. For one transaction. */
export function openSequence(trx, accountId = null) {
  const sequence = accountId ?? 'notices';
  const epochs = new Map();
  let epoch;

  async function readEpochAt(position) {
    epoch ??= await readEpoch(trx);
    if (position === 0) return epoch;
    const write = await trx
      .selectFrom('sequenceMarks')
      .select('mark')
      .where('sequence', '=', sequence)
      .where('position', '>=', position)
      .orderBy('position')
      .limit(1)
      .executeTakeFirst();
    return epoch + (write?.mark ?? '');
  }

  return {
    epochAt(position) {
      if (!epochs.has(position)) epochs.set(position, readEpochAt(position));
      return epochs.get(position);
    },

    /** Call it with the last position that a write has filled. */
    async mark(position) {
      const mark = randomBytes(6).toString('base64url');
      await trx.insertInto('sequenceMarks').values({ sequence, position, mark, accountId }).execute();
      if (position <= POSITIONS_KEPT) return;
      await trx
        .deleteFrom('sequenceMarks')
        .where('sequence', '=', sequence)
        .where('position', '<', position - POSITIONS_KEPT)
        .execute();
    },
  };
}
