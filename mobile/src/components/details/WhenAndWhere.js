import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

const ROW = 'flex-row items-center gap-2';

function Room({ room }) {
  const { t, text } = useLocale();
  const navigation = useNavigation();
  const name = text(room, 'name');
  const link = room.floorMapId
    ? { label: t('details.onMap', { room: name }), onPress: () => navigation.push('FloorMap', { roomId: room.id }) }
    : { onPress: () => navigation.push('Room', { id: room.id }) };
  return (
    <Touchable className={`${ROW} min-h-11`} {...link}>
      <Icon name="location-outline" size={20} />
      <Text weight="semibold" tone="brand" className="shrink">
        {name}
      </Text>
      <Icon name={room.floorMapId ? 'map-outline' : 'chevron-forward'} size={16} />
    </Touchable>
  );
}

export function WhenAndWhere({ target }) {
  const { when } = useLocale();
  return (
    <View>
      <View className={`${ROW} min-h-8`}>
        <Icon name="time-outline" size={20} />
        <Text weight="semibold" className="shrink">
          {when(target.start, target.end)}
        </Text>
      </View>
      {target.rooms.map((room) => (
        <Room key={room.id} room={room} />
      ))}
    </View>
  );
}
