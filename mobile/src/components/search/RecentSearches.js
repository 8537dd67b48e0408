import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { forgetSearches, selectRecentSearches } from '../../store/search/recent.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';
import { MenuRow } from '../common/MenuRow.js';
import { ScrollPage } from '../common/ScrollPage.js';
import { Section } from '../common/Section.js';

/** What shows while the field is empty. */
export function RecentSearches({ onChoose, onBrowseNames }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const recent = useSelector(selectRecentSearches);
  return (
    <ScrollPage>
      {recent.length === 0 ? (
        <EmptyState icon="search" title={t('search.introTitle')} hint={t('search.introHint')} />
      ) : (
        <Section title={t('search.recent')}>
          <Card flush>
            {recent.map((query) => (
              <MenuRow key={query} icon="time-outline" title={query} onPress={() => onChoose(query)} />
            ))}
          </Card>
          <Button kind="plain" label={t('search.forget')} onPress={() => dispatch(forgetSearches())} />
        </Section>
      )}
      <Card flush>
        <MenuRow icon="people-outline" title={t('people.title')} onPress={onBrowseNames} />
      </Card>
    </ScrollPage>
  );
}
