import { countChanges, diffPrograms } from '@congress/core/program/diff.js';
import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { middleDay } from '@congress/core/publishing/move.js';
import { readTransaction } from '../../../database/transactions.js';
import { readPassword } from '../unlock/passwords.js';
import { countRecords, findConcerns, undoing } from './concerns.js';
import { findCorrections } from './corrections.js';
import { noProgram, parseProgram } from './editions.js';
import { listVersions, noVersion, readVersion } from './history.js';

const PROGRAM_COLUMNS = ['congressId', 'congressName', 'content', 'abstracts'];
const NONE = countChanges({ added: [], removed: [], withdrawn: [], moved: [] });

/** Names one draft, or one version to go back to, over one edition. */
export const basisOf = (source, edition) => `${source?.id} ${edition?.version} ${edition?.publishedAt}`;

const readDraft = (trx) =>
  trx
    .selectFrom('draft')
    .leftJoin('accounts', 'accounts.id', 'draft.authorId')
    .select(['draft.id', 'importedAt', 'email as by', 'warnings', ...PROGRAM_COLUMNS])
    .executeTakeFirst();

async function readEarlier(trx, version) {
  const row = await readVersion(trx, version);
  if (!row) throw noVersion(version);
  return { ...row, id: `version-${version}` };
}

async function readRows(trx, version) {
  const source = await (version ? readEarlier(trx, version) : readDraft(trx));
  const edition = await trx.selectFrom('edition').selectAll().executeTakeFirst();
  if (!source && !edition) throw noProgram();
  const { congressId } = source ?? edition;
  const edits = congressId === edition?.congressId ? await listVersions(trx, { congressId, kind: 'edit' }) : [];
  return { source, edition, edits, password: await readPassword(trx, congressId) };
}

const flat = ({ content, abstracts }) => ({ ...content, abstracts });

// Loading the libraries for time zones and schemas takes as long as the rest of a publish, which seldom needs them.
const findUndone = async (edits, ...programs) =>
  edits.length > 0 ? (await import('@congress/core/publishing/conflicts.js')).findUndone(edits, ...programs) : [];

const continues = (before, after) => before?.content.congress.id === after.content.congress.id;

async function weigh(before, after, { edits, password }) {
  const undoneEdits = await findUndone(edits, before, after);
  return {
    concerns: [...findConcerns(before && flat(before), flat(after), password?.lastDay), ...undoing(undoneEdits)],
    undoneEdits,
    replacedDay: before && !continues(before, after) ? middleDay(before.content) : undefined,
  };
}

/** Ids mean nothing across congresses, so all of another congress counts as added. */
function compare(published, next) {
  const [before, after] = [continues(published, next) ? flat(published) : undefined, flat(next)];
  const diff = diffPrograms(before ?? { ...after, sessions: [], talks: [] }, after);
  return {
    changes: { sessions: countChanges(diff.sessions), talks: countChanges(diff.talks) },
    replacesSample: !before && published?.content.congress.id === SAMPLE_CONGRESS_ID,
    totals: countRecords(before, after),
    corrections: findCorrections(before ?? after, after),
    diff,
  };
}

/** Last year's password and tokens must not open this year's abstracts. */
export const renewsPassword = ({ concerns }) => concerns.some(({ code }) => code === 'moves_congress');

/**
 * What publishing would do: of the kept `version` if one is named, else of the draft, else of the same content anew.
 * Gives the `draft`'s row if it is that, the programs `before` and `after`, `makeRow()`, and the `preview`:
 * `{hasDraft, congressId, congressName, nextVersion, basis, makesPassword, concerns, undoneEdits}`.
 */
export async function propose(db, { version } = {}) {
  const { source, edition, ...known } = await readTransaction(db, (trx) => readRows(trx, version));
  const [before, after] = source ? [edition && parseProgram(edition), parseProgram(source)] : [];
  const checks = version && (await import('./nextProgram.js'));
  if (version) after.content = checks.continuePublished(before.content, after.content);
  const effects = source ? await weigh(before, after, known) : { concerns: [], undoneEdits: [] };
  const { congressId, congressName, content, abstracts } = source ?? edition;
  const draft = version ? undefined : source;
  const preview = {
    hasDraft: Boolean(draft),
    congressId,
    congressName,
    nextVersion: (edition?.version ?? 0) + 1,
    basis: basisOf(source, edition),
    makesPassword: !known.password || renewsPassword(effects),
    ...effects,
  };
  const makeRow = () => (version ? checks.programRow(after) : { congressId, congressName, content, abstracts });
  return { preview, source, draft, before, after, makeRow };
}

/** A proposal's preview with its `changes` counted. Unless the content stays the same, each is listed too. */
export const withChanges = ({ preview, before, after }) => ({
  ...preview,
  ...(after ? compare(before, after) : { changes: { sessions: NONE, talks: NONE } }),
});

export const previewPublish = async (db, options) => withChanges(await propose(db, options));
