import { useLocale } from '../../hooks/useLocale.js';
import { Icon } from '../common/Icon.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** A value as it is `now`, with what it `was` under it if it changed. `label` names one that its icon cannot. */
export function Fact({ icon, label, now, was }) {
  const { t } = useLocale();
  const changed = was !== undefined;
  if (!now && !changed) return null;
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={17} tone={changed ? 'brand' : 'muted'} />
      <View className="flex-1">
        {label && (
          <Text size="xs" weight="bold" tone="muted">
            {label}
          </Text>
        )}
        <RichText
          source={now || t('updates.none')}
          size="sm"
          weight={changed ? 'bold' : 'regular'}
          tone={changed ? 'brand' : 'soft'}
        />
        {changed && <RichText source={t('updates.was', { value: was || t('updates.none') })} size="sm" tone="muted" />}
      </View>
    </View>
  );
}
