import { useEventTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

export function UpdateSummary({ update: { from, to }, counts }) {
  const { t } = useLocale();
  const eventTime = useEventTime();
  return (
    <View className="gap-2 rounded bg-brand-tint p-4">
      <View>
        <Text heading size="lg" weight="bold" tone="brand">
          {t('updates.fromTo', { from: from.version, to: to.version })}
        </Text>
        <Text size="sm" tone="soft">
          {t('updates.published', { when: eventTime(to.publishedAt) })}
        </Text>
      </View>
      {counts.map((line) => (
        <View key={line.kind}>
          <Text size="sm" weight="bold">
            {t(`updates.${line.kind}`)}
          </Text>
          <Text>
            {line.counts.map(([name, number]) => t(`updates.counts.${name}`, { number })).join(t('updates.comma'))}
          </Text>
        </View>
      ))}
      {counts.length === 0 && <Text>{t('updates.onlyDetails')}</Text>}
    </View>
  );
}
