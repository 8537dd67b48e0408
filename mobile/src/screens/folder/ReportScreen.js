import { Screen } from '../../components/common/Screen.js';
import { WhenFolderReady } from '../../components/folder/WhenFolderReady.js';
import { Report } from '../../components/report/Report.js';
import { useLocale } from '../../hooks/useLocale.js';

export function ReportScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('report.title')}>
      <WhenFolderReady>
        <Report />
      </WhenFolderReady>
    </Screen>
  );
}
