import { SignInForm } from '../../components/account/SignInForm.js';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { useLocale } from '../../hooks/useLocale.js';
import { signIn } from '../../store/account/joining.js';

export function SignInScreen({ route, navigation }) {
  const { t } = useLocale();
  const forStaff = route.params?.as === 'staff';
  // The composer is still open below, with its text.
  const isComposing = () => navigation.getState().routes.some(({ name }) => name === 'NoticeComposer');
  return (
    <Screen title={t('account.signIn')} subtitle={forStaff && t('account.staffTitle')}>
      <ScrollPage>
        <SignInForm
          why={t(forStaff ? 'account.staffWhy' : 'account.why')}
          redeem={signIn}
          action={{ label: t('account.signIn') }}
          onDone={() => (isComposing() ? navigation.goBack() : navigation.popTo('Settings'))}
        />
        <Button kind="plain" label={t('privacy.title')} onPress={() => navigation.push('Privacy')} />
      </ScrollPage>
    </Screen>
  );
}
