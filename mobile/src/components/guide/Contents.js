import { useLocale } from '../../hooks/useLocale.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { KindName } from './KindName.js';

/** The guide's pages by kind. The kinds are named once one of them has several pages. */
export function Contents({ sections, onSelect }) {
  const { t, text } = useLocale();
  const isGrouped = sections.some(({ pages }) => pages.length > 1);
  return (
    <Section title={t('guide.contents')}>
      <Card flush role="navigation" aria-label={t('guide.contents')} className="px-4 py-1">
        {sections.map(({ kind, kindName, pages }, index) => (
          <View key={pages[0].id} className={index > 0 ? 'border-t border-line' : ''}>
            {isGrouped && <KindName name={kindName || t(`guide.${kind}`)} pages={pages} className="pt-2" />}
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
        ))}
      </Card>
    </Section>
  );
}
