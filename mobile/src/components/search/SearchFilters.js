import { memo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Pill } from '../common/Pill.js';
import { ScrollView, View } from '../common/views.js';
import { filterOptions } from '../program/filterOptions.js';
import { FilterSheet } from '../program/FilterSheet.js';

/** Program's chips for days and categories in one row, since the keyboard leaves room for no more. */
export const SearchFilters = memo(function SearchFilters({ filters, onToggle }) {
  const locale = useLocale();
  const { t } = locale;
  const options = filterOptions(useProgram(), locale);
  const [isBrowsing, setBrowsing] = useState(false);
  const { categoryIds } = filters;
  const name = t('program.categoryIds');
  const browse = () => {
    Keyboard.dismiss();
    setBrowsing(true);
  };
  const chip = (filter, { id, label, color }) => (
    <Pill
      key={id}
      label={label}
      color={color}
      selected={filters[filter].includes(id)}
      onPress={() => onToggle(filter, id)}
    />
  );

  return (
    <View className="border-b border-line bg-surface">
      <View className="w-full max-w-reading self-center">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <View role="group" aria-label={t('search.filters')} className="flex-row gap-2 px-3 roomy:px-4">
            <Pill
              label={categoryIds.length ? `${name} (${categoryIds.length})` : name}
              aria-label={t('program.choose', { filter: name })}
              icon="chevron-down"
              onPress={browse}
            />
            {options.days.length > 1 && options.days.map((day) => chip('days', day))}
            {options.categoryIds.filter(({ id }) => categoryIds.includes(id)).map((one) => chip('categoryIds', one))}
          </View>
        </ScrollView>
      </View>
      {isBrowsing && (
        <FilterSheet
          filter="categoryIds"
          options={options.categoryIds}
          chosen={categoryIds}
          doneLabel={t('search.showResults')}
          onToggle={onToggle}
          onClose={() => setBrowsing(false)}
        />
      )}
    </View>
  );
});
