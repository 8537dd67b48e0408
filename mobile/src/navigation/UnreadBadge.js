import { useSelector } from 'react-redux';
import { CountBadge } from '../components/common/CountBadge.js';
import { selectUnreadCount } from '../store/notices/selectors.js';

export const UnreadBadge = () => (
  <CountBadge count={useSelector(selectUnreadCount)} className="absolute -top-1 left-5" />
);
