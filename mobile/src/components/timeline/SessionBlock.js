import { plainText } from '@congress/core/text/markup.js';
import { formatSpan } from '@congress/core/time/clock.js';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStarred } from '../../hooks/useStarred.js';
import { selectStarredTalkCount } from '../../store/folder/sessionStars.js';
import { categoryColors } from '../../styles/categoryColors.js';
import { Touchable } from '../common/Touchable.js';
import { BlockContent } from './BlockContent.js';
import { StarMark } from './BlockMarks.js';
import { Pinned } from './GridScroller.js';

// Each pinned title adds work to every scrolled frame. So a block keeps its title in view only if it can fill the
// screen, or if it is running and the timeline may open below its title.
const TALL = 600;
const TALL_WHILE_RUNNING = 120;
const TITLE_HEIGHT = 100;
// A browser gives a pinned title a layer. Painted among the others, it would split them into as many layers again.
const PAINTED_LAST = 'web:z-10';

export const SessionBlock = memo(function SessionBlock({ block, isRunning, program, fontScale, dims, onOpen }) {
  const { t, text, rooms } = useLocale();
  const colors = useColors();
  const { session, top, left, width, height } = block;
  const starred = useStarred('session', session.id);
  const talks = useSelector((state) => selectStarredTalkCount(state, session.id));
  const isHers = starred || talks > 0;
  const dimmed = dims && !isHers;
  const { color } = program.category(session.categoryId);
  const isGrey = dimmed || session.cancelled;
  const { tint, ink } = isGrey ? { tint: colors.sunken, ink: colors.muted } : categoryColors(color, colors);
  const labels = session.labelIds.map(program.label);
  const spoken = [
    plainText(text(session, 'title')),
    session.cancelled && t('details.cancelled'),
    formatSpan(session.start, session.end),
    rooms(session.roomIds.map(program.room)),
    text(session, 'code'),
    ...labels.map((label) => text(label, 'name')),
    talks > 0 && t('program.starredTalks', { count: talks }),
    starred && t('common.starred'),
  ];

  const star = isHers && <StarMark starred={starred} talks={talks} />;
  const content = <BlockContent {...{ block, labels, star, ink, dimmed, fontScale }} />;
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
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(session.id)}
      className={`absolute rounded-sm border-b-2 border-l-4 border-r-2 border-b-page border-r-page py-0.5 pl-1 pr-0.5 native:overflow-hidden web:overflow-clip ${pin ? PAINTED_LAST : ''}`}
      style={{ top, left, width, height, backgroundColor: tint, borderLeftColor: isGrey ? colors.line : color }}
    >
      {pin ? <Pinned {...pin}>{content}</Pinned> : content}
    </Touchable>
  );
});
