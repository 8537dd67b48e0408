import { mayPost } from '@congress/core/notices/notices.js';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAccount } from '../../store/account/slice.js';
import { Card } from '../common/Card.js';
import { MenuRow } from '../common/MenuRow.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';

export function StaffSettings() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const account = useSelector(selectAccount);
  const open =
    (...route) =>
    () =>
      navigation.navigate(...route);
  return (
    <Section title={t('account.staffTitle')}>
      {!account && (
        <Card flush>
          <MenuRow icon="log-in-outline" title={t('account.staffSignIn')} onPress={open('SignIn', { as: 'staff' })} />
        </Card>
      )}
      {account && !mayPost(account) && (
        <Card>
          <Text tone="soft">{t('account.noRole')}</Text>
        </Card>
      )}
      {mayPost(account) && (
        <Card flush>
          <MenuRow
            icon="create-outline"
            title={t('notices.write')}
            detail={account.booth || t('notices.organizer')}
            onPress={open('NoticeComposer')}
          />
          <MenuRow icon="megaphone-outline" title={t('notices.own')} onPress={open('OwnNotices')} />
          {account.role === 'staff' && (
            <MenuRow icon="briefcase-outline" title={t('account.desk')} onPress={open('Staff')} />
          )}
        </Card>
      )}
    </Section>
  );
}
