import { REQUIRED_SHEETS, sheetLabel, SHEETS } from '../layout.js';
import { withoutExamples } from './examples.js';
import { isFlat } from './flatColumns.js';
import { readFlatTable } from './flatTable.js';
import { readTable } from './table.js';

/** From cells to rows, for every kind of sheet: none for one that is absent, and null for one that could not be read. */
export function readTables(sheets, report, options) {
  const flat = !sheets.sessions && sheets.talks?.lines && isFlat(sheets.talks.lines);
  const written = flat ? readFlatTable(sheets.talks, report, options) : {};
  for (const kind of Object.keys(SHEETS).filter((unread) => !(unread in written))) {
    written[kind] = sheets[kind] ? readTable(kind, sheets[kind], report, options) : [];
  }
  const tables = withoutExamples(written, report);
  for (const kind of REQUIRED_SHEETS.filter((required) => tables[required]?.length === 0)) {
    const sheet = sheets[flat && kind === 'sessions' ? 'talks' : kind];
    report.error({ sheet: sheet?.name ?? sheetLabel(kind) }, sheet ? 'sheet_without_rows' : 'sheet_missing', { kind });
    tables[kind] = null;
  }
  return tables;
}
