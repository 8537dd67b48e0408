import { byKey, table, words } from '../tables.js';

const suits = (row, population) => words(row.tags).some((tag) => words(population.tags).includes(tag));

/**
 * Every study that makes clinical sense, as `{design, population, topic, outcome}`. Trials and associations also
 * have `others`, the measures that can serve as a secondary outcome.
 */
export function listStudies() {
  const [measures, rates] = [byKey(table('measures')), byKey(table('rates'))];
  const [interventions, factors, endpoints, troubles] = ['interventions', 'factors', 'endpoints', 'troubles'].map(
    table,
  );

  const clinical = table('populations').flatMap((population) => {
    const suitable = (rows) => rows.filter((row) => suits(row, population));
    const measured = (design) => (topic) => {
      const outcomes = suitable(words(topic.measures).map((key) => measures.get(key)));
      return outcomes.map((outcome) => {
        const others = outcomes.filter((other) => other !== outcome);
        return { design, population, topic, outcome, others };
      });
    };
    const followed = (topic) =>
      suitable(endpoints).map((outcome) => ({ design: 'prognosis', population, topic, outcome }));
    const course = measures.get(words(population.tags).includes('ward') ? 'wardWalk' : 'walk');
    const reported = (topic) => ({ design: 'case', population, topic, outcome: course });
    return [
      ...suitable(interventions).flatMap(measured('trial')),
      ...suitable(factors).flatMap(measured('association')),
      ...suitable(factors).flatMap(followed),
      ...(population.caseJa ? suitable(troubles).map(reported) : []),
    ];
  });

  const services = table('services').flatMap((topic) =>
    words(topic.rates).map((key) => ({ design: 'service', topic, outcome: rates.get(key) })),
  );
  return [...clinical, ...services];
}

function fits({ design, population, topic }, theme) {
  const allows = (cell, values) => !cell || words(cell).some((word) => values.includes(word));
  return (
    allows(theme.designs, [design]) &&
    allows(theme.populations, [population?.key, ...words(population?.tags)]) &&
    allows(theme.topics, [topic.key])
  );
}

/** Returns a function that gives `count` studies on a theme, none given before and as unlike each other as it can. */
export function createStudyPicker(studies, random) {
  const unused = new Set(random.shuffle(studies));
  return (theme, count) => {
    const pool = [...unused].filter((study) => fits(study, theme));
    const chosen = [];
    const likeness = (study) =>
      chosen.reduce(
        (sum, other) =>
          sum +
          (other.topic === study.topic ? 4 : 0) +
          (other.population === study.population ? 2 : 0) +
          (other.outcome === study.outcome ? 2 : 0) +
          (other.design === study.design ? 1 : 0),
        0,
      );
    while (chosen.length < count) {
      if (pool.length === 0) throw new Error(`The sample has too few studies on "${theme.en}"`);
      const scores = pool.map(likeness);
      const [study] = pool.splice(scores.indexOf(Math.min(...scores)), 1);
      unused.delete(study);
      chosen.push(study);
    }
    return chosen;
  };
}
