const required = (column) => column.notNull();
const key = (column) => column.primaryKey();
const owner = (column) => column.notNull().references('accounts.id').onDelete('cascade');

// What users write is kept as JSON, since PostgreSQL's text refuses some characters that they can paste.
export async function up(db) {
  await db.schema
    .createTable('accounts')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('role', 'text', required)
    .addColumn('booth', 'text', required)
    .addColumn('folderPosition', 'bigint', required)
    .addColumn('folderCount', 'integer', required)
    .execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('email', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('salt', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('signInCodesKey', ['email', 'source'])
    .execute();

  await db.schema
    .createTable('signInTokens')
    .addColumn('hash', 'text', key)
    .addColumn('accountId', 'text', owner)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('signInTokensByAccount').on('signInTokens').column('accountId').execute();

  await db.schema
    .createTable('folderRecords')
    .addColumn('accountId', 'text', owner)
    .addColumn('congressId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('folderRecordsKey', ['accountId', 'congressId', 'kind', 'id'])
    .execute();
  await db.schema
    .createIndex('folderRecordsInOrder')
    .on('folderRecords')
    .columns(['accountId', 'congressId', 'position'])
    .execute();

  // An organizer's notice outlives the account that wrote it, so its author is no foreign key.
  await db.schema
    .createTable('notices')
    .addColumn('id', 'text', key)
    .addColumn('congressId', 'text', required)
    .addColumn('position', 'bigint', (column) => column.notNull().unique())
    .addColumn('authorUserId', 'text', required)
    .addColumn('notice', 'text', required)
    .execute();
}
