// The columns that hold people, each with its other names. The first is the one that the template uses.

const MOST_NUMBERED_CHAIRS = 8;
const MOST_NUMBERED_COAUTHORS = 20;
const AFFILIATION = ['所属', '所属機関', '所属先', '所属機関名', '所属施設', '所属施設名', '施設名', 'ご所属'];
const JAPANESE = ['日本語', '和文', 'Japanese'];
const ENGLISH = ['英語', '英文', 'English'];
const CHAIR = ['座長', '司会'];
const AUTHORS = ['著者', '著者名'];
const SPEAKER = ['発表者', '演者', '筆頭演者', '筆頭著者', '講演者', '講師'];
const COAUTHORS = ['共同演者', '共著者', '共同研究者', '共同著者'];

const combine = (heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail));
const named = (heads) => combine(heads, ['', '名', '氏名']);

const inLanguage = (names, words) =>
  names.flatMap((name) => words.flatMap((word) => [`${name}（${word}）`, word + name]));

const withEnglish = (field, names, others = []) => ({
  [field]: [...names, ...others, ...inLanguage(names, JAPANESE)],
  [`${field}En`]: inLanguage([...names, field, ...others], ENGLISH),
});

const upTo = (length) => Array.from({ length }, (_, index) => index + 1);

/** 座長1 and 座長1所属, 座長2 and so on: the columns of one person each. */
const numberedColumns = (field, names, most) =>
  Object.fromEntries(
    upTo(most).flatMap((number) => {
      const heads = names.flatMap((name) => [name + number, `第${number}${name}`]);
      return [
        [field + number, [...named(heads), ...combine(names, [`名${number}`, `氏名${number}`]), `${field}s${number}`]],
        [
          `${field}${number}Affiliation`,
          [...combine(heads, AFFILIATION), ...combine(names, [`所属${number}`]), `${field}Affiliation${number}`],
        ],
        [`${field}${number}FamilyName`, combine(heads, ['姓'])],
      ];
    }),
  );

const numberedCells = (field, most) =>
  upTo(most).map((number) => ({
    field: field + number,
    list: `${field}${number}Affiliation`,
    family: `${field}${number}FamilyName`,
  }));

export const CHAIR_COLUMNS = {
  chairs: [...named(CHAIR), 'chair'],
  chairAffiliations: [...combine(CHAIR, AFFILIATION), 'chairAffiliation'],
  chairFamilyName: combine(CHAIR, ['姓']),
  ...numberedColumns('chair', CHAIR, MOST_NUMBERED_CHAIRS),
};

export const AUTHOR_COLUMNS = {
  ...withEnglish('authors', AUTHORS, ['author']),
  ...withEnglish('affiliations', [...AFFILIATION, '著者所属'], ['affiliation']),
  ...withEnglish('speaker', named(SPEAKER), ['speakers', 'presenter', 'firstAuthor']),
  ...withEnglish('speakerAffiliations', combine(SPEAKER, AFFILIATION), ['speakerAffiliation']),
  speakerKana: combine(SPEAKER, ['ふりがな', 'フリガナ', 'かな', 'カナ', 'よみ']),
  ...withEnglish('coauthors', named(COAUTHORS), ['coauthor']),
  ...withEnglish('coauthorAffiliations', combine(COAUTHORS, AFFILIATION), ['coauthorAffiliation']),
  ...numberedColumns('coauthor', COAUTHORS, MOST_NUMBERED_COAUTHORS),
  // Headings are compared without brackets, so 発表者（名） is 発表者名. Its 発表者（姓） must go with it.
  ...withEnglish('speakerFamilyName', combine(SPEAKER, ['姓'])),
  ...withEnglish('authorFamilyName', ['著者姓']),
  ...withEnglish('coauthorFamilyName', combine(COAUTHORS, ['姓'])),
};

export const PERSON_COLUMNS = {
  spellings: ['別表記', '別名', '異表記'],
  onePerson: ['同一人物'],
};

// Which columns are read together: `list` serves every cell of people that has no list of its own. A
// cell's `family` column holds the family name, where the cell has the given name alone.
export const CHAIRS = {
  list: 'chairAffiliations',
  cells: [{ field: 'chairs', family: 'chairFamilyName' }, ...numberedCells('chair', MOST_NUMBERED_CHAIRS)],
};

const authorsIn = (ending, numbered = []) => ({
  list: `affiliations${ending}`,
  cells: [
    { field: `speaker${ending}`, list: `speakerAffiliations${ending}`, family: `speakerFamilyName${ending}` },
    { field: `authors${ending}`, family: `authorFamilyName${ending}` },
    { field: `coauthors${ending}`, list: `coauthorAffiliations${ending}`, family: `coauthorFamilyName${ending}` },
    ...numbered,
  ],
});

export const AUTHORS_JA = authorsIn('', numberedCells('coauthor', MOST_NUMBERED_COAUTHORS));
export const AUTHORS_EN = { ...authorsIn('En'), givenNameFirst: true };
