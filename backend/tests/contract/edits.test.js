import { randomUUID } from 'node:crypto';
import { at } from '@congress/core/testing/snapshots.js';
import { refusal, STAFF, tokenFor } from '../support/accounts.js';
import { describeContract } from '../support/contract.js';
import { openDesk, retitle } from '../support/desk.js';
import { buildProgram } from '../support/programs.js';

describeContract('same-day edits', (api) => {
  let desk, basedOn;
  beforeEach(async () => {
    await api.publish(...buildProgram());
    desk = openDesk(api, await tokenFor(api, 'staff@example.org', STAFF));
    basedOn = await desk.get('/program/version');
  });

  test('an edit is published with its notice, once however often it is sent', async () => {
    const delay = { kind: 'delay', type: 'session', id: 's0', minutes: 20 };
    const request = { basedOn, requestId: randomUUID(), notice: { title: '時間変更', body: '20分遅れます' } };
    const replies = await Promise.all([desk.edit(delay, request), desk.edit(delay, request)]);
    expect(replies.map(({ body }) => body.version)).toEqual([2, 2]);
    expect(await desk.get('/program/snapshot')).toMatchObject({
      version: 2,
      sessions: [{ start: at('09:20'), end: at('10:20') }, { start: at('09:00') }],
    });
    expect((await desk.get('/notices')).notices).toMatchObject([request.notice]);
  });

  test('edits of different items both hold, and one of an item changed meanwhile posts nothing', async () => {
    await Promise.all([desk.edit(retitle('s0', '一'), { basedOn }), desk.edit(retitle('s1', '二'), { basedOn })]);
    const late = await desk.edit(retitle('s0', '三'), { basedOn, notice: { title: '訂正', body: '訂正' } });
    expect(late).toMatchObject(refusal(409, 'changed_meanwhile'));
    expect((await desk.get('/program/snapshot')).sessions.map(({ titleJa }) => titleJa)).toEqual(['一', '二']);
    expect((await desk.get('/notices')).notices).toEqual([]);
  });

  test('an abstract is read and corrected, and stays out of the snapshot', async () => {
    const text = { bodyJa: 'secret 訂正', bodyEn: '' };
    const edit = { kind: 'abstract', type: 'talk', id: 't1', ...text };
    await desk.edit(edit);
    expect(await desk.get('/admin/program/abstracts/t1')).toMatchObject({ version: 2, ...text });
    expect(JSON.stringify(await desk.get('/program/snapshot'))).not.toContain('secret');
    expect(await desk.edit(edit)).toMatchObject(refusal(422, 'no_change'));
    expect(await desk.call('GET', '/admin/program/abstracts/none')).toMatchObject(refusal(404, 'not_found'));
  });
});
