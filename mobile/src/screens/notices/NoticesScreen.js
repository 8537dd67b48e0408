import { useSelector } from 'react-redux';
import { NoticeBoard } from '../../components/notices/NoticeBoard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectVisibleNotices } from '../../store/notices/selectors.js';

export function NoticesScreen() {
  const { t } = useLocale();
  return <NoticeBoard title={t('shell.more.notices')} notices={useSelector(selectVisibleNotices)} />;
}
