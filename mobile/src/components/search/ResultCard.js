import { resultCard } from '@congress/core/search/cards.js';
import { memo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Card } from '../common/Card.js';
import { RichText } from '../common/RichText.js';

const plain = (text) => text && [{ text }];
const joined = (parts) =>
  parts.filter((runs) => runs?.length).flatMap((runs, place) => (place > 0 ? [{ text: ' · ' }, ...runs] : runs));

/** Each line is one text with no icon, since every keystroke redraws a screenful of these. */
export const ResultCard = memo(function ResultCard({ type, id, context, onOpen }) {
  const { t, when } = useLocale();
  const { record, title, label, start, end, place, alias, byline, count, excerpts } = resultCard(type, id, context);
  const size = count !== undefined && t(type === 'affiliation' ? 'search.people' : 'search.sessions', { count });
  const heading = joined([
    label?.map((run) => ({ ...run, b: true })),
    plain(record.withdrawn && t('details.withdrawn')),
    plain(start && when(start, end)),
    place,
  ]);
  const details = joined([alias, byline, plain(size)]);

  return (
    <Card testID={`result-${type}`} onPress={() => onOpen(type, record)} className="mx-3 mb-2 gap-0.5 roomy:mx-4">
      {heading.length > 0 && <RichText runs={heading} size="sm" tone="brand" />}
      <RichText runs={title} weight="semibold" className={record.withdrawn ? 'line-through' : ''} />
      {details.length > 0 && <RichText runs={details} size="sm" tone="soft" />}
      {excerpts.map(({ runs, fromAbstract }, line) => (
        <RichText
          key={line}
          runs={fromAbstract ? [{ text: `${t('search.inAbstract')} `, b: true }, ...runs] : runs}
          size="sm"
          tone="soft"
        />
      ))}
    </Card>
  );
});
