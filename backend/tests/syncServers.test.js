import { once } from 'node:events';
import { request, ServerResponse } from 'node:http';
import { join } from 'node:path';
import { createNote } from '@congress/core/folder/edits.js';
import { countQueued } from '@congress/core/folder/syncDevice.js';
import { BYTES_PER_REPLY, MAX_RECORDS_PER_FOLDER, MAX_SYNC_BYTES } from '@congress/core/folder/syncServer.js';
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
  const send = async (body) => (await post(body)).body;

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

  test('after the data is put back with nothing to tell the server, devices still end up equal', async () => {
    const [phone, tablet] = [createDevice({ send }), createDevice({ send })];
    const write = (device, text) => device.put('notes', createNote({ text })) && device.sync();
    const notify = (title) => api.call('POST', '/notices', { token, body: { title, body: 'Body' } });
    const file = join(api.dataDir, 'copy.backup');
    await write(phone, 'before');
    await tablet.sync();
    const epoch = await api.db.selectFrom('epoch').selectAll().executeTakeFirst();
    await runCommand(['backup', file], { env: api.env });
    await Promise.all([write(phone, 'lost'), notify('Lost')]);
    const { cursor } = (await api.call('GET', '/notices')).body;
    await runCommand(['restore', file], { env: api.env });
    await api.db.updateTable('epoch').set(epoch).execute();

    await Promise.all([write(tablet, 'in its place'), notify('In its place')]);
    await phone.sync();
    await tablet.sync();
    for (const device of [phone, tablet]) expect(device.texts()).toEqual(['before', 'in its place', 'lost']);
    const notices = (await api.call('GET', `/notices?since=${cursor}`)).body;
    expect(notices).toMatchObject({ reset: true, notices: [{ title: 'In its place' }] });
  });

  test("a full folder takes edits and refuses new records by name, and next year's starts empty", async () => {
    for (const batch of range(MAX_RECORDS_PER_FOLDER / 1000)) {
      await post({ changes: { notes: range(1000).map((i) => plainNote(`n${batch}-${i}`, '', 0, { deleted: true })) } });
    }
    const notes = [plainNote('extra', 'does not fit'), plainNote('n0-0', 'back', 1)];
    expect((await send({ changes: { notes } })).rejected).toMatchObject([{ id: 'extra', code: 'folder_full' }]);
    expect((await send({ congressId: 'next-year', changes: { notes } })).rejected).toEqual([]);
  });

  test('an account and its replies are limited in bytes, and a delete makes room', async () => {
    const target = { titleJa: '', titleEn: '', start: '', end: '', roomIds: range(200).map(() => '\0'.repeat(100)) };
    const large = (id) => plainNote(id, 'text', 0, { target });
    const rejected = [];
    for (const batch of range(6)) {
      rejected.push(
        ...(await send({ changes: { notes: range(30).map((i) => large(`n${batch * 30 + i}`)) } })).rejected,
      );
    }
    expect(rejected).toMatchObject(range(7).map((i) => ({ id: `n${173 + i}`, code: 'folder_full' })));
    const size = (reply) => JSON.stringify(reply.changes).length;
    expect(size(await send({}))).toBeLessThan(BYTES_PER_REPLY);

    // Small records that lose, each of which is answered with the large one that stands.
    const replies = [];
    const phone = createDevice({ send: async (body) => replies[replies.push(await send(body)) - 1] });
    for (const i of range(100)) phone.put('notes', createNote({ id: `n${i}`, text: 'text' }, 0));
    expect([await phone.sync(), countQueued(phone.folder), phone.texts().length]).toEqual([[], 0, 173]);
    expect(Math.max(...replies.map(size))).toBeLessThan(MAX_SYNC_BYTES + 2 * BYTES_PER_REPLY);

    const notes = [plainNote('n0', '', 1, { deleted: true }), large('n179')];
    expect((await send({ changes: { notes } })).rejected).toEqual([]);
  });

  test('an upload that stalls is ended', async () => {
    // The server's own wait, made short.
    api.app.server.prependOnceListener('request', (_, reply) => {
      reply.setTimeout = (_ms, onStall) => ServerResponse.prototype.setTimeout.call(reply, 50, onStall);
    });
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', 'content-length': 1000 };
    const upload = request(`${api.app.listeningOrigin}/sync`, { method: 'POST', headers });
    upload.write('{"changes":');
    expect(await once(upload, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
  });

  test('a body over the limit is refused', async () => {
    const headers = { 'content-length': MAX_SYNC_BYTES + 1 };
    expect(await api.call('POST', '/sync', { token, body: {}, headers })).toMatchObject(refusal(413, 'too_large'));
  });
});
