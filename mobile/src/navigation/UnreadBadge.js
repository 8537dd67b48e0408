import { useSelector } from 'react-redux';
import { CountBadge } from '../components/common/CountBadge.js';
import { View } from '../components/common/views.js';
import { selectUnreadCount } from '../store/notices/selectors.js';

export const UnreadBadge = () => (
  <View className="absolute -right-4 -top-1.5 flex-row justify-end native:w-12">
    <CountBadge count={useSelector(selectUnreadCount)} fixed />
  </View>
);
