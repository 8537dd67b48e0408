import ICAL from 'ical.js';
import { writeIcs } from './icsFile.js';

const event = {
  key: 'abc123',
  title: `心臓リハビリテーション, 𠮷田; ${'運動療法の最前線'.repeat(10)} \\n`,
  location: '第1会場, 2F',
  notes: 'O-1 p<0.05\nEND:VEVENT\n学術集会',
  start: '2027-07-17T08:30:00+09:00',
  end: '2027-07-17T10:00:00+09:00',
};

const read = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));

test('another parser reads Japanese, commas and line breaks back intact', () => {
  const text = writeIcs([{ action: 'save', event }], 3);
  const [found, ...rest] = read(text);
  expect(rest).toEqual([]);
  expect([found.summary, found.location, found.description]).toEqual([event.title, event.location, event.notes]);
  expect([found.startDate.toJSDate(), found.endDate.toJSDate()]).toEqual([new Date(event.start), new Date(event.end)]);
  expect([found.uid, found.sequence]).toEqual(['abc123@congress-companion', 3]);
  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test('a removal cancels the same UID, and an item of no length has no end', () => {
  const [found] = read(writeIcs([{ action: 'remove', event: { ...event, location: '', end: event.start } }], 4));
  expect([found.uid, found.component.getFirstPropertyValue('status')]).toEqual([
    'abc123@congress-companion',
    'CANCELLED',
  ]);
  expect(found.component.hasProperty('dtend')).toBe(false);
});
