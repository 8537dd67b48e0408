import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { readClipboard } from '../../platform/clipboard.js';
import { attemptEnded, selectUnlockSheet } from '../../store/abstracts/sheet.js';
import { submitPassword } from '../../store/abstracts/unlock.js';
import { selectTriesLeft, selectWaitSeconds } from '../../store/abstracts/wait.js';
import { offlineChanged, reconnected } from '../../store/connection.js';
import { listen } from '../../store/listen.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Message } from '../common/Message.js';
import { Text } from '../common/Text.js';
import { TextField } from '../common/TextField.js';
import { View } from '../common/views.js';

// These are about what was typed, and stand beside the field. The others are about the way to the server.
const FIELD_PROBLEMS = ['incorrect', 'empty'];
const WARN_AT_TRIES_LEFT = 2;

function WhereToLook() {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-3 rounded bg-brand-tint p-3">
      <Icon name="book-outline" size={28} tone="brand" />
      <Text size="sm" className="flex-1">
        {t('abstracts.whereToLook')}
      </Text>
    </View>
  );
}

function Notes({ stage, problem, seconds }) {
  const { t } = useLocale();
  const triesLeft = useSelector(selectTriesLeft);
  if (seconds) {
    // The seconds stand outside the message, so that a screen reader does not say each one.
    return (
      <>
        <Message tone="warning">{t('abstracts.tooManyTries')}</Message>
        <Text role="timer" weight="bold" className="text-center">
          {t('abstracts.tryAgainIn', { count: seconds })}
        </Text>
      </>
    );
  }
  if (stage === 'busy') return <Message tone="info">{t('abstracts.crowded')}</Message>;
  if (problem === 'incorrect') {
    return (
      <Text size="sm" tone="soft">
        {triesLeft <= WARN_AT_TRIES_LEFT ? t('abstracts.triesLeft', { count: triesLeft }) : t('abstracts.mindCase')}
      </Text>
    );
  }
  if (!problem || problem === 'empty' || problem === 'blocked') return null;
  return (
    <>
      <Message tone={problem === 'offline' ? 'warning' : 'danger'}>{t(`abstracts.problems.${problem}`)}</Message>
      {problem === 'offline' && (
        <Text size="sm" tone="soft">
          {t('abstracts.willRetry')}
        </Text>
      )}
    </>
  );
}

export function PasswordForm() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { stage, problem } = useSelector(selectUnlockSheet);
  const seconds = useSelector(selectWaitSeconds);
  // Where height is short, the field and what it answers come first.
  const cramped = useIsCramped();
  const typed = useRef('');
  const [shown, setShown] = useState(false);
  // The field is uncontrolled, and takes pasted text by starting anew.
  const [pasted, setPasted] = useState({ text: '', times: 0 });
  const submit = () => dispatch(submitPassword(typed.current));

  useEffect(() => {
    if (problem !== 'offline') return undefined;
    const retry = ({ payload: isOffline }) => isOffline || dispatch(submitPassword(typed.current));
    return dispatch(listen([reconnected, offlineChanged], retry));
  }, [dispatch, problem]);

  function change(text) {
    typed.current = text;
    // Also ends the wait for a connection: a half-corrected password must not be sent.
    if (problem) dispatch(attemptEnded());
  }

  async function paste() {
    const text = (await readClipboard()).trim();
    if (!text) return;
    change(text);
    setPasted(({ times }) => ({ text, times: times + 1 }));
  }

  return (
    <>
      {!cramped && <WhereToLook />}
      <TextField
        key={pasted.times}
        label={t('abstracts.password')}
        defaultValue={pasted.text}
        onChangeText={change}
        onSubmitEditing={submit}
        error={FIELD_PROBLEMS.includes(problem) ? t(`abstracts.problems.${problem}`) : undefined}
        verbatim
        autoFocus
        autoComplete="off"
        secureTextEntry={!shown}
        returnKeyType="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        trailing={
          <View className="flex-row">
            <IconButton icon="clipboard-outline" label={t('abstracts.paste')} onPress={paste} />
            <IconButton
              icon={shown ? 'eye-off-outline' : 'eye-outline'}
              label={t(shown ? 'abstracts.hide' : 'abstracts.show')}
              onPress={() => setShown(!shown)}
            />
          </View>
        }
      />
      <Notes stage={stage} problem={problem} seconds={seconds} />
      <Button
        icon="lock-open-outline"
        label={t('abstracts.unlock')}
        busy={stage !== 'typing'}
        disabled={seconds > 0}
        onPress={submit}
      />
      {cramped && <WhereToLook />}
    </>
  );
}
