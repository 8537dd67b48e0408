const required = (column) => column.notNull();

export async function up(db) {
  // The middle day of a congress that another has replaced.
  await db.schema.alterTable('passwords').addColumn('lastDay', 'text').execute();

  await db.schema
    .createTable('accessChanges')
    .addColumn('kind', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('value', 'text', required)
    .addColumn('madeAt', 'bigint', required)
    .addPrimaryKeyConstraint('accessChangesKey', ['kind', 'subject'])
    .execute();

  await db.schema
    .createTable('publishReceipts')
    .addColumn('requestHash', 'text', (column) => column.primaryKey())
    .addColumn('edition', 'text', required)
    .addColumn('passwordHash', 'text')
    .execute();
}
