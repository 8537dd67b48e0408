import { countChanges, diffPrograms } from '@congress/core/program/diff.js';
import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { middleDay } from '@congress/core/publishing/move.js';
import { readTransaction } from '../../../database/transactions.js';
import { readPassword } from '../unlock/passwords.js';
import { countRecords, findConcerns } from './concerns.js';
import { findCorrections } from './corrections.js';
import { noProgram, parseContent } from './editions.js';

const NAME_COLUMNS = ['congressId', 'congressName'];
const PROGRAM_COLUMNS = [...NAME_COLUMNS, 'content', 'abstracts'];
const NONE = countChanges({ added: [], removed: [], withdrawn: [], moved: [] });

/** Names one draft over one edition. */
export const basisOf = (draft, edition) => `${draft?.id} ${edition?.version} ${edition?.publishedAt}`;

async function readRows(trx) {
  const draft = await trx.selectFrom('draft').select('id').select(PROGRAM_COLUMNS).executeTakeFirst();
  const columns = ['version', 'publishedAt', ...(draft ? PROGRAM_COLUMNS : NAME_COLUMNS)];
  const edition = await trx.selectFrom('edition').select(columns).executeTakeFirst();
  return { draft, edition, password: draft && (await readPassword(trx, draft.congressId)) };
}

const parseProgram = (row) => ({ ...parseContent(row.content), abstracts: JSON.parse(row.abstracts) });

/** Ids mean nothing across congresses, so all of another congress counts as added. */
function compare(before, after, lastDay) {
  const continues = before?.congress.id === after.congress.id;
  const diff = diffPrograms(continues ? before : { ...after, sessions: [], talks: [] }, after);
  return {
    changes: { sessions: countChanges(diff.sessions), talks: countChanges(diff.talks) },
    concerns: findConcerns(before, after, lastDay),
    replacedDay: before && !continues ? middleDay(before) : undefined,
    replacesSample: !continues && before?.congress.id === SAMPLE_CONGRESS_ID,
    totals: countRecords(continues ? before : undefined, after),
    corrections: findCorrections(continues ? before : after, after),
    diff,
  };
}

/**
 * What a publish would do: `{hasDraft, congressId, congressName, nextVersion, basis, changes, concerns}`, where `changes`
 * are counts. With a draft, every change is listed too.
 */
export async function previewPublish(db) {
  const { draft, edition, password } = await readTransaction(db, readRows);
  if (!draft && !edition) throw noProgram();
  const { congressId, congressName } = draft ?? edition;
  const nextVersion = (edition?.version ?? 0) + 1;
  const effects = draft
    ? compare(edition && parseProgram(edition), parseProgram(draft), password?.lastDay)
    : { changes: { sessions: NONE, talks: NONE }, concerns: [] };
  return {
    hasDraft: Boolean(draft),
    congressId,
    congressName,
    nextVersion,
    basis: basisOf(draft, edition),
    ...effects,
  };
}

/** Last year's password and tokens must not open this year's abstracts. */
export const renewsPassword = ({ concerns }) => concerns.some(({ code }) => code === 'moves_congress');
