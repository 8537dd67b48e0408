import { applyPatch, sinceOf } from '@congress/core/program/patch.js';
import { describeContract } from '../support/contract.js';
import { buildProgram, PASSWORD, tryPassword } from '../support/programs.js';

describeContract('patches', (api) => {
  const [content, abstracts] = buildProgram({ sessions: 20, talks: 20 });
  let token;
  let version;

  function publish(changes = {}, texts = abstracts) {
    version += 1;
    return api.publish({ ...content, ...changes, version }, texts);
  }
  const get = async (part, since = '') => (await api.call('GET', `/program/${part}?since=${since}`, { token })).body;

  beforeEach(async () => {
    version = 0;
    await publish();
    await api.setPassword(PASSWORD);
    ({ token } = (await tryPassword(api, PASSWORD)).body);
  });

  test('a device several versions behind is sent what changed and nothing else', async () => {
    const held = { snapshot: await get('snapshot'), abstracts: await get('abstracts') };
    const sessions = content.sessions.with(3, { ...content.sessions[3], titleJa: '新しい題名' });
    const corrected = abstracts.with(7, { ...abstracts[7], bodyJa: 'Corrected' });
    await publish({ sessions });
    expect(JSON.stringify(await get('abstracts', sinceOf(held.abstracts)))).not.toContain('talkId');
    await publish({ sessions }, corrected);
    await publish({ sessions }, corrected);

    for (const [part, list, record] of [
      ['snapshot', 'sessions', sessions[3]],
      ['abstracts', 'abstracts', corrected[7]],
    ]) {
      const { since, patch } = await get(part, sinceOf(held[part]));
      expect([since, Object.keys(patch.lists)]).toEqual([sinceOf(held[part]), [list]]);
      expect(patch.lists[list].flatMap(({ records = [] }) => records)).toEqual([record]);
      expect(applyPatch(held[part], patch)).toEqual(await get(part));
    }
  });

  test('a body that a version left as it was gets its new stamp alone', async () => {
    const held = { snapshot: await get('snapshot'), abstracts: await get('abstracts') };
    await publish();
    for (const [part, body] of Object.entries(held)) {
      const { patch } = await get(part, sinceOf(body));
      expect(patch.lists).toEqual({});
      expect(applyPatch(body, patch)).toEqual(await get(part));
    }
  });

  test("an unknown version, a restored server's and another congress's get the whole", async () => {
    const first = await get('snapshot');
    await publish();
    for (const since of ['junk', '%00', sinceOf({ ...first, publishedAt: '2020-01-01T00:00:00.000Z' })]) {
      expect(await get('snapshot', since)).toEqual(await get('snapshot'));
      expect((await get('abstracts', since)).abstracts).toEqual(abstracts);
    }
    await publish({ congress: { ...content.congress, id: 'next' } });
    expect((await get('snapshot', sinceOf(first))).congress.id).toBe('next');
  });

  test('a patch of the abstracts needs the token, and that of the snapshot holds none', async () => {
    const since = sinceOf(await get('snapshot'));
    await publish({}, abstracts.with(0, { ...abstracts[0], bodyJa: 'secret, corrected' }));
    expect(JSON.stringify(await get('abstracts', since))).toContain('secret');
    token = undefined;
    expect((await get('abstracts', since)).error.code).toBe('invalid_token');
    expect(JSON.stringify(await get('snapshot', since))).not.toContain('secret');
  });
});
