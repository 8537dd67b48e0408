// The template and an exported program are laid out alike: a header, a line of help, and the rows.
import writeXlsxFile from 'write-excel-file/node';
import { columnLetter, SHEETS } from './layout.js';
import { HELP, REMARK } from './templateRows.js';

const TEXT = '@';
const TIME = '[h]:mm';
// As Text, 1-2 does not become a date, nor 001 the number 1.
const CODES = ['id', 'sessionId', 'number', 'code', 'board', 'booth', 'color'];
const FORMATS = {
  ...Object.fromEntries(CODES.map((field) => [field, TEXT])),
  date: 'yyyy/m/d',
  start: TIME,
  end: TIME,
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
// Unless it is formatted as Text, such a cell becomes a formula when someone edits it.
const LIKE_FORMULA = /^[=+\-@]/;
// Characters that the library would drop, and the underscore of what Excel would take for one of them.
const ESCAPED_IN_XML = /[\x7f-\x9f\ufdd0-\ufdef\ufffd-\uffff]|_(?=x[\da-fA-F]{4}_)/g;

const escaped = (text) =>
  text.replace(ESCAPED_IN_XML, (sign) => `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`);

function toCell(value, format) {
  if (value === undefined || value === null || value === '') {
    return format ? { type: format === TEXT ? String : Number, format } : null;
  }
  if (typeof value !== 'string') return { value, type: value.constructor, format };
  return { value: escaped(value), type: String, format: format || LIKE_FORMULA.test(value) ? TEXT : undefined };
}

function buildSheet(kind, rows) {
  const { names, columns } = SHEETS[kind];
  // A column without a line of help is another way to write one that has it.
  const fields = Object.keys(columns).filter((field) => HELP[kind][field]);
  return {
    sheet: names[0],
    stickyRowsCount: FIRST_DATA_ROW - 1,
    columns: fields.map((field) => ({ width: field === 'words' ? 110 : WIDE.test(field) ? 42 : 22 })),
    data: [
      fields.map((field) => ({ value: columns[field][0], ...HEADER_STYLE })),
      fields.map((field) => ({ value: `${REMARK} ${HELP[kind][field]}`, ...HELP_STYLE })),
      // A sheet without rows has an empty one, for its formats.
      ...(rows.length > 0 ? rows : [{}]).map((row) => fields.map((field) => toCell(row[field], FORMATS[field]))),
    ],
  };
}

/** The library formats only the cells that it writes. This gives each whole column the style of its first row. */
function styleColumns(xml) {
  const [firstRow = ''] = new RegExp(`<row r="${FIRST_DATA_ROW}".*?</row>`, 's').exec(xml) ?? [];
  return xml.replace(/<col min="(\d+)"/g, (column, number) => {
    const style = new RegExp(`<c r="${columnLetter(number - 1)}${FIRST_DATA_ROW}" s="(\\d+)"`).exec(firstRow);
    return style ? `${column} style="${style[1]}"` : column;
  });
}

const COLUMN_STYLES = { files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform: styleColumns } } } };

/** The bytes of a workbook with every sheet, from the rows of each kind. A row has its cells by field. */
export function writeXlsx(rowsByKind) {
  const sheets = Object.keys(SHEETS).map((kind) => buildSheet(kind, rowsByKind[kind]));
  return writeXlsxFile(sheets, { fontFamily: 'Yu Gothic', fontSize: 11, features: [COLUMN_STYLES] }).toBuffer();
}
