import cells from './cells.js';
import dates from './dates.js';
import files from './files.js';
import people from './people.js';
import program from './program.js';
import tables from './tables.js';
import terms from './terms.js';

// Every message of the importer, by code: `{en, ja}`, each a text or a function of the problem's `params`.
// A warning also has a `harm`.
export const CATALOGS = [cells, dates, files, people, program, tables, terms];

export const MESSAGES = Object.assign({}, ...CATALOGS);

export function wordProblem(code, params, language) {
  const text = MESSAGES[code][language];
  return typeof text === 'function' ? text(params) : text;
}
