import { useLocale } from '../../hooks/useLocale.js';
import { EmptyState } from './EmptyState.js';
import { Pill } from './Pill.js';
import { ScrollView } from './views.js';

/** Takes the place of a screen that cannot be shown. `reason` names its texts in locales/shell.js. */
export function Failure({ reason = 'failed', onRetry }) {
  const { t } = useLocale();
  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center">
      <EmptyState icon="alert-circle-outline" title={t(`shell.${reason}.title`)} hint={t(`shell.${reason}.hint`)}>
        <Pill icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
