import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** An installed package holds the web build, but not the app's source. */
export const IS_CHECKOUT = existsSync(join(ROOT, 'mobile/src')) || existsSync(join(ROOT, '.git'));

// npm replaces an installed package's folder on every upgrade, so data must not live there.
export const DEFAULT_DATA_DIR = IS_CHECKOUT ? join(ROOT, 'data') : join(homedir(), '.congress');
export const WEB_BUILD_DIR = join(ROOT, 'mobile/dist');
/** The module in a web build that draws the first screen. Its dot keeps it from being served. */
export const FIRST_SCREEN = '.firstScreen.mjs';
export const BUNDLED_PROGRAM_DIR = join(ROOT, 'mobile/assets/program');

/** Every other address is the web app's. */
export const isApiPath = (url) => /^\/(program|images|unlock|notices|auth|sync|account|admin|health)([/?]|$)/.test(url);
