import { plainText } from '@congress/core/text/markup.js';
import { writeStudy } from './studies/writeStudy.js';
import { table, words } from './tables.js';

const RESEARCH = 'trial association prognosis';

// Sessions of selected research, which range more widely than the themed ones.
const SELECTED = {
  YIA: [
    { ja: '介入研究部門', en: 'Interventional Research', designs: 'trial', departments: 'rehab cardiology' },
    { ja: '観察研究部門', en: 'Observational Research', designs: 'prognosis', departments: 'rehab cardiology' },
  ],
  IS: [
    {
      en: 'Heart Failure in an Aging World',
      designs: RESEARCH,
      populations: 'oldHf homeHf hfpef',
      departments: 'abroad',
    },
    { en: 'Secondary Prevention Across Borders', designs: RESEARCH, populations: 'cad', departments: 'abroad' },
  ],
};

const NOTES = {
  O: ['発表6分，質疑2分', '6 minutes to present, 2 for questions'],
  P: ['ポスター前で発表4分，質疑2分', 'At the poster: 4 minutes to present, 2 for questions'],
  YIA: [
    '発表10分，質疑5分。受賞者は閉会式で発表します。',
    '10 minutes to present, 5 for questions. Winners are named at the closing ceremony.',
  ],
  IS: ['発表・討論は英語で行います。', 'Held in English.'],
};

const keywordsOf = ({ topic, outcome }, language) =>
  [topic, outcome].flatMap((subject) => plainText(subject[language] ?? '') || []).join('; ');

function studyTalk(study, kind, departments, random) {
  const keywords = keywordsOf(study, kind.key === 'IS' ? 'en' : 'ja');
  const talk = { ...writeStudy(study, random), keywords, departments, coauthored: true };
  if (kind.key === 'IS') return { ...talk, titleJa: '', abstractJa: '' };
  if (kind.key === 'YIA') return talk;
  const titled = random.chance(0.8);
  return {
    ...talk,
    titleEn: titled ? talk.titleEn : '',
    abstractEn: titled && random.chance(0.4) ? talk.abstractEn : '',
  };
}

function invitedTalk({ ja, en, department, abstract }) {
  // A lecture given in English has only an English title and abstract.
  const abstracts = { [ja ? 'abstractJa' : 'abstractEn']: abstract ?? '' };
  return { titleJa: ja ?? '', titleEn: en, ...abstracts, departments: [department] };
}

/** In the tables of invited sessions a row with a kind opens a session, and the rows after it are its talks. */
function readInvited() {
  const sessions = [];
  for (const row of ['invited/events', 'invited/lectures', 'invited/symposia'].flatMap(table)) {
    if (row.kind) sessions.push({ ...row, talks: [] });
    if (row.department) sessions.at(-1).talks.push(invitedTalk(row));
  }
  return sessions;
}

/** Returns a function that gives what the next session of a kind holds: `{ja, en, talks, noteJa?, noteEn?, minutes?}`. */
export function createContents(pickStudies, random) {
  const invited = readInvited();
  const themes = table('themes');
  const turns = {};

  function themeOf(kind, turn) {
    if (SELECTED[kind.key]) return SELECTED[kind.key][turn];
    // Posters start halfway down the list, so that a theme is seldom on in two rooms at once.
    const theme = themes[(turn + (kind.key === 'P' ? themes.length / 2 : 0)) % themes.length];
    const round = Math.floor(turn / themes.length);
    return round === 0
      ? theme
      : { ...theme, ja: `${theme.ja} ${'I'.repeat(round + 1)}`, en: `${theme.en} ${'I'.repeat(round + 1)}` };
  }

  return (kind) => {
    const turn = (turns[kind.key] = (turns[kind.key] ?? -1) + 1);
    if (!kind.talks) return invited.filter((session) => session.kind === kind.key)[turn];
    const theme = themeOf(kind, turn);
    const [noteJa, noteEn] = NOTES[kind.key];
    const talks = pickStudies(theme, kind.talks).map((study) =>
      studyTalk(study, kind, words(theme.departments), random),
    );
    return { ja: theme.ja, en: theme.en, noteJa, noteEn, talks, chairsFrom: words(theme.departments) };
  };
}
