import { RECENT_MINUTES } from '@congress/core/accounts/signIn.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { signIn } from '../../store/account/joining.js';
import { selectAccount } from '../../store/account/slice.js';
import { describeProblem, needsSignIn } from '../../store/staff/problems.js';
import { SignInForm } from '../account/SignInForm.js';
import { Message } from '../common/Message.js';
import { Sheet } from '../common/Sheet.js';

/** Says why a call of `useDeskCall` failed. Where a sign-in is all that it lacks, asks for one and then makes it again. */
export function Problem({ failure }) {
  const { t } = useLocale();
  const account = useSelector(selectAccount);
  const [declined, setDeclined] = useState(null);
  if (!failure) return null;
  const { error, retry } = failure;
  if (!needsSignIn(error)) return <Message tone="danger">{describeProblem(error)}</Message>;

  const why = t(`staff.signInAgain.${error.code}`, { minutes: RECENT_MINUTES });
  if (declined === failure) return <Message tone="warning">{why}</Message>;
  return (
    <Sheet title={t('staff.signInAgain.title')} onClose={() => setDeclined(failure)}>
      <SignInForm
        why={why}
        knownEmail={account?.email}
        redeem={signIn}
        action={{ label: t('account.signIn') }}
        onDone={retry}
      />
    </Sheet>
  );
}
