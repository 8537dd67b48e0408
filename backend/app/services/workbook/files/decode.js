import Encoding from 'encoding-japanese';
import { Refusal } from '../report.js';

// Read as Shift_JIS, Windows-1252 yields only lone kanji and half-width kana among Latin letters: Pérez becomes P駻ez.
// chardet and jschardet tell the two apart, but take a short Japanese sheet for another code page.
const JAPANESE_WORD = /[、-〕ぁ-ヾ！-～]|(?<![a-z])\p{sc=Han}{2}(?![a-z])|[ｦ-ﾟ]{3}/u;

const IN_DOUBT = `The file's encoding cannot be told: it may be Windows-1252 or another code page, hold control characters or be damaged. Save the sheet as "CSV UTF-8", or the workbook as .xlsx.`;

/** The text of a CSV file. One whose encoding is in doubt is refused, since a wrong one would alter names unnoticed. */
export function decodeText(bytes) {
  if (bytes.length === 0) return '';
  // EUC-JP is listed to be refused: Chinese, Korean and Shift_JIS's half-width kana all pass for it.
  const from = Encoding.detect(bytes, ['UTF16', 'UTF8', 'EUCJP', 'SJIS']);
  if (from === 'UTF8' || from === 'UTF16') return Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
  // encoding-japanese would write a plain ? for bytes that are no character, and so let damaged UTF-8 pass.
  const text = new TextDecoder('shift_jis').decode(bytes);
  if (from !== 'SJIS' || text.includes('\ufffd') || !JAPANESE_WORD.test(text)) throw new Refusal(IN_DOUBT);
  return text;
}
