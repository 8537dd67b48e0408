// All that the timeline and a session's facts do not need. On the web this is the second script, loaded after the first paint.
// Each part's module runs when the part is first shown.
import '../locales/lateTexts.js';
import { UnlockSheet } from '../components/abstracts/UnlockSheet.js';
import { LinkedText } from '../components/common/LinkedText.js';
import { Logo } from '../components/common/Logo.js';
import { Banners } from '../components/banners/Banners.js';
import { ToastHost } from '../components/common/ToastHost.js';
import { ReminderBanner } from '../components/day/ReminderBanner.js';
import { LabelSheet } from '../components/details/LabelSheet.js';
import { ShareButton } from '../components/details/ShareButton.js';
import { StarButton } from '../components/folder/StarButton.js';
import { TagPickerHost } from '../components/folder/TagPickerHost.js';
import { TargetActions } from '../components/folder/TargetActions.js';
import { CategoryLegend } from '../components/timeline/CategoryLegend.js';
import { NowLine } from '../components/timeline/NowLine.js';
import { UnreadBadge } from '../navigation/UnreadBadge.js';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { PersonScreen } from '../screens/details/PersonScreen.js';
import { TalkScreen } from '../screens/details/TalkScreen.js';
import { ExhibitorScreen } from '../screens/exhibitors/ExhibitorScreen.js';
import { ExhibitorsScreen } from '../screens/exhibitors/ExhibitorsScreen.js';
import { FolderScreen } from '../screens/folder/FolderScreen.js';
import { GapScreen } from '../screens/folder/GapScreen.js';
import { NoteEditorScreen } from '../screens/folder/NoteEditorScreen.js';
import { ReportScreen } from '../screens/folder/ReportScreen.js';
import { FloorMapScreen } from '../screens/guide/FloorMapScreen.js';
import { GuideScreen } from '../screens/guide/GuideScreen.js';
import { PictureScreen } from '../screens/guide/PictureScreen.js';
import { InstallScreen } from '../screens/more/InstallScreen.js';
import { MoreScreen } from '../screens/more/MoreScreen.js';
import { PrivacyScreen } from '../screens/more/PrivacyScreen.js';
import { SettingsScreen } from '../screens/more/SettingsScreen.js';
import { NotFoundScreen } from '../screens/NotFoundScreen.js';
import { NoticeComposerScreen } from '../screens/notices/NoticeComposerScreen.js';
import { NoticesScreen } from '../screens/notices/NoticesScreen.js';
import { OwnNoticesScreen } from '../screens/notices/OwnNoticesScreen.js';
import { NowScreen } from '../screens/now/NowScreen.js';
import { NameIndexScreen } from '../screens/people/NameIndexScreen.js';
import { ProgramScreen } from '../screens/program/ProgramScreen.js';
import { CategoryScreen, RoomScreen } from '../screens/program/SelectionScreens.js';
import { AffiliationScreen } from '../screens/search/AffiliationScreen.js';
import { SearchScreen } from '../screens/search/SearchScreen.js';
import { ChangesScreen } from '../screens/updates/ChangesScreen.js';
import { LateDesk, LateEditSheet } from './deskParts.js';

export const parts = {
  Program: () => ProgramScreen,
  Folder: () => FolderScreen,
  Search: () => SearchScreen,
  More: () => MoreScreen,
  Talk: () => TalkScreen,
  People: () => NameIndexScreen,
  Person: () => PersonScreen,
  Affiliation: () => AffiliationScreen,
  Room: () => RoomScreen,
  Category: () => CategoryScreen,
  Now: () => NowScreen,
  NoteEditor: () => NoteEditorScreen,
  Gap: () => GapScreen,
  Report: () => ReportScreen,
  Guide: () => GuideScreen,
  Picture: () => PictureScreen,
  FloorMap: () => FloorMapScreen,
  Exhibitors: () => ExhibitorsScreen,
  Exhibitor: () => ExhibitorScreen,
  Notices: () => NoticesScreen,
  OwnNotices: () => OwnNoticesScreen,
  NoticeComposer: () => NoticeComposerScreen,
  Settings: () => SettingsScreen,
  SignIn: () => SignInScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Privacy: () => PrivacyScreen,
  Install: () => InstallScreen,
  Changes: () => ChangesScreen,
  Staff: () => LateDesk,
  StaffPage: () => LateDesk,
  NotFound: () => NotFoundScreen,
  Banners: () => Banners,
  CategoryLegend: () => CategoryLegend,
  LabelSheet: () => LabelSheet,
  LinkedText: () => LinkedText,
  Logo: () => Logo,
  EditSheet: () => LateEditSheet,
  NowLine: () => NowLine,
  ReminderBanner: () => ReminderBanner,
  ShareButton: () => ShareButton,
  StarButton: () => StarButton,
  TagPickerHost: () => TagPickerHost,
  TargetActions: () => TargetActions,
  ToastHost: () => ToastHost,
  UnlockSheet: () => UnlockSheet,
  UnreadBadge: () => UnreadBadge,
};

export { Themed } from '../components/common/Themed.js';
export { startBackgroundWork } from '../store/background.js';
