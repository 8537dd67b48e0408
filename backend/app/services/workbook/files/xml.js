import { decodeXML } from 'entities/decode';

// Just enough to pick out and rewrite parts of the XML inside an .xlsx file. Any name may have a namespace prefix.

/**
 * A global pattern for an element, with its attributes and its content (none when self-closing) as groups.
 * It gives up at the next element of that name, so a file with missing end tags still takes linear time.
 */
export function element(name) {
  const tag = String.raw`(?:\w{1,20}:)?${name}(?=[\s/>])`;
  return new RegExp(`<${tag}([^<>]*?)(?:/>|>([^<]*(?:<(?!/?${tag})[^<]*)*)</${tag}>)`, 'g');
}

const ATTRIBUTE = /\s(?:\w{1,20}:)?(\w{1,40})=(?:"([^"]*)"|'([^']*)')/g;

export function parseAttributes(source) {
  const attributes = {};
  for (const [, name, double, single] of source.matchAll(ATTRIBUTE)) attributes[name] = decodeXML(double ?? single);
  return attributes;
}

/** Each element of a name as `{attributes, content}`. */
export const findAll = (xml, name) =>
  [...xml.matchAll(element(name))].map(([, source, content = '']) => ({
    attributes: parseAttributes(source),
    content,
  }));

/** Whether a font switch such as `<i/>` is there and not turned off. */
export const isOn = (xml, name) =>
  findAll(xml, name).some(({ attributes }) => !['0', 'false'].includes(attributes.val));
