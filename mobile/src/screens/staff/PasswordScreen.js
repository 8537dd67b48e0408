import { useState } from 'react';
import { AskFirst } from '../../components/common/AskFirst.js';
import { Card } from '../../components/common/Card.js';
import { Message } from '../../components/common/Message.js';
import { Section } from '../../components/common/Section.js';
import { Text } from '../../components/common/Text.js';
import { PasswordCard } from '../../components/staff/access/PasswordCard.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Loaded } from '../../components/staff/Loaded.js';
import { Problem } from '../../components/staff/Problem.js';
import { useDeskCall, useDeskData } from '../../components/staff/useDeskCall.js';
import { useLocale } from '../../hooks/useLocale.js';
import { loadPasswords, revokeUnlocks } from '../../store/staff/passwords.js';

export function PasswordScreen() {
  const { t } = useLocale();
  const loading = useDeskData(loadPasswords);
  const { attempt, busy, failure } = useDeskCall();
  const [isRevoked, setRevoked] = useState(false);
  return (
    <DeskPage title={t('staff.menu.password.title')}>
      <Loaded from={loading}>
        {({ congresses }) =>
          congresses.map((congress) => <PasswordCard key={congress.congressId} congress={congress} />)
        }
      </Loaded>
      <Section title={t('staff.password.leak')}>
        <Card className="gap-2">
          <Text tone="soft">{t('staff.password.leakHow')}</Text>
          <Problem failure={failure} />
          {isRevoked && !failure && <Message tone="success">{t('staff.password.revoked')}</Message>}
          <AskFirst
            text="staff.password.revoke"
            busy={busy}
            onConfirm={() => attempt(revokeUnlocks(), () => setRevoked(true))}
          />
        </Card>
      </Section>
    </DeskPage>
  );
}
