import { fold } from '../text/fold.js';
import { lengthOf, MAX_TAG_NAME, MAX_TAGS } from './records.js';

export const cleanTagName = (typed) => typed.normalize('NFC').trim().replace(/\s+/g, ' ');

/** The tag that a typed name means, if the folder has one. */
export const tagNamed = (tags, typed) =>
  Object.values(tags).find((tag) => !tag.deleted && fold(tag.name) === fold(cleanTagName(typed)));

/**
 * Why a tag cannot have this name: 'empty', 'tooLong', 'duplicate' or 'tooMany'; or null if it can.
 * `renamedId` is the tag being edited, if it is not a new one.
 */
export function tagProblem(tags, typed, renamedId) {
  const name = cleanTagName(typed);
  const others = Object.values(tags).filter((tag) => !tag.deleted && tag.id !== renamedId);
  // Sync can leave a folder with more tags than the limit, or with look-alike names. Those can still be recolored.
  if (!renamedId && others.length >= MAX_TAGS) return 'tooMany';
  if (renamedId && name === tags[renamedId].name) return null;
  if (lengthOf(name) > MAX_TAG_NAME) return 'tooLong';
  const folded = fold(name);
  if (!folded) return 'empty';
  return others.some((tag) => fold(tag.name) === folded) ? 'duplicate' : null;
}
