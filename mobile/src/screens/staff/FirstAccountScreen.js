import { readEmail } from '@congress/core/accounts/signIn.js';
import { useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Text } from '../../components/common/Text.js';
import { TextField } from '../../components/common/TextField.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Problem } from '../../components/staff/Problem.js';
import { useDeskCall } from '../../components/staff/useDeskCall.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createFirstAccount } from '../../store/staff/accounts.js';

/** Opened by the one-time link that the server prints. */
export function FirstAccountScreen({ route, navigation }) {
  const { t } = useLocale();
  const { attempt, busy, failure } = useDeskCall();
  const [typed, setTyped] = useState('');
  const [isFlawed, setFlawed] = useState(false);
  const toMenu = () => navigation.replace('Staff');
  function create() {
    const email = readEmail(typed);
    setFlawed(!email);
    if (email && !busy) attempt(createFirstAccount(route.params.key ?? '', email), toMenu);
  }
  return (
    <DeskPage title={t('account.desk')}>
      <Card className="gap-3">
        <Text heading size="lg" weight="bold">
          {t('staff.first.title')}
        </Text>
        <Text tone="soft">{t('staff.first.why')}</Text>
        <TextField
          verbatim
          label={t('account.email')}
          hint={t('staff.first.hint')}
          inputMode="email"
          autoComplete="email"
          error={isFlawed && t('account.badEmail')}
          onChangeText={setTyped}
          onSubmitEditing={create}
        />
        <Problem failure={failure} />
        <Button label={t('staff.first.create')} busy={busy} onPress={create} />
        {failure?.error.code === 'wrong_key' && <Button kind="plain" label={t('account.signIn')} onPress={toMenu} />}
      </Card>
    </DeskPage>
  );
}
