import { randomUUID } from 'node:crypto';
import { isSample } from '@congress/core/program/edition.js';
import { sql } from '../../../database/kysely.js';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { endTokens, preparePassword, readPassword, replacePassword, storePassword } from '../unlock/passwords.js';
import { readEdition } from './editions.js';
import { basisOf, previewPublish, renewsPassword } from './preview.js';
import { findReceipt, storeReceipt } from './receipts.js';
import { waitForServers } from './servedProgram.js';

const PROGRAM_COLUMNS = ['congressId', 'congressName', 'content', 'abstracts'];

const conflict = (code, en, ja) => new AppError(code, { en, ja }, { status: 409 });
const changedMeanwhile = () =>
  conflict(
    'changed_meanwhile',
    'Someone else has just imported, published or set the password. Nothing was published. Check and try again.',
    'ほかの人が取り込み・公開・パスワード設定を行いました。公開はしていません。確認してやり直してください。',
  );

async function promoteDraft(trx, { version, publishedAt }) {
  await trx.deleteFrom('edition').execute();
  const stamp = [sql.lit(version).as('version'), sql.lit(publishedAt).as('publishedAt')];
  await trx
    .insertInto('edition')
    .columns(['version', 'publishedAt', ...PROGRAM_COLUMNS])
    .expression(trx.selectFrom('draft').select([...stamp, ...PROGRAM_COLUMNS]))
    .execute();
  await trx.deleteFrom('draft').execute();
  await trx.updateTable('images').set({ published: 1 }).where('published', '=', 0).execute();
}

function refuseUnlessAgreed(preview, { orRepublish, basis, confirmed }) {
  if (!preview.hasDraft && !orRepublish) {
    const ja = '下書きがありません。先にワークブックを取り込んでください。';
    throw conflict('no_draft', 'There is no draft. Import a workbook first.', ja);
  }
  if (preview.concerns.length > 0 && !confirmed) {
    const join = (language) => preview.concerns.map(({ texts }) => texts[language]).join(' ');
    throw conflict('needs_confirmation', join('en'), join('ja'));
  }
  if ([basis, confirmed].some((seen) => seen && seen !== preview.basis)) throw changedMeanwhile();
}

async function givePassword(trx, preview, hash) {
  const { congressId } = preview;
  if (renewsPassword(preview)) {
    await replacePassword(trx, congressId, hash);
    return endTokens(trx, congressId);
  }
  // The one that was made here may have been shown already, so it is not dropped in silence.
  if (await readPassword(trx, congressId)) throw changedMeanwhile();
  return storePassword(trx, congressId, hash);
}

async function writeEdition(trx, { hasDraft, congressId, nextVersion, basis, replacedDay }) {
  const previous = await readEdition(trx);
  const draft = await trx.selectFrom('draft').select('id').executeTakeFirst();
  if (basisOf(draft, previous) !== basis) throw changedMeanwhile();
  // Devices choose by this time, so it rises even if the clock was set back.
  const time = Math.max(Date.now(), previous ? Date.parse(previous.publishedAt) + 1 : 0);
  const stamp = { version: nextVersion, publishedAt: new Date(time).toISOString() };
  await (hasDraft ? promoteDraft(trx, stamp) : trx.updateTable('edition').set(stamp).execute());
  if (replacedDay) {
    await trx
      .updateTable('passwords')
      .set({ lastDay: replacedDay })
      .where('congressId', '=', previous.congressId)
      .execute();
  }
  return { ...stamp, congressId };
}

async function publishOnce(db, requestId, { showPassword, ...agreement }) {
  const preview = await previewPublish(db);
  refuseUnlessAgreed(preview, agreement);
  const needsPassword = renewsPassword(preview) || !(await readPassword(db, preview.congressId));
  const { password, hash } = needsPassword ? await preparePassword(preview.congressId, requestId) : {};
  if (password) await showPassword?.(password);
  return writeTransaction(db, async (trx) => {
    const edition = await writeEdition(trx, preview);
    if (password) await givePassword(trx, preview, hash);
    await storeReceipt(trx, requestId, edition, isSample(edition) ? null : hash);
    return { edition, password };
  });
}

/**
 * Publishes the draft as the next version. Gives `{edition, password}`, the password only if this publish made one.
 * - `orRepublish`: with no draft, publish the same content anew.
 * - `basis`: that of a preview. What it showed is published, or nothing.
 * - `confirmed`: the same, from a person who has also agreed to its concerns.
 * - `requestId`: a random UUID. Sent again, it publishes nothing more and gives the same result.
 * - `showPassword(password)`: awaited before a new password is stored.
 */
export async function publish(db, { requestId = randomUUID(), ...options } = {}) {
  const result = await publishOnce(db, requestId, options).catch(async (error) => {
    // A repeat fails, at the latest on its receipt. So can a commit that went through, if the database's reply is lost.
    return (await findReceipt(db, requestId)) ?? Promise.reject(error);
  });
  await waitForServers();
  return result;
}
