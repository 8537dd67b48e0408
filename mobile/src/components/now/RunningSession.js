import { talksAt } from '@congress/core/now/whatsOn.js';
import { resolveTarget } from '@congress/core/program/lookups.js';
import { formatStart, talkTime } from '@congress/core/schedule/talkTimes.js';
import { plainText } from '@congress/core/text/markup.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { StarButton } from '../folder/StarButton.js';
import { TargetRow } from '../program/TargetRow.js';
import { underWayText } from '../program/targetTexts.js';
import { lengthUntil } from './lengthUntil.js';

// Posters can all share one slot. The session lists the rest.
const MAX_TALKS = 2;

function TalkLine({ talk, isUnderWay }) {
  const { t, text, language } = useLocale();
  const navigation = useNavigation();
  const program = useProgram();
  const time = talkTime(program, talk);
  const status = isUnderWay ? underWayText(time, { t }) : t('now.nextTalk', { time: formatStart(time, language) });
  const speakers = talk.speakerIds.map((id) => text(program.person(id), 'name'));
  const title = text(talk, 'title');
  return (
    <View className={`ml-3 flex-row border-l-2 ${isUnderWay ? 'border-danger' : 'border-line'}`}>
      <Touchable
        testID={isUnderWay ? 'talk-under-way' : 'talk-upcoming'}
        onPress={() => navigation.push('Talk', { id: talk.id })}
        className="min-h-11 flex-1 py-2 pl-3"
      >
        <Text size="sm" weight="bold" tone={isUnderWay ? 'danger' : 'muted'}>
          {[status, talk.number, ...speakers].filter(Boolean).join(' · ')}
        </Text>
        <RichText source={title} size="sm" tone={isUnderWay ? 'ink' : 'soft'} />
      </Touchable>
      <StarButton type="talk" id={talk.id} name={plainText(title)} />
    </View>
  );
}

/** A session's card with how far along it is, and below it the talk under way and the one to follow. */
export function RunningSession({ session, now }) {
  const { t } = useLocale();
  const program = useProgram();
  const { underWay, upcoming } = talksAt(program, session, now);
  const start = Date.parse(session.start);
  const share = (now - start) / (Date.parse(session.end) - start);
  return (
    <View testID="running">
      <TargetRow
        target={resolveTarget(program, 'session', session.id)}
        eyebrow={t('now.left', { length: lengthUntil(session.end, now, t) })}
      >
        <View className="mt-1">
          <ProgressBar fraction={share} />
        </View>
      </TargetRow>
      {underWay.slice(0, MAX_TALKS).map((talk) => (
        <TalkLine key={talk.id} talk={talk} isUnderWay />
      ))}
      {upcoming && <TalkLine talk={upcoming} />}
    </View>
  );
}
