import { useEventTime } from '../../../hooks/useEventTime.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Badge } from '../../common/Badge.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';

/** Who published a version, when, and what it changed. */
export function VersionLine({ kept: { version, kind, summary, publishedAt, by }, isLive }) {
  const { t } = useLocale();
  const eventTime = useEventTime();
  return (
    <View className="shrink grow gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text weight="bold" tone="brand" className="min-w-0 shrink">
          {t('staff.version', { version })}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-1">
          <Badge label={t(`staff.history.kinds.${kind}`)} />
          {isLive && <Badge tone="warning" label={t('staff.history.live')} />}
        </View>
      </View>
      <Text>{summary}</Text>
      <Text size="sm" tone="muted">
        {[eventTime(publishedAt), by].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
