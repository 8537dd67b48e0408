import abstracts from './abstracts.js';
import account from './account.js';
import banners from './banners.js';
import calendar from './calendar.js';
import common from './common.js';
import day from './day.js';
import details from './details.js';
import exhibitors from './exhibitors.js';
import folder from './folder.js';
import guide from './guide.js';
import hints from './hints.js';
import install from './install.js';
import notices from './notices.js';
import now from './now.js';
import people from './people.js';
import privacy from './privacy.js';
import program from './program.js';
import reminders from './reminders.js';
import report from './report.js';
import search from './search.js';
import shell from './shell.js';
import updates from './updates.js';

/** Each area's texts, as `{ja, en}`. */
export const areas = {
  abstracts,
  account,
  banners,
  calendar,
  common,
  day,
  details,
  exhibitors,
  folder,
  guide,
  hints,
  install,
  notices,
  now,
  people,
  privacy,
  program,
  reminders,
  report,
  search,
  shell,
  updates,
};
