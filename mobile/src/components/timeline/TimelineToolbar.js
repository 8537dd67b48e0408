import { MAX_ZOOM } from '@congress/core/timeline/scale.js';
import { useRef, useState } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { IconButton } from '../common/IconButton.js';
import { Pill } from '../common/Pill.js';
import { ScrollView, View } from '../common/views.js';
import { NowButton } from '../now/NowButton.js';

export const dayLabel = (t, day, index) =>
  `${t('program.day', { number: index + 1 })} · ${Number(day.slice(5, 7))}/${Number(day.slice(8))}`;

function DayPills({ days, day, onDay }) {
  const { t } = useLocale();
  const narrow = useIsNarrow();
  const row = useRef(null);
  const [firstDay] = useState(day);
  // On a later day of a long congress, the day that opens may lie beyond the edge.
  const reveal = ({ nativeEvent }) => row.current?.scrollTo({ x: nativeEvent.layout.x - 40, animated: false });
  return (
    <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={t('program.days')} className="flex-row gap-2 pl-3 pr-1">
        {days.map((option, index) => (
          <View key={option} onLayout={option === firstDay && index > 0 ? reveal : undefined}>
            <Pill
              role="radio"
              label={narrow ? t('program.day', { number: index + 1 }) : dayLabel(t, option, index)}
              selected={option === day}
              onPress={() => onDay(option)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

/** Without `onNow`, as outside the congress, there is no Now button. Each `visit` brings its day into view. */
export function TimelineToolbar({ days, day, visit, onDay, onNow, zoom, onZoom }) {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center border-b border-line bg-surface pr-1">
      <DayPills key={visit} days={days} day={day} onDay={onDay} />
      {onNow && <NowButton onPress={onNow} />}
      <IconButton
        icon="remove-circle-outline"
        label={t('program.zoomOut')}
        disabled={zoom === 0}
        onPress={() => onZoom(zoom - 1)}
      />
      <IconButton
        icon="add-circle-outline"
        label={t('program.zoomIn')}
        disabled={zoom === MAX_ZOOM}
        onPress={() => onZoom(zoom + 1)}
      />
    </View>
  );
}
