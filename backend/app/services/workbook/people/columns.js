// The columns that hold people, each with its other names. The first is the one that the template uses.

const MOST_NUMBERED_CHAIRS = 8;
const AFFILIATION = ['所属', '所属機関', '所属先'];
const ENGLISH = ['英語', '英文', 'English'];
const CHAIR = ['座長', '司会'];
const AUTHORS = ['著者', '著者名'];
const SPEAKER = ['発表者', '演者', '筆頭演者', '筆頭著者', '講演者'];
const COAUTHORS = ['共同演者', '共著者', '共同研究者', '共同著者'];

const combine = (heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail));
const named = (heads) => combine(heads, ['', '名', '氏名']);

const withEnglish = (field, names, others = []) => ({
  [field]: [...names, ...others],
  [`${field}En`]: [...names, field, ...others].flatMap((name) =>
    ENGLISH.flatMap((word) => [`${name}（${word}）`, word + name]),
  ),
});

const NUMBERS = Array.from({ length: MOST_NUMBERED_CHAIRS }, (_, index) => index + 1);

export const CHAIR_COLUMNS = {
  chairs: [...named(CHAIR), 'chair'],
  chairAffiliations: [...combine(CHAIR, AFFILIATION), 'chairAffiliation'],
  ...Object.fromEntries(
    NUMBERS.flatMap((number) => {
      const heads = [...combine(CHAIR, [number]), `第${number}座長`];
      return [
        [`chair${number}`, [...named(heads), `座長名${number}`, `座長氏名${number}`, `chairs${number}`]],
        [
          `chair${number}Affiliation`,
          [...combine(heads, AFFILIATION), ...combine(CHAIR, [`所属${number}`]), `chairAffiliation${number}`],
        ],
      ];
    }),
  ),
};

export const AUTHOR_COLUMNS = {
  ...withEnglish('authors', AUTHORS, ['author']),
  ...withEnglish('affiliations', [...AFFILIATION, '著者所属'], ['affiliation']),
  ...withEnglish('speaker', named(SPEAKER), ['speakers', 'presenter', 'firstAuthor']),
  ...withEnglish('speakerAffiliations', combine(SPEAKER, AFFILIATION), ['speakerAffiliation']),
  speakerKana: combine(SPEAKER, ['ふりがな', 'フリガナ', 'かな', 'カナ', 'よみ']),
  ...withEnglish('coauthors', named(COAUTHORS), ['coauthor']),
  ...withEnglish('coauthorAffiliations', combine(COAUTHORS, AFFILIATION), ['coauthorAffiliation']),
};

export const PERSON_COLUMNS = {
  spellings: ['別表記', '別名', '異表記'],
  onePerson: ['同一人物'],
};

// Which columns are read together: `list` serves every cell of people that has no list of its own.
export const CHAIRS = {
  list: 'chairAffiliations',
  cells: [
    { field: 'chairs' },
    ...NUMBERS.map((number) => ({ field: `chair${number}`, list: `chair${number}Affiliation` })),
  ],
};

const authorsIn = (ending) => ({
  list: `affiliations${ending}`,
  cells: [
    { field: `speaker${ending}`, list: `speakerAffiliations${ending}` },
    { field: `authors${ending}` },
    { field: `coauthors${ending}`, list: `coauthorAffiliations${ending}` },
  ],
});

export const AUTHORS_JA = authorsIn('');
export const AUTHORS_EN = authorsIn('En');
