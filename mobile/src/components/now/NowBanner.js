import { whatsOn } from '@congress/core/now/whatsOn.js';
import { nextItem } from '@congress/core/schedule/day.js';
import { formatStart } from '@congress/core/schedule/talkTimes.js';
import { plainText } from '@congress/core/text/markup.js';
import { clockOf, congressTime, dayOf } from '@congress/core/time/clock.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenDay } from '../../hooks/useOpenDay.js';
import { useProgram } from '../../hooks/useProgram.js';
import { selectDay } from '../../store/folder/day.js';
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

const BannerText = (props) => <Text size="sm" weight="semibold" tone="brand" numberOfLines={1} {...props} />;

function NextItem({ slot }) {
  const { t, text, rooms, language } = useLocale();
  const line = [formatStart(slot, language), rooms(slot.rooms), plainText(text(slot.record, 'title'))];
  return (
    <Touchable
      testID="next-banner"
      onPress={useOpenDay()}
      className="min-h-11 flex-1 flex-row items-center gap-1.5 pl-3"
    >
      <Icon name="star" size={14} tone="star" />
      <BannerText className="flex-1">{t('now.bannerNext', { item: line.filter(Boolean).join(' · ') })}</BannerText>
    </Touchable>
  );
}

/** One line, only while there is something to go to today: her next item if she has one, and the way to what is on. */
export function NowBanner() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const program = useProgram();
  const now = useNow();
  const narrow = useIsNarrow();
  const text = message(program, now, t);
  // While the timeline is covered, a star on another screen need not wait for her day to be worked out.
  const isShown = useIsFocused() && Boolean(text);
  const next = useSelector((state) => (isShown ? nextItem(selectDay(state), now)?.slot : undefined));
  if (!text) return null;
  const hasNext = next && dayOf(next.start) === dayOf(congressTime(program, now));
  return (
    <View className="flex-row border-b border-line bg-brand-tint">
      {hasNext && <NextItem slot={next} />}
      <Touchable
        testID="now-banner"
        label={hasNext ? `${t('now.bannerShort')}: ${text}` : undefined}
        onPress={() => navigation.push('Now')}
        className={`min-h-11 min-w-11 flex-row items-center gap-2 px-3 ${hasNext ? '' : 'flex-1'}`}
      >
        <View className="h-2.5 w-2.5 rounded-full bg-danger" />
        {!hasNext && <BannerText className="flex-1">{text}</BannerText>}
        {hasNext && !narrow && <BannerText>{t('now.bannerShort')}</BannerText>}
        {(!hasNext || narrow) && <Icon name="chevron-forward" size={18} />}
      </Touchable>
    </View>
  );
}
