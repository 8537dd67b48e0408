import { isUpdated } from '@congress/core/folder/targets.js';
import { resolveTarget } from '@congress/core/program/lookups.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Badge } from '../common/Badge.js';
import { Card } from '../common/Card.js';
import { IconButton } from '../common/IconButton.js';
import { View } from '../common/views.js';
import { TargetRow } from '../program/TargetRow.js';
import { TagName } from './TagName.js';
import { TargetSummary } from './TargetSummary.js';

export function FavoriteRow({ favorite, tags, onRemove }) {
  const { t } = useLocale();
  const program = useProgram();
  const { targetType, targetId } = favorite;
  const target = resolveTarget(program, targetType, targetId);

  // With no detail screen to open, the row itself offers the way out.
  if (!target) {
    return (
      <Card className="flex-row items-center justify-between">
        <TargetSummary record={favorite} />
        <IconButton icon="trash-outline" label={t('folder.removeFavorite')} onPress={() => onRemove(favorite)} />
      </Card>
    );
  }

  const updated = isUpdated(program, favorite);
  return (
    <TargetRow target={target} extraLabel={updated && t('folder.updated')}>
      {(updated || tags.length > 0) && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          {updated && <Badge tone="warning" label={t('folder.updated')} />}
          {tags.map((tag) => (
            <TagName key={tag.id} tag={tag} size="sm" tone="soft" />
          ))}
        </View>
      )}
    </TargetRow>
  );
}
