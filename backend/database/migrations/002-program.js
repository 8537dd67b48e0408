import { binaryType } from '../dialects.js';

const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

// The large JSON columns come last, so that SQLite reads the small ones without passing over them.
const programColumns = (table) =>
  table
    .addColumn('congressId', 'text', required)
    .addColumn('congressName', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('abstracts', 'text', required);

export async function up(db) {
  // These two hold one row at most.
  await db.schema.createTable('draft').addColumn('id', 'text', key).$call(programColumns).execute();
  await db.schema
    .createTable('edition')
    .addColumn('version', 'integer', key)
    .addColumn('publishedAt', 'text', required)
    .$call(programColumns)
    .execute();

  await db.schema
    .createTable('images')
    .addColumn('name', 'text', key)
    .addColumn('published', 'integer', required)
    .addColumn('bytes', binaryType(db), required)
    .execute();

  await db.schema
    .createTable('passwords')
    .addColumn('congressId', 'text', key)
    .addColumn('hash', 'text', required)
    .addColumn('tokenKey', 'text', required)
    .execute();
}
