/** `{version, publishedAt, congressId}` of the published program, or undefined before the first publish. */
export const readEdition = (db) =>
  db.selectFrom('edition').select(['version', 'publishedAt', 'congressId']).executeTakeFirst();

/** The published program whole: its edition, and the JSON texts of its snapshot and of its abstracts reply. */
export async function readPublished(db) {
  const row = await db.selectFrom('edition').selectAll().executeTakeFirst();
  if (!row) return undefined;
  const { version, publishedAt, congressId } = row;
  const opening = (fields) => JSON.stringify(fields).slice(0, -1);
  return {
    edition: { version, publishedAt, congressId },
    snapshotJson: `${opening({ version, publishedAt })},${row.content.slice(1)}`,
    abstractsJson: `${opening({ version, publishedAt, congressId })},"abstracts":${row.abstracts}}`,
  };
}
