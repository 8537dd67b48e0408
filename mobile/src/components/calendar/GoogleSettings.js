import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useBusy } from '../../hooks/useBusy.js';
import { useLocale } from '../../hooks/useLocale.js';
import { googleClientId, loadGoogle } from '../../platform/calendars/calendars.js';
import {
  connectGoogle,
  disconnectGoogle,
  selectGoogleConnected,
  selectGoogleExpired,
} from '../../store/calendar/google.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';

function Connection() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const connected = useSelector(selectGoogleConnected);
  const expired = useSelector(selectGoogleExpired);
  const [busy, whileBusy] = useBusy();

  // A browser blocks a popup that opens long after the tap, so the code must be here before it.
  useEffect(() => {
    loadGoogle().catch(() => {});
  }, []);

  const button = (name, thunk) => (
    <Button
      kind="secondary"
      label={t(`calendar.${name}`)}
      busy={busy}
      onPress={() => whileBusy(() => dispatch(thunk()))}
    />
  );
  const status = expired ? 'signInAgain' : connected ? 'connected' : 'notConnected';
  return (
    <>
      <Text tone="soft">{t(`calendar.${status}`)}</Text>
      {status !== 'connected' && button('connect', connectGoogle)}
      {connected && button('disconnect', disconnectGoogle)}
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
