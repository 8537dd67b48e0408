// Gives each person their affiliations, from marks and from brackets.
import { spellingKey } from '../cells/text.js';
import { isInstitution } from './vocabulary.js';

const holdsSeveral = (name) =>
  name.split('、').filter((part) => isInstitution(part) && /大学|病院/.test(part)).length > 1;

/** Sets `positions` in one list for the people who point into it. Each has the `cell` that it came from. */
function pointInto({ names, labels }, people, row) {
  const positionOf = new Map(names.map((_, position) => [labels?.[position] ?? String(position + 1), position]));
  const everything = names.map((_, position) => position);
  for (const person of people) {
    // A sign such as * is a mark only where the list uses it.
    person.labels = [...person.labels, ...person.signs.filter((sign) => positionOf.has(sign))];
    person.signs = person.signs.filter((sign) => !positionOf.has(sign));
  }
  const missing = people.find((person) => person.labels.some((label) => !positionOf.has(label)));
  if (missing) {
    const label = missing.labels.find((one) => !positionOf.has(one));
    row.error(missing.cell.field, 'affiliation_not_listed', { name: missing.name, label });
  }
  people.toReversed().forEach((person, at, reversed) => {
    const next = reversed[at - 1];
    person.positions = person.labels.flatMap((label) => positionOf.get(label) ?? []);
    if (person.labels.length > 0 || person.places.length > 0 || person.unaffiliated || names.length === 0) return;
    if (names.length === 1 || people.length === 1) {
      person.positions = everything;
      if (people.length > 1 && !labels && holdsSeveral(names[0])) person.cell.doubts.add('affiliations_unnumbered');
    } else if (person.cell.sharing === 'groups' && next?.positions.length > 0) {
      person.positions = next.positions;
    } else {
      person.cell.doubts.add('affiliations_unnumbered');
    }
  });
}

/**
 * The affiliations of one row as `{name, nameEn}`: those of `list`, of the cells' own lists, and of brackets. Each
 * person gets `affiliations`, which are among them. `entriesOf` gives those of one list, in its order.
 */
export function link(people, list, row) {
  const affiliations = list.names.map((name) => ({ name, nameEn: '' }));
  const byKey = new Map(affiliations.map((entry) => [spellingKey(entry.name), entry]));
  function entryFor(name) {
    const key = spellingKey(name);
    if (!byKey.has(key)) affiliations.push(byKey.set(key, { name, nameEn: '' }).get(key));
    return byKey.get(key);
  }
  const entries = new Map([[list, [...affiliations]]]);
  const listOf = (person) => person.cell.list ?? list;
  for (const each of new Set(people.map(listOf))) {
    if (!entries.has(each)) entries.set(each, each.names.map(entryFor));
    const pointing = people.filter((person) => listOf(person) === each);
    pointInto(each, pointing, row);
  }
  for (const person of people) {
    const listed = person.positions.map((position) => entries.get(listOf(person))[position]);
    person.affiliations = [...new Set([...listed, ...person.places.map(entryFor)])];
  }
  return { affiliations, entriesOf: (each) => entries.get(each) ?? [] };
}

/** The people of a cell, each knowing it. */
export const peopleOf = (cell) => cell?.people.map((person) => Object.assign(person, { cell })) ?? [];
