// The inverse of reading a cell's text. What the importer would change or refuse is written as a character reference.
import { checkText } from '../cells/checkText.js';
import { cleanCell, resolveReferences } from '../cells/text.js';
import { Refusal } from '../report.js';

const REFERENCE = /&#?\w+;/g;
const KEPT_BY_MARKUP = /^&(lt|amp);$/;
const OTHER_LINE_BREAK = /[\r\v\f\u2028\u2029]/g;
// What the checks for lost characters and for prose go by, outside a reference or a tag.
const TELLING_SIGN = /&#?\w+;|<[^<>]*>|([?.:：。．【[［〔＜《]|^.)/gsu;
const NOT_ASCII = /[^\0-\xff]|[\xa0-\xff]/gu;

export const asReference = (character) => `&#${character.codePointAt(0)};`;

function isAccepted(cell, field) {
  try {
    checkText(cleanCell(cell), field, () => {});
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** A published text may not pass today's checks, and must still come back as it is. */
function pastChecks(cell, field) {
  if (isAccepted(cell, field)) return cell;
  const withoutSigns = cell.replace(TELLING_SIGN, (token, sign) => (sign ? asReference(sign) : token));
  return isAccepted(withoutSigns, field) ? withoutSigns : withoutSigns.replace(NOT_ASCII, asReference);
}

const writer = (isKept) => (text, field) =>
  pastChecks(
    text
      .replace(REFERENCE, (token) =>
        isKept(token) || resolveReferences(token) === token ? token : `&amp;${token.slice(1)}`,
      )
      .replace(OTHER_LINE_BREAK, asReference),
    field,
  );

/** The cell that `toPlain` reads as `text` in the column of `field`. */
export const fromPlain = writer(() => false);

/** The same for `toMarkup`. */
export const fromMarkup = writer((token) => KEPT_BY_MARKUP.test(token));
