import { localized } from '@congress/core/text/localized.js';
import { formatDay, formatSpan } from '@congress/core/time/clock.js';
import { createContext, useContext } from 'react';

export const LocaleContext = createContext(null);

/** Built once per language and shared, since every row of every list needs it. */
export function createLocale(translate, language) {
  const fixed = new Map();
  // i18next resolves a key anew at each call, which is a tenth of drawing a list.
  function t(key, values) {
    if (values) return translate(key, values);
    if (!fixed.has(key)) fixed.set(key, translate(key));
    return fixed.get(key);
  }
  const text = (record, field) => localized(record, field, language);
  const day = (time) => formatDay(time, language);
  return {
    t,
    language,
    text,
    day,
    when: (start, end) => `${day(start)} ${formatSpan(start, end)}`,
    rooms: (rooms) => rooms.map((room) => text(room, 'name')).join(' / '),
  };
}

export const useLocale = () => useContext(LocaleContext);
