import { readFont } from './fonts.js';
import { readNumberFormat } from './numberFormats.js';
import { attributeOf, childOf, childrenOf, readXml } from './xml.js';

const PLAIN_FONT = readFont();

/** Whether a `dxf` element, the look that a conditional format gives, strikes text through. */
export const strikes = (dxf) => readFont(childOf(dxf, 'font')).struck;

/** `cellStyle(id)` gives a cell's `{font, format}`, and `conditional[id]` whether that conditional look strikes. */
export function readStyles(bytes) {
  const sections = {};
  const keep = (element) => (sections[element.name] ??= element);
  if (bytes) readXml(bytes, { whole: { numFmts: keep, fonts: keep, cellXfs: keep, dxfs: keep } });
  const codes = new Map(
    childrenOf(sections.numFmts, 'numFmt').map((entry) => [
      entry.attributes.numFmtId,
      attributeOf(entry, 'formatCode'),
    ]),
  );
  const fonts = childrenOf(sections.fonts, 'font').map(readFont);
  const styles = childrenOf(sections.cellXfs, 'xf').map(({ attributes }) => attributes);
  // Old workbooks gather thousands of styles, so only those in use are worked out.
  const used = new Map();
  return {
    cellStyle(id = '0') {
      if (!used.has(id)) {
        const { fontId = 0, numFmtId = '0' } = styles[id] ?? {};
        const format = readNumberFormat(Number(numFmtId), codes.get(numFmtId));
        used.set(id, { font: fonts[fontId] ?? PLAIN_FONT, format });
      }
      return used.get(id);
    },
    conditional: childrenOf(sections.dxfs, 'dxf').map(strikes),
  };
}
