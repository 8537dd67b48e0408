import { Buffer } from 'node:buffer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import phone from '../../fixtures/1.2.1/phone.json';
import { launchApp } from './support/app.js';
import { createDevice, switchToDevice } from './support/device.js';

const contentOf = (file) => (file.base64 === undefined ? file : new Uint8Array(Buffer.from(file.base64, 'base64')));

beforeEach(() => {
  switchToDevice({
    ...createDevice(),
    values: new Map(Object.entries(phone.values)),
    secrets: new Map(Object.entries(phone.secrets)),
    files: new Map(Object.entries(phone.files).map(([uri, file]) => [uri, contentOf(file)])),
    folders: new Set(phone.folders),
  });
});

const see = async (text) => expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
const press = async (text) => fireEvent.press((await screen.findAllByText(text)).at(-1));

test("1.2.1's program, abstracts, search and folder open offline", async () => {
  await launchApp({ path: 'search?q=frailty' });
  await press('Peak Oxygen Uptake and Prognosis');
  await see(/A fictional abstract on/);

  await press('My Folder');
  await see('Must see');
  await see('Community Care');
  await press('Notes');
  await see('Ask about the dose');
  await see('Not yet sent from the phone');
});

test("1.2.1's sign-in holds, and its unsent note goes to that account", async () => {
  const requests = [];
  const server = { handle: (request) => (requests.push(request), Promise.reject(new Error('offline'))) };
  await launchApp({ server, path: 'more/settings' });
  await see(/hana@example\.org/);
  await waitFor(() => expect(requests.some(({ url }) => url === '/sync')).toBe(true));
  const { headers, body } = requests.find(({ url }) => url === '/sync');
  expect(headers.authorization).toBe(`Bearer ${phone.secrets['congress-1.sign-in']}`);
  expect(JSON.parse(body).changes.notes).toMatchObject([{ text: 'Not yet sent from the phone' }]);
});
