import { buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { writeValue } from '../src/platform/keyValue.js';
import { writeSecret } from '../src/platform/secrets.js';
import { selectSnapshot } from '../src/store/program/slice.js';
import { createStandIn, launchApp, settle } from './support/app.js';
import { device } from './support/device.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const EMAIL = 'staff@example.org';
const at = (clock) => `2027-07-17T${clock}:00+09:00`;
const snapshot = buildSnapshot({
  sessions: [
    buildSession('s1', { titleEn: 'Opening', start: at('09:00'), end: at('10:00') }),
    buildSession('s2', { titleEn: 'Second', start: at('10:00'), end: at('11:00') }),
  ],
  talks: [buildTalk('t1', 's1', { titleEn: 'Walking', hasAbstract: true })],
});
const abstracts = [{ talkId: 't1', bodyJa: '歩行の抄録', bodyEn: '' }];

let server;
const call = async (method, url, body) =>
  (await server.handle({ method, url, body, headers: { authorization: `Bearer ${server.issueToken(EMAIL)}` } })).body;

/** `replies` answer the calls that the stand-in does not know, by path. */
async function openAsStaff(path, replies = {}) {
  server = createStandIn({ snapshot, abstracts });
  server.grantRole(EMAIL, { role: 'staff' });
  await writeValue('account/session', { account: await call('GET', '/account') });
  await writeSecret('sign-in', server.issueToken(EMAIL));
  const handle = (request) => replies[request.url.split('?')[0]]?.(request) ?? server.handle(request);
  return launchApp({ snapshot, server: { handle }, path });
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
async function press(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
  await settle(0);
}
async function startEdit(kind) {
  await press('Same-day edit');
  fireEvent.press(await screen.findByText(kind));
}
async function publish(version) {
  await press('Publish now');
  await screen.findByText(`Version ${version} is published`);
  return call('GET', '/program/snapshot');
}

test('a session is delayed with a notice, gets another chair and is cancelled', async () => {
  const store = await openAsStaff('sessions/s1');
  await startEdit('Delay');
  await press('+10 min');
  expect(screen.getByText('09:00–10:00 → 09:10–10:10')).toBeTruthy();
  expect(screen.queryByText('This makes no new clash.')).toBeNull();
  await press('Also the rest of this room’s day');
  expect(screen.getByText('This makes no new clash.')).toBeTruthy();
  expect((await publish(2)).sessions.map(({ start }) => start)).toEqual([at('09:10'), at('10:10')]);
  expect(selectSnapshot(store.getState()).version).toBe(2);
  expect((await call('GET', '/notices')).notices).toMatchObject([{ body: expect.stringContaining('09:10') }]);

  await startEdit('Replace a chair');
  await type('New person’s name', '佐藤 花子');
  const { sessions, people } = await publish(3);
  expect(people.filter(({ id }) => sessions[0].chairIds.includes(id))).toMatchObject([{ nameJa: '佐藤 花子' }]);

  await startEdit('Cancel the session');
  await press('Also post a notice');
  expect((await publish(4)).sessions[0].cancelled).toBe(true);
  expect((await call('GET', '/notices')).notices).toHaveLength(1);
});

test("a corrected abstract outlasts a colleague's edit and an ended sign-in, and is never stored", async () => {
  await openAsStaff('talks/t1');
  await startEdit('Correct the abstract');
  await type('Japanese abstract', '私の訂正');
  const edit = { kind: 'abstract', type: 'talk', id: 't1', bodyJa: '同僚の訂正', bodyEn: '' };
  await call('POST', '/admin/program/edits', { edit, basedOn: snapshot });
  await press('Publish now');
  await screen.findByText(/^Somebody changed this before you/);
  await screen.findByText(/同僚の訂正/);

  server.endSessions();
  await press('Publish now');
  await press('Send code');
  await type('6-digit code', server.mailedCode(EMAIL));
  await press('Sign in');
  await screen.findByText('Version 3 is published');
  expect((await call('GET', '/admin/program/abstracts/t1')).bodyJa).toBe('私の訂正');
  expect(JSON.stringify([...device().values, ...device().files])).not.toContain('の訂正');
});

test('a picked workbook becomes the draft, which is looked through without a write to the device', async () => {
  const draft = { ...snapshot, version: 2, talks: [{ ...snapshot.talks[0], titleEn: 'Running' }] };
  const hidden = { code: 'hidden_rows', message: '', sheet: 'talks', params: { spans: [[4, 6]] } };
  const store = await openAsStaff('staff/upload', {
    async '/admin/program/import'({ url }) {
      if (!url.endsWith('hidden=skip')) {
        return { status: 422, body: { error: { code: 'invalid_workbook' }, errors: [hidden], errorCount: 1 } };
      }
      server.setDraft(draft, [{ code: 'removes_talks', message: 'Many talks go.' }]);
      return { status: 200, body: await call('GET', '/admin/program/preview') };
    },
    '/admin/draft/snapshot': () => ({ status: 200, body: draft }),
    '/admin/draft/abstracts': () => ({
      status: 200,
      body: { version: 2, abstracts: [{ ...abstracts[0], bodyJa: '下書きの抄録' }] },
    }),
  });
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'program.xlsx', size: 9, uri: 'file:///program.xlsx' }] });
  await press('Choose files');
  await screen.findByText('Sheet “talks”, rows: 4–6');
  await press('Skip them');
  expect(await screen.findByLabelText('Publish as version 2')).toBeDisabled();
  await press('Many talks go.');
  expect(screen.getByLabelText('Publish as version 2')).toBeEnabled();

  const writes = [];
  device().beforeWrite = (...write) => writes.push(write);
  await press('See it as attendees will');
  fireEvent.press((await screen.findAllByTestId('block-s1')).at(-1));
  await press(/favorite/i);
  fireEvent.press(await screen.findByText('Running'));
  await screen.findByText('下書きの抄録');
  // The draft's tab bar comes before the app's own.
  fireEvent.press(screen.getAllByLabelText('Search')[0]);
  fireEvent.changeText(await screen.findByRole('searchbox'), '下書き');
  await screen.findAllByTestId(/^result-/);
  await press('Exit');
  await waitFor(() => expect(screen.queryByText('下書きの抄録')).toBeNull());
  expect([writes, selectSnapshot(store.getState()).talks[0].titleEn]).toEqual([[], 'Walking']);
});
