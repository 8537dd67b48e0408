import { presentTarget } from '@congress/core/folder/targets.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Badge } from '../common/Badge.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** The title and time of the session or talk that a favorite or a note points at, greyed if the program has lost it. */
export function TargetSummary({ record }) {
  const { t, text, when } = useLocale();
  const { status, title, start, end } = presentTarget(useProgram(), record);
  return (
    <View className="shrink gap-1">
      <RichText
        source={text(title, 'title')}
        size="sm"
        weight="semibold"
        tone={status === 'live' ? 'brand' : 'muted'}
        numberOfLines={2}
      />
      {start && (
        <Text size="sm" tone="muted">
          {when(start, end)}
        </Text>
      )}
      {status !== 'live' && <Badge label={t(status === 'removed' ? 'folder.removed' : `details.${status}`)} />}
    </View>
  );
}
