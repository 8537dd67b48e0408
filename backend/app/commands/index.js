// Each command imports what it needs when it runs, so that none waits for another's libraries.
import { Command } from 'commander';
import { AppError } from '../errors.js';
import { addAccountCommands } from './account.js';
import { addBackupCommands } from './backup.js';
import { say } from './language.js';
import { addPasswordCommands } from './password.js';
import { addProgramCommands } from './program.js';
import { addServeCommand } from './serve.js';

function createProgram() {
  const program = new Command('congress').description('Runs the congress app and manages its program.');
  program.showHelpAfterError();
  addServeCommand(program);
  addProgramCommands(program);
  addPasswordCommands(program);
  addAccountCommands(program);
  addBackupCommands(program);
  return program;
}

export async function runCommand(argv) {
  try {
    await createProgram().parseAsync(argv);
  } catch (error) {
    // A system error, such as a full disk, explains itself. Anything else is a bug, and its stack helps to find it.
    console.error(error instanceof AppError ? say(error.texts) : error.syscall ? error.message : error.stack);
    process.exitCode = 1;
  }
}
