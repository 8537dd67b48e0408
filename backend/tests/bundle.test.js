import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { editionOf, isSample } from '@congress/core/program/edition.js';
import { contentSchema, snapshotSchema } from '@congress/core/program/schema.js';
import { writeBundle } from '../app/services/program/bundle.js';
import { readSample } from '../app/services/program/sample.js';
import { BUNDLED_PROGRAM_DIR } from '../config/paths.js';
import { buildProgram } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

const readSnapshot = async (dir) => JSON.parse(await readFile(join(dir, 'snapshot.json'), 'utf8'));

test('a bundle is the served snapshot with its own images, and no abstract', async () => {
  const api = await createTestApp();
  const dir = join(api.dataDir, 'bundle');
  const image = { name: `${'c'.repeat(16)}.png`, bytes: Buffer.from('picture') };
  const imageUrl = `/images/${image.name}`;
  const imageSizes = { [imageUrl]: { width: 1, height: 1 } };
  const [content, abstracts] = buildProgram();
  try {
    await api.publish(
      { ...content, floorMaps: [{ id: '1f', floorLabel: '1F', floorLabelEn: '', imageUrl }], imageSizes },
      abstracts,
      [image],
    );
    await mkdir(join(dir, 'images'), { recursive: true });
    await writeFile(join(dir, 'images/earlier.png'), '');
    await writeBundle(api.db, dir);

    const snapshot = await readSnapshot(dir);
    expect(snapshot).toEqual((await api.call('GET', '/program/snapshot')).body);
    expect(await readdir(join(dir, 'images'))).toEqual([image.name]);
    expect(await readFile(join(dir, imageUrl))).toEqual(image.bytes);
    const index = await readFile(join(dir, 'index.js'), 'utf8');
    expect(index).toContain(`'${imageUrl}': require('.${imageUrl}')`);
    expect(JSON.parse(/bundledEdition = (.*);/.exec(index)[1])).toEqual(editionOf(snapshot));
    expect(index + JSON.stringify(snapshot)).not.toContain('secret');
  } finally {
    await api.close();
  }
});

const bundled = await readSnapshot(BUNDLED_PROGRAM_DIR);

test("the app's bundled program is valid", () => {
  expect(snapshotSchema.parse(bundled)).toEqual(bundled);
});

// After changing the sample or the importer: start the server on an empty data folder, then run "congress bundle".
(isSample(editionOf(bundled)) ? test : test.skip)(
  'the bundled sample is the sample that the server loads',
  async () => {
    const { content, images } = await readSample();
    expect(contentSchema.parse(bundled)).toEqual(contentSchema.parse(content));
    expect((await readdir(join(BUNDLED_PROGRAM_DIR, 'images'))).sort()).toEqual(
      images.map((image) => image.name).sort(),
    );
  },
);
