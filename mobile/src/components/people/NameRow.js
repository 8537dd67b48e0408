import { resultCard } from '@congress/core/search/cards.js';
import { memo } from 'react';
import { RichText } from '../common/RichText.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

export const NameRow = memo(function NameRow({ id, context, onOpen }) {
  const { title, alias, byline, excerpts } = resultCard('person', id, context);
  const lines = [byline, ...excerpts.map((excerpt) => excerpt.runs)].filter((runs) => runs.length > 0);
  return (
    <Touchable
      testID="name-row"
      onPress={() => onOpen(id)}
      className="min-h-12 justify-center border-b border-line bg-surface px-4 py-2"
    >
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <RichText runs={title} weight="semibold" className="max-w-full" />
        {alias.length > 0 && <RichText runs={alias} size="sm" tone="muted" className="max-w-full" />}
      </View>
      {lines.map((runs, line) => (
        <RichText key={line} runs={runs} size="sm" tone="soft" />
      ))}
    </Touchable>
  );
});
