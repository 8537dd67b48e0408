import { plainText } from '@congress/core/text/markup.js';
import { matchRanges, queryWords } from '@congress/core/text/match.js';
import { splitSections } from '@congress/core/text/sections.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectTextSize, TEXT_SCALES } from '../../store/abstracts/textSize.js';
import { RichText } from '../common/RichText.js';

/** An abstract at the chosen text size, with the words of `query` highlighted. */
export function AbstractBody({ source, language, query = '' }) {
  const scale = TEXT_SCALES[useSelector(selectTextSize)];
  const sections = useMemo(() => {
    const words = queryWords(query);
    const marked = (text) => ({ source: text, ranges: matchRanges(plainText(text), words) });
    return splitSections(source).map(({ heading, body }) => ({ heading: marked(heading), body: marked(body) }));
  }, [source, query]);

  const shared = { scale, selectable: true, lang: language };
  return (
    <View className="gap-4">
      {sections.map(({ heading, body }, index) => (
        <View key={index} className="gap-1">
          {heading.source !== '' && <RichText {...heading} {...shared} weight="bold" tone="brand" />}
          <RichText {...body} {...shared} />
        </View>
      ))}
    </View>
  );
}
