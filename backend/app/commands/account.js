import { CODE_MINUTES, MAX_BOOTH_NAME, readEmail } from '@congress/core/accounts/signIn.js';
import { lengthOf } from '@congress/core/folder/records.js';
import { InvalidArgumentError, Option } from 'commander';
import { AppError } from '../errors.js';
import { say } from './language.js';
import { withDatabase } from './withDatabase.js';

// Standard output is the list or the code alone, for scripts to read.
const FOR_SCRIPTS = { print: console.error };

const accounts = () => import('../services/accounts/accounts.js');

function emailArgument(text) {
  const email = readEmail(text);
  if (!email)
    throw new InvalidArgumentError(say({ en: 'This is not an email address.', ja: `メールアドレスではありません。` }));
  return email;
}

function boothArgument(text) {
  const booth = text.trim();
  if (booth && lengthOf(booth) <= MAX_BOOTH_NAME) return booth;
  throw new InvalidArgumentError(
    say({ en: `A booth name has 1 to ${MAX_BOOTH_NAME} characters.`, ja: `ブース名は1〜${MAX_BOOTH_NAME}字です。` }),
  );
}

// Quoted, so that a line break or a terminal code in a booth name stays text.
const describe = ({ email, role, booth }) => [email, role, booth && JSON.stringify(booth)].join('\t').trim();

/** A mistyped booth would keep an exhibitor's notices off their page, and nobody would be told. */
async function warnOfUnlistedBooth(db, booth) {
  const { readPublished } = await import('../services/program/editions.js');
  const { exhibitorsAt } = await import('@congress/core/program/exhibitors.js');
  const published = await readPublished(db);
  const program = published && JSON.parse(published.snapshotJson);
  if (!program?.exhibitors.length || exhibitorsAt(program, booth).length > 0) return;
  console.log(
    say({
      en: "No exhibitor in the program has this name or booth, so its notices will not show on an exhibitor's page.",
      ja: `この名前・小間番号の出展者はプログラムにありません。お知らせは出展者のページには表示されません。`,
    }),
  );
}

async function add(email, { role, booth }) {
  if (role === 'exhibitor' && !booth) {
    throw new AppError('invalid_request', {
      en: 'An exhibitor needs --booth <name>, which labels their notices.',
      ja: `出展者には --booth <ブース名> が必要です。お知らせに表示されます。`,
    });
  }
  if (role === 'staff' && booth)
    throw new AppError('invalid_request', {
      en: 'Staff have no booth. Leave out --booth.',
      ja: `スタッフにブースはありません。--booth を外してください。`,
    });
  const { grantRole } = await accounts();
  await withDatabase(async (db) => {
    console.log(describe(await grantRole(db, email, { role, booth })));
    if (booth) await warnOfUnlistedBooth(db, booth);
  });
  console.log(
    say({
      en: 'They sign in with this email in the app, under Settings.',
      ja: `アプリの「設定」から、このメールアドレスでサインインできます。`,
    }),
  );
}

async function list() {
  const found = await withDatabase((await accounts()).listRoles, FOR_SCRIPTS);
  console.log(
    found.map(describe).join('\n') ||
      say({ en: 'There are no staff or exhibitor accounts.', ja: `スタッフ・出展者のアカウントはありません。` }),
  );
}

async function remove(email) {
  const { revokeRole } = await accounts();
  await withDatabase((db) => revokeRole(db, email));
  console.log(
    say({
      en: `${email} is now an attendee. Their folder and their published notices are kept.`,
      ja: `${email} は一般の参加者になりました。フォルダと公開済みのお知らせは残ります。`,
    }),
  );
}

async function printCode(email) {
  const { issueStaffCode } = await import('../services/accounts/codes.js');
  console.log(await withDatabase((db) => issueStaffCode(db, email), FOR_SCRIPTS));
  console.error(
    say({
      en: `It works once, for ${CODE_MINUTES} minutes. In the app: enter the email, then "I have a code".`,
      ja: `1回だけ、${CODE_MINUTES}分間使えます。アプリでメールアドレスを入力し、「コードをお持ちの方」を選びます。`,
    }),
  );
}

export function addAccountCommands(program) {
  const account = program
    .command('account')
    .description(say({ en: 'manage staff and exhibitor accounts', ja: `スタッフと出展者のアカウントを管理する` }));
  const withEmail = (name) =>
    account
      .command(name)
      .argument(
        '<email>',
        say({ en: 'the address they sign in with', ja: `サインインに使うメールアドレス` }),
        emailArgument,
      );

  withEmail('add')
    .description(
      say({
        en: 'give an email a role, or change its role or booth',
        ja: `メールアドレスに権限を付ける（権限やブースの変更も）`,
      }),
    )
    .addOption(new Option('--role <role>').choices(['staff', 'exhibitor']).makeOptionMandatory())
    .option(
      '--booth <name>',
      say({ en: "an exhibitor's booth, shown on their notices", ja: `出展者のブース名（お知らせに表示）` }),
      boothArgument,
    )
    .action(add);
  account
    .command('list')
    .description(say({ en: 'list staff and exhibitors', ja: `スタッフと出展者を一覧する` }))
    .action(list);
  withEmail('remove')
    .description(say({ en: 'take the role away, at once', ja: `権限をただちに外す` }))
    .action(remove);
  withEmail('code')
    .description(
      say({
        en: 'print a sign-in code, for when mail fails or the email is capped',
        ja: `サインイン用のコードを表示する（メールが届かないとき、上限に達したとき）`,
      }),
    )
    .action(printCode);
}
