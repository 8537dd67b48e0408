import { isSample } from '@congress/core/program/edition.js';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { endTokens, preparePassword, readPassword, replacePassword, storePassword } from '../unlock/passwords.js';
import { questionsIn } from './concerns.js';
import { readEdition } from './editions.js';
import { cutUp, writeEdition } from './history.js';
import { basisOf, propose, renewsPassword } from './preview.js';
import { publishOnce, storeReceipt } from './receipts.js';

const conflict = (code, en, ja, details) => new AppError(code, { en, ja }, { status: 409, details });
const changedMeanwhile = () =>
  conflict(
    'changed_meanwhile',
    'Someone else has just imported, published or set the password. Nothing was published. Check and try again.',
    'ほかの人が取り込み・公開・パスワード設定を行いました。公開はしていません。確認してやり直してください。',
  );

function refuseUnlessAgreed(preview, { version, orRepublish, basis, confirmed }) {
  if (!preview.hasDraft && !version && !orRepublish) {
    const ja = '下書きがありません。先にワークブックを取り込んでください。';
    throw conflict('no_draft', 'There is no draft. Import a workbook first.', ja);
  }
  if (preview.concerns.length > 0 && !confirmed) {
    const join = (language) => preview.concerns.map(({ texts }) => texts[language]).join(' ');
    throw conflict('needs_confirmation', join('en'), join('ja'), (language) => questionsIn(preview, language));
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

/** Ends the draft if that is what is published, and refuses if anything has moved since the preview. */
async function takeSource(trx, { preview: { hasDraft, basis, replacedDay }, source }, version) {
  const previous = await readEdition(trx);
  const present = version ? source : await trx.selectFrom('draft').select('id').executeTakeFirst();
  if (basisOf(present, previous) !== basis) throw changedMeanwhile();
  if (hasDraft) {
    await trx.deleteFrom('draft').execute();
    await trx.updateTable('images').set({ published: 1 }).where('published', '=', 0).execute();
  }
  if (replacedDay) {
    await trx
      .updateTable('passwords')
      .set({ lastDay: replacedDay })
      .where('congressId', '=', previous.congressId)
      .execute();
  }
}

const originOf = ({ hasDraft }, { version, authorId }) =>
  version
    ? { kind: 'rollback', authorId, details: { to: version } }
    : { kind: hasDraft ? 'upload' : 'republish', authorId };

async function prepareRow(proposal) {
  const row = proposal.makeRow();
  return { row, pieces: cutUp(row) };
}

async function publishProposal(db, requestId, options) {
  const proposal = options.proposal ?? (await propose(db, options));
  const { preview } = proposal;
  refuseUnlessAgreed(preview, options);
  // The hash is made on another thread meanwhile.
  const [{ password, hash }, { row, pieces }] = await Promise.all([
    preview.makesPassword ? preparePassword(preview.congressId, requestId) : {},
    prepareRow(proposal),
  ]);
  if (password) await options.showPassword?.(password);
  return writeTransaction(db, async (trx) => {
    await takeSource(trx, proposal, options.version);
    const edition = await writeEdition(trx, row, originOf(preview, options), pieces);
    if (password) await givePassword(trx, preview, hash);
    await storeReceipt(trx, requestId, edition, isSample(edition) ? null : hash);
    return { edition, password };
  });
}

/**
 * Publishes the draft as the next version. Gives `{edition, password}`, the password only if this publish made one.
 * - `version`: publish this kept version anew instead, and leave the draft waiting.
 * - `authorId`: the account that the history names.
 * - `orRepublish`: with no draft, publish the same content anew.
 * - `basis`: that of a preview. What it showed is published, or nothing.
 * - `confirmed`: the same, from a person who has also agreed to its concerns.
 * - `proposal`: that of `propose`, if the caller has just made it.
 * - `requestId`: a random UUID. Sent again, it publishes nothing more and gives the same result.
 * - `showPassword(password)`: awaited before a new password is stored.
 */
export const publish = (db, options = {}) =>
  publishOnce(db, options.requestId, (requestId) => publishProposal(db, requestId, options));
