import { useLocale } from '../../hooks/useLocale.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { RoomLink } from './RoomLink.js';

export function WhenAndWhere({ target }) {
  const { when } = useLocale();
  return (
    <View>
      <View className="min-h-8 flex-row items-center gap-2">
        <Icon name="time-outline" size={20} />
        <Text weight="semibold" className="shrink">
          {when(target.start, target.end)}
        </Text>
      </View>
      {target.rooms.map((room) => (
        <RoomLink key={room.id} room={room} />
      ))}
    </View>
  );
}
