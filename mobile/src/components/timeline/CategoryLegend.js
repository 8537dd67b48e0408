import { useLocale } from '../../hooks/useLocale.js';
import { LinkedText } from '../common/LinkedText.js';
import { Pill } from '../common/Pill.js';
import { Sheet } from '../common/Sheet.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { LabelMark, StarMark } from './BlockMarks.js';

function Meaning({ mark, name, description }) {
  return (
    <View className="flex-row gap-2">
      <View aria-hidden className="min-w-7 items-center pt-0.5">
        {mark}
      </View>
      <View className="flex-1">
        <Text size="sm" weight="semibold">
          {name}
        </Text>
        {description ? <LinkedText text={description} size="sm" tone="soft" /> : null}
      </View>
    </View>
  );
}

/** The colors of one day's blocks, each of which leads to its category's sessions, and the marks on them. */
export function CategoryLegend({ program, day, onOpen, onClose }) {
  const { t, text } = useLocale();
  const sessions = program.sessionsOn(day);
  const used = new Set(sessions.map((session) => session.categoryId));
  const usedLabels = new Set(sessions.flatMap((session) => session.labelIds));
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
      {program.labels
        .filter((label) => usedLabels.has(label.id))
        .map((label) => (
          <Meaning
            key={label.id}
            mark={<LabelMark label={label} />}
            name={text(label, 'name')}
            description={text(label, 'description')}
          />
        ))}
      <Meaning mark={<StarMark starred />} name={t('program.marks.session')} />
      <Meaning mark={<StarMark talks={2} />} name={t('program.marks.talks')} />
    </Sheet>
  );
}
