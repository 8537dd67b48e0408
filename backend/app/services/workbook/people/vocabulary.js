// The words that tell a name from what stands around it. Each test takes half-width text, as `narrow` gives it.
import { findRole } from '@congress/core/people/roles.js';

const anyOf = (words) => words.trim().split(/\s+/).join('|');

// No word here is part of a usual name, which rules out 部 (阿部), 科 (仁科), 院 (伊集院) and 大 (雄大) alone.
export const INSTITUTION_JA =
  anyOf(`大学 病院 医院 クリニック 診療所 センター 研究所 機構 学校 高専 学園 株式会社 有限会社
  合同会社 協会 財団 薬局 ステーション`);
const UNIT_JA =
  anyOf(`法人 学院 学部 学科 学系 研究科 研究室 研究部 研究院 専攻 講座 教室 分野 部門 施設 病棟 保健所 役所 労働省 科学省
  内科 外科 小児科 精神科 麻酔科 救急科 放射線 循環器 リハビリ ﾘﾊﾋﾞﾘ リハ[科部室] 看護[部科課] 薬剤[部科] 栄養[部科課管]
  検査[部科室] 療法[部科室課] 診療[部科] 治療[部科室] 事業部 本部 医師会 学会 製作所 製薬 無所属 [㈱㈲] \\([株有医独]\\)
  (?:医|[医理工歯薬]科|[県府都公国]立|[A-Z])大(?!\\p{sc=Han})`);
const INSTITUTION_EN =
  anyOf(`Univ\\p{L}* Institu\\p{L}* Istituto Inst Hospita\\p{L}* H[oô]pital Hosp College School Cent(?:er|re|ro)s?
  Clinics? Klinik\\p{L}* Infirmary Laborator\\p{L}* Labs? Department Dept Division Faculty Inc Ltd Corp Corporation Company
  GmbH LLC Foundation Academy Research Medical Medicine Health Healthcare Ministry Agency Association Society Sciences?
  Technolog\\p{L}* Polytechni\\p{L}* Politecnico [EÉ]cole Hochschule Cardiology Rehabilitation Pharma\\p{L}*`);
const PLACE_JA = new RegExp(`${INSTITUTION_JA}|${UNIT_JA}`, 'u');
const PLACE_EN = new RegExp(String.raw`(?<!\p{L})(?:${INSTITUTION_EN})(?!\p{L})`, 'iu');
const SHORT_PLACE = /^(?:(?:[東京阪名九北早慶]|東北|筑波|千葉|神戸|慶[應応]|東工)大|理研|産総研|国循)$/;
const INSTITUTION = new RegExp(INSTITUTION_JA);

export const isPlace = (text) => PLACE_JA.test(text) || SHORT_PLACE.test(text) || PLACE_EN.test(text);

/** A whole institution, as opposed to one of its departments. */
export const isInstitution = (text) => INSTITUTION.test(text) || /univ|hosp|institut|clinic|college/i.test(text);

/** 東大 and 金沢大 are places only where no given name, such as 雄大, can stand. */
export const mayBeShortPlace = (word) => /.[大研]$/u.test(word);

export const isGroup = (text) =>
  /(研究会|研究班|委員会|グループ|チーム|一同|参加者)$|\b(group|team|investigators|consortium|committee)$/i.test(text);

const TITLE_JA =
  anyOf(`先生 (?:名誉|特任|客員|主任|特命|臨床)?(?:准?教授|講師|助教) 医学博士 大学院生 学生 研修医 専門医 主任 助手 研究員 (?:代表)?取締役
  (?:名誉|副|総|統括|担当)?(?:病?院|(?:看護|診療|薬剤)?部|センター|理事|大?会|[医科課係室所局学]|技[師士]|(?:看護)?師)長 (?:認定|専門)?看護師
  (?:歯科)?医師 保健師 薬剤師 (?:管理)?栄養士 (?:理学|作業)療法士 言語聴覚士 (?:臨床検査|診療放射線)技師 臨床工学技士
  公認心理師 臨床心理士 (?:社会|介護)福祉士 健康運動指導士 心不全療養指導士 心(?:臓リハビリテーション|リハ)指導士`);
// These are also given names or their ends, so they count only after a whole name.
const WEAK_TITLE_JA = '博士|さん|[氏様殿君]';
const DEGREE =
  anyOf(String.raw`M\.?\s?D Ph\.?\s?D D\.?Phil M\.?P\.?H [MB]\.?Sc MHS[c]? MBA MBBS MBChB DDS DMD DPT DrPH DNP [MB]SN
  Pharm\.?D R\.?N CCRN R?PT OTR? ST RD CNS MSW Ns Dr F(?:ACC|AHA|ESC|JCS|JCC|RCP|ACP|ACSM|HFA|HRS)`);
const TITLE = new RegExp(
  `^(?:(?:${TITLE_JA}|${WEAK_TITLE_JA}|${DEGREE}|Prof|Professor|MS|MA|DO|NS|CE|ME|MT|Ph|NP)\\.?[ ,、・/]{0,2}){1,8}$`,
);
const TITLE_BEFORE =
  /^(?:(?:(?:Assoc|Asst|Sir|Prof|Dr|Mr|Mrs|Ms)(?:\. ?| )|(?:med|phil)\. ?|(?:Associate |Assistant )?Professor )){1,3}/;
const TITLE_AFTER = new RegExp(` ?(?:${TITLE_JA})$`);
const TITLE_AFTER_WHOLE_NAME = new RegExp(
  `(?: ?(?:${WEAK_TITLE_JA})| (?:${DEGREE})\\.?| ?(?:ほか|他)(?:\\d+名)?| ?外\\d+名|(?<=[一-鿿]{2})ら)$`,
);
const OTHERS_AFTER = / (?:et\.? ?al\.?|(?:ほか|他)\d*名?)$/i;

/** Titles, degrees and professions, with nothing else. */
export const isTitle = (text) => text.length < 60 && TITLE.test(text);

const STANDING =
  '(?:[内外児急ハ]科|指導|研修|専攻|専門|認定|主治|開業|産業)医|看護師|[法導養技]士|技師|著者|代表者|責任者|会員';
const QUALIFIER =
  anyOf(`責任 筆頭 共同? 連絡 研究 非 正 準 学生 名誉 初期 後期 認定 専門 特定 診療 慢性 急性 重症 集中 心不全
  循環器 心臓 血管 腎臓 呼吸器? 糖尿病 整形 総合 小 救 リ 疾患 看護 ケア 療養`);
const KNOWN_STANDING = new RegExp(`^(?:${QUALIFIER}){0,5}(?:${STANDING})$`);
const ENDS_AS_STANDING = new RegExp(`^[^ ,、・/]{0,20}(?:${STANDING})$`);

/** A profession or a standing that is written only in a bracket: 循環器内科医, 非会員. */
export const isStanding = (text) => KNOWN_STANDING.test(text);

/** What comes before such an ending may be a workplace: さくら訪問看護師. */
export const endsAsStanding = (text) => ENDS_AS_STANDING.test(text) && !isInstitution(text);

export const isOthers = (text) =>
  /^(?:(?:その)?他|ほか)(?: ?\d+名)?$|^外\d+名$|^(?:et\.? ?al\.?|others|etc\.?)$/i.test(text);

export const isNobody = (text) =>
  /^(?:演者|座長|講師)?(?:未定|後日(?:発表|公開|掲載)|調整中|交渉中|依頼中|選考中|(?:該当者?)?(?:なし|無し))$|^(?:T\.?B\.?[ADC]\.?|N\/?A|none|to be \w+|[-‐–—―−ー]+)$/i.test(
    text,
  );

/** A remark on how someone takes part. */
export const isRemark = (text) =>
  /^(予定|仮|(依頼|交渉|調整)中|代理|代読|オンライン|リモート|録画|ビデオ|web|zoom|online|remote|invited|招待)(参加|講演|登壇|出演|発表)?$/i.test(
    text,
  );

const TURN =
  anyOf(String.raw`[前後]半 午[前後] 第?[\d一二三]+(?:部|日目|群) (?:演題|[A-Z]{1,3}-?\d)[-\dA-Z ,、・~〜]* \d+[:時].*
  (?:first|second|1st|2nd)\shalf (?:part|day|talks?)\s?[-\d ,]+ morning afternoon`);
const ASIDE = new RegExp(
  `^(?:(?:${TURN})の?(?:部|み|担当|座長)?|欠席|交代|変更|兼任|確認中|キャンセル|tentative|absent)$`,
  'i',
);

/** A remark that counts only in a bracket, such as which part of a session a chair takes. */
export const isAside = (text) => ASIDE.test(text);

export const isJapanese = (text) => /[\p{sc=Han}\p{sc=Hiragana}]/u.test(text);

export const isKatakana = (text) => /\p{sc=Katakana}/u.test(text) && !isJapanese(text);

/** Has both a family and a given name, by its look. */
export const isWholeName = (text) => /\S[ .]+\S/.test(text) || (isJapanese(text) && text.length >= 4);

/** A name without Dr., 先生, PhD or et al. */
export function withoutTitles(text, even) {
  const start = TITLE_BEFORE.exec(even)?.[0].length ?? 0;
  let name = even.slice(start).replace(OTHERS_AFTER, '');
  for (let before; before !== name;) {
    before = name;
    name = name.replace(TITLE_AFTER, '').trimEnd();
    const shorter = name.replace(TITLE_AFTER_WHOLE_NAME, '').trimEnd();
    // 山田 正氏 keeps its last character, and 山田 正 氏 does not.
    const cutsGivenName = /[氏君博]/.test(name[shorter.length] ?? '') && / \S$/.test(shorter);
    if (isWholeName(shorter) && !cutsGivenName) name = shorter;
  }
  return name ? text.slice(start, start + name.length) : text;
}

const SPEAKING = ['演者', '発表者', '講師', 'シンポジスト', 'パネリスト'];

const SPEAKER_WORD = /^(発表|筆頭演者)$/;

export const isSpeakerWord = (text) => SPEAKER_WORD.test(text) || SPEAKING.includes(findRole(text)?.ja);

export const isAuthorWord = (text) =>
  /^(共同(演者|研究者|発表者|著者)|共著者?|共演者|(筆頭)?著者|(co-?)?authors?)$/i.test(text);

export const isRoleWord = (text) =>
  text.length < 25 && (Boolean(findRole(text)) || SPEAKER_WORD.test(text) || isAuthorWord(text));

/** 演者1 and 座長 太郎 hold the place of a name in a draft. */
export const isStandIn = (text) => isRoleWord(/^(\D+?) ?(?:\d+|\S[郎子])$/.exec(text)?.[1] ?? '');

export const holdsRole = (name) =>
  /(座長|司会|コメンテータ|発表者|演者|オーガナイザ|モデレータ|ファシリテータ|指定(討論|発言)|シンポジスト|パネリスト)|\b(chair(person)?|moderator|commentator|discussant|presenter|speaker|panelist)s?\b/i.test(
    name,
  ) && !isStandIn(name);
