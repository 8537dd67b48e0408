import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { request } from './client.js';
import { endpoints } from './endpoints.js';

// React Native's own XMLHttpRequest runs under axios here. Only its native half is replaced.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  return jest.requireActual('axios');
});

const { sendRequest, abortRequest } = NativeModules.Networking;
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

let requestId;
const emit = (event, ...values) => DeviceEventEmitter.emit(event, [requestId, ...values]);

beforeEach(() => {
  jest.useFakeTimers();
  abortRequest.mockClear();
  sendRequest.mockImplementation((...parameters) => {
    if (Platform.OS === 'ios') parameters[1]((requestId = 1));
    else requestId = parameters[2];
  });
});

async function startReply(endpoint, options, headers) {
  const outcome = request(endpoint, options).catch((error) => error);
  await pass(1);
  emit('didReceiveNetworkResponse', 200, headers);
  return { outcome };
}

test('a slow download reports its progress, and may take longer than the time-out', async () => {
  const parts = ['["心臓","', '運動","ab', '療法cde"]'];
  const size = Buffer.byteLength(parts[0]);
  const onProgress = jest.fn();
  const { outcome } = await startReply(
    endpoints.programAbstracts,
    { onProgress },
    { 'X-Content-Length': `${3 * size}` },
  );
  for (const [index, part] of parts.entries()) {
    await pass(10);
    // Android does not count the bytes of a text.
    emit('didReceiveNetworkIncrementalData', part, Platform.OS === 'ios' ? (index + 1) * size : -1, -1);
  }
  emit('didCompleteNetworkResponse', null);
  expect(await outcome).toEqual(['心臓', '運動', 'ab療法cde']);
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

test('a download that stalls for 15 seconds is ended, and counts as offline', async () => {
  const { outcome } = await startReply(endpoints.programAbstracts, {}, {});
  emit('didReceiveNetworkIncrementalData', '[', 1, -1);
  await pass(14);
  expect(abortRequest).not.toHaveBeenCalled();
  await pass(1);
  expect(abortRequest).toHaveBeenCalledWith(requestId);
  expect(await outcome).toMatchObject({ kind: 'offline' });
});

test('a slow image arrives as its bytes', async () => {
  const bytes = [0x89, 0x50, 0x00, 0xff];
  const { outcome } = await startReply(
    endpoints.image('/images/a.png'),
    { bytes: true },
    { 'Content-Type': 'image/png' },
  );
  for (const loaded of [2, 4]) {
    await pass(10);
    emit('didReceiveNetworkDataProgress', loaded, bytes.length);
  }
  emit('didReceiveNetworkData', Buffer.from(bytes).toString('base64'));
  emit('didCompleteNetworkResponse', null);
  expect([...(await outcome)]).toEqual(bytes);
});
