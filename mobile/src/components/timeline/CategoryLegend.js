import { useLocale } from '../../hooks/useLocale.js';
import { Pill } from '../common/Pill.js';
import { Sheet } from '../common/Sheet.js';
import { View } from '../common/views.js';

/** The colors of one day's blocks. Each leads to its category's sessions. */
export function CategoryLegend({ program, day, onOpen, onClose }) {
  const { t, text } = useLocale();
  const used = new Set(program.sessionsOn(day).map((session) => session.categoryId));
  return (
    <Sheet title={t('program.legend')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-x-2">
        {program.categories
          .filter((category) => used.has(category.id))
          .map((category) => (
            <Pill
              key={category.id}
              label={text(category, 'name')}
              color={category.color}
              onPress={() => onOpen(category.id)}
            />
          ))}
      </View>
    </Sheet>
  );
}
