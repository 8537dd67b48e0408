import { CODE_MINUTES } from '@congress/core/accounts/signIn.js';

// The code stays out of the subject, which mail servers log and lock screens show.
const TEXTS = {
  ja: (code) => ({
    subject: '学会アプリのサインインコード',
    lines: [
      'アプリに次のコードを入力してください。',
      code,
      `このコードは${CODE_MINUTES}分間、1回だけ使えます。`,
      'お心当たりがない場合は、このメールを破棄してください。',
    ],
  }),
  en: (code) => ({
    subject: 'Your sign-in code for the congress app',
    lines: [
      'Enter this code in the app:',
      code,
      `It works once, for ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this message.',
    ],
  }),
};

export function signInMail(email, code, language) {
  const { subject, lines } = TEXTS[language](code);
  return { to: { name: '', address: email }, subject, text: `${lines.join('\n\n')}\n` };
}
