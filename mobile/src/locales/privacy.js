// This must stay true of the code: see docs/privacy.md. Each line of a `body` is a paragraph.
export default {
  ja: {
    title: 'プライバシーポリシー',
    intro:
      'このアプリとサーバーは、{{congress}}の主催者が運営しています。アカウントなしで使えます。広告、アクセス解析、追跡は行わず、位置情報や連絡先も読み取りません。',
    organizers: '個人情報の取り扱いは、{{congress}}の主催者が定めるプライバシーポリシーをご覧ください。',
    open: 'プライバシーポリシーを開く',
    cannotOpen: 'ブラウザを開けませんでした。上のアドレスをコピーして開いてください。',
    sections: {
      device: {
        title: 'この端末に保存するもの',
        body: 'プログラム、お知らせ、ロックを解除した抄録、お気に入り、タグ、メモ、最近の検索語、設定、サインインの情報を保存します。検索、リマインダーの通知、出張報告の作成は端末の中で行います。リマインダーをオンにすると、お気に入りの題名がロック画面に表示されることがあります。抄録のパスワードは、確認のためサーバーに送るだけで、端末には保存しません。\nサインインしなければ、お気に入りやメモをサーバーに送ることはありません。端末自体のバックアップには含まれることがあります。アプリを削除するか、ブラウザのサイトデータを消去すると消えます。',
      },
      everyone: {
        title: 'サーバーが受け取るもの',
        body: '通信のたびに、サーバーはIPアドレスを受け取ります。ロック解除や同期などの送信と、エラーになった通信は、日時、IPアドレス、宛先、結果をログに記録します。送った内容は記録しません。ログの保存期間は主催者が決めます。\nパスワードや確認コードの総当たりを防ぐため、試行回数を数えます。これには、IPアドレス、アプリが作るランダムな識別子、入力されたメールアドレスをハッシュ化して使い、約1日以内に消去します。',
      },
      account: {
        title: 'サインインした場合',
        body: '確認コードは、主催者のメールサーバーから送ります。コードを請求すると、メールアドレスをコードとともに一時的に保存します。\nサーバーは、メールアドレス、サインイン中の端末ごとの認証情報、同期したお気に入り、タグ、メモとその更新日時を、アカウントを削除するまで保存します。用途はサインインと端末間の同期だけです。\nほかの参加者には見えません。ただし暗号化して保存するわけではないため、サーバーの管理者は読むことができます。患者を特定できる情報はメモに書かないでください。',
      },
      staff: {
        title: '事務局・出展者の場合',
        body: '権限、ブース名、投稿したお知らせも保存します。お知らせは全員に公開されます。どのアカウントがお知らせやプログラムを公開したかの記録は、アカウントの削除後も残ることがあります。',
      },
      calendars: {
        title: 'カレンダー',
        body: '許可された場合に限り、選んだセッションや演題の題名、時刻、会場をカレンダーに書き込みます。予定を読み取るのは、このアプリが追加した予定を見つけて更新・削除するためだけです。\nGoogleカレンダーとは端末が直接通信します。Googleの認証情報やカレンダーの予定の内容を、主催者のサーバーに送ることはありません。連携は設定で解除できます。',
      },
      deletion: {
        title: '削除とお問い合わせ',
        body: 'アカウントはいつでも削除できます。メールアドレスと同期したデータは、すぐにサーバーから消去されます。それ以前のバックアップには、主催者が廃棄するまで残ります。\n開示、訂正などのお問い合わせは、学術集会の事務局までお願いします。',
      },
    },
    deletion: {
      title: 'アカウントの削除',
      what: 'メールアドレスと、同期したお気に入り、タグ、メモをサーバーから消去します。事務局・出展者の権限もなくなり、ブースのお知らせは取り下げられます。元には戻せません。各端末にあるデータは消えません。',
      why: 'ご本人であることを確認するため、アカウントのメールアドレスにコードを送ります。',
      done: 'アカウントを削除しました。',
    },
  },
  en: {
    title: 'Privacy policy',
    intro:
      'The organizer of {{congress}} runs this app and its server. You need no account. There are no advertisements, analytics or tracking, and the app does not read your location or contacts.',
    organizers: 'The organizer of {{congress}} publishes the privacy policy that applies to this app.',
    open: 'Open the privacy policy',
    cannotOpen: 'No browser could be opened. Copy the address above.',
    sections: {
      device: {
        title: 'What stays on this device',
        body: 'The program, notices, unlocked abstracts, your favorites, tags and notes, recent searches, settings and your sign-in. Searches, reminders and the trip report are made on the device. With reminders on, a favorite’s title may show on the lock screen. The abstracts’ password is sent to the server to be checked, and is not kept on the device.\nUnless you sign in, your favorites and notes are never sent to the server. The device’s own backups may include them. Removing the app, or clearing the site’s data in your browser, erases them.',
      },
      everyone: {
        title: 'What the server learns of everyone',
        body: 'The server sees your IP address with each request. When the app sends something, such as an unlock or a sync, and when a request fails, it logs the time, the IP address, the path and the result, but not what was sent. The organizer decides how long logs are kept.\nTo stop passwords and codes from being guessed, it counts attempts by IP address, by a random id that the app makes up, and by the email address entered. These are stored hashed, and erased within about a day.',
      },
      account: {
        title: 'If you sign in',
        body: 'The code comes through the organizer’s mail server. When you ask for one, your email address is stored with it for a time.\nUntil you delete your account, the server keeps your email address, a credential for each signed-in device, and the favorites, tags and notes that you sync, with the times of their changes. They are used only to sign you in and to sync your devices.\nOther attendees cannot see them. They are not stored encrypted, so whoever administers the server can read them. Do not write anything in a note that identifies a patient.',
      },
      staff: {
        title: 'If you are staff or an exhibitor',
        body: 'The server also keeps your role, your booth’s name and your notices, which everyone can read. The record of which account published a notice or a program may outlast the account.',
      },
      calendars: {
        title: 'Calendars',
        body: 'Only with your permission, the app writes the title, time and room of the sessions and talks that you choose to your calendar. It reads events only to find, update and remove its own.\nYour device talks to Google Calendar directly. Neither your Google credentials nor the content of your calendar is sent to the organizer’s server. You can disconnect under Settings.',
      },
      deletion: {
        title: 'Deletion and questions',
        body: 'You can delete your account at any time. Your email address and what you synced are erased from the server at once. Earlier backups hold them until the organizer discards those.\nTo see or correct your data, or with any question, contact the congress office.',
      },
    },
    deletion: {
      title: 'Delete an account',
      what: 'This erases your email address and your synced favorites, tags and notes from the server. A staff or exhibitor role ends, and a booth’s notices are withdrawn. It cannot be undone. What is on your devices stays there.',
      why: 'We send a code to the account’s email address, to be sure that it is yours.',
      done: 'The account has been deleted.',
    },
  },
};
