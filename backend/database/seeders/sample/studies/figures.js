import { words } from '../tables.js';

// The figures of an abstract are derived from each other, so that counts add up and p values suit the differences.

const ENGLISH_UNITS = { 点: 'points', '歩/日': 'steps/day', 'g/日': 'g/day' };

export const percent = (part, whole) => `${((100 * part) / whole).toFixed(1)}%`;

/** The two-sided p value of a z score, as a paper prints it. Lin's approximation is close enough for three digits. */
export function pValue(z) {
  const p = Math.exp(-0.717 * z - 0.416 * z * z);
  if (p < 0.001) return 'p<0.001';
  return `p=${p.toFixed(p < 0.1 ? 3 : 2)}`;
}

export const standardError = (a, b) => Math.sqrt(1 / a + 1 / b);

export const isInpatient = (population) => words(population.tags).includes('ward');

/** A measure's usual value in a population, leaving room for improvement below its ceiling. */
export function usualValue(measure, population, random) {
  const value = measure.mean * (measure.physical ? population.fitness : 1) * random.between(0.95, 1.05);
  return Math.min(value, (measure.ceiling ?? Infinity) - 2.5 * Math.abs(measure.gain));
}

/** A value of a measure with its unit, and with its standard deviation if one is given. */
export function quantity(measure, value, sd) {
  const number = [value, sd].flatMap((part) => part?.toFixed(measure.digits) ?? []).join('±');
  const withUnit = (unit) => number + (/^[a-z]/i.test(unit ?? '') ? ' ' : '') + (unit ?? '');
  return { ja: withUnit(measure.unit), en: withUnit(ENGLISH_UNITS[measure.unit] ?? measure.unit) };
}

/** Who was enrolled and when. Rare conditions get smaller cohorts. */
export function drawCohort(population, [low, high], random) {
  const rare = words(population.tags).some((tag) => ['severe', 'lung'].includes(tag));
  const size = Math.round(random.integer(low, high) * (rare ? 0.6 : 1));
  const men = Math.round(size * (population.men + random.between(-0.05, 0.05)));
  const spread = population.age > 77 ? random.between(4, 6) : random.between(8, 12);
  const age = `${(population.age + random.between(-2, 2)).toFixed(1)}±${spread.toFixed(1)}`;
  return { size, age, men: percent(men, size), since: random.integer(2017, 2021) };
}

export const periodJa = (since, until, random) =>
  `${since}年${random.pick([1, 4, 4, 10])}月から${until}年${random.pick([3, 9, 12])}月`;

export const capitalize = (text) => text[0].toUpperCase() + text.slice(1);

export const COVARIATES = [
  { ja: '年齢，性別，BMI，左室駆出率', en: 'age, sex, body mass index and ejection fraction' },
  { ja: '年齢，性別，BNP，eGFR', en: 'age, sex, BNP and eGFR' },
  { ja: '年齢，性別，併存疾患数', en: 'age, sex and the number of comorbidities' },
];
