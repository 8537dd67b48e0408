import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Section } from '../../components/common/Section.js';
import { AccountCard } from '../../components/staff/access/AccountCard.js';
import { AccountForm } from '../../components/staff/access/AccountForm.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Loaded } from '../../components/staff/Loaded.js';
import { useDeskData } from '../../components/staff/useDeskCall.js';
import { useLocale } from '../../hooks/useLocale.js';
import { loadAccounts } from '../../store/staff/accounts.js';
import { showToast } from '../../store/toasts.js';

export function AccountsScreen() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const loading = useDeskData(loadAccounts);
  const [added, setAdded] = useState(0);
  function finishAdding({ email }) {
    dispatch(showToast({ text: t('staff.accounts.added', { email }), tone: 'success' }));
    setAdded(added + 1);
    loading.reload();
  }
  return (
    <DeskPage title={t('staff.menu.accounts.title')}>
      <Section title={t('staff.accounts.new')}>
        <AccountForm key={added} onAdded={finishAdding} />
      </Section>
      <Section title={t('staff.accounts.list')}>
        <Loaded from={loading}>
          {({ accounts }) =>
            accounts.map((account) => <AccountCard key={account.id} account={account} onRemoved={loading.reload} />)
          }
        </Loaded>
      </Section>
    </DeskPage>
  );
}
