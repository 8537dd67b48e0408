import { Icon } from '../../components/common/Icon.js';
import { Touchable } from '../../components/common/Touchable.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Loaded } from '../../components/staff/Loaded.js';
import { LongList } from '../../components/staff/LongList.js';
import { VersionLine } from '../../components/staff/review/VersionLine.js';
import { useDeskData } from '../../components/staff/useDeskCall.js';
import { useLocale } from '../../hooks/useLocale.js';
import { loadVersions } from '../../store/staff/publishing.js';

export function HistoryScreen({ navigation }) {
  const { t } = useLocale();
  const loading = useDeskData(loadVersions);
  const row = (kept, isLive) => (
    <Touchable
      testID={`version-${kept.version}`}
      className="flex-row items-center gap-2"
      onPress={() => navigation.push('StaffPage', { page: 'version', version: kept.version })}
    >
      <VersionLine kept={kept} isLive={isLive} />
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
  return (
    <DeskPage title={t('staff.menu.history.title')}>
      <Loaded from={loading}>
        {({ versions }) => (
          <LongList items={versions} first={30}>
            {(kept) => row(kept, kept === versions[0])}
          </LongList>
        )}
      </Loaded>
    </DeskPage>
  );
}
