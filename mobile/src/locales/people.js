export default {
  ja: {
    title: '人名索引',
    filter: '氏名・よみ・所属で絞り込み',
    jumpBar: '索引',
    jumpTo: '{{group}}へ移動',
    group: '{{group}}行',
    latin: 'A–Z',
    other: 'その他（よみの登録なし）',
    otherShort: 'その他',
    none: '該当する方がいません',
  },
  en: {
    title: 'Name index',
    filter: 'Name or affiliation',
    jumpBar: 'Index',
    jumpTo: 'Jump to {{group}}',
    group: '{{group}}',
    latin: 'A–Z',
    other: 'Other (no English name)',
    otherShort: 'Other',
    none: 'No one found',
  },
};
