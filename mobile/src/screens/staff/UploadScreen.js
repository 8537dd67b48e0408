import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { Card } from '../../components/common/Card.js';
import { Message } from '../../components/common/Message.js';
import { Section } from '../../components/common/Section.js';
import { Text } from '../../components/common/Text.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Problem } from '../../components/staff/Problem.js';
import { useDeskCall, useDeskData } from '../../components/staff/useDeskCall.js';
import { UploadPanel } from '../../components/staff/workbook/UploadPanel.js';
import { useEventTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { loadPreview } from '../../store/staff/publishing.js';
import { downloadWorkbook } from '../../store/staff/workbooks.js';

function Downloads() {
  const { t } = useLocale();
  const calls = { template: useDeskCall(), workbook: useDeskCall() };
  return (
    <Section title={t('staff.upload.downloads')}>
      <Card className="gap-2">
        <Text size="sm" tone="soft">
          {t('staff.upload.downloadsHint')}
        </Text>
        <ButtonRow>
          {Object.entries(calls).map(([kind, { attempt, busy }]) => (
            <Button
              key={kind}
              kind="secondary"
              icon="download-outline"
              label={t(`staff.upload.${kind}`)}
              busy={busy}
              onPress={() => attempt(downloadWorkbook(kind))}
            />
          ))}
        </ButtonRow>
        <Problem failure={calls.template.failure ?? calls.workbook.failure} />
      </Card>
    </Section>
  );
}

export function UploadScreen({ navigation }) {
  const { t } = useLocale();
  const eventTime = useEventTime();
  const draft = useDeskData(loadPreview).data?.draft;
  const origin = draft && [draft.importedAt && eventTime(draft.importedAt), draft.by].filter(Boolean).join(' · ');
  // Staff may have gone on to something else during a long upload.
  const showDraft = () => navigation.isFocused() && navigation.push('StaffPage', { page: 'draft' });
  return (
    <DeskPage title={t('staff.menu.upload.title')}>
      {draft && <Message>{`${t('staff.upload.replaces')}\n${origin}`.trim()}</Message>}
      <UploadPanel onDraft={showDraft} />
      <Downloads />
    </DeskPage>
  );
}
