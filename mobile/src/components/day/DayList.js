import { nextItem, takesTime } from '@congress/core/schedule/day.js';
import { dayRows, withNow } from '@congress/core/schedule/dayRows.js';
import { clockOf, congressTime, MINUTE } from '@congress/core/time/clock.js';
import { currentDay } from '@congress/core/timeline/today.js';
import { useMemo, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Icon } from '../common/Icon.js';
import { List } from '../common/List.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { RemovedFavorite } from '../folder/RemovedFavorite.js';
import { lengthUntil } from '../now/lengthUntil.js';
import { DayItem } from './DayItem.js';
import { GapRow } from './GapRow.js';

// Further off than this, a countdown says less than the time does.
const COUNTDOWN = 120 * MINUTE;

function NowRule({ time }) {
  const { t, day } = useLocale();
  return (
    <View testID="day-now" className="flex-row items-center gap-2 pt-1">
      <Text size="sm" weight="bold" tone="danger" className="shrink">
        {t('day.nowRule', { day: day(time), time: clockOf(time) })}
      </Text>
      <View className="h-0.5 min-w-4 flex-1 bg-danger" />
    </View>
  );
}

function ClashHeading({ count, isSettled }) {
  const { t } = useLocale();
  const tone = isSettled ? 'soft' : 'warning';
  return (
    <View testID="clash" className="flex-row items-center gap-2 px-1 pt-2">
      <Icon name={isSettled ? 'checkmark-circle' : 'warning'} size={16} tone={tone} />
      <Text size="sm" weight="semibold" tone={tone} className="flex-1">
        {t(isSettled ? 'day.settled' : 'day.overlapping', { number: count })}
      </Text>
    </View>
  );
}

/** The rows of a clash share one tinted ground, of which each draws its piece. */
function groundOf(row) {
  if (row.kind !== 'clash' && !row.inClash) return 'pb-2';
  const corners = row.kind === 'clash' ? 'rounded-t-lg' : row.endsClash ? 'mb-2 rounded-b-lg' : '';
  return `px-1.5 pb-1.5 ${row.isSettled ? 'bg-sunken' : 'bg-warning-tint'} ${corners}`;
}

/** The items of planDay by time. On a congress day it opens at now. Other props go to the List. */
export function DayList({ items, onRemove, ...props }) {
  const { t, day } = useLocale();
  const program = useProgram();
  const now = useNow();
  const today = currentDay(program, now);
  const plain = useMemo(() => dayRows(items), [items]);
  const { rows, index } = today ? withNow(plain, today, now) : { rows: plain, index: 0 };
  // Just below the first heading, now is in view as it is.
  const [opensAt] = useState(index > 1 ? index : undefined);
  const nextStart = today && nextItem(items, now)?.slot.from;

  function momentOf(item) {
    const { from, to, start } = item.slot;
    if (!takesTime(item)) return undefined;
    if (from <= now && now < to) return { tone: 'danger', label: t('day.onNow') };
    if (from !== nextStart) return undefined;
    const label = from - now <= COUNTDOWN ? t('day.nextIn', { length: lengthUntil(start, now, t) }) : t('day.next');
    return { tone: 'brand', label };
  }

  function draw({ kind, item, ...row }) {
    if (kind === 'now') return <NowRule time={congressTime(program, now)} />;
    if (kind === 'gap') return <GapRow gap={row} />;
    if (kind === 'clash') return <ClashHeading count={row.count} isSettled={row.isSettled} />;
    if (kind === 'day') {
      return (
        <Text heading weight="bold" className="pt-3">
          {row.day ? day(row.day) : t('folder.removed')}
        </Text>
      );
    }
    if (!item.slot) return <RemovedFavorite favorite={item.favorite} onRemove={onRemove} />;
    return <DayItem item={item} moment={momentOf(item)} isOver={Boolean(today) && item.slot.to <= now} />;
  }

  return (
    <List
      testID="my-day"
      data={rows}
      rowHeight={160}
      initialScrollIndex={opensAt}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) => <View className={`mx-3 roomy:mx-4 ${groundOf(row)}`}>{draw(row)}</View>}
      {...props}
    />
  );
}
