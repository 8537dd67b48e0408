import { memo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { Pinned } from './GridScroller.js';
import { SessionBlock } from './SessionBlock.js';

export const columnKey = (column) => column.room?.id ?? '';

export const RoomName = memo(function RoomName({ column: { room, left, width }, viewWidth }) {
  const { t, text } = useLocale();
  const name = (
    <Text size={width < 150 ? 'xs' : 'sm'} weight="bold" tone="brand" numberOfLines={2} className="px-1.5">
      {room ? text(room, 'name') : t('program.allRooms')}
    </Text>
  );
  return (
    <View aria-hidden className="absolute bottom-0 top-0 justify-center border-l border-line" style={{ left, width }}>
      {width > viewWidth ? (
        <Pinned axis="x" from={left} room={width - viewWidth / 2}>
          {name}
        </Pinned>
      ) : (
        name
      )}
    </View>
  );
});

/** A room's blocks in time order, which is the order a keyboard visits them in. */
export const RoomBlocks = memo(function RoomBlocks({ blocks, nowTop, ...props }) {
  const isRunning = ({ top, height }) => nowTop !== null && top <= nowTop && nowTop < top + height;
  return blocks.map((block) => (
    <SessionBlock key={block.session.id} block={block} isRunning={isRunning(block)} {...props} />
  ));
});
