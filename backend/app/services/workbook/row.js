import { cleanCell, toPlain, unformatted } from './cells/text.js';
import { columnLabel, columnLetter } from './layout.js';
import { grouped, LIMITS } from './limits.js';
import { Refusal } from './report.js';

/** One row of a table. It hands out only the cells of known columns, and reports problems at their place. */
export class Row {
  #table;
  #cells;
  #shifted;

  /** The cells of a `shifted` row may have moved out of a private column, so only its id is read. */
  constructor(table, { number, cells }, { shifted = false } = {}) {
    this.#shifted = shifted;
    this.#table = table;
    this.#cells = cells;
    this.number = number;
  }

  /** The cell as the file has it: a string, number, boolean, Date or formatted text. */
  raw(field) {
    return this.#cells[this.#table.columns.get(field)?.index] ?? '';
  }

  has(field) {
    return this.#table.columns.has(field);
  }

  /** The cell put through `parse`. If that refuses it, the error is reported and the result is undefined. */
  read(field, parse = toPlain) {
    if (this.#shifted && field !== 'id') return undefined;
    try {
      const cell = this.raw(field);
      if (unformatted(cell).length > LIMITS.cellLength) {
        throw new Refusal(`The cell has more than ${grouped(LIMITS.cellLength)} characters. Shorten it.`);
      }
      return parse(cleanCell(cell));
    } catch (error) {
      return this.refuse(field, error);
    }
  }

  /** As `read`, for a cell that may not be empty. */
  require(field, what, parse = toPlain) {
    return this.read(field, (cell) => {
      const value = cell === '' ? '' : parse(cell);
      if (value === '' || value === null) throw new Refusal(`The cell is empty. Enter ${what}.`);
      return value;
    });
  }

  /** `{titleJa, titleEn}` for 'title'. Where `what` is given, one of the two must be filled in. */
  inBothLanguages(field, parse, what) {
    const [ja, en] = [`${field}Ja`, `${field}En`];
    const texts = { [ja]: this.read(ja, parse), [en]: this.read(en, parse) };
    if (what && texts[ja] === '' && texts[en] === '') {
      this.error(this.has(ja) ? ja : en, `The cell is empty. Enter ${what} in Japanese, English or both.`);
    }
    return texts;
  }

  place(field) {
    const { name, kind, columns } = this.#table;
    const column = columns.get(field);
    if (!column) return { sheet: name, row: this.number, column: columnLabel(kind, field) };
    return {
      sheet: name,
      row: this.number,
      column: column.heading,
      cell: `${columnLetter(column.index)}${this.number}`,
    };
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
