import { useSelector } from 'react-redux';
import { PublishPanel } from '../../components/account/PublishPanel.js';
import { StaffSettings } from '../../components/account/StaffSettings.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAccount } from '../../store/account/slice.js';

export function PublishProgramScreen() {
  const { t } = useLocale();
  const isStaff = useSelector(selectAccount)?.role === 'staff';
  return (
    <Screen title={t('account.publishing.title')}>
      <ScrollPage>{isStaff ? <PublishPanel /> : <StaffSettings />}</ScrollPage>
    </Screen>
  );
}
