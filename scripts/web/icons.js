import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from '../shell.js';

const require = createRequire(import.meta.url);

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE = join(ROOT, 'mobile/src');

const FONT = require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`);
const glyphs = () => require(`${VENDOR}/glyphmaps/Ionicons.json`);

/** Every quoted word of the app's code that names an icon, and its outline, which code gets by adding to the name. */
function iconsInUse() {
  const words = readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => readFileSync(join(SOURCE, file), 'utf8').match(/(?<=['"`])[a-z-]+(?=['"`$])/g) ?? []);
  return [...new Set(words.flatMap((word) => [word, `${word}-outline`]))].filter((name) =>
    Object.hasOwn(glyphs(), name),
  );
}

const styleSheet = (font, format, names) =>
  `@font-face{font-family:Ionicons;src:url(data:font/${format};base64,${font.toString('base64')});font-display:block}` +
  names.map((name) => `.ion-${name}:before{content:"\\${glyphs()[name].toString(16)}"}`).join('');

/** The CSS behind Icon.web.js, with the font in it. */
export const allIcons = () => styleSheet(readFileSync(FONT), 'ttf', Object.keys(glyphs()));

/** The same for the icons in use, which is a twentieth of the size and can be part of the page. */
export async function usedIcons() {
  const { default: subsetFont } = await import('subset-font');
  const names = iconsInUse();
  const characters = String.fromCodePoint(...names.map((name) => glyphs()[name]));
  return styleSheet(await subsetFont(readFileSync(FONT), characters, { targetFormat: 'woff2' }), 'woff2', names);
}
