import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or the first Chromium on the PATH. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name))).find(existsSync);

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

export const launchOptions = (args = []) => ({
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu', ...args],
});
