import { plainText } from '@congress/core/text/markup.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useStarred } from '../../hooks/useStarred.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { CategoryLabel } from './CategoryLabel.js';

/**
 * A session or a talk, as `resolveTarget` gives it, on a card that opens it.
 * `extraLabel` tells a screen reader what `children` show.
 */
export function TargetRow({ target, eyebrow, extraLabel, children }) {
  const { t, text, when, rooms } = useLocale();
  const navigation = useNavigation();
  const program = useProgram();
  const { type, id, record, talk, session, start, end } = target;
  const starred = useStarred(type, id);
  const title = text(record, 'title');
  const tags = [eyebrow, talk?.number, talk?.withdrawn && t('details.withdrawn')].filter(Boolean).join('  ·  ');
  const facts = [when(start, end), rooms(target.rooms)].filter(Boolean).join('  ·  ');

  return (
    <Card
      testID={`${type}-${id}`}
      label={[tags, plainText(title), facts, starred && t('common.starred'), extraLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.push(talk ? 'Talk' : 'Session', { id })}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        {!talk && <CategoryLabel category={program.category(session.categoryId)} />}
        <Text size="sm" weight="bold" tone={talk?.withdrawn ? 'danger' : 'brand'} className="max-w-full grow">
          {tags}
        </Text>
        {starred && <Icon name="star" size={16} tone="star" />}
      </View>
      <RichText source={title} weight="semibold" className={talk?.withdrawn ? 'line-through' : ''} />
      {facts ? (
        <Text size="sm" tone="soft">
          {facts}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}
