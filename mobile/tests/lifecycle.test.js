// What a phone does to an app and no browser shows. Each event comes in where React Native raises it.
import { at, buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { createStandIn, launchApp, setClock, settle } from './support/app.js';
import { device, switchToDevice } from './support/device.js';

const password = 'Pocket-2027';
const snapshot = buildSnapshot({
  sessions: [buildSession('s1', { start: at('09:00'), end: at('12:00') })],
  talks: [buildTalk('t1', 's1', { hasAbstract: true })],
});
const abstracts = [{ talkId: 't1', bodyJa: '抄録の本文', bodyEn: '' }];

const listeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});
const becomes = (state) => act(async () => listeners.forEach((listener) => listener(state)));

const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

test('a pull on the notices brings a new one, and its spinner ends, also with no signal', async () => {
  const server = createStandIn({ snapshot });
  server.grantRole('staff@example.org', { role: 'staff' });
  const headers = { authorization: `Bearer ${server.issueToken('staff@example.org')}` };
  await launchApp({ snapshot, server, path: '/more/notices' });
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  async function pull() {
    act(() => void control().onRefresh());
    expect(control().refreshing).toBe(true);
    await waitFor(() => expect(control().refreshing).toBe(false));
  }

  await server.handle({ method: 'POST', url: '/notices', headers, body: { title: 'Room 2 is full', body: 'Sorry.' } });
  await pull();
  expect(screen.getByText('Room 2 is full')).toBeOnTheScreen();
  server.handle = () => Promise.reject(new Error('offline'));
  await pull();
  expect(screen.getByText('Room 2 is full')).toBeOnTheScreen();
});

test('the now line and the 60-second wait both go on while the app is suspended', async () => {
  setClock(at('10:00'));
  await launchApp({ snapshot, server: createStandIn({ snapshot, abstracts, password }) });
  const line = () => screen.getByTestId('now-line').props;
  const before = line().style.top;
  async function submit(text) {
    fireEvent.changeText(await screen.findByLabelText('Password'), text);
    await press('Unlock');
    await settle(0);
  }
  async function sleepUntil(time) {
    await becomes('background');
    jest.setSystemTime(new Date(time));
    await becomes('active');
  }

  await press(/^Unlock while you are online/);
  for (let tries = 0; tries < 5; tries++) await submit('wrong');
  await screen.findByText(/^Try again in \d+ seconds/);
  await sleepUntil(at('10:07'));
  expect(line().style.top).toBeGreaterThan(before);
  expect(line()['aria-label']).toContain('10:07');
  await waitFor(() => expect(screen.queryByText(/^Try again in/)).toBeNull());
  await submit(password);
  await screen.findByText(/^Abstracts unlocked/);
});

test('a kill while a note is being typed keeps what was typed until the app left the screen', async () => {
  const path = '/folder/notes/7b1f6c1e-52a4-4c57-9d0e-3a8f2b6c9d10';
  await launchApp({ snapshot, path });
  const type = async (text) => fireEvent.changeText(await screen.findByLabelText('Note text'), text);
  const disk = () => JSON.stringify([...device().values]);

  // Typing that never pauses is saved too.
  let text = '心不全';
  await waitFor(async () => {
    await type((text += 'あ'));
    expect(disk()).toContain('心不全');
  });

  // No timer runs from here on, and a killed app does not unmount: what is on the disk now is all that is left.
  await type(`${text}最後`);
  await becomes('inactive');
  const left = { ...device(), values: new Map(device().values) };
  screen.unmount();
  await settle();
  switchToDevice(left);

  await launchApp({ path });
  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue(`${text}最後`);
});
