import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '../api/ApiError.js';
import { writeValue } from '../platform/keyValue.js';
import { problemOf } from './problems.js';

test("the server's and the network's failures are told apart", () => {
  const kinds = ['offline', 'refused', 'invalid'];
  expect(kinds.map((kind) => problemOf(new ApiError(kind)))).toEqual(['offline', 'server', 'invalid']);
});

test('a write that the device refuses is a problem of storage', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await writeValue('key', 1).catch(problemOf)).toBe('storage');
});

test('a fault in our own code is logged, and not blamed on storage', () => {
  const log = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const fault = new TypeError('undefined is not a function');
  expect(problemOf(fault)).toBe('unexpected');
  expect(log).toHaveBeenCalledWith(fault);
  log.mockClear();
});
