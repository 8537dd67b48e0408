import { buildSession, buildSnapshot } from '@congress/core/testing/snapshots.js';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { launchApp, settle } from '../../tests/support/app.js';
import { device } from '../../tests/support/device.js';

const snapshot = buildSnapshot({ sessions: [buildSession('S 1', { titleJa: '特別講演', titleEn: 'Keynote' })] });

const showsSession = () => screen.queryByText('Add note') !== null;

async function follow(url) {
  await act(async () => device().linkListeners.forEach((listener) => listener({ url })));
  await settle();
}

test("a link opens its screen in the running app, and Google's redirect leaves that screen alone", async () => {
  await launchApp({ snapshot });
  await follow('congress://sessions/S%201');
  await screen.findByText('Add note');

  await follow('congress:/oauthredirect?code=1');
  await follow('org.example.congress:/oauthredirect?code=1');
  expect(showsSession()).toBe(true);
});

if (Platform.OS === 'android') {
  test('from a screen that a link launched, the Back button leads to the timeline', async () => {
    await launchApp({ snapshot, path: '/sessions/S%201' });
    await screen.findByText('Add note');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
    await settle();
    expect(showsSession()).toBe(false);
    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  });
}
