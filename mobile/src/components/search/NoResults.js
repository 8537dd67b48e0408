import { useLocale } from '../../hooks/useLocale.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';

const MAX_QUOTED = 30;

/** Says why nothing was found, and offers the nearest searches that find something. `advice` is from `adviceFor`. */
export function NoResults({ advice: { unfound, offers, countUnnarrowed }, onSearch, onClearFilters }) {
  const { t } = useLocale();
  const shorten = (word) => (word.length > MAX_QUOTED ? `${Array.from(word).slice(0, MAX_QUOTED).join('')}…` : word);
  const quote = (words) =>
    words.map((word) => t('search.quoted', { word: shorten(word) })).join(t('search.wordSeparator'));

  let hint = t('search.noResultsHint');
  if (countUnnarrowed > 0) hint = t('search.onlyOutsideFilters');
  else if (unfound.length > 0) hint = t('search.unfound', { words: quote(unfound) });
  else if (offers.length > 0) hint = t('search.notTogether');

  return (
    <EmptyState icon="search" title={t('search.noResults')} hint={hint}>
      {countUnnarrowed > 0 && (
        <Button label={t('search.clearFilters', { count: countUnnarrowed })} onPress={onClearFilters} />
      )}
      {offers.map(({ without, query, count }) => (
        <Button
          key={query}
          kind="secondary"
          label={t('search.without', { words: quote(without), count })}
          onPress={() => onSearch(query)}
        />
      ))}
    </EmptyState>
  );
}
