// A cursor is a position in a server's sequence of changes, and an epoch that names the sequence up to there. A server
// whose data has gone back in time hands the same positions out again, and does so under other epochs.

export const writeCursor = (epoch, position) => `${epoch}.${position}`;

/**
 * Gives `{position, reset}`. Without a cursor the position is 0. So it is for a cursor that this sequence did not
 * issue, and `reset` then tells the caller that what it knows of the server no longer holds.
 */
export async function readCursor(cursor, epochAt, latest) {
  if (!cursor) return { position: 0, reset: false };
  const [, epoch, digits] = /^(.*)\.(\d{1,15})$/.exec(cursor) ?? [];
  const position = Number(digits);
  const known = position <= latest && epoch === (await epochAt(position));
  return known ? { position, reset: false } : { position: 0, reset: true };
}
