import { memo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Pill } from '../common/Pill.js';
import { ScrollView, View } from '../common/views.js';

/** A row shows this many pills and the chosen ones. The sheet behind its first pill holds them all. */
const PILLS_IN_ROW = 12;

const OptionPill = memo(function OptionPill({ filter, option, selected, onToggle }) {
  return (
    <Pill label={option.label} color={option.color} selected={selected} onPress={() => onToggle(filter, option.id)} />
  );
});

const FilterRow = memo(function FilterRow({ filter, options, chosen, inFront, onToggle, onBrowse }) {
  const { t } = useLocale();
  const name = t(`program.${filter}`);
  const first = options.filter(
    ({ id }, index) => inFront?.includes(id) || (index >= PILLS_IN_ROW && chosen.includes(id)),
  );
  const shown = [...new Set([...first, ...options.slice(0, PILLS_IN_ROW)])];
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View role="group" aria-label={name} className="flex-row gap-2 px-3">
        <Pill
          label={chosen.length ? `${name} (${chosen.length})` : name}
          aria-label={t('program.choose', { filter: name })}
          icon="chevron-down"
          onPress={() => onBrowse(filter)}
        />
        {shown.map((option) => (
          <OptionPill
            key={option.id}
            filter={filter}
            option={option}
            selected={chosen.includes(option.id)}
            onToggle={onToggle}
          />
        ))}
      </View>
    </ScrollView>
  );
});

/** A scrolling row of pills for each filter, those of `inFront` first. It, `options` and `filters` are by filter name. */
export function FilterBar({ options, filters, inFront, ...handlers }) {
  return (
    <View className="border-b border-line bg-surface">
      <View className="w-full max-w-reading self-center">
        {Object.keys(options).map((filter) => (
          <FilterRow
            key={filter}
            filter={filter}
            options={options[filter]}
            chosen={filters[filter]}
            inFront={inFront[filter]}
            {...handlers}
          />
        ))}
      </View>
    </View>
  );
}
