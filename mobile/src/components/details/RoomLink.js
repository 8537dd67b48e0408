import { isOnMap } from '@congress/core/program/venue.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

/** Leads to a room on the floor map or, if the map cannot show it, to its sessions. */
export function RoomLink({ room }) {
  const { t, text } = useLocale();
  const navigation = useNavigation();
  const name = text(room, 'name');
  const link = isOnMap(room)
    ? { label: t('details.onMap', { room: name }), onPress: () => navigation.push('FloorMap', { roomId: room.id }) }
    : { onPress: () => navigation.push('Room', { id: room.id }) };
  return (
    <Touchable className="min-h-11 max-w-full flex-row items-center gap-1.5" {...link}>
      <Icon name="location-outline" size={18} />
      <Text size="sm" weight="semibold" tone="brand" className="shrink">
        {name}
      </Text>
      <Icon name={isOnMap(room) ? 'map-outline' : 'chevron-forward'} size={16} />
    </Touchable>
  );
}
