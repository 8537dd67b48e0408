// For each edit: ESLint on the files that changed since it last ran, and the tests of core's rules.
import { installPackages, main, step } from './shell.js';

const run = (title, script, ...args) => step(title, 'npm', ['run', '--silent', script, '--', ...args]);

await main(async () => {
  await installPackages();
  await Promise.all([
    run('Lint', 'lint', '--cache', '--cache-location=node_modules/.cache/eslint/'),
    run('Core tests', 'test:server', '--selectProjects=core', '--testPathIgnorePatterns=hermes', '--runInBand'),
  ]);
});
