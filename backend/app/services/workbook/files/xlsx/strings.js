import { asDrawn, readFont } from './fonts.js';
import { childOf } from './xml.js';

// Where a keyboard lacks these signs, authors underline a simpler one.
const UNDERLINED_SIGNS = { '>': '≥', '<': '≤', '+': '±', '＞': '≧', '＜': '≦', '＋': '±' };
const ALIGNMENT_TAGS = { superscript: 'SUP', subscript: 'SUB' };

/** Excel writes a character that XML cannot hold as _x000D_. */
export const unescaped = (text) =>
  text.includes('_x') ? text.replace(/_x([\da-fA-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))) : text;

/** The runs of an `si` or `is` element as `{text, font?}`, without Japanese Excel's phonetic guides. */
export const readRuns = (element) =>
  (element?.children ?? []).flatMap((child) => {
    const text = child.name === 't' ? child.text : child.name === 'r' && childOf(child, 't')?.text;
    const font = childOf(child, 'rPr');
    return text ? { text: unescaped(text), font: font && readFont(font) } : [];
  });

/** A sign counts only where it is underlined alone: a longer line is emphasis. */
function withSigns({ text, font }, index, runs) {
  const alone = font.underlined && !runs[index - 1]?.font.underlined && !runs[index + 1]?.font.underlined;
  return alone && text.trim().length === 1 ? text.replace(/\S/, (sign) => UNDERLINED_SIGNS[sign] ?? sign) : text;
}

function tagged(text, { italic, alignment }) {
  const words = text.trim();
  const tags = [italic && 'I', ALIGNMENT_TAGS[alignment]].filter(Boolean);
  if (!words || tags.length === 0) return text;
  return text.replace(words, () => tags.reduce((inner, tag) => `<${tag}>${inner}</${tag}>`, words));
}

/**
 * `{value, struck}` for runs in a cell whose own font is `cellFont`. Flattening would turn 10⁶ into 106, so the value
 * is `{text, marked}` where part of it is raised, lowered or italic. Bold and color are the spreadsheet's decoration.
 */
export function showRuns(written, cellFont) {
  if (written.length === 1 && !written[0].font) {
    return { value: asDrawn(written[0].text, cellFont), struck: cellFont.struck };
  }
  // Excel gives the first run no font of its own.
  const runs = written.map(({ text, font = cellFont }) => ({ text: asDrawn(text, font), font }));
  const texts = runs.map(withSigns);
  const text = texts.join('');
  const marked = texts.map((part, index) => tagged(part, runs[index].font)).join('');
  return {
    // Excel starts a new run at every change of font, also in the middle of a superscript.
    value: marked === text ? text : { text, marked: marked.replace(/<\/(SUP|SUB|I)><\1>/g, '') },
    struck: runs.some((run) => run.font.struck && run.text.trim()),
  };
}
