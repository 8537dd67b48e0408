// Cuts a cell of people at everything that could separate two of them. What each piece is comes later, in line.js.
import { narrow } from '../cells/text.js';
import { Refusal } from '../report.js';
import { isBalanced, isSealed, maskBrackets, unseal } from './listText.js';
import { BARE_MARKS, isOnlyNumbers, MARKS, NAMESAKE, toLabels } from './marks.js';
import { cutAtSpaces } from './spaces.js';
import { inUsualForms } from './usualForms.js';
import * as words from './vocabulary.js';

// After Japanese or a bracket, these end no initial and join no company's name.
const BETWEEN_JAPANESE = String.raw`(?<=[\p{sc=Han})])(?:\.(?!\d)|&(?=\p{sc=Han}))|(?<=[ )])(?:および|及び)|(?<=\))と(?=\p{sc=Han})`;

const tokens = (marks) =>
  new RegExp(
    [
      `(${NAMESAKE}|[○〇◯]{2,})`,
      String.raw`([(\[【〔]_*[)\]】〕])`,
      `(${marks})`,
      String.raw`([○◯◎★●]|(?<![\p{L}])〇|(?<![ÄÅ])[*†‡§]{1,4}|[☆△▲◇◆□■※])`,
      String.raw`([;\n|、､,・･/:]|(?<=[ ,])(?:and|&)(?= )|(?<= )[-–—](?= )|${BETWEEN_JAPANESE})`,
    ].join('|'),
    'gu',
  );
const TOKENS = tokens(MARKS);
const TOKENS_WITH_BARE = tokens(`${MARKS}|${BARE_MARKS}`);
const GAPS = {
  '|': ';',
  '､': '、',
  '･': '・',
  '.': '、',
  and: '&',
  と: '&',
  および: '&',
  及び: '&',
  '-': ':',
  '–': ':',
  '—': ':',
};
// Where several separators meet, as in ", and", the first of these counts.
const STRONGEST_FIRST = [':', '\n', ';', '、', '&', ',', '/', '・', ' '];
const ABBREVIATION = /^([株有医独例同社財]|[公一][財社])$/;
const UNCLOSED = /[([{【〔](?!_*[)\]}】〕])/;
const LONGEST_PIECE = 500;
const MOST_PIECES = 500;

/** Nothing follows its text: no mark, bracket or title. */
export const isBare = (piece) => piece.labels.length === 0 && piece.notes.length === 0 && !piece.titled;

/** Whether a bracket is part of a name, as in 山田(佐藤) 花子 and Yun (Vivian) Chen. */
function isInsideName(before, inside, after) {
  if (words.isPlace(before)) return true;
  if (words.isPlace(inside) || words.mayBeShortPlace(inside) || words.isTitle(inside)) return false;
  if (words.isTitle(after) || words.isOthers(after) || words.isRoleWord(inside) || !inside) return false;
  if (words.isJapanese(before) !== words.isJapanese(inside)) return false;
  return !words.isWholeName(before) || !words.isWholeName(after);
}

function checkCount(count) {
  if (count > MOST_PIECES) throw new Refusal('too_many_people', { most: MOST_PIECES });
}

function scan(text, bareMarks) {
  const even = narrow(text);
  const pieces = [];
  let piece = null;
  let gap = ' ';
  let ahead = { signs: [], labels: [] };
  let marksLead = false;

  function start(from, to) {
    const joint = text.slice(pieces.at(-1)?.to ?? from, from);
    piece = {
      from,
      to,
      gap,
      joint,
      signs: ahead.signs,
      labels: ahead.labels,
      notes: [],
      signsAfter: null,
      ended: false,
      titled: false,
      doubt: undefined,
      text: '',
      even: '',
      kind: '',
      whole: false,
    };
    checkCount(pieces.push(piece));
    [gap, ahead] = [' ', { signs: [], labels: [] }];
  }

  function addText(from, to) {
    const written = even.slice(from, to);
    const trimmed = written.trim();
    if (!trimmed) return;
    const first = from + written.length - written.trimStart().length;
    const end = first + trimmed.length;
    if (!piece || piece.from === piece.to || piece.ended) return start(first, end);
    if (end - piece.from > LONGEST_PIECE && !isSealed(trimmed)) return start(first, end);
    if (piece.notes.length > 0) {
      const before = even.slice(piece.from, piece.to);
      if (
        piece.notes.length > 1 ||
        /\)[^)]*\)/.test(before) ||
        !isInsideName(before, narrow(piece.notes[0].text), trimmed)
      )
        return start(first, end);
      piece.notes = [];
      if (words.isWholeName(before) && words.isJapanese(before)) piece.doubt = 'people_doubtful';
    }
    piece.to = end;
  }

  function addMarks(labels) {
    marksLead ||= pieces.length === 0;
    if (!piece || marksLead) {
      ahead.labels.push(...labels);
      piece = null;
    } else {
      piece.labels.push(...labels);
      piece.ended = true;
    }
  }

  function addBracket(from, to) {
    const inside = even.slice(from + 1, to - 1).trim();
    if (!isBalanced(even.slice(from, to)))
      throw new Refusal('bracket_unpaired', { written: unseal(text.slice(from, to)) });
    // (同) after a name stands for the affiliation before it, and (株) is part of a company's name.
    if (ABBREVIATION.test(inside) && inside !== '同') return addText(from, to);
    if (isOnlyNumbers(inside)) return addMarks(toLabels(inside));
    if (!piece) start(from, from);
    checkCount(piece.notes.push({ text: text.slice(from + 1, to - 1).trim(), written: text.slice(from, to) }));
  }

  function addSign(sign, end) {
    const endsPiece = /^ ?($|[,;、､・･/\n(<\d])/.test(even.slice(end, end + 2));
    const touchesName = /^[*†‡§]/.test(sign) && even[end - sign.length - 1] !== ' ';
    if (piece && (endsPiece || touchesName)) {
      (piece.signsAfter ??= []).push(sign);
      piece.ended = true;
    } else {
      ahead.signs.push(sign);
      piece = null;
    }
  }

  const masked = maskBrackets(even);
  if (UNCLOSED.test(masked)) throw new Refusal('bracket_unpaired', { written: unseal(text) });
  let position = 0;
  for (const match of masked.matchAll(bareMarks ? TOKENS_WITH_BARE : TOKENS)) {
    const { 0: token, 2: bracket, 3: marks, 4: sign, 5: separator, index } = match;
    if (match[1]) continue;
    addText(position, index);
    position = index + token.length;
    if (bracket) addBracket(index, position);
    else if (marks) addMarks(toLabels(marks));
    else if (sign) addSign(sign, position);
    else {
      const met = GAPS[separator] ?? separator;
      if (STRONGEST_FIRST.indexOf(met) < STRONGEST_FIRST.indexOf(gap)) gap = met;
      piece = null;
    }
  }
  addText(position, text.length);
  if (ahead.labels.length > 0) throw new Refusal('name_missing', { written: unseal(text) });
  return pieces;
}

function kindOf(even) {
  if (!even) return 'bracket';
  if (isSealed(even)) return 'name';
  if (words.isRoleWord(even)) return 'role';
  if (words.isNobody(even)) return 'nobody';
  if (words.isTitle(even) || words.isOthers(even) || words.isRemark(even)) return 'title';
  return words.isPlace(even) ? 'place' : 'name';
}

function classify(piece, even = narrow(piece.text)) {
  piece.kind = piece.isPlace ? 'place' : kindOf(even);
  // A title may hold a place's word, as 理学療法士 and 大学院生 do.
  const name = /^(name|place)$/.test(piece.kind) ? words.withoutTitles(piece.text, even) : piece.text;
  if (name !== piece.text && kindOf(narrow(name)) === 'name') {
    Object.assign(piece, { kind: 'name', text: name, titled: !even.endsWith(narrow(name)) });
  }
  piece.even = (piece.text.length === even.length ? even : narrow(piece.text)).replace(/ {2,}/g, ' ');
  piece.whole = piece.kind === 'name' && (isSealed(even) || words.isWholeName(piece.even));
  return piece;
}

/**
 * Each piece is `{kind, text, even, whole, gap, joint, signs, signsAfter?, labels, notes, doubt?}`: its text as written
 * and half-width, whether that looks like a whole name, the separator before it by kind and as written, the signs
 * around it such as ○, its marks, and the brackets after it.
 */
export function toPieces(cell, bareMarks) {
  const text = inUsualForms(cell);
  const pieces = [];
  let placesLead;
  for (const piece of scan(text, bareMarks)) {
    const written = text.slice(piece.from, piece.to);
    if (written.length > LONGEST_PIECE && !isSealed(written)) throw new Refusal('name_too_long', { written });
    const even = narrow(written);
    if (!isBalanced(even)) throw new Refusal('bracket_unpaired', { written: unseal(written) });
    if (placesLead === undefined && even && !words.isRoleWord(even)) placesLead = words.isPlace(even.split(' ', 1)[0]);
    const parts = cutAtSpaces(written, even, placesLead);
    checkCount(pieces.length + parts.length);
    if (parts.length === 1) {
      piece.text = written;
      pieces.push(classify(piece, even));
      continue;
    }
    parts.forEach((part, index) => {
      const before = index === 0 ? { gap: piece.gap, joint: piece.joint, signs: piece.signs } : { cut: true };
      const after = index === parts.length - 1 && {
        labels: piece.labels,
        notes: piece.notes,
        signsAfter: piece.signsAfter,
      };
      pieces.push(classify({ gap: ' ', joint: ' ', signs: [], labels: [], notes: [], ...part, ...before, ...after }));
    });
  }
  return pieces;
}
