import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { useLocale } from '../../hooks/useLocale.js';

/** While the draft is looked through, this stands in for each screen that is about the device or its user. */
export function NotInDraftScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('staff.draft.badge')}>
      <ScrollPage>
        <EmptyState icon="eye-off-outline" title={t('staff.draft.leftOut')} hint={t('staff.draft.leftOutHint')} />
      </ScrollPage>
    </Screen>
  );
}
