import { CODE_MINUTES, readEmail } from '@congress/core/accounts/signIn.js';
import { lengthOf } from '@congress/core/folder/records.js';
import { InvalidArgumentError, Option } from 'commander';
import { AppError } from '../errors.js';
import { withDatabase } from './withDatabase.js';

const MAX_BOOTH_NAME = 80;

// Standard output is the list or the code alone, for scripts to read.
const FOR_SCRIPTS = { print: console.error };

const accounts = () => import('../services/accounts/accounts.js');

function emailArgument(text) {
  const email = readEmail(text);
  if (!email) throw new InvalidArgumentError('This is not an email address.');
  return email;
}

function boothArgument(text) {
  const booth = text.trim();
  if (booth && lengthOf(booth) <= MAX_BOOTH_NAME) return booth;
  throw new InvalidArgumentError(`A booth name has 1 to ${MAX_BOOTH_NAME} characters.`);
}

// Quoted, so that a line break or a terminal code in a booth name stays text.
const describe = ({ email, role, booth }) => [email, role, booth && JSON.stringify(booth)].join('\t').trim();

async function add(email, { role, booth }) {
  if (role === 'exhibitor' && !booth) {
    throw new AppError('invalid_request', 'An exhibitor needs --booth <name>, which labels their notices.');
  }
  if (role === 'staff' && booth) throw new AppError('invalid_request', 'Staff have no booth. Leave out --booth.');
  const { grantRole } = await accounts();
  console.log(describe(await withDatabase((db) => grantRole(db, email, { role, booth }))));
  console.log('They sign in with this email in the app, under Settings.');
}

async function list() {
  const found = await withDatabase((await accounts()).listRoles, FOR_SCRIPTS);
  console.log(found.map(describe).join('\n') || 'There are no staff or exhibitor accounts.');
}

async function remove(email) {
  const { revokeRole } = await accounts();
  await withDatabase((db) => revokeRole(db, email));
  console.log(`${email} is now an attendee. Their folder and their published notices are kept.`);
}

async function printCode(email) {
  const { issueStaffCode } = await import('../services/accounts/codes.js');
  console.log(await withDatabase((db) => issueStaffCode(db, email), FOR_SCRIPTS));
  console.error(`It works once, for ${CODE_MINUTES} minutes. In the app: enter the email, then "I have a code".`);
}

export function addAccountCommands(program) {
  const account = program.command('account').description('manage staff and exhibitor accounts');
  const withEmail = (name) => account.command(name).argument('<email>', 'the address they sign in with', emailArgument);

  withEmail('add')
    .description('give an email a role, or change its role or booth')
    .addOption(new Option('--role <role>').choices(['staff', 'exhibitor']).makeOptionMandatory())
    .option('--booth <name>', "an exhibitor's booth, shown on their notices", boothArgument)
    .action(add);
  account.command('list').description('list staff and exhibitors').action(list);
  withEmail('remove').description('take the role away, at once').action(remove);
  withEmail('code').description('print a sign-in code, for when mail fails or the email is capped').action(printCode);
}
