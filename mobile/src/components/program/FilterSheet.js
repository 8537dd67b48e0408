import { queryWords, wordsIn } from '@congress/core/text/match.js';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Button } from '../common/Button.js';
import { ChoiceRow } from '../common/ChoiceRow.js';
import { EmptyState } from '../common/EmptyState.js';
import { List } from '../common/List.js';
import { SearchField } from '../common/SearchField.js';
import { Sheet } from '../common/Sheet.js';
import { View } from '../common/views.js';

const FEW = 12;

/** All the values of one filter, with a field to find one among a hundred. */
export function FilterSheet({ filter, options, chosen, doneLabel, onToggle, onClose }) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const words = queryWords(query);
  const row = (option) => (
    <ChoiceRow
      key={option.id}
      label={option.label}
      color={option.color}
      checked={chosen.includes(option.id)}
      onPress={() => onToggle(filter, option.id)}
    />
  );
  const few = options.length <= FEW;
  return (
    <Sheet
      scroll={few}
      title={t(`program.${filter}`)}
      onClose={onClose}
      footer={<Button label={doneLabel} onPress={onClose} />}
    >
      {few ? (
        <View>{options.map(row)}</View>
      ) : (
        <View className="flex-1 gap-2 px-4">
          <SearchField label={t('program.narrow')} onChangeText={setQuery} />
          <List
            data={options.filter((option) => wordsIn(option.label, words).length === words.length)}
            keyExtractor={(option) => option.id}
            renderItem={({ item }) => row(item)}
            ListEmptyComponent={<EmptyState icon="search-outline" title={t('program.noOption')} />}
          />
        </View>
      )}
    </Sheet>
  );
}
