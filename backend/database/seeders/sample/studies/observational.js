import {
  COVARIATES,
  capitalize,
  drawCohort,
  isInpatient,
  pValue,
  percent,
  periodJa,
  quantity,
  standardError,
  usualValue,
} from './figures.js';

/** What both designs share: a cohort split by a risk factor, and the sentences that describe it. */
function splitCohort({ population, topic }, range, until, random) {
  const cohort = drawCohort(population, range, random);
  const exposed = Math.round(cohort.size * topic.share * random.between(0.88, 1.12));
  const share = percent(exposed, cohort.size);
  const hospitals = cohort.size > 380 ? random.integer(3, 9) : 1;
  return {
    sizes: [exposed, cohort.size - exposed],
    covariates: random.pick(COVARIATES),
    methodsJa:
      `${periodJa(cohort.since, until, random)}に${hospitals > 1 ? `${hospitals}施設` : '当院'}で${isInpatient(population) ? '入院中に' : '外来'}心臓リハビリテーション（心リハ）を行った` +
      `${population.ja}${cohort.size}例（${cohort.age}歳，男性${cohort.men}）を後ろ向きに調査した。${topic.definitionJa}を${topic.ja}と定義し，その有無で2群に分けた。`,
    methodsEn:
      `We reviewed ${cohort.size} ${population.en} (age ${cohort.age} years, ${cohort.men} men) who began rehabilitation at ${hospitals > 1 ? `${hospitals} hospitals` : 'our hospital'} from ${cohort.since} to ${until}. ` +
      `${capitalize(topic.en)} was defined as ${topic.definitionEn}.`,
    foundJa: `${topic.ja}は${exposed}例（${share}）に認めた。${random.pick(['該当群は非該当群より併存疾患が多かった。', '該当群は非該当群よりBNPが高値であった。', '両群の性別と左室駆出率に差はなかった。'])}`,
    foundEn: `${capitalize(topic.en)} was present in ${exposed} patients (${share}).`,
  };
}

function contrast(measure, population, sizes, z, random) {
  const gap = Math.sign(measure.gain) * z * measure.sd * standardError(...sizes);
  const usual = usualValue(measure, population, random);
  return {
    worse: quantity(measure, usual - gap * 0.6, measure.sd * random.between(0.95, 1.05)),
    better: quantity(measure, usual + gap * 0.4, measure.sd * random.between(0.95, 1.05)),
    p: pValue(z),
  };
}

/** A risk factor against a measure. */
export function writeAssociation(study, random) {
  const { population, topic, outcome, others } = study;
  const cohort = splitCohort(study, [86, 260], 2026, random);
  const z = random.between(2.9, 4.4);
  const main = contrast(outcome, population, cohort.sizes, z, random);
  const second = others.length > 0 ? random.pick(others) : undefined;
  const secondary = second && contrast(second, population, cohort.sizes, random.between(2.1, 3), random);
  const adjustedZ = z * 0.78;
  const beta = ((-Math.sign(outcome.gain) * adjustedZ) / Math.sqrt(cohort.sizes[0] + cohort.sizes[1])).toFixed(2);
  const ward = isInpatient(population);
  const [titleJa, titleEn] = random.pick([
    [
      `${population.ja}における${topic.ja}と${outcome.ja}の関連`,
      `Association between ${topic.en} and ${outcome.en} in ${population.en}`,
    ],
    [
      `${topic.ja}が${population.ja}の${outcome.ja}に与える影響`,
      `Impact of ${topic.en} on ${outcome.en} in ${population.en}`,
    ],
    [
      `${topic.ja}の有無からみた${population.ja}の${outcome.ja}`,
      `${capitalize(outcome.en)} in ${population.en}, with and without ${topic.en}`,
    ],
  ]);
  const abstractJa = [
    `【目的】${population.backgroundJa}${topic.rationaleJa}本研究では，${topic.ja}が${outcome.ja}と関連するかを明らかにすることを目的とした。`,
    `【方法】${cohort.methodsJa}${ward ? '退院時' : '心リハ終了時'}に${outcome.nameJa}を比較し，${cohort.covariates.ja}を共変量とする重回帰分析を行った。`,
    `【結果】${cohort.foundJa}${outcome.ja}は該当群${main.worse.ja}，非該当群${main.better.ja}で，該当群が有意に${outcome.gain > 0 ? '低値' : '高値'}であった（${main.p}）。` +
      (second
        ? `${second.ja}にも差を認めた（${secondary.worse.ja} vs ${secondary.better.ja}，${secondary.p}）。`
        : '') +
      `共変量で調整した後も，${topic.ja}は${outcome.ja}の独立した関連因子であった（β=${beta}，${pValue(adjustedZ)}）。`,
    `【結論】${topic.ja}を認める例では${outcome.ja}が不良であった。${random.pick(['因果関係の解明には前向き研究を要するが，', '心リハの効果を高めるためには，', '日常診療においても，'])}${topic.adviceJa}が重要と考えられる。`,
  ];
  const abstractEn = [
    `<B>Purpose:</B> ${population.backgroundEn} We examined how ${topic.en} relates to ${outcome.en}.`,
    `<B>Methods:</B> ${cohort.methodsEn} We compared ${outcome.nameEn} at ${ward ? 'discharge' : 'the end of the program'}, adjusting for ${cohort.covariates.en}.`,
    `<B>Results:</B> ${cohort.foundEn} Their ${outcome.en} was ${outcome.gain > 0 ? 'lower' : 'higher'} than that of the others (${main.worse.en} vs ${main.better.en}, ${main.p}). The association remained after adjustment (β=${beta}, ${pValue(adjustedZ)}).`,
    `<B>Conclusion:</B> Screening for ${topic.en} may identify patients who need more support during rehabilitation.`,
  ];
  return { titleJa, titleEn, abstractJa, abstractEn };
}

/** A risk factor against an event. */
export function writePrognosis(study, random) {
  const { population, topic, outcome } = study;
  const { years } = outcome;
  const cohort = splitCohort(
    study,
    [Math.round(70 / outcome.rate), Math.round(120 / outcome.rate)],
    2025 - (years ?? 0),
    random,
  );
  const [exposed, unexposed] = cohort.sizes;
  const risk = random.between(2, 2.6);
  const baseRate = (outcome.rate * (exposed + unexposed)) / (exposed * risk + unexposed);
  const events = [Math.round(exposed * baseRate * risk), Math.round(unexposed * baseRate)];
  const total = events[0] + events[1];
  const error = standardError(...events);
  const ratio = Math.max(risk * random.between(0.82, 0.98), Math.exp(2.1 * error));
  const [estimate, low, high] = [0, -1.96, 1.96].map((z) => (ratio * Math.exp(z * error)).toFixed(2));
  const p = pValue(Math.log(ratio) / error);
  const rates = `${percent(events[0], exposed)} vs ${percent(events[1], unexposed)}`;
  const [titleJa, titleEn] = random.pick([
    [
      `${population.ja}の${topic.ja}は${outcome.ja}を予測する`,
      `${capitalize(topic.en)} as a predictor of ${outcome.en} in ${population.en}`,
    ],
    [
      `${population.ja}における${topic.ja}と${outcome.ja}のリスク`,
      `${capitalize(topic.en)} and the risk of ${outcome.en} in ${population.en}`,
    ],
    [
      `${population.ja}の${outcome.ja}に関わる因子：${topic.ja}に着目して`,
      `Risk factors for ${outcome.en} in ${population.en}: the role of ${topic.en}`,
    ],
  ]);
  const abstractJa = [
    `【目的】${population.backgroundJa}${topic.rationaleJa}しかし，${outcome.ja}との関係は十分に検討されていない。今回，その予測因子としての意義を調べた。`,
    `【方法】${cohort.methodsJa}主要評価項目は${years ? `${years}年以内の` : ''}${outcome.definitionJa}とし，${cohort.covariates.ja}で調整した${years ? 'Cox比例ハザード' : 'ロジスティック回帰'}モデルで解析した。`,
    `【結果】${cohort.foundJa}${outcome.ja}は全体で${total}例（${percent(total, exposed + unexposed)}）に生じ，該当群で高率であった（${rates}，${years ? 'log-rank検定' : 'χ<SUP>2</SUP>検定'} p<0.05）。` +
      `多変量解析でも${topic.ja}は独立した予測因子であった（${years ? 'ハザード比' : 'オッズ比'}${estimate}，95%信頼区間${low}–${high}，${p}）。${random.pick(['男女別の解析でも同様の傾向を示した。', '欠測値を多重代入法で補完しても結果は変わらなかった。', '既知の因子に加えるとモデルの判別能は向上した。'])}`,
    `【結論】${topic.ja}の評価は，${outcome.ja}のリスクが高い患者の把握に役立つ。該当する患者では${topic.adviceJa}が望まれる。`,
  ];
  const abstractEn = [
    `<B>Purpose:</B> ${population.backgroundEn} We assessed the prognostic value of ${topic.en}.`,
    `<B>Methods:</B> ${cohort.methodsEn} The outcome was ${outcome.en}${years ? ` within ${years * 12} months` : ''}, analyzed by ${years ? 'Cox' : 'logistic'} regression adjusted for ${cohort.covariates.en}.`,
    `<B>Results:</B> ${cohort.foundEn} The outcome occurred in ${total} patients, more often in the affected group (${rates}; adjusted ${years ? 'hazard' : 'odds'} ratio ${estimate}, 95% CI ${low}–${high}, ${p}).`,
    `<B>Conclusion:</B> Assessing ${topic.en} helps to identify patients at high risk of ${outcome.en}.`,
  ];
  return { titleJa, titleEn, abstractJa, abstractEn };
}
