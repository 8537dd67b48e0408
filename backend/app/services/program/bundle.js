import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { noProgram, readImage, readPublished } from './editions.js';

// Metro finds an asset only through a literal require.
const indexSource = (edition, urls) => `// Written by "congress bundle". Do not edit.
export const bundledEdition = ${JSON.stringify(edition)};
export const loadBundledSnapshot = () => require('./snapshot.json');
export const bundledImages = {
${urls.map((url) => `  '${url}': require('.${url}'),\n`).join('')}};
`;

/** Writes the published snapshot and its images into `dir`, for the app to ship with. Abstracts never go there. */
export async function writeBundle(db, dir) {
  const published = await readPublished(db);
  if (!published) throw noProgram();
  const { edition, snapshotJson } = published;
  const { floorMaps, guidePages } = JSON.parse(snapshotJson);
  const urls = [...new Set([...floorMaps.map((map) => map.imageUrl), ...guidePages.flatMap((page) => page.imageUrls)])];

  await mkdir(join(dir, 'images'), { recursive: true });
  for (const url of urls) await writeFile(join(dir, url), await readImage(db, basename(url)));
  await writeFile(join(dir, 'snapshot.json'), snapshotJson);
  await writeFile(join(dir, 'index.js'), indexSource(edition, urls));
  for (const name of await readdir(join(dir, 'images'))) {
    if (!urls.includes(`/images/${name}`)) await rm(join(dir, 'images', name));
  }
  return { edition, imageCount: urls.length };
}
