import writeXlsxFile from 'write-excel-file/node';
import { columnLetter, SHEETS } from './layout.js';
import { EXAMPLES, HELP, REMARK } from './templateRows.js';
import { writeWorkbookFile } from './workbookFile.js';

const AS_TEXT = { type: String, format: '@' };
const AS_TIME = { type: Number, format: '[h]:mm' };
// As Text, 1-2 does not become a date, nor 001 the number 1.
const FORMATS = {
  id: AS_TEXT,
  sessionId: AS_TEXT,
  number: AS_TEXT,
  code: AS_TEXT,
  board: AS_TEXT,
  booth: AS_TEXT,
  color: AS_TEXT,
  date: { type: Date, format: 'yyyy/m/d' },
  start: AS_TIME,
  end: AS_TIME,
};
const WIDE =
  /^(title|name|author|affiliation|abstract|body|chairs|note|image|description|sponsor|keywords|contact|url)/;
const HEADER_STYLE = { fontWeight: 'bold', textColor: '#FFFFFF', backgroundColor: '#215878' };
const HELP_STYLE = {
  fontSize: 9,
  textColor: '#555555',
  backgroundColor: '#FFF6DB',
  wrap: true,
  alignVertical: 'top',
  height: 64,
};
const FIRST_DATA_ROW = 3;

function buildSheet([kind, { names, columns }]) {
  // A column without a line of help is another way to write one that the template has.
  const fields = Object.keys(columns).filter((field) => HELP[kind][field]);
  return {
    sheet: names[0],
    stickyRowsCount: FIRST_DATA_ROW - 1,
    columns: fields.map((field) => ({ width: field === 'words' ? 110 : WIDE.test(field) ? 42 : 22 })),
    data: [
      fields.map((field) => ({ value: columns[field][0], ...HEADER_STYLE })),
      fields.map((field) => ({ value: `${REMARK} ${HELP[kind][field]}`, ...HELP_STYLE })),
      ...EXAMPLES[kind].map((example) => fields.map((field) => ({ value: example[field], ...FORMATS[field] }))),
    ],
  };
}

/** The library formats only the cells that it writes. This gives each whole column the style of its first example. */
function styleColumns(xml) {
  return xml.replace(/<col min="(\d+)"/g, (column, number) => {
    const style = new RegExp(`<c r="${columnLetter(number - 1)}${FIRST_DATA_ROW}" s="(\\d+)"`).exec(xml);
    return style ? `${column} style="${style[1]}"` : column;
  });
}

const COLUMN_STYLES = { files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform: styleColumns } } } };

/** An .xlsx workbook for staff to fill in. */
export function templateBytes() {
  const options = { fontFamily: 'Yu Gothic', fontSize: 11, features: [COLUMN_STYLES] };
  return writeXlsxFile(Object.entries(SHEETS).map(buildSheet), options).toBuffer();
}

export const writeTemplate = async (path) => writeWorkbookFile(path, await templateBytes());
