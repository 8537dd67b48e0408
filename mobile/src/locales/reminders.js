export default {
  ja: {
    title: 'リマインダー',
    off: 'オフ',
    before: '{{minutes}}分前',
    onPhone:
      'お気に入りが始まる前に通知します。電波がなくても届きます。プログラムの変更は、アプリを開いて受信したときに反映されます。',
    inBrowser:
      'ブラウザでは、このページを開いている間だけバナーでお知らせします。閉じていても受け取るには、時間を選んでから「カレンダーに同期」のファイルを開いてください。予定にアラームが付きます。',
    exact: '時間どおりに受け取るには、端末の設定で「アラームとリマインダー」を許可してください。',
    refused: '通知が許可されていません。端末の設定で通知を許可してください。お気に入りはそのまま残っています。',
    failed: 'リマインダーを更新できませんでした。次にアプリを開いたときに、もう一度試します。',
    soon: 'まもなく {{what}}',
  },
  en: {
    title: 'Reminders',
    off: 'Off',
    before: '{{minutes}} minutes before',
    onPhone:
      'A notification comes before each favorite, also with no signal. It follows a program change once the open app has received it.',
    inBrowser:
      'A browser shows a banner only while this page is open. To be reminded when it is closed, choose a time, then open the file from “Sync to calendar”: its events have alarms.',
    exact: 'For reminders to be on time, allow “Alarms & reminders” in system settings.',
    refused: 'Allow notifications in system settings to get reminders. Your favorites are unchanged.',
    failed: 'Reminders could not be updated. The app tries again when you next open it.',
    soon: 'Soon: {{what}}',
  },
};
