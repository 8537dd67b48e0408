import { isUpdated } from '@congress/core/folder/targets.js';
import { tagsOf } from '@congress/core/folder/views.js';
import { formatTime } from '@congress/core/schedule/talkTimes.js';
import { plainText } from '@congress/core/text/markup.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { setChosen } from '../../store/folder/choices.js';
import { selectTagRecords } from '../../store/folder/selectors.js';
import { Badge } from '../common/Badge.js';
import { Card } from '../common/Card.js';
import { Pill } from '../common/Pill.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { RoomLink } from '../details/RoomLink.js';
import { StarButton } from '../folder/StarButton.js';
import { TagName } from '../folder/TagName.js';
import { soleSpeakers, statusText } from '../program/targetTexts.js';

function ChoiceButton({ item: { favorite, state }, name }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const isChosen = state === 'chosen';
  const label = t(isChosen ? 'day.chosen' : state === 'aside' ? 'day.chooseInstead' : 'day.choose');
  return (
    <Pill
      role="button"
      label={label}
      aria-label={`${label}: ${name}`}
      aria-checked={undefined}
      aria-pressed={isChosen}
      selected={isChosen}
      icon={isChosen ? 'checkmark' : undefined}
      onPress={() => dispatch(setChosen(favorite.id, !isChosen))}
    />
  );
}

/** An item of planDay that the program has. `moment` says that it is on now or next, as `{tone, label}`. */
export function DayItem({ item, moment, isOver }) {
  const locale = useLocale();
  const { t, text, language } = locale;
  const navigation = useNavigation();
  const program = useProgram();
  const narrow = useIsNarrow();
  const { favorite, slot, state } = item;
  const { type, id, talk, session, rooms } = slot;
  const tags = tagsOf(favorite, useSelector(selectTagRecords));

  const title = text(slot.record, 'title');
  const name = plainText(title);
  const time = formatTime(slot, language);
  const status = statusText(slot, locale);
  const speakers = soleSpeakers(program, talk ? { talkIds: [id] } : session, locale);
  const board = talk?.board && `${t('details.board')} ${talk.board}`;
  const byline = [talk ? talk.number : text(session, 'code'), board, speakers].filter(Boolean).join('  ·  ');
  const badges = [
    moment,
    status && { tone: 'danger', label: status },
    state === 'clash' && { tone: 'warning', label: t('day.clash') },
    state === 'aside' && { tone: 'soft', label: t('day.aside') },
    isUpdated(program, favorite) && { tone: 'warning', label: t('folder.updated') },
  ].filter(Boolean);
  const isQuiet = isOver || state === 'aside' || !item.isOn;
  // The time stands in this margin, unless the text is too large for one.
  const indent = narrow ? 'pl-3' : 'pl-20';

  return (
    <Card flush testID={`day-${type}-${id}`}>
      <Touchable
        testID={`${type}-${id}`}
        label={[name, time, byline, ...badges.map(({ label }) => label)].filter(Boolean).join(', ')}
        onPress={() => navigation.push(talk ? 'Talk' : 'Session', { id })}
        className={`mr-11 min-h-16 gap-1 pt-3 ${indent} ${rooms.length > 0 ? '' : 'pb-3'}`}
      >
        <Text
          size="sm"
          weight="bold"
          tone={isQuiet ? 'muted' : 'brand'}
          className={narrow ? '' : 'absolute left-3 top-3 w-16 pt-0.5'}
        >
          {time}
        </Text>
        {badges.length > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
        <RichText
          source={title}
          weight={isQuiet ? 'regular' : 'semibold'}
          tone={isQuiet ? 'muted' : 'ink'}
          className={status ? 'line-through' : ''}
        />
        {byline ? (
          <Text size="sm" tone={isQuiet ? 'muted' : 'soft'}>
            {byline}
          </Text>
        ) : null}
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-x-3">
            {tags.map((tag) => (
              <TagName key={tag.id} tag={tag} size="sm" tone="soft" />
            ))}
          </View>
        )}
      </Touchable>
      <View className="absolute right-0 top-0">
        <StarButton type={type} id={id} name={name} />
      </View>
      <View className={`flex-row flex-wrap items-center justify-between gap-x-3 pr-3 ${indent}`}>
        {rooms.map((room) => (
          <RoomLink key={room.id} room={room} />
        ))}
        {state !== 'clear' && <ChoiceButton item={item} name={name} />}
      </View>
    </Card>
  );
}
