// What staff type into a same-day edit is read as the same text in a workbook's cell would be. So an abstract cannot
// slip into a public title, and the exported workbook imports again unchanged.
import { AppError } from '../../errors.js';
import { checkText } from '../workbook/cells/checkText.js';
import { cleanCell, derivedId, toLine, toMarkup } from '../workbook/cells/text.js';
import { wordProblem } from '../workbook/messages/index.js';
import { toName } from '../workbook/people/names.js';
import { Refusal } from '../workbook/report.js';

function readCell(typed, column, parse) {
  const text = cleanCell(typed);
  checkText(text, column, () => {});
  return parse(text);
}

function readPerson({ nameJa, ...details }) {
  const { name, key } = toName(readCell(nameJa, 'nameJa', toLine));
  const lines = Object.entries(details).map(([column, typed]) => [column, readCell(typed, column, toLine)]);
  return { id: derivedId('person', key), nameJa: name, ...Object.fromEntries(lines) };
}

const COLUMNS = { titleJa: 'titleJa', titleEn: 'titleEn', bodyJa: 'abstractJa', bodyEn: 'abstractEn' };

export function readTyped(edit) {
  try {
    const texts = Object.entries(COLUMNS)
      .filter(([field]) => field in edit)
      .map(([field, column]) => [field, readCell(edit[field], column, toMarkup)]);
    return { ...edit, ...Object.fromEntries(texts), ...(edit.person?.nameJa && { person: readPerson(edit.person) }) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [en, ja] = ['en', 'ja'].map((language) => wordProblem(error.code, error.params, language));
    throw new AppError('invalid_edit', { en, ja }, { status: 422 });
  }
}
