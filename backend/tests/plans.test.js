import { programRow, saveDraft } from '../app/services/program/drafts.js';
import { planPublish, storePlan } from '../app/services/program/plans.js';
import { publish } from '../app/services/program/publishing.js';
import { readSettings } from '../config/settings.js';
import { openDatabase } from '../database/connection.js';
import { dropAllTables } from '../database/dialects.js';
import { migrate } from '../database/migrate.js';
import { createStorage, DATABASE_KINDS } from './support/databases.js';
import { buildProgram } from './support/programs.js';

const NONE = { added: 0, removed: 0, withdrawn: 0, newTime: 0, newRoom: 0 };
const FROM_TEN_TO_THREE = {
  hasDraft: true,
  nextVersion: 2,
  changes: { sessions: { ...NONE, removed: 7 }, talks: NONE },
  concerns: [{ code: 'removes_sessions', message: 'This removes 7 of the 10 published sessions.' }],
};

function programOf(sessions) {
  const [content, abstracts] = buildProgram({ sessions });
  return { content, abstracts };
}

describe.each(DATABASE_KINDS)('the plan of a publish (%s)', (kind) => {
  let storage, db;
  const open = () => openDatabase(readSettings(storage.env));
  beforeEach(async () => {
    storage = await createStorage(kind);
    db = await open();
    await saveDraft(db, programOf(10));
    await publish(db);
  });
  afterEach(async () => {
    await db.destroy();
    await storage.remove();
  });

  const makeUnreadable = (table) => db.updateTable(table).set({ content: '', abstracts: '' }).execute();

  test('needs no program read when there is no draft', async () => {
    await makeUnreadable('edition');
    const changes = { sessions: NONE, talks: NONE };
    expect(await planPublish(db)).toMatchObject({ hasDraft: false, nextVersion: 2, changes, concerns: [] });
  });

  test('needs no program read after an import', async () => {
    await saveDraft(db, programOf(3));
    await makeUnreadable('edition');
    await makeUnreadable('draft');
    expect(await planPublish(db)).toMatchObject(FROM_TEN_TO_THREE);
  });

  test('is of the waiting draft, even if an import that it replaced finishes later', async () => {
    const replaced = await saveDraft(db, programOf(11));
    await saveDraft(db, programOf(3));
    await storePlan(db, replaced);
    expect(await planPublish(db)).toMatchObject(FROM_TEN_TO_THREE);
    await expect(publish(db)).rejects.toMatchObject({ code: 'needs_confirmation' });
  });

  test('covers a draft that waits in a database of release 1.1, which opens whole', async () => {
    const rows = {
      edition: { version: 1, publishedAt: '2027-06-01T00:00:00.000Z', ...programRow(programOf(10)) },
      draft: { id: 'waiting', ...programRow(programOf(3)) },
    };
    await dropAllTables(db);
    await migrate(db, ['001-foundation', '002-program', '003-accounts']);
    for (const [table, row] of Object.entries(rows)) await db.insertInto(table).values(row).execute();
    await db.destroy();

    db = await open();
    for (const [table, row] of Object.entries(rows))
      expect(await db.selectFrom(table).selectAll().execute()).toEqual([row]);
    const plan = await planPublish(db);
    expect(plan).toMatchObject(FROM_TEN_TO_THREE);
    expect((await publish(db, { confirmed: plan.basis })).edition.version).toBe(2);
  });
});
