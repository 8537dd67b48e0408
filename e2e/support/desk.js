import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect } from './test.js';

export const EMAIL = 'office@example.org';

/** Follows the link that the server printed. */
export async function makeFirstAccount({ page, type, press, named }, server) {
  await page.goto(server.logs().match(/http\S+\/staff\/setup\S+/)[0]);
  await type('account.email', EMAIL);
  await press('staff.first.create');
  await expect(named('button')('staff.menu.upload.title')).toBeVisible();
}

export async function dropFiles(page, paths) {
  const dataTransfer = await page.evaluateHandle(
    (files) => {
      const transfer = new DataTransfer();
      for (const [name, bytes] of files) transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    paths.map((path) => [basename(path), [...readFileSync(path)]]),
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

export async function scan(picture) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Presses a button, and gives the file that the browser then saves. */
export async function download({ page, press }, key) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(key)]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

/** `file` is a path, or `{name, mimeType, buffer}`. */
export async function chooseFile({ page, press }, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('staff.upload.choose')]);
  await chooser.setFiles(file);
}
