import { nameList } from './tables.js';

const HOSPITALS = [
  ['大学病院', 'University Hospital'],
  ['市立総合病院', 'City General Hospital'],
  ['循環器病センター', 'Cardiovascular Center'],
  ['記念病院', 'Memorial Hospital'],
  ['医科大学附属病院', 'Medical University Hospital'],
  ['医療センター', 'Medical Center'],
  ['中央病院', 'Central Hospital'],
];

// Name in Japanese and English, and the number of members at each hospital.
const DEPARTMENTS = {
  rehab: ['リハビリテーション部', 'Department of Rehabilitation', 10],
  cardiology: ['循環器内科', 'Department of Cardiology', 7],
  nursing: ['看護部', 'Department of Nursing', 4],
  surgery: ['心臓血管外科', 'Department of Cardiovascular Surgery', 2],
  nutrition: ['栄養管理部', 'Department of Nutrition', 1],
  pharmacy: ['薬剤部', 'Department of Pharmacy', 1],
  laboratory: ['臨床検査部', 'Clinical Laboratory', 1],
  psychology: ['臨床心理室', 'Clinical Psychology Unit', 1],
};

const ABROAD = {
  'Northmere University Hospital': ['Eleanor Whitcombe', 'Oliver Smith', 'Priya Raman'],
  'Lindenau Heart Institute': ['Jonas Müller', 'Sofía Álvarez', 'Maarten de Wit'],
  'Haneul Bay Medical Center': ['Seo-yeon Park', 'Wei-Lun Chen', 'Thanh Nguyen'],
};

export const PRESIDENT = { ja: '髙橋 澄江', kana: 'たかはし すみえ', en: 'Sumie Takahashi' };

/** Every Japanese name that the lists can make, in random order, so that no two people share one by accident. */
export function createNamePool(random) {
  const givenNames = nameList('givenNames');
  return random.shuffle(
    nameList('surnames').flatMap((family) =>
      givenNames.map((given) => ({
        ja: `${family.ja} ${given.ja}`,
        kana: `${family.kana} ${given.kana}`,
        en: `${given.en} ${family.en}`,
      })),
    ),
  );
}

function staffHospitals(random, names) {
  return nameList('towns').flatMap((town, index) =>
    [index, index + 3].flatMap((kind) => {
      const [ja, en] = HOSPITALS[kind % HOSPITALS.length];
      const hospital = town.ja + ja;
      return Object.entries(DEPARTMENTS).flatMap(([department, [departmentJa, departmentEn, size]]) => {
        const affiliation = { ja: `${hospital} ${departmentJa}`, en: `${departmentEn}, ${town.en} ${en}` };
        return names.splice(0, size).map((name) => ({
          ja: name.ja,
          // Real submissions leave some readings and English names blank.
          kana: random.chance(0.02) ? '' : name.kana,
          en: random.chance(0.04) ? '' : name.en,
          hospital,
          department,
          affiliation,
        }));
      });
    }),
  );
}

const guests = () =>
  Object.entries(ABROAD).flatMap(([hospital, names]) =>
    names.map((name) => ({
      ja: name,
      kana: '',
      en: name,
      hospital,
      department: 'abroad',
      affiliation: { ja: hospital, en: hospital },
    })),
  );

/**
 * The people of one congress, taken from `names`. It hands out speakers and chairs who are free at the time.
 * The `original` cast also has the president, the guests from abroad and a pair of namesakes.
 */
export function createCast(random, names, { original }) {
  const people = [...staffHospitals(random, names), ...(original ? guests() : [])];
  const inDepartment = (...departments) => people.filter((person) => departments.includes(person.department));
  const president = inDepartment('cardiology')[0];
  const namesakes = [inDepartment('rehab').at(0), inDepartment('rehab').at(-1)];
  if (original) {
    Object.assign(president, PRESIDENT);
    Object.assign(namesakes[0], { ja: '山田 太郎', kana: 'やまだ たろう', en: 'Taro Yamada' });
    Object.assign(namesakes[1], { ja: '山田 太郎#2', kana: 'やまだ たろう', en: 'Taro Yamada' });
  }
  const bookings = new Map(people.map((person) => [person, []]));
  const appearing = new Set();

  const isFree = (person, slot) =>
    bookings.get(person).every((other) => other.date !== slot.date || other.to <= slot.from || slot.to <= other.from);

  function candidates(departments, slot) {
    if (departments.includes('president')) return [president];
    const waiting = departments.includes('rehab') && namesakes.find((person) => !appearing.has(person));
    if (waiting) return [waiting];
    const free = (person) => person !== president && isFree(person, slot);
    const members = inDepartment(...departments).filter(free);
    return members.length > 0 ? members : inDepartment('cardiology').filter(free);
  }

  return {
    /** A member of one of the departments, who is then busy for the whole slot. */
    book(departments, slot) {
      const pool = candidates(departments, slot);
      const [first, second] = [random.pick(pool), random.pick(pool)];
      const person = bookings.get(second).length < bookings.get(first).length ? second : first;
      bookings.get(person).push(slot);
      appearing.add(person);
      return person;
    },

    /** Co-authors: colleagues of the speaker, now and then someone from elsewhere, and a cardiologist last. */
    team(speaker) {
      const colleagues = random.shuffle(people.filter((p) => p.hospital === speaker.hospital && p !== speaker));
      const close = colleagues.filter((p) => p.department === speaker.department).slice(0, random.integer(1, 3));
      const others = colleagues.filter((p) => !close.includes(p)).slice(0, random.integer(0, 2));
      const visitor = random.chance(0.2) ? [random.pick(inDepartment('rehab'))] : [];
      const senior = colleagues.filter((p) => p.department === 'cardiology').slice(-1);
      const team = [...new Set([speaker, ...close, ...others, ...visitor, ...senior])];
      team.forEach((person) => appearing.add(person));
      return team;
    },

    appearing: () => [...appearing],
  };
}
