import { text } from 'node:stream/consumers';
import { ask } from './prompt.js';
import { withDatabase } from './withDatabase.js';

const loadPasswords = () => import('../services/unlock/passwords.js');

async function set(db, { generate }) {
  const { findPasswordOwner, generatePassword, setPassword } = await loadPasswords();
  const { congressId, congressName } = await findPasswordOwner(db);
  const congress = `${congressName} (${congressId})`;
  // It is about to be printed in a booklet, so showing it as it is typed catches more mistakes than hiding it would.
  const read = () => (process.stdin.isTTY ? ask(`New password for ${congress}: `) : text(process.stdin));
  const password = generate ? generatePassword() : await read();
  await setPassword(db, congressId, password);
  console.log(`The password is set for ${congress}. Devices that are already unlocked stay so.`);
  if (generate) printNewPassword(password);
}

export function printNewPassword(password) {
  console.log(`Password: ${password}`);
  console.log('Write it down for the pocket program now. It cannot be shown again.');
}

async function revoke(db) {
  await (await loadPasswords()).revokeTokens(db);
  console.log(
    'Every unlock token has ended. Devices keep the abstracts they have, and need the password for new ones.',
  );
}

export function addPasswordCommands(program) {
  const password = program.command('password').description('manage the password printed in the pocket program');
  password
    .command('set')
    .description("set it from standard input, for the draft's congress or else the published one")
    .option('--generate', 'make one up and print it')
    .action((options) => withDatabase((db) => set(db, options)));
  password
    .command('revoke')
    .description('end every unlock token issued so far')
    .action(() => withDatabase(revoke));
}
