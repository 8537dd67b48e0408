import {
  capitalize,
  drawCohort,
  isInpatient,
  pValue,
  periodJa,
  quantity,
  standardError,
  usualValue,
} from './figures.js';

function compare(measure, sizes, z, random) {
  const difference = measure.gain * random.between(0.85, 1.2) * Math.min(1, z / 2.2);
  const control = measure.gain * random.between(0.4, 0.8);
  const sd = Math.abs(difference) / (z * standardError(...sizes));
  return {
    change: control + difference,
    treated: quantity(measure, control + difference, sd * 1.05),
    control: quantity(measure, control, sd * 0.95),
    p: pValue(z),
  };
}

const titles = ({ population, topic, outcome }) => [
  [
    `${population.ja}に対する${topic.ja}が${outcome.ja}に及ぼす効果`,
    `Effect of ${topic.en} on ${outcome.en} in ${population.en}`,
  ],
  [
    `${topic.ja}は${population.ja}の${outcome.ja}を改善するか`,
    `Does ${topic.en} improve ${outcome.en} in ${population.en}?`,
  ],
  [
    `${population.ja}における${topic.ja}の有用性：${outcome.ja}を指標として`,
    `${capitalize(topic.en)} for ${population.en}: changes in ${outcome.en}`,
  ],
];

/** A treatment compared with usual care. About one in seven finds no difference. */
export function writeTrial(study, random) {
  const { population, topic, outcome, others } = study;
  const ward = isInpatient(population);
  const cohort = drawCohort(population, [44, 96], random);
  const randomized = random.chance(0.35);
  const treated = Math.round(cohort.size * (randomized ? 0.5 : random.between(0.4, 0.55)));
  const sizes = [treated, cohort.size - treated];
  const worked = random.chance(0.86);
  const main = compare(outcome, sizes, worked ? random.between(2.3, 3.8) : random.between(0.6, 1.4), random);
  const baseline = usualValue(outcome, population, random);
  const [before, after] = [baseline, baseline + main.change].map((value) =>
    quantity(outcome, value, outcome.sd * random.between(0.8, 1)),
  );
  const second = worked && others.length > 0 ? random.pick(others) : undefined;
  const secondary = second && compare(second, sizes, random.between(2.1, 2.9), random);
  const months = random.pick([3, 3, 5]);
  const completion = random.integer(82, 96);
  const [titleJa, titleEn] = random.pick(titles(study));

  const abstractJa = [
    `【目的】${population.backgroundJa}${topic.rationaleJa}そこで，${topic.ja}の併用により${outcome.ja}が改善するかを検討した。`,
    `【方法】${periodJa(random.integer(2022, 2024), 2026, random)}に${ward ? '当院へ入院し心臓リハビリテーションを行った' : '当院の外来で登録した'}${population.ja}${cohort.size}例（${cohort.age}歳，男性${cohort.men}）を対象とし，` +
      `${randomized ? '無作為に' : '登録時期により'}介入群${sizes[0]}例と対照群${sizes[1]}例に分けた。介入群では通常のプログラムに加え，${topic.protocolJa}。` +
      `主要評価項目は${outcome.nameJa}とし，開始時から${ward ? '退院時' : `${months}か月後`}までの変化量を共分散分析で比較した。有意水準はp<0.05とした。`,
    `【結果】開始時の患者背景に群間差はなく，予定した介入の実施率は${completion}%であった。介入群の${outcome.ja}は${before.ja}から${after.ja}となり，` +
      (worked ? '変化量は対照群より有意に大きかった' : '変化量に対照群との有意差はなかった') +
      `（${main.treated.ja} vs ${main.control.ja}，${main.p}）。` +
      (second
        ? `副次評価項目の${second.ja}も介入群でより改善した（変化量${secondary.treated.ja} vs ${secondary.control.ja}，${secondary.p}）。`
        : '') +
      random.pick([
        '介入に関連する有害事象は認めなかった。',
        '期間中に2例が軽いめまいを訴えたが，重篤な有害事象はなかった。',
        '年齢で層別しても結果は同様であった。',
      ]),
    `【結論】` +
      (worked
        ? `${topic.ja}の併用は${outcome.ja}の改善に有用であることが示唆された。${random.pick(['効果が持続するかについては，長期の追跡が必要である。', '単施設での検討であり，今後は多施設で検証したい。', '通常の診療体制のなかで導入でき，普及が期待される。'])}`
        : `${topic.ja}は実施可能であったが，${outcome.ja}への上乗せ効果は示されなかった。対象の選び方と介入の量を再検討する必要がある。`),
  ];
  const abstractEn = [
    `<B>Purpose:</B> ${population.backgroundEn} We tested whether adding ${topic.en} to usual care improves ${outcome.en}.`,
    `<B>Methods:</B> We ${randomized ? 'randomly assigned' : 'assigned, by period of enrollment,'} ${cohort.size} ${population.en} (age ${cohort.age} years, ${cohort.men} men) to the intervention (n=${sizes[0]}) or usual care (n=${sizes[1]}). ` +
      `The intervention group ${topic.protocolEn}. The primary outcome was the change in ${outcome.nameEn} at ${ward ? 'discharge' : `${months} months`}.`,
    `<B>Results:</B> Adherence was ${completion}%. In the intervention group, ${outcome.en} went from ${before.en} to ${after.en}. ` +
      `The change ${worked ? 'was greater than' : 'did not differ from that'} with usual care (${main.treated.en} vs ${main.control.en}, ${main.p}).` +
      (second ? ` ${capitalize(second.en)} also improved more (${secondary.p}).` : ''),
    `<B>Conclusion:</B> ${capitalize(topic.en)} was feasible ${worked ? 'and improved' : 'but added no benefit in'} ${outcome.en}.`,
  ];
  return { titleJa, titleEn, abstractJa, abstractEn };
}
