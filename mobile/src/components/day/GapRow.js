import { formatSpan } from '@congress/core/time/clock.js';
import { sessionsDuring } from '@congress/core/schedule/dayRows.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

const LOOK = 'min-h-11 flex-row items-center gap-2 rounded border border-dashed border-outline px-3 py-1';

/** Free time between two of her items. It leads to what is on then, if anything is. */
export function GapRow({ gap }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const count = sessionsDuring(useProgram(), gap).length;
  const free = (
    <Text size="sm" tone="soft">
      {t('day.free', { span: formatSpan(gap.start, gap.end) })}
    </Text>
  );
  if (count === 0) return <View className={LOOK}>{free}</View>;
  return (
    <Touchable testID="gap" className={LOOK} onPress={() => navigation.push('Gap', { from: gap.from, to: gap.to })}>
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        {free}
        <Text size="sm" weight="semibold" tone="brand">
          {t('day.onThen', { count })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}
