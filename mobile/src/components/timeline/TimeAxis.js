import { ROW_MINUTES } from '@congress/core/timeline/layout.js';
import { MINUTE, clockOf, congressTime } from '@congress/core/time/clock.js';
import { memo } from 'react';
import { textSizes } from '../../styles/type.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** The day's rows of `step` minutes. */
function rowsOf(layout, step) {
  const rows = [];
  for (let minutes = 0; layout.start + minutes * MINUTE < layout.end; minutes += step) {
    const instant = layout.start + minutes * MINUTE;
    rows.push({ top: layout.topOf(instant), instant, onHour: minutes % 60 === 0 });
  }
  return rows;
}

/** Each half hour and, while it is in this day, the present, which takes the place of a time that it would cover. */
export const TimeLabels = memo(function TimeLabels({ layout, program, nowTime, nowTop, fontScale }) {
  const isClear = ({ top }) => !nowTime || Math.abs(top - nowTop) > textSizes.xs.line * fontScale;
  const rows = rowsOf(layout, 2 * ROW_MINUTES).filter(isClear);
  return (
    <>
      {rows.map(({ top, instant, onHour }) => (
        <Text
          key={instant}
          aria-hidden
          size="xs"
          weight={onHour ? 'bold' : 'regular'}
          tone={onHour ? 'ink' : 'muted'}
          className="absolute left-0 right-0 border-t border-line text-center"
          style={{ top }}
        >
          {clockOf(congressTime(program, instant))}
        </Text>
      ))}
      {nowTime && (
        <Text
          aria-hidden
          size="xs"
          weight="bold"
          tone="on-brand"
          className="absolute left-0 right-0 rounded-sm bg-danger text-center"
          style={{ top: nowTop }}
        >
          {clockOf(nowTime)}
        </Text>
      )}
    </>
  );
});

export const TimeLines = memo(function TimeLines({ layout }) {
  return rowsOf(layout, ROW_MINUTES).map(({ top, instant, onHour }) => (
    <View
      key={instant}
      className={`absolute left-0 right-0 h-px ${onHour ? 'bg-line' : 'bg-sunken'}`}
      style={{ top }}
    />
  ));
});
