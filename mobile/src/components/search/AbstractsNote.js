import { memo } from 'react';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { openUnlockSheet } from '../../store/abstracts/sheet.js';
import { Button } from '../common/Button.js';
import { Message } from '../common/Message.js';
import { View } from '../common/views.js';

/** Says that abstracts were not all searched, and why: `gap` is from useSearch. */
export const AbstractsNote = memo(function AbstractsNote({ gap }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const unlock = <Button kind="plain" label={t('search.unlock')} onPress={() => dispatch(openUnlockSheet())} />;
  return (
    <View className="px-3 pt-3 roomy:px-4">
      <Message action={gap === 'locked' && unlock}>{t(`search.abstracts.${gap}`)}</Message>
    </View>
  );
});
