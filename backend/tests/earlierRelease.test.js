import { applyPatch, sinceOf } from '@congress/core/program/patch.js';
import { snapshotSchema } from '@congress/core/program/schema.js';
import { PROGRAM_FORMAT } from '@congress/core/program/upgrade.js';
import { DATABASE_KINDS } from './support/databases.js';
import { openDesk } from './support/desk.js';
import { fixturePath, layEarlierDatabase, readFixture, renewSignIns } from './support/earlierRelease.js';
import { startLiveServer } from './support/liveServer.js';
import { tryPassword } from './support/programs.js';

const { secrets, files } = readFixture('phone.json');
const tokens = { ...readFixture('tokens.json'), hana: secrets['congress-1.sign-in'] };
const stored = (name) => JSON.parse(files[`file:///documents/congress-1/${name}/1`]);

const SOURCES = {
  database: layEarlierDatabase,
  async backup(server) {
    const { code, stderr } = await server.congress(['restore', fixturePath('congress.backup')]);
    if (code !== 0) throw new Error(stderr);
  },
};

describe.each(DATABASE_KINDS)('on %s', (kind) => {
  test.each(Object.keys(SOURCES))("1.2.1's %s opens whole", async (source) => {
    const prepare = (empty) => SOURCES[source](empty).then(() => renewSignIns(empty.env));
    const server = await startLiveServer({ kind, prepare });
    const get = async (path, token) => (await server.call('GET', path, { token })).body;
    try {
      const snapshot = await get('/program/snapshot');
      expect(snapshot).toMatchObject({ ...stored('program'), format: PROGRAM_FORMAT });
      expect(snapshotSchema.parse(snapshot)).toEqual(snapshot);
      expect((await server.call('GET', snapshot.floorMaps[0].imageUrl)).status).toBe(200);

      expect(await get('/program/abstracts', secrets['congress-1.unlock'])).toMatchObject(stored('abstracts'));
      expect((await tryPassword(server, 'Pocket-2027')).status).toBe(200);

      const { notices } = await get('/notices');
      expect(notices.map(({ senderName, title }) => [senderName, title])).toEqual([
        ['Booth 7', 'Ergometer demonstration'],
        ['Organizer', 'Cloakroom hours'],
      ]);
      const accounts = await Promise.all(Object.values(tokens).map((token) => get('/account', token)));
      expect(accounts.map(({ role }) => role)).toEqual(['staff', 'exhibitor', 'attendee']);

      const { changes } = (await server.call('POST', '/sync', { token: tokens.hana, body: {} })).body;
      expect(changes).toMatchObject({
        tags: [{ name: 'Must see' }],
        favorites: [{ targetId: 'S2', tagIds: [changes.tags[0].id] }, { targetId: 'T1' }],
        notes: [{ targetId: 'T1', text: 'Ask about the dose' }],
      });

      expect(await server.congress(['publish'])).toMatchObject({ code: 0 });
      const next = await get('/program/snapshot');
      expect([next.version, next.format, next.talks[1].titleJa]).toEqual([3, PROGRAM_FORMAT, '在宅での運動指導の実際']);

      const [held, unlock] = [stored('abstracts'), secrets['congress-1.unlock']];
      const { patch } = await get(`/program/abstracts?since=${sinceOf(held)}`, unlock);
      expect(JSON.stringify(patch)).not.toContain(held.abstracts[0].bodyJa);
      expect(applyPatch(held, patch)).toEqual(await get('/program/abstracts', unlock));

      const desk = openDesk(server, tokens.staff);
      expect((await desk.get('/admin/program/versions')).versions).toMatchObject([
        { kind: 'upload' },
        { kind: 'earlier' },
      ]);
      expect((await desk.post('/admin/passwords')).body.error.code).toBe('sign_in_again');
      expect(await server.congress(['rollback', '2', '--yes'])).toMatchObject({ code: 0 });
      expect(await get('/program/snapshot')).toEqual({ ...snapshot, version: 4, publishedAt: expect.any(String) });
      expect((await desk.upload(await desk.get('/admin/program/workbook'))).body.items).toEqual([]);
    } finally {
      await server.stop();
    }
  });
});
