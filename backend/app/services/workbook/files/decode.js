import Encoding from 'encoding-japanese';
import { Refusal } from '../report.js';

// Named to `convert`, a list of encodings is ignored, and bytes that fit none are passed on as Latin-1.
const ENCODINGS = ['UTF32', 'UTF16', 'UTF8', 'JIS', 'EUCJP', 'SJIS'];
const LIKE_WESTERN = ['EUCJP', 'SJIS'];
// Read as Shift_JIS, Windows-1252 yields only lone kanji and half-width kana among Latin letters: Pérez becomes P駻ez.
const JAPANESE_WORD = /[、-〕ぁ-ヾ！-～]|(?<![a-z])\p{sc=Han}{2}(?![a-z])|[ｦ-ﾟ]{3}/u;

const refusal = (cause) =>
  new Refusal(`The file's encoding ${cause}. Save the sheet as "CSV UTF-8", or the workbook as .xlsx.`);

/** The text of a CSV file. One whose encoding is in doubt is refused, since a wrong one would alter names unnoticed. */
export function decodeText(bytes) {
  if (bytes.length === 0) return '';
  const from = Encoding.detect(bytes, ENCODINGS);
  if (!from) throw refusal('cannot be told: it may be Windows-1252, hold control characters or be damaged');
  const text = Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
  if (LIKE_WESTERN.includes(from) && !JAPANESE_WORD.test(text)) {
    throw refusal('is ambiguous: with no Japanese word in it, it could be Shift_JIS or Windows-1252');
  }
  return text;
}
