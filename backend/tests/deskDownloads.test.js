import { join } from 'node:path';
import { runCommand } from './support/command.js';
import { createStorage } from './support/databases.js';
import { openDesk, retitle } from './support/desk.js';
import { startLiveServer } from './support/liveServer.js';

let server, desk;
beforeAll(async () => {
  server = await startLiveServer();
  const [, key] = /\/staff\/setup\?key=(\S+)/.exec(server.logs());
  const { body } = await server.call('POST', '/auth/first-account', { body: { key, email: 'office@example.org' } });
  desk = openDesk(server, body.token);
});
afterAll(() => server.stop());

test('the sample, edited in every way, downloads as a workbook that changes nothing', async () => {
  const { sessions, talks, rooms } = await desk.get('/program/snapshot');
  const [first, second] = sessions.filter(({ chairIds, talkIds }) => chairIds.length > 0 && talkIds.length > 0);
  const papers = talks.filter(({ authorIds, hasAbstract }) => authorIds.length > 2 && hasAbstract);
  const [session, talk] = [{ type: 'session', id: first.id }, (at) => ({ type: 'talk', id: papers[at].id })];
  const person = (nameJa) => ({ nameJa, nameKana: 'あたらし ひと', affiliation: '架空新病院' });
  const edits = [
    { kind: 'delay', ...session, minutes: 20, restOfRoom: true },
    { kind: 'room', ...session, roomIds: [rooms.find(({ id }) => id !== first.roomId).id] },
    { kind: 'chair', ...session, replaces: first.chairIds[0], person: person('新　一郎') },
    { kind: 'cancel', type: 'session', id: second.id },
    { kind: 'speaker', ...talk(0), replaces: papers[0].speakerIds[0], person: { id: papers[0].authorIds[2] } },
    { kind: 'speaker', ...talk(1), replaces: papers[1].speakerIds[0], person: person('新 二郎'), staysAuthor: false },
    { kind: 'withdraw', ...talk(2) },
    { kind: 'abstract', ...talk(3), bodyJa: '=SUM(A1)\r\nVO<sub>2</sub> &gt; 5', bodyEn: '' },
    retitle(papers[4].id, '=1+1 訂正', 'talk'),
  ];
  for (const edit of edits) expect(await desk.edit(edit)).toMatchObject({ status: 200 });

  for (const query of ['', '?format=zip']) {
    const { body } = await desk.upload(await desk.get(`/admin/program/workbook${query}`));
    expect(body).toMatchObject({ hasDraft: true, items: [], concerns: [] });
  }
});

test("the command's export imports on a server that has none of its images", async () => {
  const [other, path] = [await createStorage(), join(server.dataDir, 'program.xlsx')];
  expect(await server.congress(['export', path])).toMatchObject({ code: 0 });
  expect(await runCommand(['import', path], other).finally(other.remove)).toMatchObject({ code: 0 });
  expect(await server.congress(['export', path])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/already exists/),
  });
});

test('the template is a workbook that the importer knows', async () => {
  const { status, headers, body } = await desk.call('GET', '/admin/program/template');
  expect([status, headers['content-disposition']]).toEqual([200, 'attachment; filename="template.xlsx"']);
  expect((await desk.upload(body)).body.warnings).toMatchObject([{ code: 'template_unfilled' }]);
});
