// Gives each person their affiliations, from marks and from brackets.
import { spellingKey } from '../cells/text.js';
import { isInstitution } from './vocabulary.js';

const holdsSeveral = (name) =>
  name.split(/[、，,／/・#＃]/).filter((part) => isInstitution(part) && /大学|病院/.test(part)).length > 1;

/** Gives the people who point into one list their `entries` of it. Each has the `cell` that it came from. */
function pointInto({ names, labels }, entries, people, row) {
  const byLabel = new Map(entries.map((entry, position) => [labels?.[position] ?? String(position + 1), entry]));
  let missing;
  for (let at = people.length - 1; at >= 0; at -= 1) {
    const person = people[at];
    // A sign such as * is a mark only where the list uses it.
    if (person.signs.length > 0) {
      person.labels = [...person.labels, ...person.signs.filter((sign) => byLabel.has(sign))];
      person.signs = person.signs.filter((sign) => !byLabel.has(sign));
    }
    person.affiliations = [];
    for (const label of person.labels) {
      if (byLabel.has(label)) person.affiliations.push(byLabel.get(label));
      else missing = { person, label };
    }
    if (person.labels.length > 0 || person.places.length > 0 || person.unaffiliated || names.length === 0) continue;
    if (names.length === 1 || people.length === 1) {
      person.affiliations = entries;
      if (people.length > 1 && !labels && holdsSeveral(names[0])) person.cell.doubts.add('affiliations_unnumbered');
    } else if (person.cell.sharing === 'groups' && people[at + 1]?.affiliations.length > 0) {
      person.affiliations = people[at + 1].affiliations;
    } else {
      person.cell.doubts.add('affiliations_unnumbered');
    }
  }
  if (missing)
    row.error(missing.person.cell.field, 'affiliation_not_listed', { name: missing.person.name, label: missing.label });
}

/**
 * The affiliations of one row as `{name, nameEn}`: those of `list`, of the cells' own lists, and of brackets. Each
 * person gets `affiliations`, which are among them. `entriesOf` gives those of one list, in its order.
 */
export function link(people, list, row) {
  const affiliations = list.names.map((name) => ({ name, nameEn: '' }));
  let byKey;
  function entryFor(name) {
    byKey ??= new Map(affiliations.map((entry) => [spellingKey(entry.name), entry]));
    const key = spellingKey(name);
    if (!byKey.has(key)) affiliations.push(byKey.set(key, { name, nameEn: '' }).get(key));
    return byKey.get(key);
  }
  const entries = new Map().set(list, affiliations.slice());
  const listOf = (person) => person.cell.list ?? list;
  for (const each of new Set(people.map(listOf))) {
    if (!entries.has(each)) entries.set(each, each.names.map(entryFor));
    const pointing = people.filter((person) => listOf(person) === each);
    pointInto(each, entries.get(each), pointing, row);
  }
  for (const person of people) {
    const own = person.affiliations.concat(person.places.map(entryFor));
    person.affiliations = own.length > 1 ? [...new Set(own)] : own;
  }
  return { affiliations, entriesOf: (each) => entries.get(each) ?? [] };
}
