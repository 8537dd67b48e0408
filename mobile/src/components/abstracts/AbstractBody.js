import { plainText } from '@congress/core/text/markup.js';
import { closestForms, matchRanges, queryWords } from '@congress/core/text/match.js';
import { splitSections } from '@congress/core/text/sections.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useProgram } from '../../hooks/useProgram.js';
import { browserFontScale } from '../../platform/system.js';
import { selectTextSize, TEXT_SCALES } from '../../store/abstracts/textSize.js';
import { textSizes } from '../../styles/type.js';
import { LinkedText } from '../common/LinkedText.js';
import { RichText } from '../common/RichText.js';
import { View } from '../common/views.js';

const BODY_SIZE = textSizes.base.size;
// Long lines of kanji need more room than the app's labels.
const LINE_HEIGHT = 1.75;

/** An abstract at the chosen text size, with the words of `query` highlighted. */
export function AbstractBody({ source, language, query = '' }) {
  const fontSize = BODY_SIZE * TEXT_SCALES[useSelector(selectTextSize)] * browserFontScale();
  const { terms } = useProgram();
  const sections = useMemo(() => {
    const words = closestForms(queryWords(query, terms), () => [plainText(source)]);
    const marked = (text) => ({ source: text, ranges: matchRanges(plainText(text), words) });
    return splitSections(source).map(({ heading, body }) => ({ heading: marked(heading), body: marked(body) }));
  }, [source, query, terms]);

  const shared = { style: { fontSize, lineHeight: fontSize * LINE_HEIGHT }, selectable: true, lang: language };
  return (
    <View className="gap-4">
      {sections.map(({ heading, body }, index) => (
        <View key={index} className="gap-1">
          {heading.source !== '' && <RichText {...heading} {...shared} weight="bold" tone="brand" />}
          <LinkedText {...body} {...shared} />
        </View>
      ))}
    </View>
  );
}
