import { join } from 'node:path';
import { createNote } from '@congress/core/folder/edits.js';
import { MAX_RECORDS_PER_ACCOUNT, MAX_SYNC_BYTES } from '@congress/core/folder/syncServer.js';
import { createDevice } from '@congress/core/testing/syncWorld.js';
import { plainNote, refusal, STAFF, tokenFor } from './support/accounts.js';
import { runCommand, startServe } from './support/command.js';
import { DATABASE_KINDS } from './support/databases.js';
import { callServer } from './support/http.js';
import { buildProgram, range } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

describe.each(DATABASE_KINDS)('sync on %s', (kind) => {
  let api;
  let token;
  const post = (body) => api.call('POST', '/sync', { token, body });
  const send = async (request) => (await post(request)).body;

  beforeEach(async () => {
    api = await createTestApp({ kind });
    await api.publish(...buildProgram());
    token = await tokenFor(api, 'staff@example.org', STAFF);
  });
  afterEach(() => api.close());

  test('cursors skip nothing while two processes write at once', async () => {
    const other = await startServe({ env: api.env });
    const calls = [api.call, (...args) => callServer(other.url, ...args)];
    const reader = createDevice({ send });
    const noticeIds = new Set();
    let cursor = '';
    async function read() {
      await reader.sync();
      const { body } = await api.call('GET', `/notices?since=${cursor}`);
      body.notices.forEach(({ id }) => noticeIds.add(id));
      cursor = body.cursor;
    }
    async function write(writer) {
      for (const i of range(15)) {
        const changes = { notes: [plainNote(`n${writer}-${i}`, 'text')] };
        await calls[writer % 2]('POST', '/sync', { token, body: { changes } });
        await calls[writer % 2]('POST', '/notices', { token, body: { title: 'Title', body: 'Body' } });
      }
    }
    try {
      let writing = true;
      const writers = Promise.all(range(6).map(write)).finally(() => (writing = false));
      while (writing) await read();
      await writers;
      await read();
      expect([reader.texts().length, noticeIds.size]).toEqual([90, 90]);
    } finally {
      other.child.kill();
      await other.finished;
    }
  });

  test('after a restore, devices send again what the backup lacks', async () => {
    const [phone, tablet] = [createDevice({ send }), createDevice({ send })];
    const congress = async (...args) => expect(await runCommand(args, { env: api.env })).toMatchObject({ code: 0 });
    const write = (device, text) => device.put('notes', createNote({ text })) && device.sync();
    const file = join(api.dataDir, 'saved.backup');
    await write(phone, 'before');
    await congress('backup', file);
    await write(phone, 'after the backup');
    const { cursor } = (await api.call('GET', '/notices')).body;
    await congress('restore', file);

    await write(tablet, 'after the restore');
    await phone.sync();
    await tablet.sync();
    for (const device of [phone, tablet])
      expect(device.texts()).toEqual(['after the backup', 'after the restore', 'before']);
    expect((await api.call('GET', `/notices?since=${cursor}`)).body.reset).toBe(true);
  });

  test('a full account takes edits and deletes, and refuses new records by name', async () => {
    await post({ changes: { notes: [plainNote('old', 'one')] } });
    await api.db
      .updateTable('accounts')
      .set({ folderCount: MAX_RECORDS_PER_ACCOUNT - 1 })
      .execute();
    const notes = [plainNote('last', 'fits'), plainNote('extra', 'does not'), plainNote('old', 'two', 1)];
    expect(await send({ changes: { notes } })).toMatchObject({
      rejected: [{ id: 'extra', code: 'folder_full' }],
      changes: { notes: [{ text: 'fits' }, { text: 'two' }] },
    });
    expect((await send({ changes: { notes: [notes[1]] } })).rejected).toHaveLength(1);
  });

  test('a body over the limit is refused', async () => {
    const headers = { 'content-length': MAX_SYNC_BYTES + 1 };
    expect(await api.call('POST', '/sync', { token, body: {}, headers })).toMatchObject(refusal(413, 'too_large'));
  });
});
