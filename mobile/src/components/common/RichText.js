import { markRuns, parseMarkup } from '@congress/core/text/markup.js';
import { Platform } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { fontFor } from '../../styles/fonts.js';
import { textSizes } from '../../styles/type.js';
import { Link } from './Link.js';
import { Text } from './Text.js';
import { BareText } from './views.js';

const RAISED = { from: '0123456789+-=(),n', to: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾˒ⁿ' };

// A phone cannot raise nested text off its baseline. There a superscript is drawn with Unicode's raised characters,
// or after a caret where it has none, so that 10⁶ never reads as 106.
function raise(text) {
  const raised = [...text].map((character) => RAISED.to[RAISED.from.indexOf(character)]);
  return raised.every(Boolean) ? raised.join('') : `^${text}`;
}

function scriptStyle(run, fontSize) {
  if (Platform.OS === 'web') return { fontSize: '0.72em', lineHeight: 0, verticalAlign: run.sup ? 'super' : 'sub' };
  return run.sub && { fontSize: fontSize * 0.68 };
}

const isPlain = (run) => Object.keys(run).length === 1;

/** A title or an abstract with its markup applied, and the `ranges` of its plain text highlighted. See also LinkedText. */
export function RichText({ source, ranges, runs = parseMarkup(source), ...props }) {
  const colors = useColors();
  const pieces = ranges?.length ? markRuns(runs, ranges) : runs;
  const text = pieces.map((run) => run.text).join('');
  if (pieces.every(isPlain)) return <Text {...props}>{text}</Text>;

  const fontSize = props.style?.fontSize ?? textSizes[props.size ?? 'base'].size;
  const draw = ({ href, ...run }, index) => {
    if (href) {
      return (
        <Link key={index} href={href}>
          {draw(run)}
        </Link>
      );
    }
    if (isPlain(run)) return run.text;
    return (
      <BareText
        key={index}
        testID={run.hit ? 'hit' : undefined}
        style={{
          ...(run.b && { fontWeight: '700' }),
          ...(run.i && { fontStyle: 'italic' }),
          ...(run.u && { textDecorationLine: 'underline' }),
          ...(run.hit && { backgroundColor: colors.highlight, color: colors.ink }),
          ...((run.sup || run.sub) && scriptStyle(run, fontSize)),
        }}
      >
        {run.sup && Platform.OS !== 'web' ? raise(run.text) : run.text}
      </BareText>
    );
  };
  const font = fontFor(text);
  return (
    <Text {...props} style={font ? [font, props.style] : props.style}>
      {pieces.map(draw)}
    </Text>
  );
}
