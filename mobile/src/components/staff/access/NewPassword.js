import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../../hooks/useLocale.js';
import { Button } from '../../common/Button.js';
import { Message } from '../../common/Message.js';
import { Secret } from './Secret.js';

export function NewPassword({ password, replacedOnPublish }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <Secret label={t('staff.password.title')} secret={password} note={t('staff.password.writeDown')} />
      {replacedOnPublish ? (
        <Message tone="warning">{t('staff.password.replacedOnPublish')}</Message>
      ) : (
        <Button
          icon="qr-code-outline"
          label={t('staff.password.toSheet')}
          onPress={() => navigation.push('StaffPage', { page: 'sheet' })}
        />
      )}
    </>
  );
}
