import { contrast } from '@congress/core/program/edits.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Card } from '../common/Card.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { Fact } from './Fact.js';

const ROUTES = { session: 'Session', talk: 'Talk' };

const EDIT_ICONS = {
  session: 'albums-outline',
  chairs: 'person-outline',
  speakers: 'person-outline',
  coauthors: 'people-outline',
  labels: 'pricetag-outline',
  board: 'easel-outline',
};

function Edit({ field, before, after }) {
  const { t, language } = useLocale();
  const [was, now] = contrast(before, after, language);
  return <Fact icon={EDIT_ICONS[field] ?? 'create-outline'} label={t(`updates.fields.${field}`)} now={now} was={was} />;
}

function Rooms({ before, after }) {
  const { t, language } = useLocale();
  const [was, now] = contrast(before, after, language).map((names) => names || t('updates.noRoom'));
  return <Fact icon="location-outline" now={now} was={was} />;
}

export function RenamedRoomCard({ entry }) {
  return (
    <Card>
      <Rooms before={[entry.before]} after={[entry]} />
    </Card>
  );
}

/** One entry of `diffPrograms`. It opens its session or talk, if the program still has it. */
export function ChangeCard({ group, entry }) {
  const { text, when, rooms } = useLocale();
  const navigation = useNavigation();
  const exists = Boolean(useProgram()[entry.type](entry.id));
  const { before, edits = [] } = entry;
  const isGone = group === 'removed' || group === 'withdrawn';
  return (
    <Card className="gap-1" onPress={exists ? () => navigation.push(ROUTES[entry.type], { id: entry.id }) : undefined}>
      {entry.number !== '' && (
        <Text size="xs" weight="bold" tone="muted">
          {text(entry, 'number')}
        </Text>
      )}
      <RichText
        source={text(entry, 'title')}
        weight="semibold"
        tone={isGone ? 'muted' : 'ink'}
        className={isGone ? 'line-through' : undefined}
      />
      <Fact
        icon="time-outline"
        now={when(entry.start, entry.end)}
        was={entry.newTime ? when(before.start, before.end) : undefined}
      />
      {entry.newRoom ? (
        <Rooms before={before.rooms} after={entry.rooms} />
      ) : (
        <Fact icon="location-outline" now={rooms(entry.rooms)} />
      )}
      {edits.map((edit) => (
        <Edit key={edit.field} {...edit} />
      ))}
    </Card>
  );
}
