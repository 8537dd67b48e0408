import { INDEX_FORMAT, indexNotices } from '@congress/core/search/programIndex.js';
import { search } from '@congress/core/search/search.js';
import { writeIndex } from '../../platform/searchCache.js';
import { loadIndex } from './indexCache.js';

const EDITION = 'edition';

/** The index of a notice "栄養" in format 2, which release 1.2.1 stored. */
function format2() {
  const layout = { blocks: 1, shared: 512, hasTitles: true, grams: [] };
  const header = `${JSON.stringify([{ name: 'notice', layout, sizes: [4, 512] }])}\n`;
  const numbers = new Int32Array(516).fill(1);
  numbers.set([0, 3, 3, 8].map((bound) => header.length + bound));
  return { text: `${header}栄養\n"old"`, bytes: new Uint8Array(numbers.buffer) };
}

/** The ids found by the index that loads, when building one would give a notice of this `id`. */
async function loadAndFind(id) {
  const steps = indexNotices([{ id, title: '栄養', body: '', senderName: '' }]);
  const index = await loadIndex({ name: 'notices', editions: [EDITION], steps });
  return search(index, '栄養').groups.flatMap((group) => group.ids());
}

test.each([
  ['under its own key', 2],
  ['even under the present key', INDEX_FORMAT],
])('an index of an earlier format is rebuilt once: %s', async (_, keyFormat) => {
  await writeIndex('notices', JSON.stringify([keyFormat, EDITION]), format2());

  expect(await loadAndFind('rebuilt')).toEqual(['rebuilt']);
  expect(await loadAndFind('rebuilt again')).toEqual(['rebuilt']);
});
