import { useLocale } from '../../../hooks/useLocale.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';

/** How many sessions, talks and abstracts there would be, over how many the same congress has now. */
export function Totals({ totals }) {
  const { t } = useLocale();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(totals).map(([kind, { before, after }]) => (
        <View key={kind} className="grow basis-24 rounded bg-sunken px-3 py-2">
          <Text size="xs" weight="bold" tone="soft">
            {t(`staff.totals.${kind}`)}
          </Text>
          <Text size="2xl" weight="bold" tone="brand">
            {String(after)}
          </Text>
          {before > 0 && (
            <Text size="xs" tone="muted">
              {t('staff.totals.now', { number: before })}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
