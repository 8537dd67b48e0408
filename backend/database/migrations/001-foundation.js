import { randomUUID } from 'node:crypto';

const required = (column) => column.notNull();

export async function up(db) {
  await db.schema.createTable('epoch').addColumn('id', 'text', required).execute();
  await db.insertInto('epoch').values({ id: randomUUID() }).execute();

  await db.schema
    .createTable('counters')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
