import { resolveTarget } from '@congress/core/program/lookups.js';
import { resultCard } from '@congress/core/search/cards.js';
import { memo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Card } from '../common/Card.js';
import { RichText } from '../common/RichText.js';
import { LabelBadges } from '../program/LabelBadge.js';
import { StarCard } from '../program/StarCard.js';
import { soleSpeakers, statusText, timeText } from '../program/targetTexts.js';

const plain = (text) => text && [{ text }];
const bold = (runs) => runs?.map((run) => ({ ...run, b: true }));
const joined = (parts) =>
  parts.filter((runs) => runs?.length).flatMap((runs, place) => (place > 0 ? [{ text: ' · ' }, ...runs] : runs));

const MARGINS = 'mx-3 mb-2 roomy:mx-4';

/** Each line is one text with no icon, since every keystroke redraws a screenful of these. */
export const ResultCard = memo(function ResultCard({ type, id, context, onOpen }) {
  const locale = useLocale();
  const { t, day } = locale;
  const { record, title, label, stand, place, alias, byline, sponsor, count, excerpts } = resultCard(type, id, context);
  const size = count !== undefined && t(type === 'affiliation' ? 'search.people' : 'search.sessions', { count });
  const target = (type === 'session' || type === 'talk') && resolveTarget(context.program, type, id);
  const status = target && statusText(target, locale);
  const heading = joined([
    bold(label),
    stand?.length > 0 && bold([{ text: `${t(`search.stand.${type}`)} ` }, ...stand]),
    plain(status),
    plain(target && `${day(target.start)} ${timeText(context.program, target, locale)}`),
    place,
  ]);
  const speakers = type === 'session' && soleSpeakers(context.program, record, locale);
  const details = joined([alias, plain(speakers), byline, plain(size)]);

  const Frame = target ? StarCard : Card;
  const frame = target
    ? { type, id, name: title.map((run) => run.text).join(''), className: MARGINS }
    : { className: `${MARGINS} gap-1` };

  return (
    <Frame testID={`result-${type}`} onPress={() => onOpen(type, record)} {...frame}>
      {heading.length > 0 && <RichText runs={heading} size="sm" tone="brand" />}
      <RichText runs={title} weight="semibold" className={status ? 'line-through' : ''} />
      {details.length > 0 && <RichText runs={details} size="sm" tone="soft" />}
      {sponsor?.length > 0 && <RichText runs={[...plain(t('details.sponsor')), ...sponsor]} size="sm" tone="soft" />}
      {excerpts.map(({ runs, fromAbstract }, line) => (
        <RichText
          key={line}
          runs={fromAbstract ? [{ text: `${t('search.inAbstract')} `, b: true }, ...runs] : runs}
          size="sm"
          tone="soft"
        />
      ))}
      {type === 'session' && <LabelBadges session={record} />}
    </Frame>
  );
});
