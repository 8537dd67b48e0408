import { getStateFromPath } from '@react-navigation/native';

// Every screen by its address. All but Timeline are drawn by the part of the same name in launch/lateParts.js.

export const TABS = {
  Timeline: { path: 'timeline', icon: 'calendar' },
  Program: { path: 'sessions', icon: 'list' },
  Folder: { path: 'folder', icon: 'star' },
  Search: { path: 'search', icon: 'search' },
  More: { path: 'more', icon: 'ellipsis-horizontal' },
};

export const PAGES = {
  Session: 'sessions/:id',
  Talk: 'talks/:id',
  People: 'people',
  Person: 'people/:id',
  Affiliation: 'affiliations',
  Room: 'rooms/:id',
  Category: 'categories/:id',
  Now: 'now',
  NoteEditor: 'folder/notes/:id',
  Gap: 'folder/free',
  Report: 'folder/report',
  Guide: 'more/guide',
  Picture: 'more/guide/picture',
  FloorMap: 'more/map',
  Exhibitors: 'exhibitors',
  Exhibitor: 'exhibitors/:id',
  Notices: 'more/notices',
  OwnNotices: 'more/notices/mine',
  NoticeComposer: 'more/notices/write',
  Settings: 'more/settings',
  SignIn: 'more/sign-in',
  DeleteAccount: 'more/delete-account',
  Privacy: 'more/privacy',
  Install: 'more/install',
  Changes: 'more/changes',
  Staff: 'staff',
  StaffPage: 'staff/:page',
  NotFound: '*',
};

// The tab to lay under a page that a link opens, by the start of the page's address. Otherwise it is the Timeline.
const HOME_TABS = { more: 'More', people: 'More', exhibitors: 'More', staff: 'More', folder: 'Folder' };

export function stateFromPath(path, config) {
  // The usual launch need not wait for a pattern to be made of every address.
  if (/^\/?(timeline)?$/.test(path)) return { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Timeline' }] } }] };
  const state = getStateFromPath(path, config);
  const screen = HOME_TABS[path.match(/[^/?]+/)?.[0]];
  if (!(screen && state?.routes.length > 1)) return state;
  const [tabs, ...pages] = state.routes;
  // Not as state: covered tabs are not drawn yet, so that would outlast the next choice of tab and mislead the tab bar.
  return { ...state, routes: [{ ...tabs, params: { screen } }, ...pages] };
}

export const linkConfig = {
  // Under a screen opened by a link lie the tabs, so that Back has somewhere to go.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { path: '', screens: Object.fromEntries(Object.entries(TABS).map(([name, tab]) => [name, tab.path])) },
    ...PAGES,
  },
};
