// By platform/browser.js's kinds of browser. Each line of `steps` is one step.
export default {
  ja: {
    steps: '手順',
    needsSignal: '移った先で最初に開くときは通信が必要です。電波が届くまでは、このままお使いください。',
    toSync: '設定で同期する',
    bring: {
      title: '先に、ここにあるデータを引き継ぐ',
      how: 'お気に入り、メモ、抄録のロック解除は自動では移らず、このブラウザに残ります。ここでサインインして同期し、移った先でも同じメールアドレスでサインインしてください。抄録のパスワードは、もう一度入力します。',
    },
    ios: {
      title: 'ホーム画面に追加',
      why: 'Safariは、7日間開かなかったサイトの保存データを消すことがあります。ホーム画面のアプリでは消えませんが、保存場所が別のため、空の状態から始まります。',
      steps:
        'ブラウザの共有ボタンから「ホーム画面に追加」を選びます。\n通信できるうちにホーム画面から開き、「オフラインで使えます」と出るまで待ちます。\n抄録のパスワードをそこで入力し、以後はホーム画面から開きます。',
    },
    homeScreen: {
      title: 'Safariのデータを引き継ぐ',
      why: 'ホーム画面のアプリは、Safariとは別にデータを保存します。Safariで付けたお気に入りやメモは、Safariの側にあります。',
      steps:
        'Safariでこのサイトを開き、設定でサインインして同期します。\nこのアプリでも、同じメールアドレスでサインインします。\n抄録のパスワードをもう一度入力します。',
    },
    inApp: {
      title: 'ブラウザで開く',
      why: 'LINEなどのアプリ内ブラウザで開いています。電波のない会場でも使うには、SafariかChromeで開いてください。',
      steps:
        'このアプリのメニュー（… や ⋮）から「ブラウザで開く」を選びます。\n「オフラインで使えます」と出るまで待ちます。\n抄録のパスワードをそこで入力し、以後はそのブラウザから開きます。',
    },
  },
  en: {
    steps: 'Steps',
    needsSignal: 'The first launch there needs a connection. Until you have one, keep using the app here.',
    toSync: 'Sync in Settings',
    bring: {
      title: 'First, bring along what you have here',
      how: 'Favorites, notes and unlocked abstracts do not move by themselves: they stay in this browser. Sign in and sync here, then sign in there with the same email address. Enter the abstracts’ password again there.',
    },
    ios: {
      title: 'Add to Home Screen',
      why: 'Safari may erase what a site has saved after 7 days without a visit. A Home Screen app is spared, but it has storage of its own, and starts empty.',
      steps:
        'Tap the browser’s Share button, then “Add to Home Screen”.\nWhile you are online, open it from the Home Screen and wait for “Ready offline”.\nEnter the abstracts’ password there, and use that icon from now on.',
    },
    homeScreen: {
      title: 'Bring your folder from Safari',
      why: 'The Home Screen app has storage of its own. Favorites and notes that you made in Safari are kept there.',
      steps:
        'Open this site in Safari, then sign in and sync under Settings.\nSign in here with the same email address.\nEnter the abstracts’ password again.',
    },
    inApp: {
      title: 'Open in your browser',
      why: 'This is the browser inside another app, such as LINE. To use the program in a hall with no signal, open it in Safari or Chrome.',
      steps:
        'In this app’s menu (… or ⋮), choose “Open in browser”.\nWait for “Ready offline”.\nEnter the abstracts’ password there, and use that browser from now on.',
    },
  },
};
