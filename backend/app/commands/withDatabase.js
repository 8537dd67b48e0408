import { readSettings } from '../../config/settings.js';

/** Runs `work(db, settings)` on the configured database, and closes it afterwards. */
export async function withDatabase(work) {
  const settings = readSettings();
  const { openDatabase } = await import('../../database/connection.js');
  const db = await openDatabase(settings);
  try {
    return await work(db, settings);
  } finally {
    await db.destroy();
  }
}
