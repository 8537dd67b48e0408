import { randomUUID } from 'node:crypto';
import { saveDraft } from '../../app/services/program/drafts.js';
import { refusal, STAFF, tokenFor } from '../support/accounts.js';
import { describeContract } from '../support/contract.js';
import { buildProgram } from '../support/programs.js';

describeContract('publishing over the API', (api) => {
  let token;
  const preview = async () => (await api.call('GET', '/admin/program/preview', { token })).body;
  const publish = (body) => api.call('POST', '/admin/program/bump', { token, body });
  const served = async () => (await api.call('GET', '/program/snapshot')).body;
  function draft(sessions, concerns) {
    const [content, abstracts] = buildProgram({ sessions });
    return api.standIn ? api.standIn.setDraft(content, concerns) : saveDraft(api.db, { content, abstracts });
  }

  beforeEach(async () => {
    await api.publish(...buildProgram({ sessions: 4 }));
    token = await tokenFor(api, 'staff@example.org', STAFF);
  });

  test('without a draft it publishes the same content anew', async () => {
    const before = await served();
    expect(await preview()).toMatchObject({ hasDraft: false, nextVersion: 2, concerns: [] });
    expect((await publish()).body).toEqual({
      version: 2,
      publishedAt: expect.any(String),
      congressId: 'test-congress',
    });
    expect(await served()).toEqual({ ...before, version: 2, publishedAt: expect.any(String) });
  });

  test('it publishes the draft that was previewed, once', async () => {
    await draft(6);
    const { basis, changes } = await preview();
    expect(changes.sessions).toEqual({ added: 2, removed: 0, withdrawn: 0, newTime: 0, newRoom: 0 });
    expect((await publish({ basis })).body.version).toBe(2);
    expect(await publish({ basis })).toMatchObject(refusal(409, 'changed_meanwhile'));
    expect((await served()).sessions).toHaveLength(6);
  });

  test('sent again under its request id, it gives the same reply and publishes nothing more', async () => {
    await draft(6);
    for (const basis of [(await preview()).basis, undefined]) {
      const body = { basis, requestId: randomUUID() };
      const replies = [...(await Promise.all([publish(body), publish(body)])), await publish(body)];
      const { version } = await served();
      expect(version).toBe(basis ? 2 : 3);
      expect(replies.map((reply) => reply.body.version)).toEqual([version, version, version]);
    }
  });

  test('it refuses where the command would ask', async () => {
    await draft(1, [{ code: 'removes_sessions' }]);
    const { basis, concerns } = await preview();
    expect(concerns).toMatchObject([{ code: 'removes_sessions' }]);
    for (const body of [undefined, { basis }])
      expect(await publish(body)).toMatchObject(refusal(409, 'needs_confirmation'));
    expect((await served()).version).toBe(1);
  });
});
