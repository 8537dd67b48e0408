import { sql } from '../kysely.js';

const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

/** The version that is published now becomes the first that is kept, with each of its two texts as one piece. */
async function keepEdition(db) {
  const edition = await db
    .selectFrom('edition')
    .select(['version', 'publishedAt', 'congressId', 'congressName'])
    .executeTakeFirst();
  if (!edition) return;
  for (const column of ['content', 'abstracts']) {
    const whole = db.selectFrom('edition').select([sql.lit(column).as('hash'), column]);
    await db.insertInto('programPieces').columns(['hash', 'text']).expression(whole).execute();
  }
  await db
    .insertInto('versions')
    .values({ ...edition, kind: 'earlier', details: '{}', content: 'content', abstracts: 'abstracts' })
    .execute();
}

export async function up(db) {
  await db.schema
    .createTable('programPieces')
    .addColumn('hash', 'text', key)
    .addColumn('text', 'text', required)
    .execute();

  // A version outlives its author's account, so that is no foreign key. `content` and `abstracts` list pieces.
  await db.schema
    .createTable('versions')
    .addColumn('version', 'integer', key)
    .addColumn('publishedAt', 'text', required)
    .addColumn('congressId', 'text', required)
    .addColumn('congressName', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('authorId', 'text')
    .addColumn('details', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('abstracts', 'text', required)
    .execute();
  await keepEdition(db);

  for (const column of ['authorId', 'importedAt', 'warnings']) {
    await db.schema.alterTable('draft').addColumn(column, 'text').execute();
  }

  await db.schema.alterTable('signInTokens').addColumn('issuedAt', 'bigint').execute();
  await db.schema
    .alterTable('signInTokens')
    .addColumn('deskOnly', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await db.schema
    .createTable('setupKeys')
    .addColumn('hash', 'text', key)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
