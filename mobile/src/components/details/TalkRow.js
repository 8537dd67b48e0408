import { authorAffiliations } from '@congress/core/people/talkAffiliations.js';
import { isCancelled } from '@congress/core/program/lookups.js';
import { formatTime, talkTime } from '@congress/core/schedule/talkTimes.js';
import { plainText } from '@congress/core/text/markup.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Badge } from '../common/Badge.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { BoardNumber } from '../program/BoardNumber.js';
import { underWayText } from '../program/targetTexts.js';
import { StarButton } from './lateControls.js';
import { PersonLink } from './PersonLink.js';

// An English title is about twice as wide as its Japanese one.
const TITLE_SIZES = { ja: 'base', en: 'sm' };

/** A talk in its session. The title opens the talk, and each speaker's name the person. */
export const TalkRow = memo(function TalkRow({ talk, session, isFirst, isUnderWay }) {
  const { t, text, language } = useLocale();
  const navigation = useNavigation();
  const program = useProgram();
  const narrow = useIsNarrow();
  const title = text(talk, 'title');
  const time = talkTime(program, talk);
  return (
    <View testID={isUnderWay ? 'under-way' : undefined} className={`flex-row border-line ${isFirst ? '' : 'border-t'}`}>
      {isUnderWay && <View className="absolute bottom-0 left-0 top-0 w-1 bg-danger" />}
      <View className="flex-1 pl-3 roomy:pl-4">
        <Touchable
          testID={`talk-${talk.id}`}
          className={`min-h-11 gap-0.5 pt-2 ${talk.speakerIds.length ? '' : 'pb-2'}`}
          onPress={() => navigation.push('Talk', { id: talk.id })}
        >
          <View className="flex-row flex-wrap items-center gap-x-2">
            {talk.board ? <BoardNumber board={talk.board} /> : null}
            <Text size="sm" weight="bold" tone="brand" className="max-w-full">
              {[talk.number, time && formatTime(time, language)].filter(Boolean).join('  ·  ')}
            </Text>
            {talk.withdrawn && <Badge tone="danger" label={t('details.withdrawn')} />}
            {isUnderWay && <Badge tone="danger" label={underWayText(time, { t })} />}
          </View>
          <RichText
            source={title}
            size={TITLE_SIZES[language]}
            weight="semibold"
            className={isCancelled({ session, talk }) ? 'line-through' : ''}
          />
        </Touchable>
        {talk.speakerIds.map((id) => (
          <PersonLink
            key={id}
            person={program.person(id)}
            detail={authorAffiliations(talk, id, language)}
            brief={!narrow}
          />
        ))}
      </View>
      <StarButton type="talk" id={talk.id} name={plainText(title)} />
    </View>
  );
});
