import { MESSAGES, wordProblem } from './messages/index.js';

/** A fault in the user's file, named by its code in `messages`. Whoever catches it knows the place. */
export class Refusal extends Error {
  constructor(code, params = {}) {
    super(code);
    Object.assign(this, { code, params });
  }
}

/** Compares problems by when the value of their `key` first came up. */
function byFirst(problems, key) {
  const position = new Map([...new Set(problems.map((problem) => problem[key]))].map((value, index) => [value, index]));
  return (a, b) => position.get(a[key]) - position.get(b[key]);
}

/** Sheet by sheet as they were read, and down each sheet. */
function inReadingOrder(problems) {
  const bySheet = byFirst(problems, 'sheet');
  return problems.toSorted((a, b) => bySheet(a, b) || (a.row ?? 0) - (b.row ?? 0));
}

/** Those of one kind together, and the kinds that do the most harm first. */
function byHarm(warnings) {
  const harm = ({ code }) => MESSAGES[code].harm ?? 0;
  const byKind = byFirst(warnings, 'code');
  return inReadingOrder(warnings).sort((a, b) => harm(b) - harm(a) || byKind(a, b));
}

/**
 * Collects problems as plain data, `{code, params, message, sheet?, row?, column?, cell?}`. The message is in
 * `language`, and `cell` is an address such as F5.
 */
export function createReport(language) {
  const errors = [];
  const warnings = [];
  const addTo =
    (problems) =>
    (place, code, params = {}) =>
      void problems.push({ code, ...place, params, message: wordProblem(code, params, language) });
  const error = addTo(errors);
  return {
    error,
    warn: addTo(warnings),
    refuse(place, thrown) {
      if (!(thrown instanceof Refusal)) throw thrown;
      error(place, thrown.code, thrown.params);
    },
    problems: () => ({ errors: inReadingOrder(errors), warnings: byHarm(warnings) }),
  };
}
