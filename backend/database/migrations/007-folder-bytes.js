import { sql } from '../kysely.js';

const required = (column) => column.notNull();

async function addMarks(db) {
  await db.schema
    .createTable('sequenceMarks')
    .addColumn('sequence', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('mark', 'text', required)
    .addColumn('accountId', 'text', (column) => column.references('accounts.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('sequenceMarksKey', ['sequence', 'position'])
    .execute();
  await db.schema.createIndex('sequenceMarksByAccount').on('sequenceMarks').column('accountId').execute();
  // An empty mark for all earlier writes keeps the cursors that devices hold valid.
  await sql`insert into "sequenceMarks" select id, "folderPosition", '', id from accounts`.execute(db);
  await sql`insert into "sequenceMarks" select 'notices', coalesce(max(position), 0), '', null from notices`.execute(
    db,
  );
}

/** A tag created past the year 9999 was stored in a form that no device can read. */
async function repairTags(db) {
  const rows = await db
    .selectFrom('folderRecords')
    .selectAll()
    .where('kind', '=', 'tags')
    .where('record', 'like', '%"createdAt":"+%')
    .execute();
  for (const { accountId, congressId, kind, id, record } of rows) {
    const tag = JSON.parse(record);
    await db
      .updateTable('folderRecords')
      .set({ record: JSON.stringify({ ...tag, createdAt: tag.updatedAt }) })
      .where((where) => where.and({ accountId, congressId, kind, id }))
      .execute();
  }
}

async function measureAccounts(db) {
  await db.schema.alterTable('accounts').dropColumn('folderCount').execute();
  await db.schema
    .alterTable('accounts')
    .addColumn('folderBytes', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update accounts set "folderBytes" =
    (select coalesce(sum(octet_length(record)), 0) from "folderRecords" where "accountId" = accounts.id)`.execute(db);
}

export async function up(db) {
  await addMarks(db);
  await repairTags(db);
  await measureAccounts(db);
}
