import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { RichText } from '../common/RichText.js';

/** A session's or a talk's title, with the other language's below it where there is one. */
export function Title({ record }) {
  const { text } = useLocale();
  const narrow = useIsNarrow();
  const title = text(record, 'title');
  const other = title === record.titleJa ? record.titleEn : record.titleJa;
  return (
    <>
      <RichText
        heading
        selectable
        source={title}
        size={narrow ? 'lg' : 'xl'}
        weight="bold"
        className={record.withdrawn ? 'line-through' : ''}
      />
      {other && other !== title ? <RichText selectable source={other} size="sm" tone="muted" /> : null}
    </>
  );
}
