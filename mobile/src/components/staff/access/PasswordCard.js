import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { setPassword } from '../../../store/staff/passwords.js';
import { Badge } from '../../common/Badge.js';
import { Button } from '../../common/Button.js';
import { Card } from '../../common/Card.js';
import { ConfirmDialog } from '../../common/ConfirmDialog.js';
import { Segments } from '../../common/Segments.js';
import { Text } from '../../common/Text.js';
import { TextField } from '../../common/TextField.js';
import { Problem } from '../Problem.js';
import { useDeskCall } from '../useDeskCall.js';
import { NewPassword } from './NewPassword.js';

const WAYS = ['generated', 'typed'];

function PasswordForm({ congress: { congressId, hasPassword }, onSet }) {
  const { t } = useLocale();
  const { attempt, busy, failure } = useDeskCall();
  const [way, setWay] = useState(WAYS[0]);
  const [typed, setTyped] = useState('');
  const [isAsking, setAsking] = useState(false);
  const set = () => attempt(setPassword(congressId, way === 'typed' ? typed : undefined), onSet);
  const label = t(hasPassword ? 'staff.password.replace' : 'staff.password.set');
  return (
    <>
      <Text tone="soft">{t(hasPassword ? 'staff.password.isSet' : 'staff.password.isNotSet')}</Text>
      <Segments
        label={label}
        options={WAYS.map((value) => ({ value, label: t(`staff.password.ways.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'typed' && (
        <TextField
          verbatim
          autoComplete="off"
          label={t('staff.password.field')}
          hint={t('staff.password.rule')}
          defaultValue={typed}
          onChangeText={setTyped}
        />
      )}
      <Problem failure={failure} />
      <Button
        kind={hasPassword ? 'secondary' : 'primary'}
        label={label}
        busy={busy}
        disabled={way === 'typed' && !typed.trim()}
        onPress={hasPassword ? () => setAsking(true) : set}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('staff.password.question')}
          message={t('staff.password.consequence')}
          actions={[{ label, kind: 'danger', onPress: set }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** One congress's password: the published one's, or the draft's. */
export function PasswordCard({ congress }) {
  const { t } = useLocale();
  const [made, setMade] = useState(null);
  return (
    <Card className="gap-2">
      <Badge label={t(congress.isPublished ? 'staff.history.live' : 'staff.draft.badge')} />
      <Text heading size="lg" weight="bold">
        {congress.congressName}
      </Text>
      {congress.isSample && <Text tone="soft">{t('staff.password.sample')}</Text>}
      {!congress.isSample && (made ? <NewPassword {...made} /> : <PasswordForm congress={congress} onSet={setMade} />)}
    </Card>
  );
}
