import { mayEdit } from '@congress/core/notices/notices.js';
import { useSelector } from 'react-redux';
import { NoticeBoard } from '../../components/notices/NoticeBoard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAccount } from '../../store/account/slice.js';
import { selectVisibleNotices } from '../../store/notices/selectors.js';

export function OwnNoticesScreen() {
  const { t } = useLocale();
  const account = useSelector(selectAccount);
  const notices = useSelector(selectVisibleNotices).filter((notice) => mayEdit(account, notice));
  return <NoticeBoard title={t('notices.own')} notices={notices} />;
}
