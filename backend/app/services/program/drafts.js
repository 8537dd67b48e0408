import { randomUUID } from 'node:crypto';
import { abstractSchema, contentSchema } from '@congress/core/program/schema.js';
import { localized } from '@congress/core/text/localized.js';
import { writeTransaction } from '../../../database/transactions.js';
import { parseContent } from './editions.js';
import { keepIdentities } from './identities.js';
import { previewPublish } from './preview.js';
import { refuseStrandedTalks } from './strandedTalks.js';

/** A program as the draft and edition tables hold it. Parsing drops every field that is not on the public list. */
export function programRow({ content, abstracts }) {
  return {
    congressId: content.congress.id,
    congressName: localized(content.congress, 'name', 'ja'),
    content: JSON.stringify(contentSchema.parse(content)),
    abstracts: JSON.stringify(abstracts.map((abstract) => abstractSchema.parse(abstract))),
  };
}

/** An image's name is the hash of its bytes, so one that is already stored stays as it is. */
export async function storeImages(trx, images, { published }) {
  for (const { name, bytes } of images) {
    await trx
      .insertInto('images')
      .values({ name, published: Number(published), bytes: Buffer.from(bytes) })
      .onConflict((conflict) => conflict.column('name').doNothing())
      .execute();
  }
}

/** The content as the next version of the published program, if that is the same congress's. */
async function continuePublished(db, content) {
  const row = await db
    .selectFrom('edition')
    .select('content')
    .where('congressId', '=', content.congress.id)
    .executeTakeFirst();
  if (!row) return content;
  const published = parseContent(row.content);
  refuseStrandedTalks(published, content);
  return keepIdentities(published, content);
}

/** Replaces the draft with what `readWorkbook` gave, and gives the preview of publishing it. */
export async function saveDraft(db, { content, abstracts, images = [] }) {
  const row = { id: randomUUID(), ...programRow({ content: await continuePublished(db, content), abstracts }) };
  await writeTransaction(db, async (trx) => {
    await trx.deleteFrom('draft').execute();
    await trx.deleteFrom('images').where('published', '=', 0).execute();
    await trx.insertInto('draft').values(row).execute();
    await storeImages(trx, images, { published: false });
  });
  return previewPublish(db);
}
