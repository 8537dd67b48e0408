import { whatsOn } from '@congress/core/now/whatsOn.js';
import { clockOf, congressTime, dayOf } from '@congress/core/time/clock.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

function message(program, now, t) {
  const { phase, running, next } = whatsOn(program, now);
  if (phase === 'running') return t('now.bannerRunning', { count: running.length });
  if (phase === 'over') return null;
  const time = clockOf(next[0].start);
  if (phase === 'break') return t('now.bannerBreak', { time });
  return dayOf(next[0].start) === dayOf(congressTime(program, now)) ? t('now.bannerToday', { time }) : null;
}

/** Shows only while there is something to go to today. */
export function NowBanner() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const text = message(useProgram(), useNow(), t);
  if (!text) return null;
  return (
    <Touchable
      testID="now-banner"
      onPress={() => navigation.push('Now')}
      className="min-h-11 flex-row items-center gap-2 border-b border-line bg-brand-tint px-4 py-1"
    >
      <View className="h-2.5 w-2.5 rounded-full bg-danger" />
      <Text size="sm" weight="semibold" tone="brand" className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
