import common from './common.js';
import details from './details.js';
import hints from './hints.js';
import now from './now.js';
import program from './program.js';
import shell from './shell.js';

/** The texts that the first script shows. The others come with launch/lateParts.js. */
export const launchAreas = { common, details, hints, now, program, shell };
