// Columns are text, integer, bigint or binary, with no auto-increment: those read the same from SQLite and PostgreSQL,
// and pass through a backup unchanged. A released migration is never edited; add one after it.
import * as foundation from './001-foundation.js';
import * as program from './002-program.js';
import * as accounts from './003-accounts.js';
import * as plan from './004-plan.js';
import * as dropPlan from './005-drop-plan.js';
import * as access from './006-access.js';
import * as folderBytes from './007-folder-bytes.js';
import * as desk from './008-desk.js';

export const MIGRATIONS = {
  '001-foundation': foundation,
  '002-program': program,
  '003-accounts': accounts,
  '004-plan': plan,
  '005-drop-plan': dropPlan,
  '006-access': access,
  '007-folder-bytes': folderBytes,
  '008-desk': desk,
};
