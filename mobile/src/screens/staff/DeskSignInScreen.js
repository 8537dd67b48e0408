import { SignInForm } from '../../components/account/SignInForm.js';
import { Card } from '../../components/common/Card.js';
import { Message } from '../../components/common/Message.js';
import { Text } from '../../components/common/Text.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { useLocale } from '../../hooks/useLocale.js';
import { signIn } from '../../store/account/joining.js';

/** `account` is that of somebody who is signed in and is not staff. */
export function DeskSignInScreen({ account }) {
  const { t } = useLocale();
  return (
    <DeskPage title={t('account.desk')}>
      {account && <Message tone="warning">{t('staff.signIn.notStaff', { email: account.email })}</Message>}
      <Card className="gap-3">
        <SignInForm
          key={account?.id}
          why={t('staff.signIn.why')}
          redeem={signIn}
          action={{ label: t('account.signIn') }}
        />
      </Card>
      <Text size="sm" tone="muted">
        {t('staff.signIn.noAccountYet')}
      </Text>
    </DeskPage>
  );
}
