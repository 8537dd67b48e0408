import { contentOf, importCsv, session, talk, workbook } from './workbookImports.js';

/** Imports a talk for each of `rows`, which give its cells. */
export const importTalks = (rows, sheets) =>
  importCsv(workbook({ talks: rows.map((cells, index) => talk({ id: `T${index}`, ...cells })), ...sheets }));

/** Imports a session for each of `rows`, a minute long so that nobody is booked twice. */
export function importSessions(rows) {
  const clock = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  const sessions = rows.map((cells, at) => session({ id: `S${at}`, start: clock(at), end: clock(at + 1), ...cells }));
  return importCsv(workbook({ sessions }));
}

const namesIn = ({ people }) => new Map(people.map(({ id, nameJa }) => [id, nameJa]));

/** For each talk, each author as 'name|affiliation|...', with ○ before a speaker. */
export function authorsIn(result) {
  const content = contentOf(result);
  const names = namesIn(content);
  return content.talks.map(({ authorIds, speakerIds, authorAffiliations, affiliations }) =>
    authorIds.map((id, index) =>
      [
        (speakerIds.includes(id) ? '○' : '') + names.get(id),
        ...authorAffiliations[index].map((at) => affiliations[at]),
      ].join('|'),
    ),
  );
}

/** For each session, each chair as 'role:name|affiliation'. */
export function chairsIn(result) {
  const content = contentOf(result);
  const names = namesIn(content);
  return content.sessions.map(({ chairIds, chairDetails }) =>
    chairDetails.map(
      ({ role, affiliation }, at) =>
        (role && `${role}:`) + names.get(chairIds[at]) + (affiliation && `|${affiliation}`),
    ),
  );
}

export const codesOf = ({ warnings }) => warnings.map(({ code }) => code);
