import { Refusal } from '../report.js';
import { findLostCharacter } from './garbled.js';
import { isProse } from './prose.js';

const FOR_PROSE = /^(abstract|body|note|description)/;
const FOR_WORDS =
  /^(title|name|shortName|abstract|body|note|description|category|author|affiliation|chair|speaker|coauthor|sponsor|labels|keyword|contact)/;
// These may hold a sentence or two.
const LIKE_TITLE = /^(title|name|contact|sponsor)/;
const FONT_CHARACTER = /.{0,10}[\uf020-\uf0ff].{0,10}/;

/** Refuses a cell's text if it cannot be what its column is for, and calls `warn(code, params)` where that is in doubt. */
export function checkText(text, field, warn) {
  if ((text === '0' || text === 0) && FOR_WORDS.test(field)) throw new Refusal('cell_zero');
  if (typeof text !== 'string' || text === '') return;
  const forProse = FOR_PROSE.test(field);
  if (!forProse && isProse(text, { isTitle: LIKE_TITLE.test(field) })) throw new Refusal('prose_in_public_cell');
  const word = FOR_WORDS.test(field) && findLostCharacter(text);
  if (word && !forProse) throw new Refusal('character_lost', { word });
  if (word) warn('character_lost', { word });
  if (/[\uf020-\uf0ff]/.test(text))
    warn('font_character', { near: FONT_CHARACTER.exec(text)[0].replace(/\p{Co}/gu, '□') });
}
