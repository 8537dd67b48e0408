import { withDatabase } from './withDatabase.js';

const loadBackups = () => import('../services/backup/backups.js');
const describe = (edition) =>
  edition ? `version ${edition.version} of ${edition.congressId}` : 'no published program';

async function backUpTo(db, file) {
  const { edition } = await (await loadBackups()).backUp(db, file);
  console.log(`Backed up the database, with ${describe(edition)}, to ${file}.`);
  console.log("It holds the abstracts and attendees' notes, so keep it private.");
}

async function restoreFrom(db, file, settings) {
  const { createdAt, edition, replacedPath } = await (await loadBackups()).restore(db, file, settings);
  console.log(`Restored the backup of ${createdAt}, with ${describe(edition)}.`);
  console.log('The password, unlock tokens and accounts are as they were then. Devices will send their folders again.');
  console.log(`What it replaced is saved in ${replacedPath}.`);
}

export function addBackupCommands(program) {
  program
    .command('backup <file>')
    .description('write the whole database to a file')
    .action((file) => withDatabase((db) => backUpTo(db, file)));
  program
    .command('restore <file>')
    .description('replace the whole database with a backup')
    .action((file) => withDatabase((db, settings) => restoreFrom(db, file, settings)));
}
