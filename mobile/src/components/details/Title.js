import { isCancelled } from '@congress/core/program/lookups.js';
import { useLocale } from '../../hooks/useLocale.js';
import { RichText } from '../common/RichText.js';

/** A session's or a talk's title, with the other language's below it where there is one. */
export function Title({ target }) {
  const { record } = target;
  const { text } = useLocale();
  const title = text(record, 'title');
  const other = title === record.titleJa ? record.titleEn : record.titleJa;
  return (
    <>
      <RichText
        heading
        selectable
        source={title}
        size="lg"
        weight="bold"
        className={isCancelled(target) ? 'line-through' : ''}
      />
      {other && other !== title ? <RichText selectable source={other} size="xs" tone="muted" /> : null}
    </>
  );
}
