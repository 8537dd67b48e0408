import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { EmptyState } from './EmptyState.js';
import { Pill } from './Pill.js';

/** Takes the place of a screen that cannot be shown. `reason` names its texts in locales/shell.js. */
export function Failure({ reason = 'failed', onRetry }) {
  const { t } = useLocale();
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState icon="alert-circle-outline" title={t(`shell.${reason}.title`)} hint={t(`shell.${reason}.hint`)}>
        <Pill icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
