// Libraries that read whole workbooks either drop what changes a cell's meaning (fonts within a cell, conditional
// formats) or lay out every cell up to the last formatted one before a limit can stop them. So the parts are read here.
import { posix } from 'node:path';
import { LIMITS } from '../../limits.js';
import { Refusal } from '../../report.js';
import { openArchive } from '../archive.js';
import { readRuns, unescaped } from './strings.js';
import { readStyles } from './styles.js';
import { readWorksheet } from './worksheet.js';
import { attributeOf, isTrue, readXml } from './xml.js';

const OLD_OR_LOCKED = 'd0cf11e0';
const WORKBOOK = 'xl/workbook.xml';
// A part that gives away what else a file is.
const OTHER_FORMATS = [
  [/^content\.xml$/, 'OpenDocument (.ods)'],
  [/^Index(\.zip$|\/)/, 'Apple Numbers (.numbers)'],
  [/^xl\/workbook\.bin$/, 'Excel Binary (.xlsb)'],
  [/^word\//, 'Word (.docx)'],
];

const otherFormat = (names) => OTHER_FORMATS.find(([part]) => names.some((name) => part.test(name)))?.[1];

/** Whether the entries of a zip archive are those of one document, rather than files that someone packed. */
export const isDocument = (names) => names.includes(WORKBOOK) || Boolean(otherFormat(names));

function orDamaged(read) {
  try {
    return read();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('not_xlsx');
  }
}

function readRelations(archive) {
  const relations = [];
  function add(relation) {
    const path = posix.resolve('/xl', attributeOf(relation, 'Target')).slice(1);
    relations.push({ id: relation.attributes.Id, type: relation.attributes.Type.split('/').at(-1), path });
  }
  readXml(archive.read('xl/_rels/workbook.xml.rels'), { start: { Relationship: add } });
  return relations;
}

function readStrings(bytes) {
  const strings = [];
  function add(element) {
    if (strings.push(readRuns(element)) > LIMITS.cells) throw new Refusal('too_many_cells');
  }
  if (bytes) readXml(bytes, { whole: { si: add } });
  return strings;
}

function listSheets(archive) {
  const relations = readRelations(archive);
  const part = (type) => archive.read(relations.find((relation) => relation.type === type)?.path ?? `xl/${type}.xml`);
  const worksheets = new Map(relations.filter(({ type }) => type === 'worksheet').map(({ id, path }) => [id, path]));
  const book = { strings: readStrings(part('sharedStrings')), styles: readStyles(part('styles')), dateSystem: 1900 };
  const sheets = [];
  readXml(archive.read(WORKBOOK), {
    start: {
      workbookPr: ({ attributes }) => isTrue(attributes.date1904) && (book.dateSystem = 1904),
      calcPr: ({ attributes }) => (book.recalculates = isTrue(attributes.fullCalcOnLoad)),
      sheet: (sheet) => sheets.push(sheet),
    },
  });
  return sheets
    .filter((sheet) => worksheets.has(attributeOf(sheet, 'id')))
    .map((sheet) => ({
      name: unescaped(attributeOf(sheet, 'name')),
      hidden: ['hidden', 'veryHidden'].includes(sheet.attributes.state),
      read: async () => orDamaged(() => readWorksheet(archive.read(worksheets.get(attributeOf(sheet, 'id'))), book)),
    }));
}

/** The sheets of an .xlsx file, each as `{name, hidden, read}`. */
export function openXlsx(bytes) {
  if (bytes.toString('hex', 0, 4) === OLD_OR_LOCKED) throw new Refusal('xls_or_password');
  return orDamaged(() => {
    const archive = openArchive(bytes, LIMITS.unpackedBytes);
    if (archive.names.includes(WORKBOOK)) return listSheets(archive);
    const format = otherFormat(archive.names);
    throw format ? new Refusal('other_format', { format }) : new Refusal('not_xlsx');
  });
}
