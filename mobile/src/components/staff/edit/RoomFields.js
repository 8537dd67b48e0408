import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { useProgram } from '../../../hooks/useProgram.js';
import { ChoiceRow } from '../../common/ChoiceRow.js';
import { Pill } from '../../common/Pill.js';
import { View } from '../../common/views.js';

export function RoomFields({ values: { roomIds }, change }) {
  const { t, text } = useLocale();
  const { rooms } = useProgram();
  const [takesSeveral, setTakesSeveral] = useState(roomIds.length > 1);
  const toggled = (id) => (roomIds.includes(id) ? roomIds.filter((other) => other !== id) : [...roomIds, id]);
  return (
    <View>
      <View
        role={takesSeveral ? 'group' : 'radiogroup'}
        aria-label={t('staff.edit.kinds.room')}
        className="flex-row flex-wrap gap-x-2"
      >
        {rooms.map((room) => (
          <Pill
            key={room.id}
            role={takesSeveral ? 'checkbox' : 'radio'}
            label={text(room, 'name')}
            selected={roomIds.includes(room.id)}
            onPress={() => change({ roomIds: takesSeveral ? toggled(room.id) : [room.id] })}
          />
        ))}
      </View>
      <ChoiceRow
        label={t('staff.edit.severalRooms')}
        checked={takesSeveral}
        onPress={() => {
          setTakesSeveral(!takesSeveral);
          if (takesSeveral) change({ roomIds: roomIds.slice(0, 1) });
        }}
      />
    </View>
  );
}
