import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';

// An element is `{name, attributes, children, text}`. Names lose their namespace prefix.

const LARGEST_ELEMENT = 1_000_000;

const localName = (name) => name.slice(name.indexOf(':') + 1);
const decode = (text) => (text.includes('&') ? decodeXML(text) : text);

/**
 * Goes through one part of an .xlsx file without holding it as a tree. `whole[name]` is given each complete element of
 * that name, and `start[name]` each such element as it opens, still empty. Throws if the XML is malformed or cut short.
 */
export function readXml(bytes, { whole = {}, start = {} }) {
  const [onWhole, onStart] = [whole, start].map((handlers) => new Map(Object.entries(handlers)));
  const open = [];
  let size = 0;
  const addText = (text) => open.length > 0 && (open.at(-1).text += text);
  new Parser()
    .on('openTag', (written, readAttributes) => {
      const name = localName(written);
      const kept = open.length > 0 || onWhole.has(name);
      if (!kept && !onStart.has(name)) return;
      const element = { name, attributes: readAttributes(), children: [], text: '' };
      if (!kept) return void onStart.get(name)(element);
      size = open.length > 0 ? size + 1 : 1;
      if (size > LARGEST_ELEMENT) throw new Error(`<${open[0].name}> is larger than any spreadsheet writes it`);
      open.at(-1)?.children.push(element);
      open.push(element);
    })
    .on('closeTag', () => {
      const element = open.pop();
      if (element && open.length === 0) onWhole.get(element.name)(element);
    })
    .on('text', (text) => addText(decode(text)))
    .on('cdata', addText)
    // XML 1.0, 2.11: a raw CRLF is one line feed. The parser leaves this to its caller.
    .parse(new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n'));
}

export const childOf = (element, name) => element?.children.find((child) => child.name === name);

export const childrenOf = (element, name) => element?.children.filter((child) => child.name === name) ?? [];

/** An attribute that holds a user's text, or whose name has a prefix. */
export function attributeOf(element, name) {
  const key = Object.keys(element?.attributes ?? {}).find((written) => localName(written) === name);
  return key && decode(element.attributes[key]);
}

export const isTrue = (value) => value === '1' || value === 'true';
