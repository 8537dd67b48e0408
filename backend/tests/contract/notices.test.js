import { randomUUID } from 'node:crypto';
import { POSTS_PER_HOUR } from '@congress/core/notices/notices.js';
import { booth, refusal, STAFF, tokenFor } from '../support/accounts.js';
import { describeContract } from '../support/contract.js';
import { buildProgram, range, tally } from '../support/programs.js';

const BOOTH = '<b>"Acme"</b>\n& 株式会社';
const TEXT = { title: 'Demo', body: 'At noon' };

describeContract('notices', (api) => {
  let token;
  const publish = (body = TEXT, as = token) => api.call('POST', '/notices', { token: as, body });
  const edit = (id, body) => api.call('PUT', `/notices/${id}`, { token, body });
  const withdraw = (id) => api.call('POST', `/notices/${id}/withdraw`, { token });
  const list = async (since = '') => (await api.call('GET', `/notices?since=${since}`)).body;

  beforeEach(async () => {
    token = await tokenFor(api, 'booth@example.org', booth(BOOTH));
  });

  test('the server sets the sender, keeps text as text, and lists the newest first', async () => {
    const text = { title: `<script>'"&amp;`, body: 'one\r\ntwo\0</script>' };
    const first = await publish({ ...text, senderType: 'organizer', senderName: 'Chair', status: 'withdrawn' });
    expect(first).toMatchObject({
      status: 201,
      body: { ...text, senderType: 'exhibitor', senderName: BOOTH, status: 'published' },
    });
    const second = await publish(TEXT, await tokenFor(api, 'staff@example.org', STAFF));
    expect(second.body.senderType).toBe('organizer');
    expect((await list()).notices).toEqual([second.body, first.body]);
  });

  test('only staff mark a notice urgent, and it stays so until an edit says otherwise', async () => {
    const urgent = { ...TEXT, urgent: true };
    expect(await publish(urgent)).toMatchObject(refusal(403, 'forbidden'));
    const { body: plain } = await publish();
    expect(await edit(plain.id, urgent)).toMatchObject(refusal(403, 'forbidden'));
    expect((await list()).notices).toEqual([{ ...plain, urgent: false }]);

    token = await tokenFor(api, 'staff@example.org', STAFF);
    const { id } = (await publish(urgent)).body;
    await edit(id, { ...TEXT, title: 'Corrected' });
    expect((await list()).notices[0]).toMatchObject({ id, title: 'Corrected', urgent: true });
    expect((await edit(id, { ...TEXT, title: 'Corrected', urgent: false })).body.urgent).toBe(false);
  });

  test('a notice belongs to the congress that it was posted under', async () => {
    const open = (congressId, mark) => api.publish(...buildProgram({ congressId, mark }));
    await open('first');
    const { body: old } = await publish();
    const { cursor } = await list();
    await open('first', 'B');
    expect(await list(cursor)).toMatchObject({ notices: [], reset: false });
    expect((await list()).notices).toMatchObject([{ id: old.id, congressId: 'first' }]);

    await open('second');
    expect(await list(cursor)).toMatchObject({ notices: [], reset: true });
    expect(await edit(old.id, { ...TEXT, title: 'Again' })).toMatchObject(refusal(404, 'not_found'));
    expect(await publish({ id: old.id, ...TEXT })).toMatchObject(refusal(404, 'not_found'));
    const { body: fresh } = await publish();
    const second = await list();
    expect(second.notices).toEqual([{ ...fresh, congressId: 'second' }]);

    await open('first');
    expect(await list(second.cursor)).toMatchObject({ notices: [old], reset: true });
  });

  test('a retried publish makes one notice', async () => {
    const body = { id: randomUUID(), ...TEXT };
    const replies = await Promise.all(range(3).map(() => publish(body)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect((await list()).notices).toEqual([replies[0].body]);
    await publish({ ...body, title: 'Corrected before the retry' });
    expect((await list()).notices).toMatchObject([{ id: body.id, title: 'Corrected before the retry' }]);
  });

  test("the id of another's notice does not overwrite it", async () => {
    const { body } = await publish(TEXT, await tokenFor(api, 'staff@example.org', STAFF));
    expect(await publish({ id: body.id, title: 'Mine', body: 'now' })).toMatchObject(refusal(403, 'forbidden'));
  });

  test('a cursor brings edits, with a later updatedAt', async () => {
    const { body: notice } = await publish();
    const { cursor } = await list();
    await edit(notice.id, TEXT);
    expect(await list(cursor)).toEqual({ notices: [], withdrawnIds: [], cursor, reset: false });
    await edit(notice.id, { ...TEXT, body: 'At one' });
    const [edited] = (await list(cursor)).notices;
    expect(edited).toMatchObject({ body: 'At one', publishedAt: notice.publishedAt });
    expect(edited.updatedAt > notice.updatedAt).toBe(true);
    expect(await list('not-a-cursor')).toMatchObject({ notices: [edited], reset: true });
  });

  test("an edit made on an older version is refused, and so is a late retry, but not one's own again", async () => {
    const first = { id: randomUUID(), ...TEXT, basedOn: null };
    const { id, updatedAt: basedOn } = (await publish(first)).body;
    const theirs = { ...TEXT, body: 'At one', basedOn };
    const { updatedAt } = (await edit(id, theirs)).body;
    expect((await edit(id, theirs)).status).toBe(200);
    expect(await edit(id, { ...TEXT, title: 'Mine', basedOn })).toMatchObject(refusal(409, 'edited_meanwhile'));
    expect(await publish(first)).toMatchObject(refusal(409, 'edited_meanwhile'));
    expect((await list()).notices).toMatchObject([{ title: 'Demo', body: 'At one' }]);
    expect((await edit(id, { ...TEXT, title: 'Mine', basedOn: updatedAt })).status).toBe(200);
  });

  test('a withdrawn notice is named, its text is never sent, and it stays withdrawn', async () => {
    const { id } = (await publish()).body;
    const { cursor } = await list();
    const replies = [await withdraw(id), await withdraw(id), await list(), await list(cursor)];
    expect(replies).toMatchObject([
      { status: 200 },
      { status: 200 },
      ...range(2).map(() => ({ notices: [], withdrawnIds: [id] })),
    ]);
    expect(JSON.stringify(replies)).not.toMatch(/Demo|noon/);
    expect(await edit(id, TEXT)).toMatchObject(refusal(409, 'withdrawn'));
    expect(await publish({ id, ...TEXT })).toMatchObject(refusal(409, 'withdrawn'));
  });

  test.each([
    [201, '𠮷'.repeat(80), '𠮷'.repeat(2000)],
    [400, 'a'.repeat(81), 'b'],
    [400, 'a', 'b'.repeat(2001)],
    [400, ' 　', 'b'],
    [400, 'a', undefined],
  ])('lengths are checked in characters (%#)', async (status, title, body) => {
    expect((await publish({ title, body })).status).toBe(status);
  });

  test.each([randomUUID(), '%00'])('there is no notice %#', async (id) => {
    expect(await edit(id, TEXT)).toMatchObject(refusal(404, 'not_found'));
    expect(await withdraw(id)).toMatchObject(refusal(404, 'not_found'));
  });

  test('posting is limited by the hour, and withdrawing is not', async () => {
    const replies = await Promise.all(range(POSTS_PER_HOUR.exhibitor + 1).map(() => publish()));
    expect(tally(replies)).toEqual({ ok: POSTS_PER_HOUR.exhibitor, too_many_requests: 1 });
    const [{ id }] = (await list()).notices;
    expect(await edit(id, { ...TEXT, title: 'Again' })).toMatchObject(refusal(429, 'too_many_requests'));
    expect((await withdraw(id)).status).toBe(200);
  });
});
