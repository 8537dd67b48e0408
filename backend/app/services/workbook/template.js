import { rm, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import writeXlsxFile from 'write-excel-file/node';
import { AppError } from '../../errors.js';
import { columnLetter, SHEETS } from './layout.js';
import { EXAMPLES, HELP, REMARK } from './templateRows.js';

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
const WRITE_FAULTS = {
  EEXIST: {
    en: 'already exists. Choose a new file name, such as program-2.xlsx',
    ja: 'はすでにあります。program-2.xlsx など、別の名前を指定してください',
  },
  EISDIR: {
    en: 'names a folder. Give a file name, such as program.xlsx',
    ja: 'はフォルダーです。program.xlsx のようなファイル名を指定してください',
  },
  ENOENT: {
    en: 'is in a folder that does not exist. Make the folder first',
    ja: 'のフォルダーがありません。先にフォルダーを作ってください',
  },
};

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

/** Writes an .xlsx workbook for staff to fill in. It never replaces a file, which may be filled in already. */
export async function writeTemplate(path) {
  if (!/^(\.xlsx)?$/i.test(extname(path))) {
    throw new AppError('invalid_path', {
      en: 'The template is an Excel workbook. Give it a name that ends in .xlsx, such as program.xlsx.',
      ja: 'ひな形は Excel のブックです。program.xlsx のように、.xlsx で終わる名前を指定してください。',
    });
  }
  const options = { fontFamily: 'Yu Gothic', fontSize: 11, features: [COLUMN_STYLES] };
  const bytes = await writeXlsxFile(Object.entries(SHEETS).map(buildSheet), options).toBuffer();
  try {
    await writeFile(path, bytes, { flag: 'wx' });
  } catch (error) {
    // Half a file would stand in the way of the next try.
    if (error.syscall === 'write') await rm(path, { force: true });
    const fault = WRITE_FAULTS[error.code];
    if (!fault) throw error;
    throw new AppError('invalid_path', {
      en: `Nothing was written: "${path}" ${fault.en}.`,
      ja: `何も書き出していません。「${path}」${fault.ja}。`,
    });
  }
}
