import { plainText } from '@congress/core/text/markup.js';
import { formatSpan } from '@congress/core/time/clock.js';
import { memo } from 'react';
import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStarred } from '../../hooks/useStarred.js';
import { categoryColors } from '../../styles/categoryColors.js';
import { textSizes } from '../../styles/type.js';
import { Icon } from '../common/Icon.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { Pinned } from './GridScroller.js';

// Each pinned title adds work to every scrolled frame. So a block keeps its title in view only if it can fill the
// screen, or if it is running and the timeline may open below its title.
const TALL = 600;
const TALL_WHILE_RUNNING = 120;
const TITLE_HEIGHT = 100;
// A browser gives a pinned title a layer. Painted among the others, it would split them into as many layers again.
const PAINTED_LAST = 'web:z-10';

export const SessionBlock = memo(function SessionBlock({ block, isRunning, program, fontScale, onOpen }) {
  const { t, text, rooms } = useLocale();
  const colors = useColors();
  const { session, top, left, width, height } = block;
  const starred = useStarred('session', session.id);
  const { color } = program.category(session.categoryId);
  const { tint, ink } = categoryColors(color, colors);
  const title = text(session, 'title');
  const span = formatSpan(session.start, session.end);

  const size = width / fontScale < 100 ? 'xs' : 'sm';
  const lines = Math.max(1, Math.floor((height - 5) / (textSizes[size].line * fontScale)));
  const showsTime = lines > 2 && width / fontScale > 76;
  const content = (
    <>
      {showsTime && (
        <Text size="xs" weight="medium" numberOfLines={1} style={{ color: ink }}>
          {span}
        </Text>
      )}
      <RichText source={title} size={size} weight="semibold" numberOfLines={lines - (showsTime ? 1 : 0)} />
    </>
  );
  const isBand = !block.lanes;
  const pin = isBand
    ? { axis: 'x', from: 0, room: width }
    : height > (isRunning ? TALL_WHILE_RUNNING : TALL) * fontScale && {
        axis: 'y',
        from: top,
        room: height - TITLE_HEIGHT * fontScale,
      };

  return (
    <Touchable
      testID={`block-${session.id}`}
      label={[plainText(title), span, rooms(session.roomIds.map(program.room)), starred && t('common.starred')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpen(session.id)}
      className={`absolute rounded-sm border-b-2 border-l-4 border-r-2 border-b-page border-r-page py-0.5 pl-1 native:overflow-hidden web:overflow-clip ${starred && lines <= 2 ? 'pr-4' : 'pr-0.5'} ${pin ? PAINTED_LAST : ''}`}
      style={{ top, left, width, height, backgroundColor: tint, borderLeftColor: color }}
    >
      {pin ? <Pinned {...pin}>{content}</Pinned> : content}
      {starred && (
        <View className="absolute right-0.5 top-0.5">
          <Icon name="star" size={14} tone="star" />
        </View>
      )}
    </Touchable>
  );
});
