import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

/** A name that opens the person, after `role` and before `detail`. A `brief` detail stays beside it, in two lines. */
export function PersonLink({ person, role, detail, brief = false }) {
  const { text } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      className={`min-h-11 min-w-11 max-w-full flex-row content-center items-center gap-x-1.5 ${brief ? '' : 'flex-wrap'}`}
      onPress={() => navigation.push('Person', { id: person.id })}
    >
      {role ? (
        <Text size="xs" weight="bold" tone="warning" className="rounded-sm bg-warning-tint px-1.5 py-0.5">
          {role}
        </Text>
      ) : null}
      <Text size="sm" weight="semibold" tone="brand" className="max-w-full">
        {text(person, 'name')}
      </Text>
      {detail ? (
        <Text size="xs" tone="muted" numberOfLines={brief ? 2 : undefined} className={brief ? 'flex-1' : 'max-w-full'}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}
