import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { releaseFaults } from '../checkRelease.js';

const ready = { address: 'https://app.congress.jp/', congressId: 'congress-2027' };

test('a release with a real congress and an HTTPS address has no fault', () => {
  expect(releaseFaults(ready)).toEqual([]);
});

test.each([
  [{ address: undefined }, 'no server address'],
  [{ address: '' }, 'no server address'],
  [{ address: 'app.congress.jp' }, 'not an https:// address'],
  [{ address: 'http://192.168.1.20:3000' }, 'not an https:// address'],
  [{ address: 'https://app.example.org' }, 'only an example'],
  [{ congressId: SAMPLE_CONGRESS_ID }, 'holds the sample'],
])('one with %j is refused', (fields, fault) => {
  expect(releaseFaults({ ...ready, ...fields })).toEqual([expect.stringContaining(fault)]);
});
