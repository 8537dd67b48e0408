import { plainText } from '@congress/core/text/markup.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useStarred } from '../../hooks/useStarred.js';
import { Badge } from '../common/Badge.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { BoardNumber } from './BoardNumber.js';
import { CategoryLabel } from './CategoryLabel.js';
import { LabelBadges } from './LabelBadge.js';
import { StarCard } from './StarCard.js';
import { soleSpeakers, sponsorText, statusText, timeText } from './targetTexts.js';

const joined = (parts, between = '  ·  ') => parts.filter(Boolean).join(between);

/**
 * A session or a talk, as `resolveTarget` gives it, on a card that opens it and has its star. Under a heading that says
 * the day, leave out `withDay`. `extraLabel` tells a screen reader what `children` show, which may hold no button.
 */
export function TargetRow({ target, eyebrow, withDay = true, extraLabel, className, children }) {
  const locale = useLocale();
  const { t, text, day, rooms } = locale;
  const navigation = useNavigation();
  const program = useProgram();
  const { type, id, record, talk, session } = target;
  const starred = useStarred(type, id);

  const title = text(record, 'title');
  const name = plainText(title);
  const tags = joined([eyebrow, talk?.number]);
  const status = statusText(target, locale);
  const time = joined([withDay && day(target.start), timeText(program, target, locale)], ' ');
  const place = rooms(target.rooms);
  const speakers = !talk && soleSpeakers(program, session, locale);
  const sponsor = !talk && sponsorText(session, locale);
  const marks = talk
    ? [talk.board && `${t('details.board')} ${talk.board}`]
    : [text(session, 'code'), ...session.labelIds.map((labelId) => text(program.label(labelId), 'name'))];
  const spoken = [tags, status, name, speakers, time, place, sponsor, ...marks];

  return (
    <StarCard
      {...{ type, id, name, className }}
      testID={`${type}-${id}`}
      label={joined([...spoken, starred && t('common.starred'), extraLabel], ', ')}
      onPress={() => navigation.push(talk ? 'Talk' : 'Session', { id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {status ? <Badge tone="danger" label={status} /> : null}
        {!talk && <CategoryLabel brief session={session} />}
        {talk?.board ? <BoardNumber board={talk.board} /> : null}
        {tags ? (
          <Text size="sm" weight="bold" tone="brand" className="max-w-full">
            {tags}
          </Text>
        ) : null}
      </View>
      <RichText source={title} weight="semibold" className={status ? 'line-through' : ''} />
      {speakers ? <Text size="sm">{speakers}</Text> : null}
      <Text size="sm" tone="soft">
        {joined([time, place])}
      </Text>
      {sponsor ? (
        <Text size="xs" tone="soft">
          {sponsor}
        </Text>
      ) : null}
      {!talk && <LabelBadges session={session} />}
      {children}
    </StarCard>
  );
}
