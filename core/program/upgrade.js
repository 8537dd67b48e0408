/**
 * The shape of a program. It only ever gains fields, so an installed app reads a newer server's. A release that adds
 * one raises this number and lists the field below, besides schema.js.
 */
export const PROGRAM_FORMAT = 2;

// By the format that added them: the fields of the `program` itself, of its `congress`, and of each record of a list,
// with the values that an earlier program has. A program with no number is of format 1.
const ADDED = {
  2: {
    program: { labels: [], exhibitors: [], terms: [] },
    congress: { shortNameJa: '', shortNameEn: '', color: null, logoUrl: null, url: '', contact: '', privacyUrl: '' },
    sessions: {
      code: '',
      codeEn: '',
      labelIds: [],
      sponsor: '',
      sponsorEn: '',
      cancelled: false,
      talkMinutes: null,
      descriptionJa: '',
      descriptionEn: '',
    },
    talks: { keywords: [], board: '' },
    floorMaps: { floorLabelEn: '' },
    guidePages: { kindName: '' },
  },
};

function addFields(earlier, { program, ...parts }) {
  const later = { ...program, ...earlier };
  for (const [name, fields] of Object.entries(parts)) {
    const fill = (record) => ({ ...fields, ...record });
    later[name] = Array.isArray(later[name]) ? later[name].map(fill) : fill(later[name]);
  }
  return later;
}

export const isEarlierFormat = (program) => (program.format ?? 1) < PROGRAM_FORMAT;

/** A program of any release in today's shape. The database, backups and devices are all read through this. */
export function upgradeProgram(program) {
  if (!isEarlierFormat(program)) return program;
  const additions = Object.entries(ADDED).filter(([format]) => Number(format) > (program.format ?? 1));
  return { ...additions.reduce((later, [, added]) => addFields(later, added), program), format: PROGRAM_FORMAT };
}
