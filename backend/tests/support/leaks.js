const escaped = (text) =>
  text.replace(/[^\x00-\x7f]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);

// Hermes bytecode and browsers' databases keep Japanese as UTF-16, and the minifier writes it as escapes.
const spellings = (text) => [
  Buffer.from(text),
  Buffer.from(text, 'utf16le'),
  Buffer.from(escaped(text)),
  Buffer.from(escaped(text).replace(/\\u00/g, '\\x')),
];

/** Those of `texts` that occur in a Buffer or a string. */
export function findTexts(content, texts) {
  const bytes = Buffer.isBuffer(content) ? content : Buffer.from(content);
  return texts.filter((text) => spellings(text).some((spelling) => bytes.includes(spelling)));
}
