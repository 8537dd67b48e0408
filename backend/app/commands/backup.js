import { say } from './language.js';
import { describeEdition, withDatabase } from './withDatabase.js';

const loadBackups = () => import('../services/backup/backups.js');

async function backUpTo(db, file) {
  const held = describeEdition((await (await loadBackups()).backUp(db, file)).edition);
  console.log(
    say({
      en: `Backed up the database, with ${held}, to ${file}.\nIt holds the abstracts and attendees' notes, so keep it private.`,
      ja: `データベース（${held}）を ${file} に保存しました。\n抄録と参加者のメモを含むため、取り扱いにご注意ください。`,
    }),
  );
}

async function restoreFrom(db, file, settings) {
  const { createdAt, edition, replacedPath } = await (await loadBackups()).restore(db, file, settings);
  const lines = say({
    en: [
      `Restored the backup of ${createdAt}, with ${describeEdition(edition)}.`,
      'Back to that moment: the program, the draft, notices and synced folders. Devices will send their folders again, and keep a later program until you publish.',
      'Accounts made, sign-ins and roles given since then are gone. Check "congress account list".',
      'Still in force, as far as the replaced database knew of them: passwords set, revokes, sign-outs, removed roles, deleted accounts and withdrawn notices.',
      'Any that it did not know, as on a new server, are undone: repeat them.',
      `What it replaced is saved in ${replacedPath}.`,
    ],
    ja: [
      `${createdAt} のバックアップ（${describeEdition(edition)}）を復元しました。`,
      'プログラム、下書き、お知らせ、同期済みのフォルダはその時点に戻りました。端末はフォルダを送り直します。より新しいプログラムは、次の公開まで端末に残ります。',
      'その後に作られたアカウント、サインイン、付与した権限はなくなりました。"congress account list" で確認してください。',
      '置き換え前のデータベースに記録があった次の操作は有効なままです: パスワード設定、解除の無効化、サインアウト、権限とアカウントの削除、お知らせの取り下げ。',
      '新しいサーバーなどで記録がなかった操作は元に戻っています。やり直してください。',
      `置き換え前の内容は ${replacedPath} に保存しました。`,
    ],
  });
  console.log(lines.join('\n'));
}

export function addBackupCommands(program) {
  program
    .command('backup <file>')
    .description(say({ en: 'write the whole database to a file', ja: `データベース全体をファイルに保存する` }))
    .action((file) => withDatabase((db) => backUpTo(db, file)));
  program
    .command('restore <file>')
    .description(
      say({ en: 'replace the whole database with a backup', ja: `データベース全体をバックアップの内容に置き換える` }),
    )
    .action((file) => withDatabase((db, settings) => restoreFrom(db, file, settings)));
}
