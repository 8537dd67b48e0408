import fc from 'fast-check';
import ICAL from 'ical.js';
import { opensCalendarFiles } from './fileSupport.js';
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

test('any text gives a file that keeps to RFC 5545, and is no scheduling message under RFC 5546', () => {
  const unit = fc.oneof(fc.constantFrom(...'\\;,:"\n\r\t\0\v\x7f 心𠮷'), fc.string({ unit: 'binary', maxLength: 1 }));
  const text = fc.string({ unit, maxLength: 120, size: 'max' });
  const step = fc.record({
    action: fc.constantFrom('save', 'remove'),
    event: fc.record({ title: text, location: text, notes: text }).map((texts) => ({ ...event, ...texts })),
  });
  const TEXT = '(?:[\\t !-+\\--:<-\\[\\]-~\\u0080-\\uffff]|\\\\[\\\\;,n])*';
  const UTC = '\\d{8}T\\d{6}Z';
  // Sections 3.6 and 3.6.1 give the properties, 3.3.11 the text and 3.3.5 the times.
  const shape = [
    '^BEGIN:VCALENDAR\nVERSION:2\\.0\nPRODID:.+\nBEGIN:VEVENT\nUID:.+\nSEQUENCE:7',
    `\nDTSTAMP:${UTC}\nDTSTART:${UTC}\nDTEND:${UTC}\nSUMMARY:${TEXT}(\nLOCATION:${TEXT})?(\nDESCRIPTION:${TEXT})?`,
    '\nSTATUS:(CONFIRMED|CANCELLED)\nEND:VEVENT\nEND:VCALENDAR\n$',
  ].join('');

  fc.assert(
    fc.property(step, (one) => {
      // Through UTF-8 and back, a character that was cut in two by a fold would change.
      const file = writeIcs([one], 7);
      expect(Buffer.from(file).toString()).toBe(file);
      expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || /[\r\n]/.test(line))).toEqual([]);
      expect(file.replaceAll('\r\n ', '').replaceAll('\r\n', '\n')).toMatch(new RegExp(shape));
    }),
  );
});

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko)';
const MAC = 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko)';
const android = (kind) => `Mozilla/5.0 (Linux; Android 15${kind}) AppleWebKit/537.36 Chrome/138.0 Mobile Safari/537.36`;

test.each([
  ['Safari on an iPhone', true, { userAgent: `${IPHONE} Version/18.5 Mobile/15E148 Safari/604.1` }],
  ['the Home Screen app', true, { userAgent: `${IPHONE} Mobile/15E148`, standalone: true }],
  ['Chrome on Android', true, { userAgent: android('') }],
  ['Chrome on a Mac', true, { userAgent: `${MAC} Chrome/138.0 Safari/537.36`, maxTouchPoints: 0 }],
  ['Chrome on an iPhone', false, { userAgent: `${IPHONE} CriOS/138.0 Mobile/15E148 Safari/604.1` }],
  ['Chrome on an iPad', false, { userAgent: `${MAC} CriOS/138 Version/11.1.1 Safari/605.1.15`, maxTouchPoints: 5 }],
  ['LINE', false, { userAgent: `${IPHONE} Mobile/15E148 Safari Line/15.9.0` }],
  ["another app's web view on an iPhone", false, { userAgent: `${IPHONE} Mobile/15E148` }],
  ["another app's web view on Android", false, { userAgent: android('; wv') }],
])('%s is expected to open the file: %s', (_name, expected, browser) => {
  expect(opensCalendarFiles(browser)).toBe(expected);
});
