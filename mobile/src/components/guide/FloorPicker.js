import { floorName } from '@congress/core/program/venue.js';
import { useRef } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Pill } from '../common/Pill.js';
import { Reveal } from '../common/Reveal.js';
import { ScrollView, View } from '../common/views.js';

/** The floors in a line. While another is on show, a pin marks the floor of the chosen `room`. */
export function FloorPicker({ floors, shown, room, onSelect }) {
  const { t, language } = useLocale();
  const scroller = useRef(null);
  return (
    <View role="radiogroup" aria-label={t('guide.floors')} className="items-center">
      <ScrollView ref={scroller} horizontal className="max-w-full" contentContainerClassName="gap-2 px-4 py-1">
        {floors.map((floor) => (
          <Reveal key={floor.id} scroller={scroller} when={floor === shown}>
            <Pill
              role="radio"
              label={floorName(floor, language)}
              icon={floor !== shown && floor.id === room?.floorMapId ? 'location' : undefined}
              selected={floor === shown}
              onPress={() => onSelect(floor)}
            />
          </Reveal>
        ))}
      </ScrollView>
    </View>
  );
}
