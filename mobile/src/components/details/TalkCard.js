import { formatSpan, clockOf } from '@congress/core/time/clock.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useStarred } from '../../hooks/useStarred.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { authorAffiliations } from './affiliations.js';
import { PersonLink } from './PersonLink.js';

/** A talk in its session. The title opens the talk, and each speaker's name the person. */
export const TalkCard = memo(function TalkCard({ talk }) {
  const { t, text, language } = useLocale();
  const navigation = useNavigation();
  const program = useProgram();
  const starred = useStarred('talk', talk.id);
  const time = talk.start && (talk.end ? formatSpan(talk.start, talk.end) : clockOf(talk.start));
  return (
    <Card flush className="px-4 pb-1">
      <Touchable
        testID={`talk-${talk.id}`}
        className={`min-h-11 gap-1 pt-3 ${talk.speakerIds.length ? '' : 'pb-2'}`}
        onPress={() => navigation.push('Talk', { id: talk.id })}
      >
        <View className="flex-row items-center">
          <Text size="sm" weight="bold" tone={talk.withdrawn ? 'danger' : 'brand'} className="flex-1">
            {[talk.number, time, talk.withdrawn && t('details.withdrawn')].filter(Boolean).join('  ·  ')}
          </Text>
          {starred && (
            <View role="img" aria-label={t('common.starred')}>
              <Icon name="star" size={16} tone="star" />
            </View>
          )}
        </View>
        <RichText source={text(talk, 'title')} weight="semibold" className={talk.withdrawn ? 'line-through' : ''} />
      </Touchable>
      {talk.speakerIds.map((id) => (
        <PersonLink key={id} person={program.person(id)} detail={authorAffiliations(talk, id, language)} />
      ))}
    </Card>
  );
});
