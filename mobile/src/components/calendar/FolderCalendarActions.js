import { useDispatch } from 'react-redux';
import { useBusy } from '../../hooks/useBusy.js';
import { useLocale } from '../../hooks/useLocale.js';
import { exportToCalendar, syncCalendars } from '../../store/folder/calendar.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';
import { CalendarButton } from './CalendarButton.js';

export function FolderCalendarActions() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [busy, whileBusy] = useBusy();
  return (
    <ButtonRow>
      <Button
        compact
        kind="secondary"
        icon="sync-outline"
        label={t('calendar.sync')}
        busy={busy}
        onPress={() => whileBusy(() => dispatch(syncCalendars()))}
      />
      <CalendarButton
        compact
        icon="calendar-outline"
        label={t('calendar.exportAll')}
        run={(destination) => dispatch(exportToCalendar(destination))}
      />
    </ButtonRow>
  );
}
