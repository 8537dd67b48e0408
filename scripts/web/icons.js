import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from '../shell.js';

const require = createRequire(import.meta.url);

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = join(ROOT, 'mobile/src');

export const ICON_FONT = require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`);

/** Every quoted word of the app's code that names an icon, and its outline, which code gets by adding to the name. */
function iconsInUse() {
  const glyphs = require(`${VENDOR}/glyphmaps/Ionicons.json`);
  const words = readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => readFileSync(join(SOURCE, file), 'utf8').match(/(?<=['"`])[a-z-]+(?=['"`$])/g) ?? []);
  return words
    .flatMap((word) => [word, `${word}-outline`])
    .filter((name) => Object.hasOwn(glyphs, name))
    .map((name) => String.fromCodePoint(glyphs[name]));
}

/** The icon font as a data URL. Cut to the icons in use, it is a twentieth of its size, and can be part of the page. */
export async function inlineIconFont() {
  const { default: subsetFont } = await import('subset-font');
  const font = await subsetFont(readFileSync(ICON_FONT), iconsInUse().join(''), { targetFormat: 'woff2' });
  return `data:font/woff2;base64,${font.toString('base64')}`;
}
