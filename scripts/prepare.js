// npm runs this before it packs the project and when another project installs it from git, and both need the web
// build. It also runs it after every install in a checkout, which does not.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const calledFromInside = (realpathSync(process.env.INIT_CWD ?? '.') + sep).startsWith(realpathSync('.') + sep);

// Standard output is left to npm, which prints the packed file's name there.
if (process.env.npm_command === 'pack' || !calledFromInside) execSync('npm run build', { stdio: ['ignore', 2, 2] });
