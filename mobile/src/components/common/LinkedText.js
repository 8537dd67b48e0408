import { linkRuns } from '@congress/core/text/links.js';
import { parseMarkup } from '@congress/core/text/markup.js';
import { useMemo } from 'react';
import { RichText } from './RichText.js';

/**
 * Plain `text`, or a `source` with markup, whose addresses and phone numbers can be tapped. Keep it out of buttons, and
 * out of the timeline, whose script would gain the library.
 */
export function LinkedText({ text, source, ...props }) {
  const runs = useMemo(() => linkRuns(source === undefined ? [{ text }] : parseMarkup(source)), [text, source]);
  return <RichText selectable runs={runs} {...props} />;
}
