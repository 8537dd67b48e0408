import { createInterface } from 'node:readline/promises';

/** One line typed at the terminal, or '' if the person leaves with Ctrl+C or Ctrl+D. */
export async function ask(question) {
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const closed = new Promise((resolve) => terminal.once('close', () => resolve('')));
  try {
    return await Promise.race([terminal.question(question).catch(() => ''), closed]);
  } finally {
    terminal.close();
  }
}
