import { findAll, isOn } from './xml.js';

const LITERAL = String.raw`(?:"[^"]*"|\\.|_.|[-()\s]|[^\0-\x7f])*`;
const LABELLED_NUMBER = new RegExp(`^(${LITERAL})([#0]+|General)(${LITERAL})$`);
const LONGEST_FORMAT = 255;

const literalText = (part) => part.replace(/"([^"]*)"|\\(.)|_./g, '$1$2');

/** For a format such as 000, "O-"00 or "第"0"会場", what Excel shows for a whole number. */
function labeller(formatCode = '') {
  const match = formatCode.length <= LONGEST_FORMAT && LABELLED_NUMBER.exec(formatCode);
  if (!match) return undefined;
  const [before, after] = [literalText(match[1]), literalText(match[3])];
  const width = match[2].split('0').length - 1;
  return before || after || width > 1 ? (digits) => before + digits.padStart(width, '0') + after : undefined;
}

/** For each cell style, `{struck, label?}`: the two ways in which a style changes what a cell says. */
export function readStyles(xml) {
  const section = (name, child) => findAll(findAll(xml, name)[0]?.content ?? '', child);
  const formats = new Map(
    section('numFmts', 'numFmt').map(({ attributes }) => [attributes.numFmtId, labeller(attributes.formatCode)]),
  );
  const struckFonts = section('fonts', 'font').map(({ content }) => isOn(content, 'strike'));
  return section('cellXfs', 'xf').map(({ attributes }) => ({
    struck: struckFonts[attributes.fontId],
    label: formats.get(attributes.numFmtId),
  }));
}

/** read-excel-file does not know Japanese era years (ggge, ge) as parts of a date. */
export const withWesternYears = (xml) =>
  xml.replace(/formatCode="[^"<]*"/g, (code) => code.replace(/\bg{1,3}ee?\b/g, 'yyyy'));
