import { formatSpan } from '@congress/core/time/clock.js';
import { useLocale } from '../../hooks/useLocale.js';
import { textSizes } from '../../styles/type.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { LabelMark } from './BlockMarks.js';

/** A block's padding and border, in px. */
const EDGES = 5;

/**
 * As much of a session as its block has lines for: the subject first, then the marks, the time and the code. Marks take
 * a line of their own, or in a low block stand beside the subject, and so never cover it.
 */
export function BlockContent({ block: { session, width, height }, labels, star, ink, dimmed, fontScale }) {
  const { t, text } = useLocale();
  const size = width / fontScale < 100 ? 'xs' : 'sm';
  const linesLeftBy = (smallLines) =>
    Math.max(1, Math.floor(((height - EDGES) / fontScale - smallLines * textSizes.xs.line) / textSizes[size].line));
  const small = (words, props) => (
    <Text size="xs" weight="medium" numberOfLines={1} style={{ color: ink }} {...props}>
      {words}
    </Text>
  );
  const mark = (label) => <LabelMark key={label.id} label={label} dimmed={dimmed} />;

  const status =
    session.cancelled &&
    small(t('details.cancelled'), { weight: 'bold', tone: 'danger', style: null, className: 'shrink' });
  const time = width / fontScale > 76 && small(formatSpan(session.start, session.end), { className: 'shrink' });
  const hasLabelLine = labels.length > 0 && linesLeftBy(2) > 1;
  const labelMark = labels.length > 0 && !hasLabelLine && mark(labels[0]);
  const hasHead = (status ? linesLeftBy(0) : linesLeftBy(1)) > 1 && Boolean(status || time || star || labelMark);
  const code = text(session, 'code');
  const hasCode = code !== '' && linesLeftBy(hasHead + hasLabelLine + 1) > 2;
  const marks = (labelMark || star) && (
    <View className="flex-row items-center gap-0.5">
      {labelMark}
      {star}
    </View>
  );
  const subject = (className = '') => (
    <RichText
      source={text(session, 'title')}
      size={size}
      weight={dimmed ? 'regular' : 'semibold'}
      tone={dimmed || status ? 'muted' : 'ink'}
      numberOfLines={linesLeftBy(hasHead + hasLabelLine + hasCode)}
      className={`${className} ${status ? 'line-through' : ''}`}
    />
  );
  // Most blocks have no mark, and are spared the row.
  const beside = (first, second) => (
    <View className="flex-row items-start justify-between gap-0.5">
      {first}
      {second}
      {marks}
    </View>
  );

  if (!hasHead && (marks || status)) return beside(status, subject('flex-1'));
  return (
    <>
      {hasHead && (marks ? beside(status || time || <View />) : status || time)}
      {hasCode && small(code, { weight: 'bold' })}
      {subject()}
      {hasLabelLine && <View className="flex-row gap-0.5 pt-px">{labels.map(mark)}</View>}
    </>
  );
}
