// Text shows in the system's fonts until ours are added. A browser then fetches only the slices that it draws with.

const sheet = () => document.querySelector('link[href$="text.css"]');

export function loadFonts() {
  if (sheet()?.rel === 'fonts') sheet().rel = 'stylesheet';
}

let lacksJapanese;

/** A system with no Japanese font draws the same box for a flat character as for a tall one. */
export function lacksJapaneseFont() {
  if (lacksJapanese === undefined) {
    const canvas = document.createElement('canvas').getContext('2d');
    const [flat, tall] = [...'一国'].map((character) => canvas.measureText(character).actualBoundingBoxAscent);
    lacksJapanese = flat === tall;
  }
  return lacksJapanese;
}

export async function fontFiles() {
  const css = await (await fetch(sheet().href)).text();
  return css.match(/\/assets\/fonts\/[\w.-]+/g) ?? [];
}
