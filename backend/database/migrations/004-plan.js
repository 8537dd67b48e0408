export async function up(db) {
  // One row at most. As a column added to the draft, it would lie behind megabytes that SQLite has to pass over.
  await db.schema
    .createTable('plan')
    .addColumn('basis', 'text', (column) => column.primaryKey())
    .addColumn('effects', 'text', (column) => column.notNull())
    .execute();
}
