import { useState } from 'react';
import { SignInForm } from '../../components/account/SignInForm.js';
import { Message } from '../../components/common/Message.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Text } from '../../components/common/Text.js';
import { useLocale } from '../../hooks/useLocale.js';
import { deleteAccountByCode } from '../../store/account/leaving.js';

/** The address that the stores ask for, where someone who no longer has the app can delete an account. */
export function DeleteAccountScreen() {
  const { t } = useLocale();
  const [isDone, setDone] = useState(false);
  return (
    <Screen title={t('privacy.deletion.title')}>
      <ScrollPage>
        {isDone ? (
          <Message tone="success">{t('privacy.deletion.done')}</Message>
        ) : (
          <>
            <Text>{t('privacy.deletion.what')}</Text>
            <SignInForm
              why={t('privacy.deletion.why')}
              redeem={deleteAccountByCode}
              action={{ kind: 'danger', label: t('account.delete.label') }}
              onDone={() => setDone(true)}
            />
          </>
        )}
      </ScrollPage>
    </Screen>
  );
}
