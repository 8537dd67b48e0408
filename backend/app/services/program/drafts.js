import { randomUUID } from 'node:crypto';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { parseContent } from './editions.js';
import { continuePublished, programRow } from './nextProgram.js';
import { previewPublish } from './preview.js';

/** An image's name is the hash of its bytes, so one that is already stored keeps them, and stays published. */
export async function storeImages(trx, images, { published }) {
  for (const { name, bytes } of images) {
    await trx
      .insertInto('images')
      .values({ name, published: Number(published), bytes: Buffer.from(bytes) })
      .onConflict((conflict) =>
        published ? conflict.column('name').doUpdateSet({ published: 1 }) : conflict.doNothing(),
      )
      .execute();
  }
}

/** The bytes of an image of the draft or of any version. For staff alone. */
export const readAnyImage = async (db, name) =>
  (await db.selectFrom('images').select('bytes').where('name', '=', name).executeTakeFirst())?.bytes;

async function clearDraft(trx) {
  await trx.deleteFrom('draft').execute();
  await trx.deleteFrom('images').where('published', '=', 0).execute();
}

/** Replaces the draft with what `readWorkbook` gave. */
export async function storeDraft(db, { content, abstracts, images = [], warnings = [], startCells }, authorId = null) {
  const edition = await db.selectFrom('edition').select('content').executeTakeFirst();
  const next = continuePublished(edition && parseContent(edition.content), content, startCells);
  const row = {
    id: randomUUID(),
    ...programRow({ content: next, abstracts }),
    authorId,
    importedAt: new Date().toISOString(),
    // Whoever opens the draft reads them in their own language.
    warnings: JSON.stringify(warnings.map(({ message, ...warning }) => warning)),
  };
  await writeTransaction(db, async (trx) => {
    await clearDraft(trx);
    await trx.insertInto('draft').values(row).execute();
    await storeImages(trx, images, { published: false });
  });
}

/** The same, and gives the preview of publishing it. */
export async function saveDraft(db, workbook) {
  await storeDraft(db, workbook);
  return previewPublish(db);
}

/** Only the draft of that id, so that nobody discards a colleague's newer one unseen. */
export const discardDraft = (db, id) =>
  writeTransaction(db, async (trx) => {
    const draft = await trx.selectFrom('draft').select('id').executeTakeFirst();
    if (!draft || draft.id === id) return clearDraft(trx);
    const texts = {
      en: 'Someone has imported another workbook since. Nothing was discarded.',
      ja: 'その後、別のブックが取り込まれています。何も破棄していません。',
    };
    throw new AppError('changed_meanwhile', texts, { status: 409 });
  });
