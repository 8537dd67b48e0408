import { roleRequestSchema } from '@congress/core/accounts/schema.js';
import { MAX_BOOTH_NAME } from '@congress/core/accounts/signIn.js';
import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { grantRole } from '../../../store/staff/accounts.js';
import { Button } from '../../common/Button.js';
import { Card } from '../../common/Card.js';
import { Segments } from '../../common/Segments.js';
import { Text } from '../../common/Text.js';
import { TextField } from '../../common/TextField.js';
import { Problem } from '../Problem.js';
import { useDeskCall } from '../useDeskCall.js';

const ROLES = ['exhibitor', 'staff'];

/** Gives an address a role, or changes the one that it has. */
export function AccountForm({ onAdded }) {
  const { t } = useLocale();
  const { attempt, busy, failure } = useDeskCall();
  const [typed, setTyped] = useState({ email: '', role: ROLES[0], booth: '' });
  const [isChecked, setChecked] = useState(false);
  const change = (field) => (value) => setTyped((last) => ({ ...last, [field]: value }));
  const { data: account, error } = roleRequestSchema.safeParse(typed);
  const isFlawed = (field) => isChecked && error?.issues.some(({ path }) => path[0] === field);
  function add() {
    setChecked(true);
    if (account && !busy) attempt(grantRole(account), () => onAdded(account));
  }
  return (
    <Card className="gap-3">
      <Segments
        label={t('staff.accounts.role')}
        options={ROLES.map((value) => ({ value, label: t(`staff.accounts.roles.${value}`) }))}
        value={typed.role}
        onChange={change('role')}
      />
      <Text size="sm" tone="soft">
        {t(`staff.accounts.rights.${typed.role}`)}
      </Text>
      <TextField
        verbatim
        label={t('account.email')}
        inputMode="email"
        autoComplete="off"
        error={isFlawed('email') && t('account.badEmail')}
        onChangeText={change('email')}
        onSubmitEditing={add}
      />
      {typed.role === 'exhibitor' && (
        <TextField
          label={t('staff.accounts.booth')}
          hint={t('staff.accounts.boothHint')}
          defaultValue={typed.booth}
          error={isFlawed('booth') && t('staff.length', { max: MAX_BOOTH_NAME })}
          onChangeText={change('booth')}
          onSubmitEditing={add}
        />
      )}
      <Problem failure={failure} />
      <Button icon="person-add-outline" label={t('staff.accounts.add')} busy={busy} onPress={add} />
    </Card>
  );
}
