import { useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { publishProgram, previewProgram } from '../../store/account/publishing.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Message } from '../common/Message.js';
import { Text } from '../common/Text.js';

function Preview({ preview: { congressName, hasDraft, changes, concerns } }) {
  const { t, text } = useLocale();
  const { congress } = useProgram();
  return (
    <Card className="gap-2">
      <Text weight="bold">{congressName === congress.nameJa ? text(congress, 'name') : congressName}</Text>
      {!hasDraft && <Text tone="soft">{t('account.publishing.noDraft')}</Text>}
      {hasDraft &&
        ['sessions', 'talks'].map((kind) => (
          <Text key={kind}>{t('account.publishing.counts', { kind: t(`updates.${kind}`), ...changes[kind] })}</Text>
        ))}
      {hasDraft && (
        <Text size="sm" tone="soft">
          {t('account.publishing.alsoText')}
        </Text>
      )}
      {concerns.length > 0 && <Message tone="danger">{t('account.problems.needs_confirmation')}</Message>}
    </Card>
  );
}

export function PublishPanel() {
  const { t } = useLocale();
  const { attempt, busy, problem } = useAttempt();
  const [preview, setPreview] = useState(null);
  const [published, setPublished] = useState(null);

  if (published) {
    return (
      <>
        <Message tone="success">{t('account.publishing.done', { version: published.version })}</Message>
        {published.password && (
          <Text selectable>{t('account.publishing.password', { password: published.password })}</Text>
        )}
      </>
    );
  }
  return (
    <>
      <Button
        kind="secondary"
        label={t('account.publishing.check')}
        disabled={busy}
        onPress={() => attempt(previewProgram(), setPreview)}
      />
      {preview && <Preview preview={preview} />}
      {problem && <Message tone="danger">{problem}</Message>}
      {preview?.concerns.length === 0 && (
        <Button
          label={t('account.publishing.publish', { version: preview.nextVersion })}
          busy={busy}
          onPress={() => attempt(publishProgram(preview), setPublished)}
        />
      )}
    </>
  );
}
