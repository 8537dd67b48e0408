// Labels such as コメンテーター: and 発表者:, and how far each reaches.
import { findRole } from '@congress/core/people/roles.js';
import { narrow } from '../cells/text.js';
import { Refusal } from '../report.js';
import { isSealed, tidy, unseal } from './listText.js';
import { isAuthorWord, isSpeakerWord } from './vocabulary.js';

const ENDS_AS_ROLE = /^\S+[者長員役当会示言説行]$/;
const NONE = { role: '', speaker: false };

/** Follows the labels of one cell. Only `chairs` have roles; among authors a label says who speaks. */
export function createRoles(pieces, { chairs, style, doubt }) {
  let current = NONE;
  let label = '';
  let holders = 0;

  function describe(written) {
    const even = narrow(written).replace(/ ?\d$/, '');
    if (chairs) return { role: findRole(even)?.ja === '座長' ? '' : unseal(tidy(written)) };
    if (isSpeakerWord(even)) return { speaker: true };
    if (isAuthorWord(even)) return { speaker: false };
    throw new Refusal('role_among_authors', { written: unseal(written) });
  }

  /** Any word before a colon may be a role, unless it is a name before its affiliation. */
  function isOwnLabel(piece, next) {
    if (piece.kind !== 'name' || next?.gap !== ':' || next.kind !== 'name' || piece.notes.length > 0) return false;
    if (isSealed(piece.text)) return chairs;
    if (!chairs) return !piece.whole && next.whole;
    if (!piece.whole || ENDS_AS_ROLE.test(piece.even)) return true;
    if (style.leadsToPlace(':') || (!next.whole && piece.even.includes(' '))) return false;
    doubt('role_doubtful');
    return true;
  }

  const labels = pieces.map((piece, at) => piece.kind === 'role' || isOwnLabel(piece, pieces[at + 1]));
  const labelCount = labels.filter(Boolean).length;

  return {
    describe,
    isLabel: (at) => labels[at],
    hasStarted: () => label !== '',

    /** 山田 太郎 座長 */
    followsName: (at) =>
      pieces[at - 1]?.kind === 'name' && ' ,'.includes(pieces[at].gap) && !' :'.includes(pieces[at + 1]?.gap ?? ';'),

    start(written) {
      [current, label, holders] = [{ ...NONE, ...describe(written) }, narrow(written), 0];
    },

    /** The role of the next person. A label covers a list, but `;` ends it unless the labels are headings. */
    of({ gap }) {
      const isHeading = labelCount > 1 || /s$/i.test(label);
      if (holders > 0 && (current.role || current.speaker) && !isHeading) {
        if (current.speaker && gap !== '\n') doubt('speaker_doubtful');
        if (current.role && ';\n'.includes(gap)) doubt('role_doubtful');
        if (gap === ';' || (gap === '\n' && current.speaker)) current = NONE;
      }
      holders += 1;
      return current;
    },
  };
}
