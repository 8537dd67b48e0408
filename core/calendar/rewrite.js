// A user may write in an event's title, place or notes. A rewrite changes only the text that the app put there.

/** The part of an event that is remembered, so that the next rewrite can tell it from the user's own words. */
export const textsOf = ({ title, location, notes }) => ({ title, location, notes });

function replaceOurs(current, before, next, separator) {
  if (!current) return next;
  if (before === next) return current;
  const holdsBefore = Boolean(before) && current.includes(before);
  // "Room 10" holds "Room 1", so where the text holds both, the longer one is what stands there.
  if (current.includes(next) && !(holdsBefore && before.includes(next))) return current;
  return holdsBefore ? current.replace(before, () => next) : `${next}${separator}${current}`;
}

/**
 * The texts to store in an event that now has `current`, was given `written`, and should say `next`. Without `written`,
 * as for another install's event, an old title or room cannot be told from the user's and gives way. Notes never do.
 */
export function rewriteTexts(current, written, next, lineBreak = '\n') {
  const notes = replaceOurs(current.notes, written?.notes, next.notes, lineBreak);
  if (!written) {
    return { title: current.title?.includes(next.title) ? current.title : next.title, location: next.location, notes };
  }
  return {
    title: replaceOurs(current.title, written.title, next.title, ' '),
    location: replaceOurs(current.location, written.location, next.location, ' '),
    notes,
  };
}
