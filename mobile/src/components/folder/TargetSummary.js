import { presentTarget } from '@congress/core/folder/targets.js';
import { formatTime } from '@congress/core/schedule/talkTimes.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Badge } from '../common/Badge.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** The title, number, speaker and time of the session or talk that a favorite or a note points at, greyed if the program has lost it. */
export function TargetSummary({ record }) {
  const { t, text, day, language } = useLocale();
  const program = useProgram();
  const shown = presentTarget(program, record);
  const { status, title, number, speakerIds, start } = shown;
  const byline = [number || text(title, 'code'), ...speakerIds.map((id) => text(program.person(id), 'name'))]
    .filter(Boolean)
    .join('  ·  ');
  return (
    <View className="shrink gap-1">
      <RichText
        source={text(title, 'title')}
        size="sm"
        weight="semibold"
        tone={status === 'live' ? 'brand' : 'muted'}
        numberOfLines={2}
      />
      {byline ? (
        <Text size="sm" tone="soft">
          {byline}
        </Text>
      ) : null}
      {start && (
        <Text size="sm" tone="muted">
          {`${day(start)} ${formatTime(shown, language)}`}
        </Text>
      )}
      {status !== 'live' && <Badge label={t(status === 'removed' ? 'folder.removed' : `details.${status}`)} />}
    </View>
  );
}
