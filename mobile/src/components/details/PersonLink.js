import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

/** A name that opens the person. `role` comes before it and `detail` after it. */
export function PersonLink({ person, role, detail }) {
  const { text } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      className="min-h-11 max-w-full flex-row flex-wrap content-center items-center gap-x-2 py-1"
      onPress={() => navigation.push('Person', { id: person.id })}
    >
      {role ? (
        <Text size="xs" weight="bold" tone="warning" className="rounded-sm bg-warning-tint px-1.5 py-0.5">
          {role}
        </Text>
      ) : null}
      <Text weight="semibold" tone="brand" className="max-w-full">
        {text(person, 'name')}
      </Text>
      {detail ? (
        <Text size="sm" tone="muted" className="max-w-full">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}
