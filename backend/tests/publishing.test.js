import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { jest } from '@jest/globals';
import { saveDraft } from '../app/services/program/drafts.js';
import { previewPublish } from '../app/services/program/preview.js';
import { publish } from '../app/services/program/publishing.js';
import { loadSampleIfEmpty, readSample } from '../app/services/program/sample.js';
import { SAMPLE_PASSWORD } from '../database/seeders/sample/index.js';
import { DATABASE_KINDS } from './support/databases.js';
import { buildProgram, PASSWORD, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

describe.each(DATABASE_KINDS)('publishing (%s)', (kind) => {
  let api;
  beforeEach(async () => (api = await createTestApp({ kind })));
  afterEach(() => {
    jest.restoreAllMocks();
    return api.close();
  });

  function draft(options, images) {
    const [content, abstracts] = buildProgram(options);
    return saveDraft(api.db, { content, abstracts, images });
  }
  const get = async (path) => (await api.call('GET', path)).body;

  test('a draft and its images are invisible until published', async () => {
    const image = { name: `${'b'.repeat(16)}.png`, bytes: Buffer.from('picture') };
    await api.publish(...buildProgram());
    const before = await get('/program/snapshot');
    await draft({ mark: 'B' }, [image]);
    expect(await get('/program/snapshot')).toEqual(before);
    expect((await api.call('GET', `/images/${image.name}`)).status).toBe(404);

    await publish(api.db);
    await api.publish(...buildProgram({ mark: 'C' }));
    expect(await api.call('GET', `/images/${image.name}`)).toMatchObject({
      body: image.bytes,
      headers: { 'content-type': 'image/png', 'cache-control': expect.stringContaining('immutable') },
    });
  });

  test('fields outside the public list never reach the snapshot', async () => {
    const [content, abstracts] = buildProgram();
    const talks = content.talks.map((talk) => ({ ...talk, abstractJa: 'secret' }));
    await api.publish({ ...content, talks, abstracts }, abstracts);
    expect(JSON.stringify(await get('/program/snapshot'))).not.toContain('secret');
  });

  test('version and time rise across congresses, even if the clock is set back', async () => {
    const { edition: first } = await api.publish(...buildProgram());
    jest.spyOn(Date, 'now').mockReturnValue(0);
    const { edition: second } = await api.publish(...buildProgram({ congressId: 'next-year' }));
    expect(second.version).toBe(2);
    expect(Date.parse(second.publishedAt)).toBeGreaterThan(Date.parse(first.publishedAt));
  });

  test.each([
    [{ sessions: 8, talks: 8 }, []],
    [{ sessions: 7 }, ['removes_sessions']],
    [{ talks: 7 }, ['removes_talks', 'removes_abstracts']],
    [{ abstracts: 7 }, ['removes_abstracts']],
    [{ congressId: 'next-year' }, ['replaces_congress']],
    [{ congressId: SAMPLE_CONGRESS_ID }, ['replaces_congress']],
  ])('from ten of each to %j asks about %j', async (change, codes) => {
    await api.publish(...buildProgram({ sessions: 10, talks: 10 }));
    await draft({ sessions: 10, talks: 10, ...change });
    expect((await previewPublish(api.db)).concerns.map((concern) => concern.code)).toEqual(codes);
    const outcome = await publish(api.db).catch((error) => error);
    expect(outcome.status).toBe(codes.length ? 409 : undefined);
    expect((await get('/program/version')).version).toBe(codes.length ? 1 : 2);
  });

  test("it asks before other abstracts go behind the sample's public password", async () => {
    const congressId = SAMPLE_CONGRESS_ID;
    await api.publish(...buildProgram({ congressId, talks: 10 }));
    const [content, [first, ...rest]] = buildProgram({ congressId, talks: 10 });
    const corrected = await saveDraft(api.db, { content, abstracts: [{ ...first, bodyJa: '訂正' }, ...rest] });
    expect(corrected.concerns).toEqual([]);
    expect((await draft({ congressId, mark: 'real' })).concerns).toMatchObject([{ code: 'keeps_sample_id' }]);
    await expect(publish(api.db)).rejects.toMatchObject({ code: 'needs_confirmation' });
  });

  test('a yes holds only for the draft that was previewed', async () => {
    await draft();
    const { basis } = await previewPublish(api.db);
    await draft({ mark: 'B' });
    await expect(publish(api.db, { confirmed: basis })).rejects.toMatchObject({ code: 'changed_meanwhile' });
  });

  test('with no draft it refuses, or on request publishes the same content anew', async () => {
    await api.publish(...buildProgram());
    const before = await get('/program/snapshot');
    await expect(publish(api.db)).rejects.toMatchObject({ code: 'no_draft' });
    const { edition } = await publish(api.db, { orRepublish: true });
    expect(await get('/program/snapshot')).toEqual({ ...before, version: 2, publishedAt: edition.publishedAt });
  });

  test('the first publish makes a password, and later ones keep it', async () => {
    const { password } = await api.publish(...buildProgram());
    expect(password).toMatch(/^[^01ilo]{10}$/i);
    expect((await api.publish(...buildProgram())).password).toBeUndefined();

    await draft({ congressId: 'next-year' });
    await api.setPassword(PASSWORD, 'next-year');
    expect([(await tryPassword(api, password)).status, (await tryPassword(api, PASSWORD)).status]).toEqual([200, 401]);
    expect((await publish(api.db, { confirmed: (await previewPublish(api.db)).basis })).password).toBeUndefined();
    expect([(await tryPassword(api, password)).status, (await tryPassword(api, PASSWORD)).status]).toEqual([401, 200]);
  });

  test('the sample loads beside a waiting draft, and its password and token open the sample alone', async () => {
    const [image] = (await readSample()).images;
    await draft({}, [image]);
    await loadSampleIfEmpty(api.db);
    expect((await api.call('GET', `/images/${image.name}`)).status).toBe(200);
    const { token, congressId } = (await tryPassword(api, SAMPLE_PASSWORD)).body;
    expect(congressId).toBe(SAMPLE_CONGRESS_ID);

    await publish(api.db);
    await loadSampleIfEmpty(api.db);
    expect(await get('/program/version')).toMatchObject({ version: 2, congressId: 'test-congress' });
    expect((await tryPassword(api, SAMPLE_PASSWORD)).status).toBe(401);
    expect((await api.call('GET', '/program/abstracts', { token })).status).toBe(401);
    await expect(api.setPassword(SAMPLE_PASSWORD)).rejects.toThrow('public');
  });
});
