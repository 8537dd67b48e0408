import { createNote } from '@congress/core/folder/edits.js';
import { syncReplySchema } from '@congress/core/folder/schema.js';
import { MAX_RECORDS_PER_REQUEST, RECORDS_PER_REPLY } from '@congress/core/folder/syncServer.js';
import { createDevice } from '@congress/core/testing/syncWorld.js';
import { plainNote, refusal, tokenFor } from '../support/accounts.js';
import { describeContract } from '../support/contract.js';
import { buildProgram, range } from '../support/programs.js';

describeContract('sync', (api) => {
  let token;
  const post = (body) => api.call('POST', '/sync', { token, body });
  const push = async (changes, since = null) => (await post({ since, changes })).body;
  const pull = async (since) => (await post({ since })).body.changes;
  const texts = async () => (await pull()).notes.flatMap((note) => (note.deleted ? [] : note.text)).sort();
  const stamp = (minute) => plainNote('', '', minute).updatedAt;
  const favorite = { id: 'f', targetType: 'talk', targetId: 't0', tagIds: ['g'], updatedAt: stamp(0), deleted: false };
  const tag = { id: 'g', name: 'Must see', color: '#C0392B', createdAt: stamp(0), updatedAt: stamp(0), deleted: false };

  beforeEach(async () => {
    await api.publish(...buildProgram());
    token = await tokenFor(api, 'hana@example.org');
  });

  test('plain records come back as they were sent, less what belongs to one device', async () => {
    const note = plainNote('n', '<b>"VO₂"</b>\r\n𠮷\0\ud800', 0, { targetType: 'session', targetId: 's0' });
    await push({ tags: [tag], favorites: [{ ...favorite, calendarEventId: '17' }], notes: [note] });
    const changes = await pull();
    expect(changes).toMatchObject({ tags: [tag], favorites: [favorite], notes: [note] });
    expect(changes.favorites[0]).not.toHaveProperty('calendarEventId');
  });

  test('a cursor brings only what changed after it', async () => {
    const { cursor } = await push({ notes: [plainNote('a', 'first')] });
    expect(await pull(cursor)).toEqual({ tags: [], favorites: [], notes: [] });
    await push({ notes: [plainNote('b', 'stamped long ago', -1000)] });
    expect((await pull(cursor)).notes).toMatchObject([{ id: 'b' }]);
  });

  test.each(['2027-07-17T00:00:00Z', 'another-server.1', 17])('the cursor %j starts again', async (since) => {
    await push({ notes: [plainNote('a', 'first')] });
    expect((await post({ since })).body).toMatchObject({ reset: true, changes: { notes: [{ id: 'a' }] } });
  });

  test('the latest updatedAt wins, and the loser is told', async () => {
    await push({ tags: [tag] });
    await push({ tags: [{ ...tag, name: 'Later', updatedAt: stamp(9) }] });
    const { cursor } = await push({});
    const { changes } = await push({ tags: [{ ...tag, name: 'Earlier', updatedAt: stamp(5) }] }, cursor);
    expect(changes.tags).toMatchObject([{ name: 'Later', updatedAt: stamp(9) }]);
  });

  test('a record from a reply can be changed and sent back', async () => {
    const { changes, cursor } = await push({ notes: [plainNote('n', 'one')] });
    const edited = { ...changes.notes[0], text: 'two', updatedAt: stamp(1) };
    const next = await push({ notes: [edited] }, cursor);
    expect(await texts()).toEqual(['two']);
    await push({ notes: [{ ...edited, deleted: true, updatedAt: stamp(2) }] }, next.cursor);
    expect((await pull()).notes).toMatchObject([{ id: 'n', deleted: true, text: '' }]);
  });

  test.each([
    ['arrives late', [9, 5]],
    ['is overwritten unseen', [5, 9]],
  ])('note text that %s is kept as one copy, however often it is sent', async (_, minutes) => {
    const { cursor } = await push({ notes: [plainNote('n', 'original')] });
    for (const minute of [...minutes, ...minutes])
      await push({ notes: [plainNote('n', `at ${minute}`, minute)] }, cursor);
    expect(await texts()).toEqual(['at 5', 'at 9']);
    expect((await pull()).notes.find(({ id }) => id === 'n').text).toBe('at 9');
  });

  test('an old copy brings back neither a favorite nor a note', async () => {
    const old = { favorites: [favorite], notes: [plainNote('n', 'old')] };
    const gone = (id) => [{ id, deleted: true, updatedAt: stamp(1) }];
    await push(old);
    await push({ favorites: gone('f'), notes: gone('n') });
    await push(old);
    expect(await pull()).toMatchObject({ favorites: [{ deleted: true }], notes: [{ deleted: true }] });
  });

  test('a stamp from the future is clamped, and its retry does not undo a later edit', async () => {
    const future = { ...tag, updatedAt: '2099-01-01T00:00:00.000Z' };
    expect(Date.parse((await push({ tags: [future] })).changes.tags[0].updatedAt)).toBeLessThanOrEqual(Date.now());
    await push({ tags: [{ ...tag, name: 'Renamed', updatedAt: new Date(Date.now() + 10).toISOString() }] });
    expect((await push({ tags: [future] })).changes.tags).toMatchObject([{ name: 'Renamed' }]);
  });

  test('no time in a record can keep devices from reading the account', async () => {
    const last = '9999-12-31T23:59:59-09:00';
    const dated = { ...tag, createdAt: last, updatedAt: last };
    await push({ tags: [dated, { ...dated, id: 'gone', deleted: true }] });
    expect(syncReplySchema.parse((await post({})).body).changes.tags).toHaveLength(2);
  });

  test('bad records are named, and the rest go through', async () => {
    const full = '𠮷'.repeat(5000);
    const notes = [
      plainNote('long', `${full}!`),
      null,
      plainNote('ok', full),
      { ...plainNote('when', 'x'), updatedAt: 'today' },
    ];
    const { rejected } = await push({ notes });
    expect(rejected).toMatchObject(['long', null, 'when'].map((id) => ({ kind: 'notes', id, code: 'invalid_record' })));
    expect(rejected[0].message).toBe('text: Over 5000 characters.');
    expect(await texts()).toEqual([full]);
  });

  test('each congress has its own folder', async () => {
    await post({ congressId: 'last-year', changes: { notes: [plainNote('n', 'then')] } });
    await post({ congressId: 'test-congress', changes: { notes: [plainNote('n', 'now', -1)] } });
    expect(await texts()).toEqual(['now']);
  });

  test('too many records, or a body of the wrong shape, are refused whole', async () => {
    const notes = range(MAX_RECORDS_PER_REQUEST + 1).map((i) => plainNote(`n${i}`, 'x'));
    expect(await post({ changes: { notes } })).toMatchObject(refusal(413, 'too_many_records'));
    expect(await post({ changes: { notes: 'all' } })).toMatchObject(refusal(400, 'invalid_request'));
    expect(await texts()).toEqual([]);
  });

  test('a large first sync goes up and comes down in batches', async () => {
    const sizes = [];
    async function send(request) {
      const { body } = await post(request);
      sizes.push(request.changes.notes.length + body.changes.notes.length);
      return body;
    }
    const [phone, tablet] = [createDevice({ send }), createDevice({ send })];
    for (const i of range(1200)) phone.put('notes', createNote({ text: `note ${i}` }));
    await phone.sync();
    await tablet.sync();
    expect(tablet.texts()).toHaveLength(1200);
    expect(tablet.folder).toEqual(phone.folder);
    expect(Math.max(...sizes)).toBe(RECORDS_PER_REPLY);
  });
});
