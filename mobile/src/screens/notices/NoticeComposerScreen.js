import { mayEdit, mayPost } from '@congress/core/notices/notices.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { StaffSettings } from '../../components/account/StaffSettings.js';
import { Message } from '../../components/common/Message.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { NoticeForm } from '../../components/notices/NoticeForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAccount } from '../../store/account/slice.js';
import { selectVisibleNotices } from '../../store/notices/selectors.js';

export function NoticeComposerScreen({ route }) {
  const { t } = useLocale();
  const id = route.params?.id;
  const account = useSelector(selectAccount);
  const notice = useSelector(selectVisibleNotices).find((candidate) => candidate.id === id);
  const isAllowed = id ? notice && mayEdit(account, notice) : mayPost(account);
  // Once open, the form stays: losing the role or the notice meanwhile must not take the typed text with it.
  const [opened, setOpened] = useState(null);
  if (isAllowed && (!opened || opened.id !== id)) setOpened({ id, notice });

  return (
    <Screen title={t(id ? 'notices.editTitle' : 'notices.write')}>
      <ScrollPage>
        {opened ? (
          <NoticeForm key={opened.id} notice={opened.notice} />
        ) : (
          <Message>{t('account.problems.forbidden')}</Message>
        )}
        {!account && <StaffSettings />}
      </ScrollPage>
    </Screen>
  );
}
