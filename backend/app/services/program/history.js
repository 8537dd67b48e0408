// Every published version, with who made it and how. The `edition` table holds the last one again, whole, for serving.
import { readTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { readEdition } from './editions.js';
import { cutIntoPieces, joinPieces, storePieces } from './pieces.js';

const SUMMARIES = {
  upload: () => ({ en: 'Published a workbook.', ja: 'ブックを公開しました。' }),
  edit: ({ summary }) => summary,
  rollback: ({ to }) => ({ en: `Rolled back to version ${to}.`, ja: `第${to}版の内容に戻しました。` }),
  republish: () => ({ en: 'Published the same content anew.', ja: '同じ内容を再公開しました。' }),
  sample: () => ({ en: 'Loaded the fictional sample.', ja: '架空のサンプルを読み込みました。' }),
  earlier: () => ({ en: 'Published before versions were kept.', ja: '履歴の記録を始める前に公開された版です。' }),
};

export const noVersion = (version) =>
  new AppError(
    'no_version',
    { en: `Version ${version} is not in the history.`, ja: `第${version}版は履歴にありません。` },
    { status: 404 },
  );

/** The texts of a `programRow`, cut up for `writeEdition`. A large program takes a while, so do it before a transaction. */
export const cutUp = ({ content, abstracts }) => ({
  content: cutIntoPieces(content),
  abstracts: abstracts && cutIntoPieces(abstracts),
});

/**
 * The one way to publish: makes `row` the edition, keeps it as the next version, and gives that edition. A row without
 * `abstracts` keeps the published ones. `origin` is `{kind, authorId?, details?}`.
 */
export async function writeEdition(trx, row, { kind, authorId = null, details = {} }, pieces = cutUp(row)) {
  const previous = await readEdition(trx);
  // Devices choose by this time, so it rises even if the clock was set back.
  const time = Math.max(Date.now(), previous ? Date.parse(previous.publishedAt) + 1 : 0);
  const { congressId, congressName } = row;
  const edition = { version: (previous?.version ?? 0) + 1, publishedAt: new Date(time).toISOString(), congressId };
  const fields = { ...row, ...edition };
  await (previous ? trx.updateTable('edition').set(fields) : trx.insertInto('edition').values(fields)).execute();

  const lists = {
    content: await storePieces(trx, pieces.content),
    abstracts: pieces.abstracts
      ? await storePieces(trx, pieces.abstracts)
      : trx.selectFrom('versions').select('abstracts').where('version', '=', previous.version),
  };
  await trx
    .insertInto('versions')
    .values({ ...edition, congressName, kind, authorId, details: JSON.stringify(details), ...lists })
    .execute();
  return edition;
}

/** A kept version as the `edition` table held it, or undefined. */
export const readVersion = (db, version) =>
  readTransaction(db, async (trx) => {
    const row = await trx
      .selectFrom('versions')
      .select(['version', 'publishedAt', 'congressId', 'congressName', 'content', 'abstracts'])
      .where('version', '=', version)
      .executeTakeFirst();
    if (!row) return undefined;
    return { ...row, content: await joinPieces(trx, row.content), abstracts: await joinPieces(trx, row.abstracts) };
  });

/**
 * `{version, publishedAt, congressId, congressName, kind, by, summary, marks}`, newest first, of the versions whose
 * columns equal `filter`. The summary is `{en, ja}`, and only an edit has marks.
 */
export async function listVersions(db, filter = {}) {
  const rows = await db
    .selectFrom('versions')
    .leftJoin('accounts', 'accounts.id', 'versions.authorId')
    .select(['version', 'publishedAt', 'congressId', 'congressName', 'kind', 'email as by', 'details'])
    .where((where) => where.and(filter))
    .orderBy('version', 'desc')
    .execute();
  return rows.map(({ details: json, ...row }) => {
    const details = JSON.parse(json);
    return { ...row, summary: SUMMARIES[row.kind](details), marks: details.marks };
  });
}

/** An entry of `listVersions` as the API sends it. */
export const versionIn =
  (language) =>
  ({ marks, summary, ...entry }) => ({ ...entry, summary: summary[language] });
