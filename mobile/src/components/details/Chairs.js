import { chairAffiliation } from '@congress/core/people/talkAffiliations.js';
import { roleIn } from '@congress/core/people/roles.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { PersonLink } from './PersonLink.js';

export function Chairs({ session }) {
  const { t, language } = useLocale();
  const program = useProgram();
  if (session.chairIds.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <View className="min-h-11 justify-center self-start">
        <Text heading size="xs" weight="bold" tone="soft">
          {t('details.chairs')}
        </Text>
      </View>
      <View className="shrink grow basis-48 flex-row flex-wrap gap-x-3">
        {session.chairIds.map((id, index) => {
          const person = program.person(id);
          const { role, affiliation } = session.chairDetails[index];
          const detail = chairAffiliation(affiliation, person, language);
          return <PersonLink key={id} person={person} role={roleIn(role, language)} detail={detail} />;
        })}
      </View>
    </View>
  );
}
