import { REMINDER_MINUTES } from '@congress/core/schedule/reminders.js';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { openAppSettings } from '../../platform/calendars/calendars.js';
import { watchForeground } from '../../platform/lifecycle.js';
import { hasNotifications } from '../../platform/notifications.js';
import { mayNotify, setReminderMinutes } from '../../store/reminders/reminders.js';
import { selectReminderMinutes } from '../../store/reminders/setting.js';
import { Button } from '../common/Button.js';
import { ChoiceRow } from '../common/ChoiceRow.js';
import { IconButton } from '../common/IconButton.js';
import { Message } from '../common/Message.js';
import { Sheet } from '../common/Sheet.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

function ReminderSheet({ minutes, isRefused, onChoose, onClose }) {
  const { t } = useLocale();
  const settings = <Button kind="plain" label={t('calendar.openSettings')} onPress={openAppSettings} />;
  return (
    <Sheet
      title={t('reminders.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {isRefused && (
        <Message tone="danger" action={settings}>
          {t('reminders.refused')}
        </Message>
      )}
      <Text tone="soft">{t(hasNotifications ? 'reminders.onPhone' : 'reminders.inBrowser')}</Text>
      <View role="radiogroup" aria-label={t('reminders.title')}>
        {[0, ...REMINDER_MINUTES].map((option) => (
          <ChoiceRow
            key={option}
            single
            label={option ? t('reminders.before', { minutes: option }) : t('reminders.off')}
            checked={option === minutes}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
      {minutes > 0 && Platform.OS === 'android' && <Message action={settings}>{t('reminders.exact')}</Message>}
    </Sheet>
  );
}

/** The bell, which shows whether reminders come, and its sheet. */
export function ReminderButton() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const minutes = useSelector(selectReminderMinutes) ?? 0;
  const [isOpen, setOpen] = useState(false);
  const [isRefused, setRefused] = useState(false);

  // Permission can be taken away, or given, in the system's settings.
  useEffect(() => {
    if (!minutes && !isRefused) return undefined;
    const check = () =>
      mayNotify().then(
        (allowed) => setRefused(!allowed),
        () => {},
      );
    if (minutes) check();
    return watchForeground((isInForeground) => isInForeground && check());
  }, [minutes, isRefused]);

  const choose = async (option) => setRefused(!(await dispatch(setReminderMinutes(option))));
  const isBlocked = minutes > 0 && isRefused;
  return (
    <>
      <IconButton
        icon={isBlocked ? 'notifications-off' : minutes ? 'notifications' : 'notifications-outline'}
        tone={isBlocked ? 'danger' : 'brand'}
        label={t('reminders.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ReminderSheet {...{ minutes, isRefused }} onChoose={choose} onClose={() => setOpen(false)} />}
    </>
  );
}
