import { randomUUID } from 'node:crypto';

/** A random id for this database's history. A restore replaces it, so a cursor that holds another one is void. */
export const readEpoch = async (db) => (await db.selectFrom('epoch').select('id').executeTakeFirstOrThrow()).id;

export const startNewEpoch = (db) => db.updateTable('epoch').set({ id: randomUUID() }).execute();
