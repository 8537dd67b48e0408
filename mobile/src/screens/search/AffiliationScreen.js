import { affiliationsOf } from '@congress/core/people/affiliations.js';
import { fold } from '@congress/core/text/fold.js';
import { Screen } from '../../components/common/Screen.js';
import { NameList } from '../../components/people/NameList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

const NOBODY = new Set();

export function AffiliationScreen({ route }) {
  const { t, text } = useLocale();
  const affiliation = affiliationsOf(useProgram()).get(fold(route.params?.name ?? ''));
  const personIds = affiliation?.personIds ?? NOBODY;
  return (
    <Screen
      title={affiliation ? text(affiliation, 'name') : t('search.type.affiliation')}
      subtitle={t('search.people', { count: personIds.size })}
    >
      <NameList only={personIds} />
    </Screen>
  );
}
