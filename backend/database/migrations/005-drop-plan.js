// The table kept a copy of a preview's counts, which are now worked out when they are asked for.
export const up = (db) => db.schema.dropTable('plan').execute();
