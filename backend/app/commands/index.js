// Each command imports what it needs when it runs, so that none waits for another's libraries.
import { Command } from 'commander';
import { AppError } from '../errors.js';
import { addAccountCommands } from './account.js';
import { addBackupCommands } from './backup.js';
import { addHistoryCommands } from './history.js';
import { explainInJapanese } from './japaneseHelp.js';
import { LANGUAGE, say } from './language.js';
import { addPasswordCommands } from './password.js';
import { addProgramCommands } from './program.js';
import { addServeCommand } from './serve.js';

function createProgram() {
  const program = new Command('congress').description(
    say({ en: 'Runs the congress app and manages its program.', ja: `大会アプリを動かし、プログラムを管理します。` }),
  );
  program.showHelpAfterError();
  if (LANGUAGE === 'ja') explainInJapanese(program);
  addServeCommand(program);
  addProgramCommands(program);
  addHistoryCommands(program);
  addPasswordCommands(program);
  addAccountCommands(program);
  addBackupCommands(program);
  return program;
}

// As the system, SQLite and PostgreSQL say it.
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

function describeFailure(error) {
  if ([error, error.cause].some((fault) => DISK_FULL.includes(fault?.code))) {
    return say({
      en: 'The disk is full, so the command could not finish. Free some space and run it again.',
      ja: 'ディスクがいっぱいのため、最後まで実行できませんでした。空きを作ってから、やり直してください。',
    });
  }
  if (error instanceof AppError) return say(error.texts);
  // A system error explains itself. Anything else is a bug, and its stack helps to find it.
  return error.syscall ? error.message : error.stack;
}

export async function runCommand(argv) {
  try {
    await createProgram().parseAsync(argv);
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  }
}
