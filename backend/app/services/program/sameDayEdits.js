import { applyEdit, findAbstract, findItem } from '@congress/core/publishing/applyEdit.js';
import { changedMeanwhile, marksOf } from '@congress/core/publishing/conflicts.js';
import { describeEdit } from '@congress/core/publishing/editWords.js';
import { isFar, middleDay } from '@congress/core/publishing/move.js';
import { EditRefusal } from '@congress/core/publishing/refusal.js';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { publishNotice } from '../notices/notices.js';
import { noProgram, parseProgram } from './editions.js';
import { listVersions, readVersion, writeEdition } from './history.js';
import { continuePublished, programRow } from './nextProgram.js';
import { publishOnce, storeReceipt } from './receipts.js';
import { readTyped } from './typedEdits.js';

/** The published program with its stamp. Abstracts are most of it, and only a talk has one. */
async function readCurrent(db, type) {
  const columns = ['version', 'publishedAt', 'content', ...(type === 'talk' ? ['abstracts'] : [])];
  const row = await db.selectFrom('edition').select(columns).executeTakeFirstOrThrow(noProgram);
  return { version: row.version, publishedAt: row.publishedAt, ...parseProgram(row) };
}

async function refuseIfChanged(trx, current, edit, { version, publishedAt }) {
  if (version === current.version && publishedAt === current.publishedAt) return;
  // After a restore, the same number may be another version's.
  const seen = await readVersion(trx, version);
  if (seen?.publishedAt === publishedAt && !changedMeanwhile(parseProgram(seen), current, edit)) return;
  const texts = {
    en: 'This has been changed since you opened it. Nothing was published. Check it as it is now, and try again.',
    ja: '画面を開いた後に、この項目が変更されています。公開はしていません。最新の内容を確認して、やり直してください。',
  };
  throw new AppError('changed_meanwhile', texts, { status: 409 });
}

/** The abstract that a talk had when an edit last withdrew it, if one did. */
async function lostAbstract(trx, content, talkId) {
  const withdraws = ({ id, field, value }) => id === talkId && field === 'withdrawn' && value;
  const edits = await listVersions(trx, { congressId: content.congress.id, kind: 'edit' });
  const withdrawal = edits.find(({ marks }) => marks.some(withdraws));
  if (!withdrawal) return undefined;
  const earlier = parseProgram(await readVersion(trx, withdrawal.version - 1));
  // In a workbook that is used again, the same id was another talk's last year.
  return isFar(middleDay(earlier.content), middleDay(content)) ? undefined : findAbstract(earlier.abstracts, talkId);
}

function applyOrRefuse(program, edit) {
  try {
    return applyEdit(program, edit);
  } catch (error) {
    throw error instanceof EditRefusal ? new AppError(error.code, error.texts, { status: 422 }) : error;
  }
}

async function writeEdit(trx, account, typed, basedOn) {
  const before = await readCurrent(trx, typed.type);
  await refuseIfChanged(trx, before, typed, basedOn);
  const comesBack = typed.withdrawn === false && findItem(before.content, typed)?.withdrawn;
  const edit = { ...typed, ...(comesBack && (await lostAbstract(trx, before.content, typed.id))) };
  const after = applyOrRefuse(before, edit);
  const row = programRow({
    content: continuePublished(before.content, after.content),
    abstracts: after.abstracts === before.abstracts ? undefined : after.abstracts,
  });
  const { summary } = describeEdit(before.content, after.content, edit);
  const details = { summary, marks: marksOf(before, after, edit) };
  return writeEdition(trx, row, { kind: 'edit', authorId: account.id, details });
}

/** Publishes a request of `editRequestSchema`, and gives the edition. Edits take turns, so each sees the one before. */
export async function publishEdit(db, account, { edit, basedOn, notice, requestId }) {
  const { edition } = await publishOnce(db, requestId, (id) =>
    writeTransaction(db, async (trx) => {
      const made = await writeEdit(trx, account, readTyped(edit), basedOn);
      if (notice) await publishNotice(trx, account, notice);
      await storeReceipt(trx, id, made);
      return { edition: made };
    }),
  );
  return edition;
}

/** `{version, publishedAt, bodyJa, bodyEn}` of a published talk, or undefined. */
export async function readAbstractText(db, id) {
  const { content, abstracts, ...stamp } = await readCurrent(db, 'talk');
  const { bodyJa = '', bodyEn = '' } = findAbstract(abstracts, id) ?? {};
  return findItem(content, { type: 'talk', id }) && { ...stamp, bodyJa, bodyEn };
}
