import { plainText } from '@congress/core/text/markup.js';
import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { Badge } from '../../common/Badge.js';
import { Message } from '../../common/Message.js';
import { RichText } from '../../common/RichText.js';
import { Section } from '../../common/Section.js';
import { Segments } from '../../common/Segments.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';
import { LongList } from '../LongList.js';
import { differingSpans } from './difference.js';

// A removal is the likeliest mistake, so those come first.
const TONES = { removed: 'danger', changed: 'warning', added: 'soft' };

/** A shorter text is taken in at a glance, and marks would only cut its words and times apart. */
const MARKED_FROM = 30;

function Side({ label, text, span, ground }) {
  const { t } = useLocale();
  return (
    <View className={`shrink grow basis-32 rounded-sm px-2 py-1 ${ground}`}>
      <Text size="xs" weight="bold" tone="soft">
        {label}
      </Text>
      <RichText
        selectable
        size="sm"
        source={text || t('staff.changes.blank')}
        ranges={span[0] < span[1] ? [span] : []}
      />
    </View>
  );
}

function Field({ field: { label, before, after } }) {
  const { t } = useLocale();
  const texts = [before, after].map(plainText);
  const isLong = texts.every((text) => text.length >= MARKED_FROM);
  const [was, now] = isLong ? differingSpans(...texts) : [[], []];
  return (
    <View className="gap-1">
      <Text size="sm" tone="soft">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        <Side label={t('staff.changes.before')} text={before} span={was} ground="bg-sunken" />
        <Side label={t('staff.changes.after')} text={after} span={now} ground="bg-success-tint" />
      </View>
    </View>
  );
}

function Item({ item: { kindLabel, name, change, fields } }) {
  const { t } = useLocale();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Badge tone={TONES[change]} label={t(`staff.changes.${change}`)} />
        <Text size="sm" tone="muted" className="min-w-0 shrink">
          {kindLabel}
        </Text>
      </View>
      <RichText selectable weight="semibold" source={name} />
      {fields.map((field) => (
        <Field key={field.field} field={field} />
      ))}
    </>
  );
}

/** Every change by name, old beside new. */
export function ChangedItems({ items }) {
  const { t } = useLocale();
  const [chosen, setChosen] = useState(null);
  const groups = Object.keys(TONES)
    .map((change) => ({ value: change, items: items.filter((item) => item.change === change) }))
    .filter((group) => group.items.length > 0)
    .map((group) => ({ ...group, label: `${t(`staff.changes.${group.value}`)} ${group.items.length}` }));
  const shown = groups.find(({ value }) => value === chosen) ?? groups[0];
  const title = t('staff.changes.title', { number: items.length });
  if (!shown) return <Message>{t('staff.changes.none')}</Message>;
  return (
    <Section title={title}>
      {groups.length > 1 && <Segments label={title} options={groups} value={shown.value} onChange={setChosen} />}
      <LongList key={shown.value} items={shown.items} first={6}>
        {(item) => <Item item={item} />}
      </LongList>
    </Section>
  );
}
