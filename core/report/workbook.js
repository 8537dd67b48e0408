// The report as an Excel file. In a CSV file Excel would calculate =1+1 and read talk 1-2 as a date; here every cell is
// text. The libraries that write such files give a Blob of bytes, which React Native cannot make.
import { strToU8, zipSync } from 'fflate';
import { escapeMarkup } from './escape.js';
import { FIELDS } from './report.js';

const MAX_CELL_LENGTH = 32_767;
const WIDTHS = { day: 20, title: 50, affiliation: 28, session: 28, notes: 70 };
const USUAL_WIDTH = 14;
const COLUMNS = ['day', ...FIELDS];

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const WORKBOOK_TYPE = `${TYPE}.sheet`;

const relations = (targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(([type, target]) => `<Relationship Id="${type}" Type="${RELATIONS}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

// Style 1 is for cells and 2 for headings. With `quotePrefix`, =1+1 is still text after the user has edited its cell.
const cellStyle = (font) =>
  `<xf fontId="${font}" quotePrefix="1" applyFont="1" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPE}.worksheet+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/></Types>`,
  '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relations({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/styles.xml': `<styleSheet ${MAIN}>
<fonts><font><sz val="11"/><name val="Yu Gothic"/></font><font><b/><sz val="11"/><name val="Yu Gothic"/></font></fonts>
<fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders><border/></borders><cellStyleXfs><xf/></cellStyleXfs>
<cellXfs><xf/>${cellStyle(0)}${cellStyle(1)}</cellXfs></styleSheet>`,
};

// Excel reads _x000A_ as a character's code, unless its first underscore is itself written so.
const cellText = (text) => escapeMarkup(text).replace(/_(?=x[0-9A-Fa-f]{4}_)/g, '_x005F_');

function rowXml(values, index) {
  const cell = (name, column) =>
    `<c r="${String.fromCharCode(65 + column)}${index + 1}" s="${index === 0 ? 2 : 1}" t="inlineStr">` +
    `<is><t xml:space="preserve">${cellText(values[name])}</t></is></c>`;
  return `<row r="${index + 1}">${COLUMNS.map((name, column) => (values[name] ? cell(name, column) : '')).join('')}</row>`;
}

/** Notes that are too long for one cell go on in the next row. */
function rowsOf(entry) {
  const pieces = entry.notes.match(new RegExp(`[^]{1,${MAX_CELL_LENGTH - 1}}[\\udc00-\\udfff]?`, 'g')) ?? [''];
  return pieces.map((notes) => ({ ...entry, notes }));
}

/** The bytes of an .xlsx file with a row for each entry. */
export function reportWorkbook({ words, sections }) {
  const rows = sections.flatMap(({ heading, entries }) =>
    entries.flatMap((entry) => rowsOf({ ...entry, day: heading })),
  );
  const columns = COLUMNS.map(
    (name, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${WIDTHS[name] ?? USUAL_WIDTH}" customWidth="1"/>`,
  );
  const parts = {
    ...FIXED_PARTS,
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>
<sheet name="${escapeMarkup(words.title)}" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${MAIN}><cols>${columns.join('')}</cols>
<sheetData>${[words.fields, ...rows].map(rowXml).join('')}</sheetData></worksheet>`,
  };
  const declared = (xml) => strToU8(`<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${xml}`);
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, declared(xml)])));
}
