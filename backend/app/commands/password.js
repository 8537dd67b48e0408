import { text } from 'node:stream/consumers';
import { AppError } from '../errors.js';
import { say } from './language.js';
import { ask } from './prompt.js';
import { withDatabase } from './withDatabase.js';

const loadPasswords = () => import('../services/unlock/passwords.js');

/** Comes before the password is stored, so that no kill or closed terminal can leave one that nobody has seen. */
export function printNewPassword(password) {
  const lines = say({
    en: `Password: ${password}\nWrite it down for the pocket program: it cannot be shown again. It holds once the next line reports success.\n`,
    ja: `パスワード: ${password}\n再表示できないので、ポケットプログラム用に控えてください。次の行に完了と表示されると有効になります。\n`,
  });
  return new Promise((resolve, reject) => process.stdout.write(lines, (error) => (error ? reject(error) : resolve())));
}

function nameTheOption(error) {
  if (error.code !== 'which_congress') throw error;
  const hint = 'congress password set --congress <id>';
  throw new AppError(error.code, { en: `${error.texts.en}\n${hint}`, ja: `${error.texts.ja}\n${hint}` });
}

async function set(db, { generate, congress: id }) {
  const { findPasswordOwner, generatePassword, setPassword } = await loadPasswords();
  const { propose, renewsPassword } = await import('../services/program/preview.js');
  const { congressId, congressName, isPublished } = await findPasswordOwner(db, id).catch(nameTheOption);
  const congress = `${congressName} (${congressId})`;
  const question = say({ en: `New password for ${congress}: `, ja: `${congress} の新しいパスワード: ` });
  // It is about to be printed in a booklet, so showing it as it is typed catches more mistakes than hiding it would.
  const read = () => (process.stdin.isTTY ? ask(question) : text(process.stdin));
  const password = generate ? generatePassword() : await read();
  if (generate) await printNewPassword(password);
  await setPassword(db, congressId, password);
  console.log(
    say({
      en: `The password is set for ${congress}. ${isPublished ? 'Devices that are already unlocked stay so.' : 'It opens nothing until that draft is published.'}`,
      ja: `完了: ${congress} のパスワードを設定しました。${isPublished ? '解除済みの端末はそのまま使えます。' : '下書きを公開すると使えるようになります。'}`,
    }),
  );
  const { preview } = await propose(db);
  if (preview.congressId !== congressId || !renewsPassword(preview)) return;
  console.log(
    say({
      en: 'Caution: the waiting draft moves this congress, so publishing it will replace this password. Set it again afterwards.',
      ja: '注意: 下書きでは会期が大きく変わるため、公開するとこのパスワードは置き換えられます。公開後に設定し直してください。',
    }),
  );
}

async function revoke(db) {
  const ids = (await (await loadPasswords()).revokeTokens(db)).join(', ');
  console.log(
    say({
      en: `Every unlock token of ${ids} has ended. Devices keep the abstracts they have, and need the password for new ones.\nThis changed no password. If one has leaked, set a new one first, and then revoke.`,
      ja: `${ids} の解除をすべて無効にしました。端末に保存済みの抄録は読めますが、更新にはパスワードが必要です。\nパスワードは変わっていません。漏えいした場合は、先に設定し直してから無効にしてください。`,
    }),
  );
}

export function addPasswordCommands(program) {
  const password = program.command('password').description(
    say({
      en: 'manage the password printed in the pocket program',
      ja: `ポケットプログラムに載せるパスワードを管理する`,
    }),
  );
  password
    .command('set')
    .description(say({ en: 'set it from standard input', ja: `標準入力から設定する` }))
    .option('--generate', say({ en: 'make one up and print it', ja: `自動で作って表示する` }))
    .option(
      '--congress <id>',
      say({ en: "which congress, when another's draft is waiting", ja: `対象の大会（別の大会の下書きがあるとき）` }),
    )
    .action((options) => withDatabase((db) => set(db, options)));
  password
    .command('revoke')
    .description(say({ en: 'end every unlock token issued so far', ja: `これまでの抄録の解除をすべて無効にする` }))
    .action(() => withDatabase(revoke));
}
