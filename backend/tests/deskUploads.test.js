import { readFile } from 'node:fs/promises';
import { snapshotSchema } from '@congress/core/program/schema.js';
import { previewSchema, refusedUploadSchema } from '@congress/core/publishing/schema.js';
import { createWorkers, WORKER_LIMITS } from '../app/services/desk/workers.js';
import { refusal, STAFF, tokenFor } from './support/accounts.js';
import { DATABASE_KINDS } from './support/databases.js';
import { openDesk, retitle, zipSheets } from './support/desk.js';
import { buildSheets, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';
import { pngBytes, scratch } from './support/workbookImports.js';
import { writeXlsxWorkbook } from './support/workbooks.js';

const JAPANESE = { 'accept-language': 'ja-JP,en;q=0.5' };
const MAP = pngBytes(8, 6);
const xlsxOf = async (...given) => readFile(await writeXlsxWorkbook(scratch('.xlsx'), ...given));
const withMap = (sheets) => ({ ...sheets, floors: [{ label: '1F', image: 'maps/地図.png' }] });

describe.each(DATABASE_KINDS)('uploading at the desk (%s)', (kind) => {
  let api, desk;
  const publish = (body) => desk.post('/admin/program/bump', body);
  beforeEach(async () => {
    api = await createTestApp({ kind });
    desk = openDesk(api, await tokenFor(api, 'office@example.org', STAFF));
  });
  afterEach(() => api.close());

  test('errors come by sheet and cell in the language asked for, and leave no draft', async () => {
    const sheets = buildSheets();
    sheets.sessions[1].start = 'あとで';
    const reply = await desk.upload(await xlsxOf(sheets), { headers: JAPANESE });
    expect(reply).toMatchObject(refusal(422, 'invalid_workbook'));
    expect(refusedUploadSchema.parse(reply.body).errors).toMatchObject([
      { sheet: 'sessions', row: 3, cell: 'F3', message: expect.stringMatching(/ください/) },
    ]);
    for (const bytes of [Buffer.from('not a workbook'), undefined]) {
      expect(await desk.upload(bytes)).toMatchObject(refusal(422, 'invalid_workbook'));
    }
    expect(await desk.call('GET', '/admin/draft/snapshot')).toMatchObject(refusal(404, 'no_draft'));

    const hidden = await xlsxOf(buildSheets(), (book) => (book.getWorksheet('talks').getRow(3).hidden = true));
    expect((await desk.upload(hidden)).body.errors).toMatchObject([{ code: 'hidden_rows' }]);
    expect((await desk.upload(hidden, { query: '?hidden=skip' })).body.totals.talks.after).toBe(1);
  });

  test('a workbook dropped with its image is a draft that only staff see, until it is published', async () => {
    await desk.upload(zipSheets(buildSheets()));
    const { password } = (await publish()).body;
    const sheets = withMap(buildSheets({ mark: 'B' }));
    sheets.talks[0].authors = '山田 太郎*';
    const form = new FormData();
    form.append('file', new Blob([await xlsxOf(sheets)]), 'プログラム.xlsx');
    form.append('file', new Blob([MAP]), encodeURIComponent('地図.png'));
    const sent = new Response(form);
    const headers = { 'content-type': sent.headers.get('content-type') };
    const preview = previewSchema.parse((await desk.upload(Buffer.from(await sent.arrayBuffer()), { headers })).body);
    expect(preview).toMatchObject({ nextVersion: 2, draft: { by: 'office@example.org' }, makesPassword: false });
    expect(preview.items[0]).toMatchObject({
      id: 's0',
      fields: [{ label: 'Title (Japanese)', before: 'セッション A', after: 'セッション B' }],
    });
    expect((await desk.get('/admin/program/preview', JAPANESE)).warnings).toContainEqual(
      expect.objectContaining({ code: 'signs_ignored', message: expect.stringMatching(/ます|ください/) }),
    );

    const [{ imageUrl }] = snapshotSchema.parse(await desk.get('/admin/draft/snapshot')).floorMaps;
    expect(await desk.get(`/admin/draft${imageUrl}`)).toEqual(Buffer.from(MAP));
    expect((await desk.get('/admin/draft/abstracts')).abstracts[0].bodyJa).toContain('secret B');
    const { token } = (await tryPassword(api, password)).body;
    const outside = ['/program/snapshot', '/program/abstracts', imageUrl].map((path) =>
      api.call('GET', path, { token }),
    );
    expect(JSON.stringify((await Promise.all(outside)).map(({ body }) => body))).not.toMatch(/(セッション|secret) B/);
    expect((await outside[2]).status).toBe(404);

    expect(await desk.call('DELETE', '/admin/draft?id=other')).toMatchObject(refusal(409, 'changed_meanwhile'));
    expect((await publish({ basis: preview.basis })).body.version).toBe(2);
    expect((await api.call('GET', imageUrl)).status).toBe(200);
  });

  test('an edit leaves the waiting draft alone, and the draft then asks before it undoes the edit', async () => {
    await desk.upload(zipSheets(buildSheets()));
    await publish();
    const stale = zipSheets(buildSheets({ sessions: 3 }));
    const { basis: early } = (await desk.upload(stale)).body;
    await desk.edit(retitle('s1', '訂正'));
    expect((await desk.get('/program/snapshot')).sessions).toHaveLength(2);
    expect(await publish({ basis: early, confirmed: true })).toMatchObject(refusal(409, 'changed_meanwhile'));

    const undoes = { concerns: [{ code: 'undoes_edits' }], undoneEdits: [{ version: 2, by: 'office@example.org' }] };
    expect(await publish()).toMatchObject({ status: 409, body: undoes });
    const knowing = buildSheets({ sessions: 3 });
    knowing.sessions[1].titleJa = '訂正';
    expect((await desk.upload(zipSheets(knowing))).body.concerns).toEqual([]);
    await publish();

    const { body } = await desk.upload(stale);
    expect(body).toMatchObject(undoes);
    expect((await publish({ basis: body.basis, confirmed: true })).body.version).toBe(4);
    const again = (await desk.upload(stale)).body;
    expect([again.concerns, again.items]).toEqual([[], []]);
    await desk.call('DELETE', `/admin/draft?id=${again.draft.id}`);
    expect((await desk.get('/admin/program/preview')).hasDraft).toBe(false);
  });

  test('talks that a moved session leaves behind are errors at their cell', async () => {
    const sheets = buildSheets();
    sheets.talks[1].start = '09:10';
    await desk.upload(zipSheets(sheets));
    await publish();
    sheets.sessions[0].start = '09:30';
    const { body } = await desk.upload(await xlsxOf(sheets));
    expect(refusedUploadSchema.parse(body).errors).toMatchObject([{ code: 'talks_left_behind', cell: 'E3' }]);
  });
});

test.each([{ ms: 1 }, { heapMegabytes: 12 }])('a job past the limit of %j is stopped', async (limit) => {
  const api = await createTestApp();
  const workers = createWorkers(api.settings, { ...WORKER_LIMITS, ...limit });
  const upload = () => workers.run('upload', { language: 'en' }, zipSheets(buildSheets({ talks: 20_000 })));
  try {
    await expect(upload()).rejects.toMatchObject({ code: 'too_heavy', status: 422 });
    expect(await api.db.selectFrom('draft').select('id').execute()).toEqual([]);
  } finally {
    await workers.stop();
    await api.close();
  }
});
