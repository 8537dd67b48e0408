import { talksAt } from '@congress/core/now/whatsOn.js';
import { resolveTarget } from '@congress/core/program/lookups.js';
import { formatStart, talkTime } from '@congress/core/schedule/talkTimes.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Icon } from '../common/Icon.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { TargetRow } from '../program/TargetRow.js';
import { lengthUntil } from './lengthUntil.js';

// Posters can all share one slot. The session lists the rest.
const MAX_TALKS = 2;

function TalkLine({ talk, isUnderWay }) {
  const { t, text, language } = useLocale();
  const navigation = useNavigation();
  const program = useProgram();
  const status = isUnderWay
    ? t('now.underWay')
    : t('now.nextTalk', { time: formatStart(talkTime(program, talk), language) });
  const speakers = talk.speakerIds.map((id) => text(program.person(id), 'name'));
  return (
    <Touchable
      testID={isUnderWay ? 'talk-under-way' : 'talk-upcoming'}
      onPress={() => navigation.push('Talk', { id: talk.id })}
      className={`ml-3 min-h-11 flex-row items-center gap-2 border-l-2 py-2 pl-3 pr-1 ${isUnderWay ? 'border-danger' : 'border-line'}`}
    >
      <View className="flex-1">
        <Text size="sm" weight="bold" tone={isUnderWay ? 'danger' : 'muted'}>
          {[status, talk.number, ...speakers].filter(Boolean).join(' · ')}
        </Text>
        <RichText source={text(talk, 'title')} size="sm" tone={isUnderWay ? 'ink' : 'soft'} />
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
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
