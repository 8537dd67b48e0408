import { editionOf, isSample } from '@congress/core/program/edition.js';
import { useSelector } from 'react-redux';
import { Card } from '../../components/common/Card.js';
import { MenuRow } from '../../components/common/MenuRow.js';
import { Message } from '../../components/common/Message.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { CongressCard } from '../../components/guide/CongressCard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { browserKind } from '../../platform/browser.js';
import { serverAddress } from '../../platform/system.js';
import { selectIsStaff } from '../../store/account/slice.js';
import { selectUnreadCount } from '../../store/notices/selectors.js';
import { selectOfflineStatus } from '../../store/offlineCopy/slice.js';

const OFFLINE_TONES = { ready: 'success', saving: 'info', incomplete: 'warning' };

export function MoreScreen({ navigation }) {
  const { t } = useLocale();
  const program = useProgram();
  const unread = useSelector(selectUnreadCount);
  const offline = useSelector(selectOfflineStatus);
  const isStaff = useSelector(selectIsStaff);
  const browser = browserKind();
  const row = (route, icon, title, count) => (
    <MenuRow icon={icon} title={title} count={count} onPress={() => navigation.push(route)} />
  );
  return (
    <Screen back={false} title={t('shell.tabs.More')}>
      <ScrollPage>
        {isStaff && <Card flush>{row('Staff', 'briefcase-outline', t('account.desk'))}</Card>}
        <Card flush>
          {row('Now', 'play-circle-outline', t('now.title'))}
          {row('People', 'people-outline', t('people.title'))}
          {row('Notices', 'notifications-outline', t('notices.title'), unread)}
        </Card>
        <Card flush>
          {row('Guide', 'book-outline', t('guide.title'))}
          {program.floorMaps.length > 0 && row('FloorMap', 'map-outline', t('guide.floorMaps'))}
          {program.exhibitors.length > 0 && row('Exhibitors', 'storefront-outline', t('exhibitors.title'))}
          {row('Settings', 'settings-outline', t('shell.more.settings'))}
          {browser && row('Install', 'phone-portrait-outline', t(`install.${browser}.title`))}
          {row('Privacy', 'shield-checkmark-outline', t('privacy.title'))}
        </Card>
        <CongressCard />
        {browser === 'inApp' && offline !== 'ready' ? (
          <Message tone="warning">{t('install.inApp.why')}</Message>
        ) : (
          <Message tone={OFFLINE_TONES[offline]}>{t(`shell.offline.${offline}`)}</Message>
        )}
        {isSample(editionOf(program)) && <Message>{t('shell.more.sample')}</Message>}
        {!serverAddress() && <Message tone="warning">{t('shell.more.noServer')}</Message>}
      </ScrollPage>
    </Screen>
  );
}
