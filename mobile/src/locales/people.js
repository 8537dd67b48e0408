export default {
  ja: {
    title: '人名索引',
    filter: '氏名・よみ・所属で絞り込み',
    jumpBar: '頭文字で探す',
    jumpTo: '{{group}}へ移動',
    group: '{{group}}行',
    other: 'その他（よみの登録なし）',
    otherShort: '他',
    none: '該当する方が見つかりません',
  },
  en: {
    title: 'Name index',
    filter: 'Name or affiliation',
    jumpBar: 'Jump to a letter',
    jumpTo: 'Jump to {{group}}',
    group: '{{group}}',
    other: 'Other (no English name)',
    otherShort: '#',
    none: 'No one found',
  },
};
