export default {
  ja: {
    urgent: '緊急のお知らせ',
    andMore: '{{heading}}（ほか{{more}}件）',
    readNotice: 'このお知らせを既読にする',
    readChanges: '変更をすべて確認済みにする',
    starred: {
      moved: 'お気に入りの時間・会場が変わりました',
      edited: 'お気に入りの内容が変わりました',
      restored: 'お気に入りがプログラムに戻りました',
      cancelled: 'お気に入りが中止になりました',
      withdrawn: 'お気に入りの演題が取り下げられました',
      removed: 'お気に入りがプログラムから削除されました',
    },
  },
  en: {
    urgent: 'Urgent notice',
    andMore: '{{heading}} (and {{more}} more)',
    readNotice: 'Mark this notice as read',
    readChanges: 'Mark these changes as read',
    starred: {
      moved: 'Starred: new time or room',
      edited: 'Starred: details changed',
      restored: 'Starred: back in the program',
      cancelled: 'Starred: cancelled',
      withdrawn: 'Starred: withdrawn',
      removed: 'Starred: removed from the program',
    },
  },
};
