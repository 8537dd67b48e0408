const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Text for HTML or XML. Neither can hold a control character other than a tab or a line break. */
export const escapeMarkup = (text) =>
  text.replace(/[^\t\n\r -\ufffd]/g, '').replace(/[&<>"]/g, (character) => ENTITIES[character]);
