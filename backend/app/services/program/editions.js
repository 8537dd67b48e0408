import { PROGRAM_FORMAT, upgradeProgram } from '@congress/core/program/upgrade.js';
import { asBytes } from '../../../database/dialects.js';
import { AppError } from '../../errors.js';

const EDITION_COLUMNS = ['version', 'publishedAt', 'congressId'];

/** `{version, publishedAt, congressId}` of the published program, or undefined before the first publish. */
export const readEdition = (db) => db.selectFrom('edition').select(EDITION_COLUMNS).executeTakeFirst();

/** The bytes of a JSON object, with `fields` put before its own. */
export const withFields = (fields, json) =>
  Buffer.concat([Buffer.from(`${JSON.stringify(fields).slice(0, -1)},`), json.subarray(1)]);

/** A `content` column, which any release may have written, in today's shape. */
export const parseContent = (json) => upgradeProgram(JSON.parse(json));

/** The program of a draft's or an edition's row. One that was read without its abstracts has none. */
export const parseProgram = (row) => ({
  content: parseContent(row.content),
  abstracts: JSON.parse(row.abstracts ?? '[]'),
});

const TODAYS_START = `{"format":${PROGRAM_FORMAT},`;

/** The same as bytes. Content of today's format is served without being parsed. */
const upgradedBytes = (json) =>
  json.toString('utf8', 0, TODAYS_START.length) === TODAYS_START
    ? json
    : Buffer.from(JSON.stringify(parseContent(json)));

/** The published program whole: its edition, and the JSON bytes of its snapshot and of its abstracts reply. */
export async function readPublished(db) {
  const row = await db
    .selectFrom('edition')
    .select([...EDITION_COLUMNS, asBytes(db, 'content'), asBytes(db, 'abstracts')])
    .executeTakeFirst();
  if (!row) return undefined;
  const { content, abstracts, ...edition } = row;
  const beforeAbstracts = `${JSON.stringify(edition).slice(0, -1)},"abstracts":`;
  return {
    edition,
    snapshotJson: withFields({ version: edition.version, publishedAt: edition.publishedAt }, upgradedBytes(content)),
    abstractsJson: Buffer.concat([Buffer.from(beforeAbstracts), abstracts, Buffer.from('}')]),
  };
}

/** The bytes of an image of this or an earlier edition, since devices update in their own time. */
export async function readImage(db, name) {
  const query = db.selectFrom('images').select('bytes').where('name', '=', name).where('published', '=', 1);
  return (await query.executeTakeFirst())?.bytes;
}

export const noProgram = () =>
  new AppError(
    'no_program',
    {
      en: 'No program has been published yet. Import a workbook and publish it.',
      ja: `まだプログラムが公開されていません。ブックを取り込んで公開してください。`,
    },
    { status: 404 },
  );
