import { randomUUID } from 'node:crypto';
import { versionChangesSchema, versionsSchema } from '@congress/core/publishing/schema.js';
import { saveDraft } from '../app/services/program/drafts.js';
import { readVersion } from '../app/services/program/history.js';
import { sql } from '../database/kysely.js';
import { refusal, STAFF, tokenFor } from './support/accounts.js';
import { runCommand } from './support/command.js';
import { DATABASE_KINDS } from './support/databases.js';
import { openDesk, retitle } from './support/desk.js';
import { buildProgram, range } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

const correct = (id, bodyJa) => ({ kind: 'abstract', type: 'talk', id, bodyJa, bodyEn: '' });

describe.each(DATABASE_KINDS)('the history (%s)', (kind) => {
  let api, desk;
  const rollBack = (body) => desk.post('/admin/program/rollback', body);
  beforeEach(async () => {
    api = await createTestApp({ kind });
    desk = openDesk(api, await tokenFor(api, 'office@example.org', STAFF));
  });
  afterEach(() => api.close());

  test('it says who changed what, and a rollback is a new version that leaves the draft waiting', async () => {
    const [content, abstracts] = buildProgram();
    await api.publish(content, abstracts);
    const first = await desk.get('/program/snapshot');
    await desk.edit(correct('t0', '訂正'));
    await saveDraft(api.db, { content, abstracts });

    expect(versionChangesSchema.parse(await desk.get('/admin/program/versions/2')).items).toMatchObject([
      { kind: 'abstract', id: 't0', fields: [{ before: abstracts[0].bodyJa, after: '訂正' }] },
    ]);
    expect(await rollBack({ version: 9 })).toMatchObject(refusal(404, 'no_version'));
    expect(await rollBack({ version: 1 })).toMatchObject(refusal(409, 'needs_confirmation'));
    const { basis } = await desk.get('/admin/program/preview?version=1');
    const request = { version: 1, basis, confirmed: true, requestId: randomUUID() };
    expect([(await rollBack(request)).body.version, (await rollBack(request)).body.version]).toEqual([3, 3]);

    expect(await desk.get('/program/snapshot')).toEqual({ ...first, version: 3, publishedAt: expect.any(String) });
    expect((await desk.get('/admin/program/abstracts/t0')).bodyJa).toBe(abstracts[0].bodyJa);
    expect((await desk.get('/admin/program/preview')).hasDraft).toBe(true);
    const { versions } = versionsSchema.parse(await desk.get('/admin/program/versions', { 'accept-language': 'ja' }));
    expect(versions.map((one) => [one.version, one.kind, one.by, one.summary])).toEqual([
      [3, 'rollback', 'office@example.org', '第1版の内容に戻しました。'],
      [2, 'edit', 'office@example.org', '演題「t0 t0」の抄録を訂正しました。'],
      [1, 'upload', null, 'ブックを公開しました。'],
    ]);
  });

  test('a withdrawn talk comes back with its abstract, and typed text passes the checks of a cell', async () => {
    const [content, abstracts] = buildProgram();
    await api.publish(content, abstracts);
    const withdraw = (withdrawn) => desk.edit({ kind: 'withdraw', type: 'talk', id: 't0', withdrawn });
    await withdraw(true);
    expect((await desk.get('/admin/program/abstracts/t0')).bodyJa).toBe('');
    await withdraw(false);
    expect((await readVersion(api.db, 3)).abstracts).toBe(JSON.stringify(abstracts));

    const pasted = '【目的】効果を調べた。【方法】100例を比べた。【結果】改善した。';
    expect(await desk.edit(retitle('t0', pasted, 'talk'))).toMatchObject(refusal(422, 'invalid_edit'));
  });

  test('thirty corrected abstracts cost less than one more copy of the program', async () => {
    await api.publish(...buildProgram({ talks: 2000 }));
    const sum = async (table, length) =>
      Number((await sql`select sum(${sql.raw(length)}) as n from ${sql.table(table)}`.execute(api.db)).rows[0].n);
    const stored = async () =>
      (await sum('programPieces', 'length(text)')) + (await sum('versions', 'length(content) + length(abstracts)'));
    const once = await stored();
    for (const i of range(30)) await desk.edit(correct(`t${i * 60}`, `訂正 ${i}`));
    expect(await stored()).toBeLessThan(2 * once);
    const { content, abstracts } = await api.db.selectFrom('edition').selectAll().executeTakeFirst();
    expect(await readVersion(api.db, 31)).toMatchObject({ content, abstracts });
  });

  test('the commands list versions, and ask before a rollback that removes much', async () => {
    await api.publish(...buildProgram());
    await api.publish(...buildProgram({ sessions: 5 }));
    const congress = (...args) => runCommand(args, api);
    expect(await congress('rollback', '1')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('rollback 1 --yes'),
    });
    expect((await congress('rollback', '1', '--yes')).stdout).toMatch(
      /^Database.*\nPublishing it[^]*removed s4[^]*Published version 3/,
    );
    expect((await congress('versions')).stdout).toMatch(
      /^3\t\S+\ttest-congress\t-\tRolled back to version 1\.\n2\t.*\n1\t/,
    );
  });
});
