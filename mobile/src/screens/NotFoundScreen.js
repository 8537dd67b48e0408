import { useNavigation } from '@react-navigation/native';
import { Button } from '../components/common/Button.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Screen } from '../components/common/Screen.js';
import { ScrollPage } from '../components/common/ScrollPage.js';
import { useLocale } from '../hooks/useLocale.js';

export function NotFoundScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen title={t('shell.notFound.title')}>
      <ScrollPage>
        <EmptyState icon="help-circle-outline" title={t('shell.notFound.title')} hint={t('shell.notFound.hint')}>
          <Button label={t('shell.notFound.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Timeline' })} />
        </EmptyState>
      </ScrollPage>
    </Screen>
  );
}
