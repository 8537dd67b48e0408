import { main } from './shell.js';
import { buildWeb } from './web/build.js';

await main(() => buildWeb({ quick: process.argv.includes('--quick') }));
