// What a publish would do. Comparing two programs takes long enough to hold up a server's other requests, so the import,
// which compares them anyway, stores the outcome for the publish and its previews.
import { countChanges, diffPrograms } from '@congress/core/program/diff.js';
import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { readTransaction, writeTransaction } from '../../../database/transactions.js';
import { countRecords, findConcerns } from './concerns.js';
import { findCorrections } from './corrections.js';
import { noProgram, parseContent } from './editions.js';

const NO_CHANGES = countChanges({ added: [], removed: [], withdrawn: [], moved: [] });
const NO_EFFECTS = { changes: { sessions: NO_CHANGES, talks: NO_CHANGES }, concerns: [] };

/** Names one draft over one edition. */
export const basisOf = (draft, edition) => `${draft?.id} ${edition?.version} ${edition?.publishedAt}`;

/** The rows of the draft and the edition, and the `subject` of a publish: the draft, or else the edition again. */
async function readRows(db, largeColumns = []) {
  const columns = ['congressId', 'congressName', ...largeColumns];
  const { draft, edition } = await readTransaction(db, async (trx) => ({
    draft: await trx.selectFrom('draft').select('id').select(columns).executeTakeFirst(),
    edition: await trx.selectFrom('edition').select(['version', 'publishedAt']).select(columns).executeTakeFirst(),
  }));
  if (!draft && !edition) throw noProgram();
  const { congressId, congressName } = draft ?? edition;
  const nextVersion = (edition?.version ?? 0) + 1;
  const subject = { hasDraft: Boolean(draft), congressId, congressName, nextVersion, basis: basisOf(draft, edition) };
  return { subject, draft, edition };
}

const parseProgram = (row) => ({ ...parseContent(row.content), abstracts: JSON.parse(row.abstracts) });

/** The plan with every change listed. Ids mean nothing across congresses, so all of another congress counts as added. */
export async function previewPublish(db) {
  const { subject, draft, edition } = await readRows(db, ['content', 'abstracts']);
  const before = edition && parseProgram(edition);
  const after = draft ? parseProgram(draft) : before;
  const continues = before?.congress.id === after.congress.id;
  const diff = diffPrograms(continues ? before : { ...after, sessions: [], talks: [] }, after);
  return {
    ...subject,
    changes: { sessions: countChanges(diff.sessions), talks: countChanges(diff.talks) },
    concerns: findConcerns(before, after),
    replacesSample: !continues && before?.congress.id === SAMPLE_CONGRESS_ID,
    totals: countRecords(continues ? before : undefined, after),
    corrections: findCorrections(continues ? before : after, after),
    diff,
  };
}

/** Keeps a preview's outcome for `planPublish`, which uses it only while its basis holds. */
export function storePlan(db, { basis, changes, concerns }) {
  const row = { basis, effects: JSON.stringify({ changes, concerns }) };
  return writeTransaction(db, async (trx) => {
    await trx.deleteFrom('plan').execute();
    await trx.insertInto('plan').values(row).execute();
  });
}

/** `{hasDraft, congressId, congressName, nextVersion, basis, changes, concerns}`, where `changes` are counts. */
export async function planPublish(db) {
  const { subject } = await readRows(db);
  if (!subject.hasDraft) return { ...subject, ...NO_EFFECTS };
  const stored = await db.selectFrom('plan').select('effects').where('basis', '=', subject.basis).executeTakeFirst();
  // There is none if the import was cut short or an earlier release's, or if the sample was loaded after it.
  return stored ? { ...subject, ...JSON.parse(stored.effects) } : previewPublish(db);
}
