import { useSelector } from 'react-redux';
import { BumpPanel } from '../../components/account/BumpPanel.js';
import { StaffSettings } from '../../components/account/StaffSettings.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAccount } from '../../store/account/slice.js';

export function PublishProgramScreen() {
  const { t } = useLocale();
  const isStaff = useSelector(selectAccount)?.role === 'staff';
  return (
    <Screen title={t('account.bump.title')}>
      <ScrollPage>{isStaff ? <BumpPanel /> : <StaffSettings />}</ScrollPage>
    </Screen>
  );
}
