import { useLocale } from '../../hooks/useLocale.js';
import { Card } from '../common/Card.js';
import { IconButton } from '../common/IconButton.js';
import { TargetSummary } from './TargetSummary.js';

/** With no detail screen to open, the row itself offers the way out. */
export function RemovedFavorite({ favorite, onRemove }) {
  const { t } = useLocale();
  return (
    <Card className="flex-row items-center justify-between">
      <TargetSummary record={favorite} />
      <IconButton icon="trash-outline" label={t('folder.removeFavorite')} onPress={() => onRemove(favorite)} />
    </Card>
  );
}
