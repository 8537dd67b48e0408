// Reads the pieces of one cell as people:
//
//   line   = { [role ":"] [affiliation] person { separator person } }
//   person = [sign] name [title] [marks] { bracket } [separator affiliation]
import { narrow } from '../cells/text.js';
import { Refusal } from '../report.js';
import { createDittoReader } from './affiliations.js';
import { toNames } from './commas.js';
import { withoutFillers } from './fillers.js';
import { isSealed, tidy, unseal } from './listText.js';
import { toName } from './names.js';
import { isRomajiName, isSpacedReading, namesPlace, readNote } from './notes.js';
import { isBare } from './pieces.js';
import { createRoles } from './roles.js';
import * as words from './vocabulary.js';

const SPEAKER_SIGNS = '○〇◯◎★●';
const SOFT_GAPS = ',・/& ';
const SHORT_FORM = /^(?!II|IV)[A-Z]{3,6}$|^\S{2,4}[大研]$/;
const TOWNS = /^(New|San|Santa|Los|Las|St\.?|United|South|North|Hong|Republic) /;

// A sign that no name holds, or a number before one.
const STRAY_SIGN = /[^\p{L}\p{M}\p{Co}\p{Cf}\d .,'’‘´`"“”()・･·=゠?#‐‑–-]|^[\d#]/u;

/** NTT, ソニー or 日本光電: one word with no affiliation, after a name that looks otherwise. */
function mayBePlace(piece, before, { style, hasList }) {
  if (!before || piece.notes.length + piece.labels.length + piece.signs.length > 0) return false;
  if (/[ ,・.\x01]/.test(piece.even) || !/\s/.test(before.name)) return false;
  if (!style.unspaced && !hasList && piece.gap !== ';') return true;
  const lacksPlace = before.places.length + before.labels.length === 0;
  return lacksPlace && ('\n/'.includes(piece.gap) || /^\p{Lu}+$/u.test(piece.even));
}

/** A name and, on the line above or below, what may be its reading or its romaji. */
const mayBeSameName = ({ gap, text, even }, before) =>
  gap === '\n' &&
  before !== undefined &&
  before.places.length + before.labels.length === 0 &&
  (isSpacedReading(text, before.name) || isSpacedReading(before.name, text) || isRomajiName(even, before.name));

const isSoft = (piece) => SOFT_GAPS.includes(piece.gap);

/** `{people, doubts}`, where a doubt is the code of a warning. `style` is that of the column, from `surveyPieces`. */
export function toLine(all, { style, chairs, hasList }) {
  const pieces = withoutFillers(all);
  const people = [];
  const doubts = new Set();
  const doubt = (code) => code && doubts.add(code);
  const roles = createRoles(pieces, { chairs, style, doubt });
  const context = { style, hasList, pieces, cell: {} };
  // Affiliations written before their people, once the cell has begun with one.
  let leading = null;
  let leadingUsed = false;
  // The affiliation being written after a name, outside brackets.
  let inTail = false;

  function lead(place, joint) {
    if (leadingUsed || !leading) [leading, leadingUsed] = [[], false];
    if (joint && leading.length > 0) leading.push(tidy(leading.pop() + joint + place));
    else leading.push(place);
  }

  function addNotes(person, piece, next) {
    const isPlaced = piece.notes.length > 1 && piece.notes.some(({ text }) => namesPlace(narrow(text)));
    const around = { style, hasList, invitesRemarks: chairs || isPlaced };
    for (const note of piece.notes) {
      const { place, role, doubt: code, ...details } = readNote(note, person?.name ?? '', around);
      doubt(code);
      const opensNext = next?.kind === 'name' && (!person || (next.gap === ' ' && (leading || !piece.text)));
      const headsNext = next?.kind === 'name' && roles.hasStarted() && (next.gap === ' ' || !piece.text);
      if (role && (!person || (!place && (opensNext || headsNext)))) roles.start(role);
      else if (role) Object.assign(person, roles.describe(role));
      if (place && (!person || (leading && opensNext))) lead(place);
      else if (place) person.places.push(place);
      if (person) Object.assign(person, details);
    }
  }

  function addPerson(piece, next) {
    const { name, key, suffix, exact } = toName(piece.text);
    const { role, speaker } = roles.of(piece);
    // Every field is here from the start, as thousands of objects that grow one by one double the time of an import.
    const person = {
      name,
      key,
      suffix,
      exact,
      gap: piece.gap,
      role,
      speaker,
      labelled: speaker,
      labels: piece.labels,
      signs: [],
      places: leading?.slice() ?? [],
      unaffiliated: false,
      reading: '',
      nameEn: '',
      // Set as the row and the program are put together.
      cell: null,
      affiliations: null,
      spelling: null,
      id: '',
    };
    for (const sign of piece.signs) {
      if (sign === '*' || SPEAKER_SIGNS.includes(sign)) person.speaker = true;
      else person.signs.push(sign);
    }
    for (const sign of piece.signsAfter ?? []) {
      if (SPEAKER_SIGNS.includes(sign)) person.speaker = true;
      else person.signs.push(sign);
    }
    doubt(piece.doubt);
    if (!person.exact && (words.isGroup(piece.even) || STRAY_SIGN.test(piece.even))) doubt('name_doubtful');
    if (!person.exact && piece.whole && /[\d０-９]$/.test(name)) doubt('name_doubtful');
    if (mayBePlace(piece, people.at(-1), context) || mayBeSameName(piece, people.at(-1))) doubt('people_doubtful');
    people.push(person);
    [leadingUsed, inTail] = [true, false];
    addNotes(person, piece, next);
  }

  function addTail(piece) {
    const { places } = people.at(-1);
    if (piece.labels.length > 0) throw new Refusal('affiliation_as_person', { written: unseal(piece.text) });
    const notes = piece.notes.filter((note) => readNote(note, '', context).place);
    addNotes(people.at(-1), { notes: piece.notes.filter((note) => !notes.includes(note)) });
    const text =
      piece.text + notes.map(({ written }) => (words.isJapanese(piece.text) ? written : ` ${written}`)).join('');
    const isAnother = !isSoft(piece) && words.isInstitution(text) && words.isInstitution(places.at(-1) ?? '');
    if (text.includes('。')) throw new Refusal('name_too_long', { written: unseal(text) });
    if (inTail && !isAnother) places.push(places.pop() + (piece.joint.includes('\n') ? ' ' : piece.joint) + text);
    else places.push(text);
    doubt(piece.doubt);
    inTail = piece.notes.length === 0;
  }

  /** Whether a piece that holds no institution's word is an affiliation all the same. */
  function continuesAsPlace(at) {
    const [before, piece, next] = [pieces[at - 1], pieces[at], pieces[at + 1]];
    if (people.length === 0 || leading || piece.signs.length > 0 || piece.labels.length > 0) return false;
    const isFollowed = next?.kind === 'place' || piece.notes.length > 0;
    if (inTail && isSoft(piece)) {
      const mayBeName = piece.whole && !TOWNS.test(piece.even);
      const isName = mayBeName && (isFollowed || words.isJapanese(piece.even));
      if (mayBeName && !(isName && (piece.gap !== ',' || words.isJapanese(piece.even)))) doubt('affiliation_doubtful');
      return !isName;
    }
    if (before?.kind !== 'name' || inTail || roles.isLabel(at - 1)) return false;
    const byStyle = style.leadsToPlace(piece.gap) && before.notes.length === 0 && !(piece.whole && isFollowed);
    const isShortForm =
      (words.isJapanese(piece.even) ? '/\n' : ',/\n').includes(piece.gap) &&
      before.notes.length === 0 &&
      / /.test(before.even) &&
      SHORT_FORM.test(piece.even) &&
      !isFollowed;
    if (piece.gap !== ':' && !byStyle && !isShortForm) return false;
    if (!byStyle || (piece.gap !== ':' && / /.test(piece.even))) doubt('affiliation_doubtful');
    return true;
  }

  /** The end of the run of names that starts at `from` and may hold the parts of one name. */
  function endOfRun(from) {
    let at = from + 1;
    for (; at < pieces.length; at += 1) {
      const [before, piece] = [pieces[at - 1], pieces[at]];
      const continues = piece.kind === 'name' && isSoft(piece) && isBare(before) && piece.signs.length === 0;
      if (!continues || before.signsAfter || isSealed(before.text) || isSealed(piece.text)) break;
      if (before.whole && SHORT_FORM.test(piece.even)) break;
      if (roles.isLabel(at) || (style.leadsToPlace(piece.gap) && (before.whole || at > from + 1))) break;
    }
    return at;
  }

  for (let at = 0; at < pieces.length; at += 1) {
    const [before, piece, next] = [pieces[at - 1], pieces[at], pieces[at + 1]];
    if (roles.isLabel(at)) {
      if (roles.followsName(at) && people.length > 0) Object.assign(people.at(-1), roles.describe(piece.text));
      else roles.start(piece.text);
      inTail = false;
      addNotes(roles.followsName(at) ? people.at(-1) : undefined, piece, next);
    } else if (piece.kind === 'bracket') {
      addNotes(people.at(-1), piece, next);
      if (piece.signs.length > 0) next?.signs.push(...piece.signs);
    } else if (piece.kind === 'place' && (people.length === 0 || leading)) {
      lead(
        tidy(piece.text + piece.notes.map(({ written }) => written).join('')),
        before?.kind === 'place' && piece.joint,
      );
      if (next?.kind === 'name' && !next.whole) doubt('affiliation_doubtful');
    } else if (piece.kind === 'place') {
      const afterName = !inTail && (before.notes.length > 0 || before.labels.length > 0 || hasList);
      const usual = ':/, \n'.includes(piece.gap) || style.leadsToPlace(piece.gap) || (inTail && piece.gap !== ';');
      // What stands in a list of people and is not the last one's affiliation has a name and an institution run together.
      const startsAsName =
        /^\p{sc=Han}{1,3} /u.test(piece.even) && !words.isPlace(piece.even.split(' ')[0]) && !piece.isPlace;
      if (!usual && (startsAsName || before.notes.length > 0))
        throw new Refusal('affiliation_as_person', { written: unseal(piece.text) });
      if (afterName || !usual || startsAsName) doubt('affiliation_doubtful');
      addTail(piece);
    } else if (continuesAsPlace(at)) {
      addTail(piece);
    } else {
      const end = endOfRun(at);
      const names = toNames(pieces.slice(at, end), context);
      names.forEach((name, index) => addPerson(name, names[index + 1] ?? pieces[end]));
      at = end - 1;
    }
  }
  if (leading && !leadingUsed) throw new Refusal('affiliation_as_person', { written: unseal(leading[0]) });

  const nextPlace = createDittoReader();
  for (const person of people) person.places = person.places.map((place) => nextPlace(tidy(place)));
  return { people, doubts };
}
