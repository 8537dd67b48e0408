import { writeAssociation, writePrognosis } from './observational.js';
import { writeCase, writeService } from './reports.js';
import { writeTrial } from './trial.js';

const WRITERS = {
  trial: writeTrial,
  association: writeAssociation,
  prognosis: writePrognosis,
  case: writeCase,
  service: writeService,
};

/** The title and abstract of a study from the catalog, in both languages; `abstractEn` may be empty. */
export function writeStudy(study, random) {
  const { abstractJa, abstractEn = [], ...titles } = WRITERS[study.design](study, random);
  return { ...titles, abstractJa: abstractJa.join('<BR>'), abstractEn: abstractEn.join('<BR>') };
}
