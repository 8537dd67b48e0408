import { snapshotSchema, versionSchema } from '@congress/core/program/schema.js';
import { describeContract } from '../support/contract.js';
import { buildProgram } from '../support/programs.js';

describeContract('program', (api) => {
  test('the version names the snapshot, which is the published content and no more', async () => {
    const [content, abstracts] = buildProgram();
    await api.publish(content, abstracts);
    const version = await api.call('GET', '/program/version');
    const snapshot = await api.call('GET', '/program/snapshot');
    const { publishedAt } = versionSchema.parse(version.body);
    expect(version.body).toEqual({ version: 1, publishedAt, congressId: 'test-congress' });
    expect(snapshot.body).toEqual(snapshotSchema.parse({ ...content, publishedAt }));
  });

  test('a publish shows at once', async () => {
    await api.publish(...buildProgram());
    await api.call('GET', '/program/snapshot');
    const [content, abstracts] = buildProgram({ mark: 'B' });
    await api.publish({ ...content, version: 2 }, abstracts);
    expect((await api.call('GET', '/program/version')).body.version).toBe(2);
    expect((await api.call('GET', '/program/snapshot')).body).toMatchObject({ version: 2, sessions: content.sessions });
  });

  test.each([
    ['/program/version', 'no_program'],
    ['/program/snapshot', 'no_program'],
    ['/program/elsewhere', 'not_found'],
  ])('before any publish, %s is a JSON 404', async (path, code) => {
    expect(await api.call('GET', path)).toMatchObject({
      status: 404,
      body: { error: { code, message: expect.any(String) } },
    });
  });
});
