import { installPackages, main } from './shell.js';

await main(async () => {
  await installPackages();
  const { buildWeb } = await import('./web/build.js');
  await buildWeb();
});

// In this process, so that signals reach the server.
process.argv.splice(2, 0, 'serve');
await import('../backend/bin/congress.js');
