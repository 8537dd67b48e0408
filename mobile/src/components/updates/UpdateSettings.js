import { MINUTE } from '@congress/core/time/clock.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useBusy } from '../../hooks/useBusy.js';
import { useEventTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';
import { refreshAbstracts } from '../../store/abstracts/refresh.js';
import { selectSnapshot } from '../../store/program/slice.js';
import { checkForUpdate } from '../../store/program/update.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Message } from '../common/Message.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

const TONES = { updated: 'success', current: 'success', offline: 'warning' };

export function UpdateSettings() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { version, publishedAt } = useProgram();
  const eventTime = useEventTime();
  const now = useNow();
  const [busy, whileBusy] = useBusy();
  const [result, setResult] = useState(null);

  async function check() {
    setResult(null);
    const outcome = await dispatch(checkForUpdate());
    setResult({ outcome, about: selectSnapshot(store.getState()).publishedAt, at: Date.now() });
    if (outcome === 'current') dispatch(refreshAbstracts());
  }

  return (
    <Section title={t('updates.title')}>
      <Card className="gap-3">
        <View>
          <Text weight="semibold">{t('updates.dataVersion', { version })}</Text>
          <Text size="sm" tone="soft">
            {t('updates.published', { when: eventTime(publishedAt) })}
          </Text>
        </View>
        <Button
          kind="secondary"
          icon="refresh"
          label={t('updates.check')}
          busy={busy}
          onPress={() => whileBusy(check)}
        />
        {/* The message is about one moment. A quiet update, or time alone, makes it untrue. */}
        {result?.about === publishedAt && now - result.at < MINUTE && (
          <Message tone={TONES[result.outcome] ?? 'danger'}>
            {t(`updates.outcomes.${result.outcome}`, { version })}
          </Message>
        )}
        <Button kind="plain" label={t('updates.whatChanged')} onPress={() => navigation.push('Changes')} />
      </Card>
    </Section>
  );
}
