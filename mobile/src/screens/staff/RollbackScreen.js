import { useState } from 'react';
import { Card } from '../../components/common/Card.js';
import { Text } from '../../components/common/Text.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Loaded } from '../../components/staff/Loaded.js';
import { ChangedItems } from '../../components/staff/review/ChangedItems.js';
import { Published } from '../../components/staff/review/Published.js';
import { PublishPanel } from '../../components/staff/review/PublishPanel.js';
import { Totals } from '../../components/staff/review/Totals.js';
import { useDeskData } from '../../components/staff/useDeskCall.js';
import { useLocale } from '../../hooks/useLocale.js';
import { loadPreview } from '../../store/staff/publishing.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

export function RollbackScreen({ route }) {
  const { t } = useLocale();
  const { version } = route.params;
  const loading = useDeskData(loadPreview, version);
  const [published, setPublished] = useState(null);
  // Without one, the preview would be the draft's.
  if (!version) return <NotFoundScreen />;

  const review = (preview) => (
    <>
      <Card className="gap-2">
        <Text heading size="lg" weight="bold">
          {preview.congressName}
        </Text>
        <Text tone="soft">{t('staff.history.rollbackHow', { version })}</Text>
        {preview.totals && <Totals totals={preview.totals} />}
      </Card>
      <ChangedItems items={preview.items} />
      <PublishPanel {...{ preview, version }} onPublished={setPublished} onStale={loading.reload} />
    </>
  );
  return (
    <DeskPage key={Boolean(published)} title={t('staff.history.rollback', { version })}>
      {published ? <Published published={published} /> : <Loaded from={loading}>{review}</Loaded>}
    </DeskPage>
  );
}
