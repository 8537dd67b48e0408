// Spellings that Unicode normalization keeps apart and readers do not. In each group the first character stands for
// the rest. After a change here, raise INDEX_FORMAT in search/programIndex.js: devices store folded text.

const NAME_KANJI = `
  高髙 崎﨑嵜碕㟢 斎齋斉齊 辺邊邉 沢澤 吉𠮷 浜濱濵 島嶋嶌嶹 富冨 峰峯 広廣 国國圀 徳德 恵惠 桜櫻 竜龍 滝瀧 瀬瀨 柳栁 桑桒
  真眞 慎愼 槙槇 鎮鎭 栄榮 寿壽 実實 関關 蔵藏 条條 浅淺 渋澁澀 黒黑 横橫 薮藪籔 桧檜 曽曾 増增 館舘 淵渕渊
  船舩 野埜 杉杦 松枩 岳嶽 岩巖巌嵓 亀龜 万萬 与與 円圓 会會 伝傳 児兒 内內 塩鹽 来來 楽樂 豊豐 礼禮 禄祿
  稲稻 穂穗 緒緖 緑綠 縄繩 県縣 継繼 芦蘆 荘莊 薫薰 衛衞 鉄鐵 静靜 青靑 清淸 頼賴 顕顯 鶴靏靍 鴎鷗 鴬鶯
  遥遙 尭堯 亜亞 弥彌 彦彥 将將 寛寬 恒恆 晋晉 晃晄 暁曉 昂昻 凛凜 剣劍劔剱釼 勲勳 対對 峡峽 巣巢 帯帶 当當
  従從 応應 戸戶 満滿 灯燈 瑶瑤 祢禰 穣穰 粛肅 聡聰 誉譽 譲讓 郷鄕 間閒 陥陷 雑雜 黄黃 歩步 渉涉 毎每
  温溫 呉吳 村邨 秋穐龝 橋槗𣘺 土圡𡈽 原厡 丈𠀋 角⻆ 学學 気氣 団團 図圖 総總 経經 芸藝 台臺 仏佛 宝寶 乗乘
  権權 沖冲 涼凉 鯵鰺 篭籠 蛍螢`;

const MEDICAL_KANJI = `
  頚頸 腟膣 嚢囊 剥剝 掻搔 填塡 頬頰 痩瘦 弯彎 鼠鼡 蛎蠣 撹攪 潅灌 沪濾 蝋蠟 溌潑 醗醱 噛嚙 呑吞 嘘噓
  躯軀 屏屛 顛顚 繋繫 叱𠮟 鬱欝 靭靱 楕橢 医醫 体體 薬藥 歯齒 脳腦 臓臟 胆膽 髄髓 圧壓 労勞 検檢 験驗
  険險 発發 虚虛 脱脫`;

// Text copied from a PDF often has radicals in place of kanji. Normalization restores all but these.
const RADICALS = '長⻑ 西⻄ 青⻘ 歯⻭ 斎⻫ 竜⻯ 亀⻲ 黄⻩ 鬼⻤ 麦⻨ 民⺠ 食⻝ 骨⻣';

// A Japanese keyboard types "ー" for the hyphen key, and phones type curled quotes.
const SIGNS = `-‐‒–—―−⁃─━ー ~〜∼⁓〰 '‘’‛ʼ′ "“”‟〝〟 ≥≧⩾ ≤≦⩽ ・·• けゖ かゕ σς`;

const LATIN = 'oø dđð lł iı hħ';

export const EQUIVALENTS = new Map([
  ['ß', 'ss'],
  ['æ', 'ae'],
  ['œ', 'oe'],
]);

for (const group of [NAME_KANJI, MEDICAL_KANJI, RADICALS, SIGNS, LATIN].join(' ').trim().split(/\s+/)) {
  const [usual, ...others] = Array.from(group);
  for (const other of others) EQUIVALENTS.set(other, usual);
}
