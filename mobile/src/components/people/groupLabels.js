import { LATIN, OTHER } from '@congress/core/people/nameIndex.js';

/** A name group's label in the jump bar, and its heading in the list. */
export function groupLabels(group, t) {
  if (group === LATIN) return { short: 'A–Z', full: 'A–Z' };
  if (group === OTHER) return { short: t('people.otherShort'), full: t('people.other') };
  return { short: group, full: t('people.group', { group }) };
}
