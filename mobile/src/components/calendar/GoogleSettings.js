import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useBusy } from '../../hooks/useBusy.js';
import { useLocale } from '../../hooks/useLocale.js';
import { googleClientId, loadGoogle } from '../../platform/calendars/calendars.js';
import { connectGoogle, disconnectGoogle, selectGoogleConnected } from '../../store/folder/calendar.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';

function Connection() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const connected = useSelector(selectGoogleConnected);
  const [busy, whileBusy] = useBusy();

  // A browser blocks a popup that opens long after the tap, so the code must be here before it.
  useEffect(() => {
    loadGoogle().catch(() => {});
  }, []);

  return (
    <>
      <Text tone="soft">{t(connected ? 'calendar.connected' : 'calendar.notConnected')}</Text>
      <Button
        kind="secondary"
        label={t(connected ? 'calendar.disconnect' : 'calendar.connect')}
        busy={busy}
        onPress={() => whileBusy(() => dispatch(connected ? disconnectGoogle() : connectGoogle()))}
      />
    </>
  );
}

export function GoogleSettings() {
  const { t } = useLocale();
  const otherWay = Platform.OS === 'web' ? 'calendar.unavailableWeb' : 'calendar.unavailable';
  return (
    <Section title={t('calendar.google')}>
      <Card className="gap-3">{googleClientId() ? <Connection /> : <Text tone="soft">{t(otherWay)}</Text>}</Card>
    </Section>
  );
}
