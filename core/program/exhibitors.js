import { fold } from '../text/fold.js';
import { localized } from '../text/localized.js';
import { perProgram } from './lookups.js';

function indexBy(exhibitors, fields) {
  const index = new Map();
  for (const exhibitor of exhibitors) {
    for (const key of new Set(fields.map((field) => fold(exhibitor[field])))) {
      if (key) index.set(key, [...(index.get(key) ?? []), exhibitor]);
    }
  }
  return index;
}

const indexesOf = perProgram(({ exhibitors }) => ({
  byName: indexBy(exhibitors, ['nameJa', 'nameEn']),
  byBooth: indexBy(exhibitors, ['booth']),
}));

/**
 * The exhibitors that an account's booth stands for: by name, or else by booth, which several may share. Case, width
 * and spaces do not matter.
 */
export function exhibitorsAt(program, booth) {
  const { byName, byBooth } = indexesOf(program);
  return byName.get(fold(booth)) ?? byBooth.get(fold(booth)) ?? [];
}

/** The exhibitors that a notice is from. The organizer's are from none. */
export const sendersOf = (program, notice) =>
  notice.senderType === 'exhibitor' ? exhibitorsAt(program, notice.senderName) : [];

/** What a notice is labelled with. A booth's number alone tells attendees nothing, so its one exhibitor is named. */
export function senderLabel(program, notice, language) {
  const senders = sendersOf(program, notice);
  if (senders.length !== 1) return notice.senderName;
  const [sender] = senders;
  return localized(sender, 'name', language) + (sender.booth && ` (${sender.booth})`);
}
