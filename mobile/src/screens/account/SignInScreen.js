import { SignInForm } from '../../components/account/SignInForm.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { useLocale } from '../../hooks/useLocale.js';

export function SignInScreen({ route, navigation }) {
  const { t } = useLocale();
  const forStaff = route.params?.as === 'staff';
  return (
    <Screen title={t('account.signIn')} subtitle={forStaff && t('account.staffTitle')}>
      <ScrollPage>
        <SignInForm forStaff={forStaff} onDone={() => navigation.popTo('Settings')} />
      </ScrollPage>
    </Screen>
  );
}
