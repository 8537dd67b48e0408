import { element, findAll, isOn } from './xml.js';

// read-excel-file flattens formatted text, which would turn 10⁶ into 106. Runs that matter are therefore wrapped in
// Unicode noncharacters before it reads them. Bold and underline are left behind, as the spreadsheet's own decoration.
const TAGS = ['<SUP>', '</SUP>', '<SUB>', '</SUB>', '<I>', '</I>'];
const FIRST_SIGN = 0xfdd0;
const SIGNS = /[\ufdd0-\ufdd6]/g;
const STRUCK = '\ufdd6';
const RUN = element('r');
const TEXT = element('t');

const sign = (tag) => String.fromCharCode(FIRST_SIGN + TAGS.indexOf(tag));

export function markRuns(xml) {
  return xml.replace(RUN, (run) => {
    if (!/[<:](vertAlign|i|strike)[\s/>]/.test(run)) return run;
    const alignment = findAll(run, 'vertAlign')[0]?.attributes.val;
    const names = [
      isOn(run, 'i') && 'I',
      alignment === 'superscript' && 'SUP',
      alignment === 'subscript' && 'SUB',
    ].filter(Boolean);
    return run.replace(TEXT, (whole, _attributes, text = '') => {
      const words = text.trim();
      if (!words) return whole;
      const wrapped = names.reduce((inner, name) => sign(`<${name}>`) + inner + sign(`</${name}>`), words);
      return `<t>${text.replace(words, () => wrapped + (isOn(run, 'strike') ? STRUCK : ''))}</t>`;
    });
  });
}

export const hasStruckRun = (cell) => typeof cell === 'string' && cell.includes(STRUCK);

/** A string that holds signs becomes `{text, marked}`. Any other cell stays as it is. */
export function unmarkRuns(cell) {
  if (typeof cell !== 'string' || cell.search(SIGNS) < 0) return cell;
  // Excel starts a new run at every change of font, also in the middle of a superscript.
  const joined = cell.replace(/\ufdd1\ufdd0|\ufdd3\ufdd2|\ufdd5\ufdd4/g, '');
  return {
    text: cell.replace(SIGNS, ''),
    marked: joined.replace(SIGNS, (found) => TAGS[found.charCodeAt(0) - FIRST_SIGN] ?? ''),
  };
}
