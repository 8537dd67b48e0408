import { buildRoom, buildSession, buildSnapshot } from '@congress/core/testing/snapshots.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { storeBrand } from '../storeBrand.js';
import { launchApp } from './support/app.js';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

const HOSTILE = '<b>x</b> javascript:alert(1)';
const [logoUrl, imageUrl] = ['a', 'b'].map((digit) => `/images/${digit.repeat(16)}.png`);
const exhibitor = (id, fields) => ({
  ...{ id, nameJa: id, nameEn: '', booth: '', url: '', descriptionJa: '', descriptionEn: '' },
  ...{ logoUrl: null, roomId: null, ...fields },
});
const guidePage = (id, kindName, bodyJa) => ({
  ...{ id, kind: 'overview', kindName, bodyJa },
  ...{ titleJa: id, titleEn: '', bodyEn: '', imageUrls: [] },
});

const snapshot = buildSnapshot({
  congress: {
    ...buildSnapshot().congress,
    ...{ shortNameJa: '心リハ2027', logoUrl, url: 'https://example.org/2027', contact: '事務局 03-1234-5678' },
  },
  sessions: [buildSession('s1')],
  rooms: [buildRoom('Expo', { floorMapId: 'f', hotspot: { x: 0, y: 0, w: 0.5, h: 0.5 } })],
  floorMaps: [{ id: 'f', floorLabel: '1F', imageUrl }],
  guidePages: [
    guidePage('Cloakroom', 'Services', `${HOSTILE}\n\n連絡はdesk@example.orgまで`),
    guidePage('Fees', '', ''),
  ],
  exhibitors: [
    exhibitor('Heart Medical', { booth: 'A-1', url: 'https://example.org/h', descriptionJa: HOSTILE, roomId: 'Expo' }),
    exhibitor('Books', { booth: 'A-2' }),
  ],
  imageSizes: { [logoUrl]: { width: 300, height: 100 }, [imageUrl]: { width: 800, height: 600 } },
});

const postedAt = '2027-07-17T00:00:00.000Z';
const notices = [
  ['Ａ－１', 'Demo at noon', '予約はhttps://example.org/demo。'],
  ['Books', 'Book sale', 'Today only'],
].map(([senderName, title, body]) => ({
  ...{ id: title, congressId: snapshot.congress.id, senderType: 'exhibitor', senderName, authorUserId: 'u' },
  ...{ title, body, status: 'published', publishedAt: postedAt, updatedAt: postedAt },
}));
const server = {
  async handle({ url }) {
    if (!url.includes('/notices')) throw new Error('offline');
    const body = { notices, withdrawnIds: [], cursor: '1', reset: true };
    return { status: 200, headers: { 'content-type': 'application/json' }, body };
  },
};

let openURL;
beforeEach(() => {
  openURL = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
});

test("offline, the congress's name and logo head the app, and its contacts and guide can be tapped", async () => {
  await launchApp({ snapshot });
  expect(screen.getByRole('heading', { name: '心リハ2027' })).toBeOnTheScreen();
  expect(screen.getByTestId('logo', { includeHiddenElements: true })).toBeOnTheScreen();

  await press('tab', 'More');
  await press('link', '03-1234-5678');
  await press('link', 'https://example.org/2027');
  fireEvent.press(screen.getByText('Guide'));
  expect(await screen.findByText('Services')).toBeOnTheScreen();
  expect(screen.getByText(HOSTILE)).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toHaveLength(1);
  openURL.mockRejectedValueOnce(new Error('No mail app'));
  await press('link', 'desk@example.org');
  expect(await screen.findByText('This device could not open the link.')).toBeOnTheScreen();
  expect(openURL.mock.calls.flat()).toEqual(['tel:0312345678', 'https://example.org/2027', 'mailto:desk@example.org']);
});

test("an exhibitor's page has its booth, text, site, own notices and hall", async () => {
  await launchApp({ snapshot, server, path: 'more/notices' });
  expect(await screen.findByText('Heart Medical (A-1)')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Demo at noon'));
  await press('button', 'About Heart Medical');
  expect(await screen.findByText('Booth A-1')).toBeOnTheScreen();
  expect(screen.getByText(HOSTILE)).toBeOnTheScreen();
  expect(screen.queryByText('Book sale')).toBeNull();
  await press('link', 'https://example.org/h');
  await press('link', 'https://example.org/demo');
  expect(openURL.mock.calls.flat()).toEqual(['https://example.org/h', 'https://example.org/demo']);

  await press('button', 'Show Expo on the floor map');
  await press('button', 'Exhibitors in Expo');
  expect(await screen.findAllByTestId('exhibitor')).toHaveLength(1);
});

test('a congress with none of this shows none of it', async () => {
  await launchApp({ snapshot: buildSnapshot() });
  expect(screen.getByRole('heading', { name: 'Test Congress' })).toBeOnTheScreen();
  await press('tab', 'More');
  await screen.findByText('Guide');
  expect([screen.queryByText('Exhibitors'), screen.queryByText('Test Congress')]).toEqual([null, null]);
  expect(screen.queryByTestId('logo', { includeHiddenElements: true })).toBeNull();
});

test('a store build takes the short name, the icons and the color, or keeps the general ones', () => {
  expect(storeBrand({ shortNameJa: '"心リハ"', shortNameEn: '', color: '#7a1f3d', logoUrl })).toEqual({
    ...{ nameJa: '”心リハ”', nameEn: '”心リハ”', icons: './assets/program/icons' },
    ...{ iconGround: '#FFFFFF', splashGround: '#7a1f3d' },
  });
  expect(storeBrand(buildSnapshot().congress)).toEqual({
    ...{ nameJa: '学術集会', nameEn: 'Congress', icons: './assets/icons' },
    ...{ iconGround: '#215878', splashGround: '#2C5F7F' },
  });
});
