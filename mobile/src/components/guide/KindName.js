import { useLocale } from '../../hooks/useLocale.js';
import { Text } from '../common/Text.js';

const JAPANESE = /[\u2e80-\uffff]/;

/** A kind has one name for both languages. It is left out where it repeats its pages' title, or is not in their script. */
export function KindName({ name, pages, className }) {
  const { text } = useLocale();
  const isOfUse = (title) => title !== name && (!JAPANESE.test(name) || JAPANESE.test(title));
  if (!name || !pages.some((page) => isOfUse(text(page, 'title')))) return null;
  return (
    <Text size="xs" weight="bold" tone="muted" className={className}>
      {name}
    </Text>
  );
}
