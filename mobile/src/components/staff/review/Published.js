import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../../hooks/useLocale.js';
import { Button } from '../../common/Button.js';
import { Card } from '../../common/Card.js';
import { Message } from '../../common/Message.js';
import { NewPassword } from '../access/NewPassword.js';

export function Published({ published: { version, password, undidEdits } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <Message tone="success">{t('staff.publish.done', { version })}</Message>
      {password && (
        <Card className="gap-2">
          <NewPassword password={password} />
        </Card>
      )}
      {undidEdits && (
        <>
          <Message tone="warning">{t('staff.publish.noticesStay')}</Message>
          <Button label={t('notices.own')} onPress={() => navigation.push('OwnNotices')} />
        </>
      )}
      <Button kind="secondary" label={t('staff.toMenu')} onPress={() => navigation.popTo('Staff')} />
    </>
  );
}
