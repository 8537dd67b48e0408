import { useState } from 'react';
import { AskFirst } from '../../components/common/AskFirst.js';
import { Badge } from '../../components/common/Badge.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Text } from '../../components/common/Text.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Loaded } from '../../components/staff/Loaded.js';
import { Problem } from '../../components/staff/Problem.js';
import { ChangedItems } from '../../components/staff/review/ChangedItems.js';
import { DraftViewer } from '../../components/staff/review/DraftViewer.js';
import { Published } from '../../components/staff/review/Published.js';
import { PublishPanel } from '../../components/staff/review/PublishPanel.js';
import { Totals } from '../../components/staff/review/Totals.js';
import { useDeskCall, useDeskData } from '../../components/staff/useDeskCall.js';
import { Findings } from '../../components/staff/workbook/Findings.js';
import { useEventTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { discardDraft, loadPreview } from '../../store/staff/publishing.js';

function Review({ preview, DraftApp, onPublished, onStale }) {
  const { t } = useLocale();
  const eventTime = useEventTime();
  const { attempt, busy, failure } = useDeskCall();
  const { congressName, draft, totals, warnings, warningCount, items } = preview;
  return (
    <>
      <Card className="gap-2">
        <Badge tone="warning" label={t('staff.draft.badge')} />
        <Text heading size="lg" weight="bold">
          {congressName}
        </Text>
        {draft?.importedAt && (
          <Text size="sm" tone="muted">
            {[eventTime(draft.importedAt), draft.by].filter(Boolean).join(' · ')}
          </Text>
        )}
        {totals && <Totals totals={totals} />}
        <DraftViewer DraftApp={DraftApp} />
      </Card>
      <Findings kind="warnings" findings={warnings} count={warningCount} />
      <ChangedItems items={items} />
      <PublishPanel {...{ preview, onPublished, onStale }} />
      <Problem failure={failure} />
      <AskFirst
        text="staff.draft.discard"
        busy={busy}
        onConfirm={() => attempt(discardDraft(draft.id), onStale, onStale)}
      />
    </>
  );
}

export function DraftScreen({ navigation, DraftApp }) {
  const { t } = useLocale();
  const loading = useDeskData(loadPreview);
  const [published, setPublished] = useState(null);
  const none = (
    <EmptyState icon="document-outline" title={t('staff.draft.none')} hint={t('staff.draft.noneHint')}>
      <Button
        label={t('staff.menu.upload.title')}
        onPress={() => navigation.replace('StaffPage', { page: 'upload' })}
      />
    </EmptyState>
  );
  const review = (preview) => <Review {...{ preview, DraftApp }} onPublished={setPublished} onStale={loading.reload} />;
  return (
    <DeskPage key={Boolean(published)} title={t('staff.menu.draft.title')}>
      {published ? (
        <Published published={published} />
      ) : (
        <Loaded from={loading}>{(preview) => (preview.hasDraft ? review(preview) : none)}</Loaded>
      )}
    </DeskPage>
  );
}
