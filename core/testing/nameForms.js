// Every way in which a colleague might type a person's name, written without any of search's code.
import { toKatakana, toRomaji } from 'wanakana';

const KUNREI = { shi: 'si', sh: 'sy', chi: 'ti', ch: 'ty', tsu: 'tu', fu: 'hu', ji: 'zi', j: 'zy' };

const ROMAJI_STYLES = [
  (word) => word,
  (word) => word.replace(/o[ou]/g, 'o').replace(/uu/g, 'u'),
  (word) => word.replace(/o[ou]/g, 'ō').replace(/uu/g, 'ū'),
  (word) => word.replace(/ou/g, 'oo'),
  (word) =>
    word
      .replace(/o[ou]/g, 'oh')
      .replace(/uu/g, 'u')
      .replace(/n(?=[bmp])/g, 'm')
      .toUpperCase(),
  (word) => word.replace(/shi?|chi?|tsu|fu|ji?/g, (sound) => KUNREI[sound]).replace(/o[ou]/g, 'ô'),
];

const partsOf = (name) =>
  name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(/\s+/)
    .filter(Boolean);

/** Each spelling of the name as its parts. A Japanese name with no space is cut after its second character. */
function spellingsOf({ nameJa, nameKana, nameEn }) {
  const written = partsOf(nameJa);
  const isUncut = written.length === 1 && !/^[ -ɏ]/.test(nameJa) && /^..[^ンー]/u.test(nameJa);
  const reading = partsOf(nameKana);
  const romaji = reading.map((part) => toRomaji(part));
  return [
    isUncut ? [Array.from(nameJa).slice(0, 2).join(''), Array.from(nameJa).slice(2).join('')] : written,
    partsOf(nameEn),
    reading,
    reading.map((part) => toKatakana(part)),
    ...ROMAJI_STYLES.map((style) => romaji.map(style)),
    reading.length === 2 && written.length === 2 ? [written[0], reading[1]] : [],
  ].filter((parts) => parts.length > 0);
}

/** In either order, with a space, a comma or nothing between the parts, and with an honorific. */
export function nameForms(person) {
  const forms = spellingsOf(person).flatMap((parts) => {
    const turned = [parts[parts.length - 1], ...parts.slice(0, -1)];
    const polite = /^[ -ɏ]/.test(parts[0])
      ? [`Dr. ${parts.join(' ')}`]
      : [`${parts.join(' ')}先生`, `${parts.join('')} 先生`];
    return [...[parts, turned].flatMap((order) => [' ', ', ', ''].map((between) => order.join(between))), ...polite];
  });
  return [...new Set(forms)];
}
