import { useLocale } from '../../hooks/useLocale.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

const JAPANESE = /[\u2e80-\uffff]/;

/** A kind has one name for both languages. It is left out where it only repeats a title, or is not in their script. */
const isOfUse = (name, titles) =>
  titles.some((title) => title !== name) && (!JAPANESE.test(name) || titles.some((title) => JAPANESE.test(title)));

/** The guide's pages under the names of their kinds. */
export function Contents({ sections, onSelect }) {
  const { t, text } = useLocale();
  return (
    <Section title={t('guide.contents')}>
      <Card flush role="navigation" aria-label={t('guide.contents')} className="px-4 py-1">
        {sections.map(({ kind, kindName, pages }, index) => {
          const name = kindName || t(`guide.${kind}`);
          return (
            <View key={pages[0].id} className={index > 0 ? 'border-t border-line' : ''}>
              {isOfUse(
                name,
                pages.map((page) => text(page, 'title')),
              ) && (
                <Text size="xs" weight="bold" tone="muted" className="pt-2">
                  {name}
                </Text>
              )}
              {pages.map((page) => (
                <Touchable
                  key={page.id}
                  className="min-h-11 flex-row items-center gap-2 py-1"
                  onPress={() => onSelect(page)}
                >
                  <Text weight="semibold" tone="brand" className="min-w-0 flex-1">
                    {text(page, 'title')}
                  </Text>
                  <Icon name="arrow-down" size={16} tone="muted" />
                </Touchable>
              ))}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
