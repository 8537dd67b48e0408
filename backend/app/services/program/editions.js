import { AppError } from '../../errors.js';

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

/** The bytes of an image of this or an earlier edition, since devices update in their own time. */
export async function readImage(db, name) {
  const query = db.selectFrom('images').select('bytes').where('name', '=', name).where('published', '=', 1);
  return (await query.executeTakeFirst())?.bytes;
}

export const noProgram = () =>
  new AppError('no_program', 'No program has been published yet. Import a workbook and publish it.', { status: 404 });
