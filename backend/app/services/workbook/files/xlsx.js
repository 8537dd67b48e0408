import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { sheetKind } from '../layout.js';
import { LIMITS, megabytes } from '../limits.js';
import { Refusal } from '../report.js';
import { markRuns } from './richText.js';
import { readStyles, withWesternYears } from './styles.js';
import { prepareWorksheet, toLines } from './worksheet.js';
import { findAll } from './xml.js';

const WORKBOOK = 'xl/workbook.xml';
const RELATIONS = 'xl/_rels/workbook.xml.rels';
const EMPTY_SHEET = '<worksheet><sheetData></sheetData></worksheet>';
const OLD_OR_LOCKED = 'd0cf11e0';

// fflate never unpacks more than the size that an entry declares, so the declared sizes are a true bound.
function unpack(bytes) {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total <= LIMITS.unpackedBytes) return true;
      throw new Refusal(
        `The file unpacks to more than ${megabytes(LIMITS.unpackedBytes)}. Copy the program's cells into a new workbook.`,
      );
    },
  });
}

/** A copy of the file that holds only what we read, in the form that read-excel-file reads rightly. */
function prepare(bytes) {
  const parts = unpack(bytes);
  const text = (path) => new TextDecoder().decode(parts[path]);
  const relations = findAll(text(RELATIONS), 'Relationship').map(({ attributes: { Id, Type, Target } }) => ({
    id: Id,
    type: Type.split('/').at(-1),
    path: Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
  }));
  const pathOf = (type) => relations.find((relation) => relation.type === type)?.path ?? `xl/${type}.xml`;
  const files = {};
  const put = (path, xml) => (files[path] = Buffer.from(xml));
  const rewrite = (path, change) => parts[path] && put(path, change(text(path)));
  rewrite(RELATIONS, (xml) => xml);
  rewrite(WORKBOOK, (xml) => xml.replace('date1904="true"', 'date1904="1"'));
  rewrite(pathOf('sharedStrings'), markRuns);
  rewrite(pathOf('styles'), withWesternYears);

  const styles = readStyles(text(pathOf('styles')));
  const worksheets = new Map(relations.filter(({ type }) => type === 'worksheet').map(({ id, path }) => [id, path]));
  const kinds = new Set();
  const sheets = findAll(text(WORKBOOK), 'sheet').map(({ attributes: { name, id } }) => {
    const path = worksheets.get(id);
    const kind = path && sheetKind(name);
    if (path) put(path, EMPTY_SHEET);
    if (!kind || kinds.has(kind)) return { name, kind };
    kinds.add(kind);
    try {
      const { xml, ...extras } = prepareWorksheet(text(path), styles);
      put(path, xml);
      return { name, kind, extras };
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      return { name, kind, refusal };
    }
  });
  return { sheets, prepared: zipSync(files, { level: 0 }) };
}

/** The sheets of an .xlsx file, each as `{name, kind, read}`. */
export async function openXlsx(bytes) {
  if (bytes.toString('hex', 0, 4) === OLD_OR_LOCKED) {
    throw new Refusal('The file is an old .xls workbook, or has a password. Save a copy as .xlsx without a password.');
  }
  try {
    const { sheets, prepared } = prepare(bytes);
    const contents = await readXlsxFile(prepared, { trim: false });
    return sheets.map(({ name, kind, extras, refusal }, index) => ({
      name,
      kind,
      read: () => (refusal ? Promise.reject(refusal) : Promise.resolve(toLines(contents[index].data, extras))),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'The file is not an .xlsx workbook, or it is damaged. Open it in Excel and save it as "Excel Workbook (.xlsx)".',
      {
        cause: error,
      },
    );
  }
}
