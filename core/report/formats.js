// The report as text to paste, and as a page to print.
import { escapeMarkup } from './escape.js';
import { FIELDS } from './report.js';

const HEADLINE = ['time', 'number', 'title'];
const DETAILS = FIELDS.filter((field) => !HEADLINE.includes(field) && field !== 'notes');

export const headlineOf = (entry) =>
  HEADLINE.map((field) => entry[field])
    .filter(Boolean)
    .join(' | ');

export const detailsOf = (entry, { words }) =>
  DETAILS.filter((field) => entry[field]).map((field) => `${words.fields[field]}: ${entry[field]}`);

/**
 * Pasted into a spreadsheet, a line or a piece after a tab that begins with = would be a formula. So every line begins
 * with a mark or a word of ours, and there are no tabs.
 */
export function reportText(report) {
  const entryLines = (entry) => [
    '',
    ...(entry.title ? [`● ${headlineOf(entry)}`] : []),
    ...detailsOf(entry, report),
    ...(entry.notes ? entry.notes.split(/\r\n|[\n\r\u2028\u2029]/).map((line) => `> ${line}`) : []),
  ];
  const sectionLines = ({ heading, entries }) => ['', `■ ${heading}`, ...entries.flatMap(entryLines)];
  const lines = [report.title, ...report.sections.flatMap(sectionLines)];
  return `${lines.map((line) => line.replace(/[\t\n\r]/g, ' ')).join('\n')}\n`;
}

const PRINT_STYLE = `
@page { margin: 18mm }
body { font: 10.5pt/1.6 'Hiragino Sans', 'Yu Gothic', 'Noto Sans CJK JP', sans-serif; overflow-wrap: anywhere }
h1 { font-size: 16pt }
h2 { font-size: 13pt; margin: 1.5em 0 0; border-bottom: 2px solid; break-after: avoid }
h3 { font-size: 11pt; margin: 1em 0 0; break-after: avoid }
p { margin: 0; font-size: 9.5pt }
blockquote { margin: 0.4em 0 0; padding-left: 0.8em; border-left: 2px solid gray; white-space: pre-wrap }`;

export function reportHtml(report) {
  const element = (name, text) => (text ? `<${name}>${escapeMarkup(text)}</${name}>` : '');
  const entryHtml = (entry) =>
    element('h3', headlineOf(entry)) +
    detailsOf(entry, report)
      .map((line) => element('p', line))
      .join('') +
    element('blockquote', entry.notes);
  const sections = report.sections.map(
    ({ heading, entries }) => element('h2', heading) + entries.map(entryHtml).join(''),
  );
  const head = `<meta charset="utf-8">${element('title', report.title)}<style>${PRINT_STYLE}</style>`;
  return `<!doctype html><html lang="${report.language}"><head>${head}</head><body>${element('h1', report.title)}${sections.join('')}</body></html>`;
}
