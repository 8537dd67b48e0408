import { INDEX_FORMAT, indexNotices } from '@congress/core/search/programIndex.js';
import { search } from '@congress/core/search/search.js';
import { writeIndex } from '../../platform/searchCache.js';
import { loadIndex } from './indexCache.js';

const EDITION = 'edition';

// A notice's index in format 1, whose parts were set apart by U+0001 in a phone's file and by NUL in a browser.
const FORMAT_1_PARTS = [
  '[{"name":"notice","ids":["old"],"titleEnds":[3],"layout":{"blocks":1,"shared":512,"common":{}},"size":512}]',
  '栄養\n',
  '',
];

/** The ids found by the index that loads, when building one would give a notice of this `id`. */
async function loadAndFind(id) {
  const steps = indexNotices([{ id, title: '栄養', body: '', senderName: '' }]);
  const index = await loadIndex({ name: 'notices', editions: [EDITION], steps });
  return search(index, '栄養').groups.flatMap((group) => group.ids());
}

test.each([
  ['under its own key', 1, '\x01'],
  ['from a phone, even under the present key', INDEX_FORMAT, '\x01'],
  ['from a browser, even under the present key', INDEX_FORMAT, '\0'],
])('an index of format 1 is rebuilt once: %s', async (_, keyFormat, separator) => {
  const packed = { text: FORMAT_1_PARTS.join(separator), bytes: new Uint8Array(2048).fill(0xff) };
  await writeIndex('notices', JSON.stringify([keyFormat, EDITION]), packed);

  expect(await loadAndFind('rebuilt')).toEqual(['rebuilt']);
  expect(await loadAndFind('rebuilt again')).toEqual(['rebuilt']);
});
