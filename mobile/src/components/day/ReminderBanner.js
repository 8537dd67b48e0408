import { wantedReminders } from '@congress/core/schedule/reminders.js';
import { MINUTE } from '@congress/core/time/clock.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { hasNotifications } from '../../platform/notifications.js';
import { selectDay } from '../../store/folder/day.js';
import { selectReminderMinutes } from '../../store/reminders/setting.js';
import { HintBar } from '../common/HintBar.js';
import { View } from '../common/views.js';

function DueReminder({ minutes, onOpen }) {
  const { t, language } = useLocale();
  const instant = useNow();
  const [dismissed, setDismissed] = useState([]);
  const near = useSelector(selectDay).filter(({ slot }) => slot?.from - minutes * MINUTE <= instant);
  const due = wantedReminders(near, { minutes, language, instant }).find(({ id }) => !dismissed.includes(id));
  if (!due) return null;
  const dismiss = () => setDismissed([...dismissed, due.id]);
  const open = () => {
    dismiss();
    onOpen(due.type === 'talk' ? 'Talk' : 'Session', { id: due.targetId });
  };
  return (
    <View testID="reminder" role="alert">
      <HintBar
        icon="notifications"
        title={t('reminders.soon', { what: `${due.body} · ${due.title}` })}
        onPress={open}
        onDismiss={dismiss}
      />
    </View>
  );
}

/** A browser's reminder, from when it is due until its item starts. `onOpen(screen, params)` shows that item. */
export function ReminderBanner({ onOpen }) {
  const minutes = useSelector(selectReminderMinutes);
  return minutes && !hasNotifications ? <DueReminder minutes={minutes} onOpen={onOpen} /> : null;
}
