import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { publishPreview } from '../../../store/staff/publishing.js';
import { Button } from '../../common/Button.js';
import { Card } from '../../common/Card.js';
import { ChoiceRow } from '../../common/ChoiceRow.js';
import { Message } from '../../common/Message.js';
import { Section } from '../../common/Section.js';
import { Text } from '../../common/Text.js';
import { LongList } from '../LongList.js';
import { Problem } from '../Problem.js';
import { useDeskCall } from '../useDeskCall.js';
import { VersionLine } from './VersionLine.js';

const OVERTAKEN = ['changed_meanwhile', 'needs_confirmation'];

/** Publishes a preview, of the draft or of a rollback to `version`, once each of its concerns has had a yes. */
export function PublishPanel({ preview, version, onPublished, onStale }) {
  const { t } = useLocale();
  const { attempt, busy, failure } = useDeskCall();
  const { basis, concerns, undoneEdits, makesPassword, nextVersion } = preview;
  // A yes holds only for the preview that it was given to.
  const [answers, setAnswers] = useState({});
  const isAccepted = ({ code }) => answers[code] === basis;
  const publish = () =>
    attempt(
      publishPreview(preview, version),
      (published) => onPublished({ ...published, undidEdits: undoneEdits.length > 0 }),
      ({ code }) => OVERTAKEN.includes(code) && onStale(),
    );

  return (
    <>
      {undoneEdits.length > 0 && (
        <Section title={t('staff.publish.undone')}>
          <LongList items={undoneEdits}>{(kept) => <VersionLine kept={kept} />}</LongList>
        </Section>
      )}
      <Card className="gap-2">
        {concerns.length > 0 && <Message tone="warning">{t('staff.publish.confirm')}</Message>}
        {concerns.map((concern) => (
          <ChoiceRow
            key={concern.code}
            label={concern.message}
            checked={isAccepted(concern)}
            onPress={() => setAnswers({ ...answers, [concern.code]: isAccepted(concern) ? null : basis })}
          />
        ))}
        {makesPassword && <Message>{t('staff.publish.makesPassword')}</Message>}
        <Problem failure={failure} />
        <Button
          icon="paper-plane-outline"
          label={t('staff.publish.as', { version: nextVersion })}
          busy={busy}
          disabled={!concerns.every(isAccepted)}
          onPress={publish}
        />
        <Text size="sm" tone="muted">
          {t('staff.publish.effect')}
        </Text>
      </Card>
    </>
  );
}
