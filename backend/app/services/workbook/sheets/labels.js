import { isNothing, nameKey, narrow, oneLine, toPlain } from '../cells/text.js';
import { readAnswer, toColor } from '../cells/values.js';
import { LABEL_COLUMN } from '../layout.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { createCatalog } from './catalog.js';

const CREDITS = /単位(数|認定|対象)?$/;
const APPLIES = /^(要|必要|必須|対象|可|[◎●]|required)$/;
const DOES_NOT_APPLY = /^(不要|対象外|不可|[×✕x]|0単位|none)$/;

export const readLabels = (rows) =>
  createCatalog({
    sheet: 'labels',
    noun: 'label',
    rows,
    details: (row) => ({
      color: row?.read('color', toColor) ?? '',
      ...(row?.inBothLanguages('description', toPlain) ?? { descriptionJa: '', descriptionEn: '' }),
    }),
  });

/** A comma separates too, unless it is in the name of a label. */
function toNames(cell, labels) {
  const names = toPlain(cell)
    .split(/[;；\n]/)
    .flatMap((part) => (labels.has(part) ? part : part.split(/[、,，]/)))
    .map(oneLine)
    .filter((name) => !isNothing(name));
  if (names.length > LIMITS.listedInCell) throw new Refusal('too_many_in_cell');
  return names;
}

/** What an entry under a heading such as 単位 or 事前登録 says, as the name of a label; nothing for a no. */
function nameUnder(heading, entry, labels) {
  const word = nameKey(entry);
  const answer = readAnswer(entry);
  if (answer === false || DOES_NOT_APPLY.test(word)) return [];
  const count = /^(\d+(?:\.\d+)?)(?:単位)?$/.exec(word)?.[1];
  if (count && CREDITS.test(heading)) return `${heading.replace(CREDITS, '')} ${count}単位`.trim();
  if (answer || APPLIES.test(word)) return heading;
  const speaksForItself = labels.has(entry) || word.includes(CREDITS.test(heading) ? '単位' : nameKey(heading));
  return speaksForItself ? entry : `${heading}：${entry}`;
}

/** The labels of a session: those that its `labels` cell names, then one for each entry in a column of its own. */
export function readLabelIds(row, labels) {
  const namesIn = (field) => row.read(field, (cell) => toNames(cell, labels)) ?? [];
  const named = namesIn('labels').flatMap((name) => labels.find(name, row, 'labels') ?? []);
  const ticked = row.fieldsFrom(LABEL_COLUMN).flatMap((field) => {
    const heading = oneLine(narrow(row.place(field).column));
    return namesIn(field).flatMap((entry) => nameUnder(heading, entry, labels));
  });
  return [...new Set([...named, ...ticked.map(labels.findOrAdd)].map(({ id }) => id))];
}
