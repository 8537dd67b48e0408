import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { drawIcon } from '../web/icons.js';
import { noProgram, readImage, readPublished } from './editions.js';

// Metro finds an asset only through a literal require.
const indexSource = (edition, urls) => `// Written by "congress bundle". Do not edit.
export const bundledEdition = ${JSON.stringify(edition)};
export const loadBundledSnapshot = () => require('./snapshot.json');
export const bundledImages = {
${urls.map((url) => `  '${url}': require('.${url}'),\n`).join('')}};
`;

// Android shows the middle two thirds of an adaptive icon, often cut to a circle.
const STORE_ICONS = {
  'icon.png': { size: 1024, share: 0.8 },
  'adaptive-icon.png': { size: 1024, share: 0.46 },
  'splash-icon.png': { size: 512, share: 0.68, disc: true },
};

async function writeIcons(dir, logo) {
  await rm(dir, { recursive: true, force: true });
  if (!logo) return;
  await mkdir(dir);
  for (const [name, shape] of Object.entries(STORE_ICONS))
    await writeFile(join(dir, name), await drawIcon(logo, shape));
}

/** Writes the published snapshot, its images and icons into `dir`, for the app to ship with. Abstracts never go there. */
export async function writeBundle(db, dir) {
  const published = await readPublished(db);
  if (!published) throw noProgram();
  const { edition, snapshotJson } = published;
  const { congress, imageSizes } = JSON.parse(snapshotJson);
  const urls = Object.keys(imageSizes);

  await mkdir(join(dir, 'images'), { recursive: true });
  for (const url of urls) await writeFile(join(dir, url), await readImage(db, basename(url)));
  await writeIcons(join(dir, 'icons'), congress.logoUrl && (await readImage(db, basename(congress.logoUrl))));
  await writeFile(join(dir, 'snapshot.json'), snapshotJson);
  await writeFile(join(dir, 'index.js'), indexSource(edition, urls));
  for (const name of await readdir(join(dir, 'images'))) {
    if (!urls.includes(`/images/${name}`)) await rm(join(dir, 'images', name));
  }
  return { edition, imageCount: urls.length };
}
