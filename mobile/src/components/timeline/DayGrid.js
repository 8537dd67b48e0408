import { layOutDay } from '@congress/core/timeline/layout.js';
import { timelineScale } from '@congress/core/timeline/scale.js';
import { congressTime } from '@congress/core/time/clock.js';
import { useMemo } from 'react';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useLocale } from '../../hooks/useLocale.js';
import { View } from '../common/views.js';
import { GridScroller } from './GridScroller.js';
import { RoomBlocks, RoomName, columnKey } from './RoomColumn.js';
import { TimeLabels, TimeLines } from './TimeAxis.js';
import { useGridPosition } from './useGridPosition.js';

/** One day of the timeline in an area of `size`. `useGridPosition` says where it opens. It `dims` what has no star. */
export function DayGrid({ program, day, zoom, size, now, NowLine, dims, onOpen, ...opening }) {
  const { t } = useLocale();
  const fontScale = useFontScale();
  const gutterWidth = Math.round(8 + 34 * fontScale);
  const headerHeight = Math.round(2 + 38 * fontScale);
  const viewWidth = size.width - gutterWidth;
  const view = useMemo(
    () => ({ width: viewWidth, height: size.height - headerHeight }),
    [viewWidth, size.height, headerHeight],
  );
  const layout = useMemo(
    () => layOutDay(program, day, timelineScale(zoom, viewWidth, fontScale)),
    [program, day, zoom, viewWidth, fontScale],
  );
  const { scroller, start, onScroll, columns } = useGridPosition({ layout, view, now, ...opening });

  const nowTime = layout.start <= now && now < layout.end ? congressTime(program, now) : null;
  const nowTop = nowTime && layout.topOf(now);
  const blockProps = { nowTop, program, fontScale, dims, onOpen };
  return (
    <GridScroller
      ref={scroller}
      label={t('program.grid')}
      {...{ width: layout.width, height: layout.height, gutterWidth, headerHeight, start, onScroll }}
      header={
        <View style={{ height: headerHeight }}>
          {columns.map((column) => (
            <RoomName key={columnKey(column)} column={column} viewWidth={viewWidth} />
          ))}
        </View>
      }
      gutter={<TimeLabels {...{ layout, program, nowTime, nowTop, fontScale }} />}
    >
      {layout.shaded.map(({ session, top, height }) => (
        <View key={session.id} className="absolute left-0 right-0 bg-sunken" style={{ top, height }} />
      ))}
      <TimeLines layout={layout} />
      {columns.map((column) => (
        <RoomBlocks key={columnKey(column)} blocks={column.blocks} {...blockProps} />
      ))}
      <RoomBlocks blocks={layout.bands} {...blockProps} />
      {nowTime && <NowLine top={nowTop} width={layout.width} time={nowTime} />}
    </GridScroller>
  );
}
