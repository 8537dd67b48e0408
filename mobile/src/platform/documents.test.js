import { device } from '../../tests/support/device.js';
import { readDocument, removeDocument, replaceDocument } from './documents.js';

test.each([
  [0, 'old'],
  [1, 'old'],
  [2, 'old'],
  [3, 'new'],
])('killed after %i writes of a replacement, the %s text opens whole and can be replaced', async (writes, left) => {
  await replaceDocument('program', 'old');
  let allowed = writes;
  device().beforeWrite = () => {
    if (allowed-- <= 0) throw new Error('killed');
  };
  await expect(replaceDocument('program', 'new')).rejects.toThrow('killed');

  device().beforeWrite = () => {};
  expect(await readDocument('program')).toBe(left);
  await replaceDocument('program', 'next');
  expect([...device().files.values()]).toEqual(['next']);
  await removeDocument('program');
  expect([await readDocument('program'), device().files.size]).toEqual([null, 0]);
});
