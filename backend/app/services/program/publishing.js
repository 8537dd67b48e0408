import { sql } from '../../../database/kysely.js';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { addPasswordIfMissing, prepareFirstPassword } from '../unlock/passwords.js';
import { readEdition } from './editions.js';
import { basisOf, previewPublish } from './preview.js';
import { waitForServers } from './servedProgram.js';

const PROGRAM_COLUMNS = ['congressId', 'congressName', 'content', 'abstracts'];

const conflict = (code, message) => new AppError(code, message, { status: 409 });
const changedMeanwhile = () =>
  conflict('changed_meanwhile', 'Someone else has just imported or published. Check the program and try again.');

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

/**
 * Publishes the draft as the next version, or with `orRepublish` and no draft, the same content anew.
 * `confirmed` is the `basis` of a preview that a person has agreed to, and holds for that very draft alone.
 * Gives `{edition, password}`, the password only if this publish made one.
 */
export async function publish(db, { orRepublish = false, confirmed } = {}) {
  const { hasDraft, congressId, nextVersion, concerns, basis } = await previewPublish(db);
  if (!hasDraft && !orRepublish) throw conflict('no_draft', 'There is no draft. Run "congress import <path>" first.');
  if (confirmed && confirmed !== basis) throw changedMeanwhile();
  if (concerns.length > 0 && !confirmed) {
    throw conflict('needs_confirmation', concerns.map((concern) => concern.message).join(' '));
  }
  const first = await prepareFirstPassword(db, congressId);

  const result = await writeTransaction(db, async (trx) => {
    const previous = await readEdition(trx);
    const draft = await trx.selectFrom('draft').select('id').executeTakeFirst();
    if (basisOf(draft, previous) !== basis) throw changedMeanwhile();
    // Devices choose by this time, so it rises even if the clock was set back.
    const time = Math.max(Date.now(), previous ? Date.parse(previous.publishedAt) + 1 : 0);
    const stamp = { version: nextVersion, publishedAt: new Date(time).toISOString() };
    await (hasDraft ? promoteDraft(trx, stamp) : trx.updateTable('edition').set(stamp).execute());
    const added = first && (await addPasswordIfMissing(trx, congressId, first.hash));
    return { edition: { ...stamp, congressId }, password: added ? first.password : undefined };
  });
  await waitForServers();
  return result;
}
