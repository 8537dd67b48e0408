import { capitalize, isInpatient, pValue, percent, standardError, usualValue } from './figures.js';

/** A case report. Like most at a domestic meeting, it has no English abstract. */
export function writeCase({ population, topic, outcome }, random) {
  const patient = `${Math.floor((population.age + random.integer(-6, 6)) / 10) * 10}歳代，${random.chance(population.men) ? '男性' : '女性'}`;
  const distance = usualValue(outcome, population, random);
  const [before, after] = [random.between(0.55, 0.7), random.between(1, 1.15)].map(
    (share) => Math.round((distance * share) / 5) * 5,
  );
  const [begun, discharged] = [random.integer(3, 6), random.integer(27, 48)];
  const grip = random.between(17, 23);
  const strength = `握力は${grip.toFixed(1)} kgから${(grip + random.between(1.5, 3.5)).toFixed(1)} kgへ`;
  const ward = isInpatient(population);
  const condition = `${population.caseJa.endsWith('後') ? 'after' : 'in'} ${population.caseEn}`;
  const [titleJa, titleEn] = random.pick([
    [
      `${topic.ja}を伴う${population.caseJa}の症例に対する心臓リハビリテーションの経験`,
      `Overcoming ${topic.en} ${condition}`,
    ],
    [
      `${topic.ja}に多職種で対応し${ward ? '自宅退院に至った' : '運動療法を継続できた'}${population.caseJa}の一例`,
      `A team approach to ${topic.en} ${condition}: a case report`,
    ],
    [
      `${topic.ja}のため運動療法に工夫を要した${population.caseJa}の一例`,
      `Adapting exercise to ${topic.en} ${condition}: a case report`,
    ],
  ]);
  const abstractJa = [
    `【はじめに】${population.backgroundJa}今回，${topic.ja}が運動療法の妨げとなった症例を経験したので報告する。`,
    `【症例】${patient}。${random.pick(['高血圧と脂質異常症', '2型糖尿病', '慢性腎臓病'])}で通院しており，${random.pick(['独居', '配偶者と二人暮らし', '家族と同居'])}で，もとの日常生活動作は自立していた。` +
      `${population.caseJa}${population.caseJa.endsWith('後') ? 'の全身状態の安定を待ち' : 'に対する治療を経て'}，${ward ? `第${begun}病日に` : `退院${begun}週後に外来で`}心臓リハビリテーションを開始した。発表にあたり本人から書面で同意を得た。`,
    `【経過】${topic.findingJa}。そこで，${topic.actionJa}。運動強度はBorg指数11〜13を目安とし，毎回，体重と自覚症状を確認した。` +
      `${ward ? '歩行が可能となった時点' : '開始時'}と比べ，6分間歩行距離は${before} mから${after} mへ，${strength}改善した。` +
      (ward
        ? `病棟内の移動は自立し，第${discharged}病日に自宅へ退院した。`
        : '再入院なく5か月間のプログラムを終え，現在も運動を続けている。'),
    `【考察】${topic.lessonJa}が，良好な経過につながったと考える。標準的なプログラムに乗らない症例でも，妨げとなる要因を個別に評価することで運動療法を進められる可能性がある。`,
  ];
  return { titleJa, titleEn, abstractJa };
}

/** A before-and-after report on how a service is run. */
export function writeService({ topic, outcome }, random) {
  const sizes = [random.integer(170, 280), random.integer(170, 280)];
  const rates = [outcome.before * random.between(0.9, 1.1), outcome.before + random.between(0.16, 0.22)];
  const [before, after] = sizes.map((size, period) => {
    const count = Math.round(size * rates[period]);
    return `${percent(count, size)}（${count}例）`;
  });
  const pooled = (rates[0] + rates[1]) / 2;
  const p = pValue((rates[1] - rates[0]) / (Math.sqrt(pooled * (1 - pooled)) * standardError(...sizes)));
  const year = random.integer(2024, 2025);
  const [titleJa, titleEn] = random.pick([
    [
      `${topic.ja}の導入による${outcome.ja}の変化`,
      `${capitalize(outcome.en)} before and after introducing ${topic.en}`,
    ],
    [`${outcome.ja}の向上を目指した当院の取り組み：${topic.ja}の効果`, `Improving ${outcome.en} through ${topic.en}`],
  ]);
  const abstractJa = [
    `【目的】当院は${random.integer(18, 62) * 10}床の地域中核病院で，心臓リハビリテーション（心リハ）を入院と外来で提供している。${topic.problemJa}そこで${year}年4月に${topic.ja}を導入し，その成果と課題を検証した。`,
    `【方法】具体的には，${topic.changeJa}。導入前1年間の${sizes[0]}例と導入後1年間の${sizes[1]}例を対象に，${outcome.ja}（${outcome.definitionJa}）をχ<SUP>2</SUP>検定で比較した。あわせて，関わったスタッフ${random.integer(14, 36)}名に無記名の質問紙調査を行った。`,
    `【結果】両期間で年齢，性別，疾患の内訳に差はなかった。${outcome.ja}は${before}から${after}へ上昇した（${p}）。一方，${random.pick(['80歳以上の患者', '独居の患者', '市外に住む患者'])}では改善の幅が小さかった。` +
      `スタッフの${random.integer(78, 94)}%が「継続すべき」と回答し，自由記載では${random.pick(['記録の負担', '担当者が不在の日の対応', '人員の確保'])}が課題に挙がった。`,
    `【結論】${topic.ja}は${outcome.ja}の向上に寄与した。個人の努力に頼らない仕組みとして定着させるとともに，効果が届きにくい患者への支援を検討していく。`,
  ];
  return { titleJa, titleEn, abstractJa };
}
