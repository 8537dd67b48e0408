// The chairs of a session, from one column or from numbered ones.
import { splitOutside } from './listText.js';
import { link } from './link.js';

/** Chairs are few, so as many affiliations as chairs, without numbers, are theirs in order. */
function dealOut(list, people) {
  const names = list.names.length === 1 ? splitOutside(list.names[0], /[、/]/g) : list.names;
  const waiting = people.filter((person) => !person.cell.list && person.labels.length + person.places.length === 0);
  if (list.labels || names.length < 2 || names.length !== waiting.length) return list;
  waiting.forEach((person, at) => (person.labels = [String(at + 1)]));
  if (names !== list.names) waiting[0].cell.doubts.add('affiliation_doubtful');
  return { names, labels: null };
}

/** The chairs from what `readColumns` gave. A chair is shown with one line of affiliation. */
export function toChairs(row, { list, cells }) {
  const people = cells.flatMap((cell) => cell.people);
  link(people, dealOut(list, people), row);
  for (const person of people) {
    const name = person.affiliations.map((affiliation) => affiliation.name).join(' / ');
    person.affiliations = name ? [{ name, nameEn: '' }] : [];
  }
  return { people };
}
