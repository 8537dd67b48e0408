import { MINUTE } from '@congress/core/time/clock.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { View } from './views.js';

function describeAge(t, minutes) {
  if (minutes < 60) return t('shell.age.minutes', { count: Math.max(1, minutes) });
  if (minutes < 48 * 60) return t('shell.age.hours', { count: Math.floor(minutes / 60) });
  return t('shell.age.days', { count: Math.floor(minutes / (24 * 60)) });
}

export function OfflineText(props) {
  const { t } = useLocale();
  const minutes = Math.floor((useNow() - Date.parse(useProgram().publishedAt)) / MINUTE);
  return (
    <Text size="xs" weight="medium" tone="soft" {...props}>
      {t('shell.offline.banner', { age: describeAge(t, minutes) })}
    </Text>
  );
}

/** Offline is normal in a congress hall, so this is calm and covers nothing. */
export function OfflineBanner() {
  return (
    <View className="flex-row items-center justify-center gap-1.5 bg-sunken px-3 py-1 web:print:hidden">
      <Icon name="cloud-offline-outline" size={14} tone="soft" />
      <OfflineText className="shrink" />
    </View>
  );
}
