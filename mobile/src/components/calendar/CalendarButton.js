import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useBusy } from '../../hooks/useBusy.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectGoogleConnected } from '../../store/calendar/google.js';
import { Button } from '../common/Button.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';

/**
 * Calls `run(destination)`. With Google connected it asks which calendar: writing to both would show each event twice
 * on a phone whose own calendar is that Google account's. Other props go to the Button.
 */
export function CalendarButton({ run, ...props }) {
  const { t } = useLocale();
  const hasGoogle = useSelector(selectGoogleConnected);
  const [isAsking, setAsking] = useState(false);
  const [busy, whileBusy] = useBusy();
  const start = (destination) => whileBusy(() => run(destination));

  const actions = ['google', 'device'].map((name) => ({ label: t(`calendar.${name}`), onPress: () => start(name) }));
  return (
    <>
      <Button kind="secondary" {...props} busy={busy} onPress={() => (hasGoogle ? setAsking(true) : start('device'))} />
      {isAsking && <ConfirmDialog title={t('calendar.choose')} actions={actions} onClose={() => setAsking(false)} />}
    </>
  );
}
