export default {
  ja: {
    dismiss: 'この案内を閉じる',
    unlock: { title: '電波のあるうちに抄録のロックを解除', detail: '一度解除すれば、オフラインでも読めます' },
    ios: { title: 'まずホーム画面に追加しましょう', detail: 'お気に入りやメモが消えにくくなります' },
    inApp: { title: 'オフラインで使うにはブラウザで開きます', detail: 'アプリ内ブラウザでは、圏外で開けません' },
  },
  en: {
    dismiss: 'Dismiss this hint',
    unlock: { title: 'Unlock while you are online', detail: 'Then read every abstract without a signal' },
    ios: { title: 'Add to your Home Screen first', detail: 'So that Safari does not erase your notes' },
    inApp: { title: 'Open in your browser to use it offline', detail: 'Inside another app, it needs a signal' },
  },
};
