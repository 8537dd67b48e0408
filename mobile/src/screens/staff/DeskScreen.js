import { createElement } from 'react';
import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/account/slice.js';
import { NotFoundScreen } from '../NotFoundScreen.js';
import { AccountsScreen } from './AccountsScreen.js';
import { DeskSignInScreen } from './DeskSignInScreen.js';
import { DraftScreen } from './DraftScreen.js';
import { FirstAccountScreen } from './FirstAccountScreen.js';
import { HistoryScreen } from './HistoryScreen.js';
import { MenuScreen } from './MenuScreen.js';
import { PasswordScreen } from './PasswordScreen.js';
import { PocketSheetScreen } from './PocketSheetScreen.js';
import { RollbackScreen } from './RollbackScreen.js';
import { UploadScreen } from './UploadScreen.js';
import { VersionScreen } from './VersionScreen.js';

// By the part of the address after /staff/.
const PAGES = new Map([
  [undefined, MenuScreen],
  ['upload', UploadScreen],
  ['draft', DraftScreen],
  ['history', HistoryScreen],
  ['version', VersionScreen],
  ['rollback', RollbackScreen],
  ['password', PasswordScreen],
  ['sheet', PocketSheetScreen],
  ['accounts', AccountsScreen],
]);

/** Shows staff the page that the address names, and anyone else the way to sign in. The server checks each call too. */
export function DeskScreen(props) {
  const account = useSelector(selectAccount);
  const page = props.route.params?.page;
  if (page === 'setup') return <FirstAccountScreen {...props} />;
  if (account?.role !== 'staff') return <DeskSignInScreen account={account} />;
  // What one person was shown, such as a new password, is not the next one's.
  return createElement(PAGES.get(page) ?? NotFoundScreen, { key: account.id, ...props });
}
