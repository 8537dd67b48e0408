import { checkText } from '../cells/checkText.js';
import { cleanCell, toPlain, unformatted } from '../cells/text.js';
import { columnLabel, columnLetter } from '../layout.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';

/** One row of a table. It hands out only the cells of known columns, and reports problems at their place. */
export class Row {
  #table;
  #cells;
  #numbers;
  #shifted;

  /**
   * The cells of a `shifted` row may have moved out of a private column, so only its id is read. A row put together
   * from several has the `numbers` of the rows that its cells came from.
   */
  constructor(table, { number, cells, numbers, shifted }) {
    this.#shifted = shifted;
    this.#table = table;
    this.#cells = cells;
    this.#numbers = numbers;
    this.number = number;
  }

  /** The cell as the file has it: a string, number, boolean, Date or formatted text. */
  raw(field) {
    return this.#cells[this.#table.columns.get(field)?.index] ?? '';
  }

  has(field) {
    return this.#table.columns.has(field);
  }

  /** The fields of the row's columns that start with `prefix`, from left to right. */
  fieldsFrom(prefix) {
    return [...this.#table.columns.keys()].filter((field) => field.startsWith(prefix));
  }

  /** The cell put through `parse`. If that refuses it, the error is reported and the result is undefined. */
  read(field, parse = toPlain) {
    if (this.#shifted && field !== 'id') return undefined;
    try {
      const cell = this.raw(field);
      if (unformatted(cell).length > LIMITS.cellLength) {
        throw new Refusal('cell_too_long');
      }
      const clean = cleanCell(cell);
      checkText(unformatted(clean), field, (code, params) => this.warn(field, code, params));
      return parse(clean);
    } catch (error) {
      return this.refuse(field, error);
    }
  }

  /** As `read`, but reporting nothing: for a look at a cell that is read in its own turn. */
  peek(field, parse) {
    try {
      return parse(cleanCell(this.raw(field)));
    } catch (error) {
      if (error instanceof Refusal) return undefined;
      throw error;
    }
  }

  /** As `read`, for a cell that may not be empty. */
  require(field, parse = toPlain) {
    return this.read(field, (cell) => {
      const value = cell === '' ? '' : parse(cell);
      if (value === '' || value === null) throw new Refusal('cell_empty', { kind: this.#table.kind, field });
      return value;
    });
  }

  /** `{titleJa, titleEn}` for 'title'. Where it is `required`, one of the two must be filled in. */
  inBothLanguages(field, parse, { required = false } = {}) {
    const [ja, en] = [`${field}Ja`, `${field}En`];
    const texts = { [ja]: this.read(ja, parse), [en]: this.read(en, parse) };
    if (required && texts[ja] === '' && texts[en] === '') {
      this.error(this.has(ja) ? ja : en, 'cell_empty_in_both_languages', { kind: this.#table.kind, field });
    }
    return texts;
  }

  place(field) {
    const { name, kind, columns } = this.#table;
    const column = columns.get(field);
    if (!column) return { sheet: name, row: this.number, column: columnLabel(kind, field) };
    const row = this.#numbers?.[column.index] ?? this.number;
    return { sheet: name, row, column: column.heading, cell: `${columnLetter(column.index)}${row}` };
  }

  error(field, code, params) {
    this.#table.report.error(this.place(field), code, params);
  }

  warn(field, code, params) {
    this.#table.report.warn(this.place(field), code, params);
  }

  refuse(field, thrown) {
    this.#table.report.refuse(this.place(field), thrown);
  }
}
