import { buildRoom, buildSession, buildSnapshot } from '@congress/core/testing/snapshots.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { storeImage } from '../src/platform/images.js';
import { launchApp, settle } from './support/app.js';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function layOutMap() {
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout: { width: 400, height: 452 } } });
  await settle();
}

const mapScale = () => getAnimatedStyle(screen.getByTestId('map')).transform.at(-1).scale;

test('a fresh install shows the guide, and zooms its access map, with no network', async () => {
  await launchApp({ path: 'more/guide' });
  expect(await screen.findByText('This congress is fictional')).toBeOnTheScreen();
  await press('button', 'Getting to the venue');
  const picture = await screen.findByLabelText('Picture: Getting to the venue');
  expect(JSON.stringify(picture.props.source)).not.toContain('congress.test');

  await press('button', 'Enlarge the picture: Getting to the venue');
  await layOutMap();
  await press('button', 'Zoom in');
  await settle();
  expect(mapScale()).toBe(1.5);
});

test("a session's room opens its floor with the room highlighted, and leads on to the room's sessions", async () => {
  await launchApp({ path: 'sessions/HS1' });
  fireEvent.press(await screen.findByLabelText('Show Hands-on Room on the floor map'));
  await layOutMap();
  expect(screen.getByLabelText('Map of 2F, with Hands-on Room highlighted')).toBeOnTheScreen();
  expect(screen.getByTestId('selected-hotspot').props).toMatchObject({ x: 260, y: 296, width: 120, height: 76 });

  await press('button', 'Zoom in');
  await settle();
  expect(mapScale()).toBe(1.5);

  await press('radio', '1F');
  await layOutMap();
  expect(screen.queryByTestId('selected-hotspot')).toBeNull();
  await press('radio', '2F');
  await layOutMap();
  expect(screen.getByLabelText('Map of 2F, with Hands-on Room highlighted')).toBeOnTheScreen();
  await press('radio', '1F');
  await press('radio', 'Room 2');
  await press('button', 'Sessions in Room 2');
  expect(await screen.findByTestId('session-PD1')).toBeOnTheScreen();
});

describe('a program that came in an update', () => {
  const imageUrl = '/images/0123456789abcdef.png';
  const snapshot = buildSnapshot({
    sessions: [buildSession('s1', { roomIds: ['hall'] })],
    rooms: [buildRoom('hall', { floorMapId: 'b1' })],
    floorMaps: [{ id: 'b1', floorLabel: '地下1階', floorLabelEn: 'B1', imageUrl }],
    imageSizes: { [imageUrl]: { width: 800, height: 600 } },
  });
  const mapImage = () => screen.getByTestId('map').find((node) => node.type === 'Image');

  test("draws the device's copy of its map, also for a room with no hotspot", async () => {
    await storeImage(imageUrl, new Uint8Array([1]));
    await launchApp({ snapshot, path: 'more/map?roomId=hall' });
    await layOutMap();
    expect(screen.getByLabelText('Map of B1')).toBeOnTheScreen();
    expect(mapImage().props.source.uri).toMatch(/^file:.*0123456789abcdef\.png$/);
  });

  test('offers no link to the map for a room that it cannot point at', async () => {
    await launchApp({ snapshot, path: 'sessions/s1' });
    await press('button', 'hall');
    expect(await screen.findByTestId('session-s1')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/floor map/)).toBeNull();
  });

  test('says so when the map could not be fetched', async () => {
    await launchApp({ snapshot, path: 'more/map?roomId=gone' });
    await layOutMap();
    fireEvent(mapImage(), 'error');
    expect(screen.getByText(/not on the device yet/)).toBeOnTheScreen();
  });
});

test.each([
  ['more/guide', 'No guide yet'],
  ['more/map', 'No floor maps yet'],
])('%s explains itself when the organizer gave nothing', async (path, title) => {
  await launchApp({ snapshot: buildSnapshot(), path });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
