/**
 * `localized(session, 'title', 'en')` is its titleEn, or its titleJa where that is empty; and the reverse for 'ja'.
 * Some fields, such as `code` beside `codeEn`, have no ending in Japanese.
 */
export function localized(record, field, language) {
  const ja = record[`${field}Ja`] ?? record[field];
  const en = record[`${field}En`];
  return (language === 'ja' ? ja || en : en || ja) || '';
}
