// A cursor is a position in a server's sequence of changes. The epoch names that sequence: restoring a backup starts
// a new one, since positions would otherwise be handed out twice.

export const writeCursor = (epoch, position) => `${epoch}.${position}`;

/**
 * Gives `{position, reset}`. Without a cursor the position is 0. So it is for a cursor that this sequence did not
 * issue, and `reset` then tells the caller that what it knows of the server no longer holds.
 */
export function readCursor(cursor, epoch, latest) {
  if (!cursor) return { position: 0, reset: false };
  const [, itsEpoch, position] = /^(.*)\.(\d{1,15})$/.exec(cursor) ?? [];
  const known = itsEpoch === epoch && Number(position) <= latest;
  return known ? { position: Number(position), reset: false } : { position: 0, reset: true };
}
