import { readSettings } from '../../config/settings.js';
import { say } from './language.js';

/** Runs `work(db, settings)` on the configured database, and closes it afterwards. */
export async function withOpenDatabase(work, options) {
  const settings = readSettings();
  const { openDatabase } = await import('../../database/connection.js');
  const db = await openDatabase(settings, options);
  try {
    return await work(db, settings);
  } finally {
    await db.destroy();
  }
}

/** The same, having named the database and what it holds: a terminal without the server's settings reaches another. */
export const withDatabase = (work, { print = console.log } = {}) =>
  withOpenDatabase(async (db, settings) => {
    const { describeDatabase } = await import('../../database/connection.js');
    const edition = await (await import('../services/program/editions.js')).readEdition(db);
    const place = describeDatabase(settings);
    print(
      say({
        en: `Database: ${place}, with ${describeEdition(edition)}`,
        ja: `データベース: ${place}（${describeEdition(edition)}）`,
      }),
    );
    return work(db, settings);
  });

export const describeEdition = (edition) =>
  say(
    edition
      ? {
          en: `version ${edition.version} of ${edition.congressId}`,
          ja: `${edition.congressId} の第${edition.version}版`,
        }
      : { en: 'no published program', ja: '公開済みのプログラムなし' },
  );
