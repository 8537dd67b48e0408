import { talkAffiliation } from '@congress/core/people/talkAffiliations.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { PersonLink } from './PersonLink.js';

/** The authors as a printed program sets them: numbers after each name point into the affiliations below. */
export function Authors({ talk }) {
  const { t, language } = useLocale();
  const program = useProgram();
  const numbered = talk.affiliations.length > 1;
  const numbers = (positions = []) =>
    numbered && positions.length > 0 && `${positions.map((position) => position + 1).join(',')})`;
  return (
    <View>
      <View className="flex-row flex-wrap gap-x-3">
        {talk.authorIds.map((id, index) => (
          <PersonLink
            key={id}
            person={program.person(id)}
            role={talk.speakerIds.includes(id) && t('details.speaker')}
            detail={numbers(talk.authorAffiliations[index])}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
        {talk.affiliations.map((_, position) => (
          <Text key={position} selectable size="xs" tone="soft" className="max-w-full">
            {`${numbered ? `${position + 1}) ` : ''}${talkAffiliation(talk, position, language)}`}
          </Text>
        ))}
      </View>
    </View>
  );
}
