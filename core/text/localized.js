/** `localized(session, 'title', 'en')` is its titleEn, or its titleJa where that is empty; and the reverse for 'ja'. */
export function localized(record, field, language) {
  const ja = record[`${field}Ja`];
  const en = record[`${field}En`];
  return (language === 'ja' ? ja || en : en || ja) || '';
}
