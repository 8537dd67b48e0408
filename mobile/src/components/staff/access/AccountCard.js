import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { issueCode, removeRole } from '../../../store/staff/accounts.js';
import { Badge } from '../../common/Badge.js';
import { Button } from '../../common/Button.js';
import { Card } from '../../common/Card.js';
import { ConfirmDialog } from '../../common/ConfirmDialog.js';
import { IconButton } from '../../common/IconButton.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';
import { Problem } from '../Problem.js';
import { useDeskCall } from '../useDeskCall.js';
import { Secret } from './Secret.js';

export function AccountCard({ account: { email, role, booth }, onRemoved }) {
  const { t } = useLocale();
  const { attempt, busy, failure } = useDeskCall();
  const [issued, setIssued] = useState(null);
  const [isAsking, setAsking] = useState(false);
  const remove = () => attempt(removeRole(email), onRemoved);
  return (
    <Card testID={`account-${email}`} className="gap-2">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="shrink grow basis-48 gap-1">
          <Badge label={[t(`staff.accounts.roles.${role}`), booth].filter(Boolean).join(' · ')} />
          <Text selectable weight="semibold">
            {email}
          </Text>
        </View>
        <Button
          kind="secondary"
          icon="keypad-outline"
          label={t('staff.accounts.issue')}
          disabled={busy}
          onPress={() => attempt(issueCode(email), setIssued)}
        />
        <IconButton
          icon="person-remove-outline"
          tone="danger"
          label={t('staff.accounts.removeNamed', { email })}
          disabled={busy}
          onPress={() => setAsking(true)}
        />
      </View>
      <Problem failure={failure} />
      {issued && (
        <Secret
          label={t('staff.accounts.code')}
          secret={issued.code}
          note={t('staff.accounts.codeNote', { minutes: Math.round(issued.expiresInSeconds / 60) })}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('staff.accounts.removeQuestion', { email })}
          message={t('staff.accounts.removeDetail')}
          actions={[{ label: t('staff.accounts.remove'), kind: 'danger', onPress: remove }]}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
