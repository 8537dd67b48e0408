import { readCode, readEmail, SHORT_CODE_LENGTH } from '@congress/core/accounts/signIn.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useIsMounted } from '../../hooks/useIsMounted.js';
import { useLocale } from '../../hooks/useLocale.js';
import { sendCode } from '../../store/account/codes.js';
import { selectSession } from '../../store/account/slice.js';
import { Button } from '../common/Button.js';
import { Message } from '../common/Message.js';
import { Text } from '../common/Text.js';
import { TextField } from '../common/TextField.js';

/** Asks for an email and its code. `redeem(email, code)` is the thunk that uses them, and `action` its Button's props. */
export function SignInForm({ why, knownEmail = '', redeem, action, onDone }) {
  const { t } = useLocale();
  const { attempt, busy, problem } = useAttempt();
  const [typedEmail, setTypedEmail] = useState(useSelector(selectSession).expired ?? knownEmail);
  const [typedCode, setTypedCode] = useState('');
  const [step, setStep] = useState('email');
  const [isFlawed, setFlawed] = useState(false);
  const [digits, setDigits] = useState(SHORT_CODE_LENGTH);
  const [isCrowded, setCrowded] = useState(false);
  const isMounted = useIsMounted();
  const email = readEmail(typedEmail);
  const code = readCode(typedCode);

  const ifValid = (value, run) => () => {
    setFlawed(!value);
    if (value && !busy) run();
  };
  const send = ifValid(email, async () => {
    await attempt(sendCode(email, { onWait: () => setCrowded(true), isWanted: isMounted }), (sent) => {
      setDigits(sent.digits);
      setStep('mailed');
    });
    setCrowded(false);
  });
  const submit = ifValid(code, () => attempt(redeem(email, code), onDone));
  const failure = problem && <Message tone="danger">{problem}</Message>;

  return step === 'email' ? (
    <>
      <Text tone="soft">{why}</Text>
      <TextField
        key="email"
        verbatim
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        defaultValue={typedEmail}
        error={isFlawed && t('account.badEmail')}
        onChangeText={setTypedEmail}
        onSubmitEditing={send}
      />
      {failure}
      {isCrowded && <Message>{t('account.crowded')}</Message>}
      <Button label={t('account.sendCode')} busy={busy} onPress={send} />
      <Button kind="plain" label={t('account.haveCode')} onPress={ifValid(email, () => setStep('given'))} />
    </>
  ) : (
    <>
      <Text tone="soft">{t(`account.${step}`, { email })}</Text>
      <TextField
        key="code"
        verbatim
        autoFocus
        label={t('account.code', { digits })}
        inputMode="numeric"
        autoComplete="one-time-code"
        defaultValue={typedCode}
        error={isFlawed && t('account.badCode', { digits })}
        onChangeText={setTypedCode}
        onSubmitEditing={submit}
      />
      {failure}
      <Button {...action} busy={busy} onPress={submit} />
      <Button kind="plain" label={t('account.startOver')} onPress={ifValid(true, () => setStep('email'))} />
    </>
  );
}
