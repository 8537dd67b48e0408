// Which records of one segment hold every word of a query, and what speaks for each of them.
// It runs for every type of record at every keystroke, so it does without spreads and iterators, which are slow on Hermes.
import { recordsCoded } from './codes.js';
import { candidates } from './gramFilter.js';
import { recordsOf } from './links.js';
import { both, either, NONE } from './masks.js';
import { NOWHERE, readCandidates } from './reading.js';

const NOTHING = { possible: NONE, each: [] };

/** The records that may hold one of the probes, with the candidates of each probe in the segment and in its bodies. */
function sift({ segment, bodies }, probes, within) {
  let sifted = NOTHING;
  for (let n = 0; n < probes.length; n += 1) {
    const own = candidates(segment.filter, probes[n], within);
    const body = bodies ? candidates(bodies.filter, probes[n], within) : NONE;
    if (own === NONE && body === NONE) continue;
    if (sifted === NOTHING) sifted = { possible: NONE, each: [] };
    sifted.each.push({ probe: probes[n], own, body });
    sifted.possible = either(sifted.possible, either(own, body));
  }
  return sifted;
}

const NOT_FOUND = { ...NOWHERE, outsideBody: NONE };

/** The sets of `readCandidates` for any of the sifted probes, and the records that have one `outsideBody`. */
function read({ segment, bodies }, { each }, within) {
  let found = NOT_FOUND;
  for (let n = 0; n < each.length; n += 1) {
    const { probe, own, body } = each[n];
    const inOwn = readCandidates(segment, probe, both(within, own));
    const inBody = readCandidates(bodies, probe, both(within, body), inOwn.whole);
    const anywhere = either(found.anywhere, either(inOwn.anywhere, inBody.anywhere));
    const isAllWhole = found.whole === found.anywhere && !probe.spelling.canBePiece;
    found = {
      anywhere,
      whole: isAllWhole ? anywhere : either(found.whole, either(inOwn.whole, inBody.whole)),
      inTitle: either(found.inTitle, inOwn.inTitle),
      wholeInTitle: either(found.wholeInTitle, inOwn.wholeInTitle),
      leading: either(found.leading, inOwn.leading),
      outsideBody: either(found.outsideBody, inOwn.anywhere),
    };
  }
  return found;
}

const lookFor = (source, probes, within) =>
  probes.length > 0 ? read(source, sift(source, probes, within)) : NOT_FOUND;

/** What one word found, from its `literal` spellings, its `equivalent` ones, and the keys of people and codes. */
function meritsOfWord({ isPeople }, { called, begun, coded }, literal, equivalent) {
  const keyed = either(called, coded);
  const direct = either(literal.anywhere, either(keyed, begun));
  const isAllWhole = literal.whole === literal.anywhere && begun === NONE;
  const wholeInTitle = either(literal.wholeInTitle, isPeople ? called : coded);
  const inTitle = literal.inTitle === literal.wholeInTitle ? wholeInTitle : either(literal.inTitle, wholeInTitle);
  return {
    any: either(direct, equivalent.anywhere),
    direct,
    whole: isAllWhole ? direct : either(literal.whole, keyed),
    wholeInTitle,
    called,
    literal: literal.anywhere,
    leading: literal.leading,
    inTitle: either(inTitle, isPeople ? begun : NONE),
    outsideBody: either(literal.outsideBody, either(keyed, begun)),
    equivalentInTitle: equivalent.inTitle,
  };
}

/**
 * Matches a `plan` of query.js in a `source`: a `segment`, whether it `isPeople`, and optionally its `bodies`, a segment
 * of more text for the same records in the same order. `within`, if given, is the set to keep to.
 *
 * Gives undefined if nothing matches. Else `all` is the set of matches and `merits` is a list of objects of sets, one
 * for each word and some for the query. A record has a merit if it is in every set of that name.
 */
export function matchRecords(source, plan, within) {
  const { segment } = source;
  const exact = segment.codes ? recordsCoded(segment, plan.codeKeys, true) : NONE;

  // The filters go first for every word, so that a rare word spares reading for a frequent one.
  let all = within;
  const sifted = [];
  for (let n = 0; n < plan.words.length; n += 1) {
    const word = plan.words[n];
    const literal = sift(source, word.probes, all);
    const equivalent = word.equivalentProbes.length > 0 ? sift(source, word.equivalentProbes, all) : NOTHING;
    if (literal === NOTHING && equivalent === NOTHING && !segment.links && !segment.codes) return undefined;
    const called = recordsOf(segment, word.whole);
    const begun = recordsOf(segment, word.begun);
    const coded = either(exact, recordsCoded(segment, word.codeKeys, false));
    const keyed = either(either(called, begun), coded);
    all = either(either(literal.possible, equivalent.possible), keyed === NONE ? NONE : both(all, keyed));
    if (all === NONE) return undefined;
    sifted.push({ literal, equivalent, called, begun, coded });
  }

  const merits = [];
  for (let n = 0; n < sifted.length; n += 1) {
    const word = sifted[n];
    // A lone word's candidates have nothing more to be narrowed by.
    const left = sifted.length > 1 ? all : undefined;
    merits.push(meritsOfWord(source, word, read(source, word.literal, left), read(source, word.equivalent, left)));
    all = both(left ?? within, merits[n].any);
    if (all === NONE) return undefined;
  }

  const phrase = lookFor(source, plan.phraseProbes, all);
  merits.push({ exact, phrase: phrase.anywhere, phraseInTitle: phrase.inTitle });
  for (let n = 0; n < plan.words.length; n += 1) {
    const { strictProbe } = plan.words[n];
    const strict = strictProbe && lookFor(source, [strictProbe], both(all, merits[n].whole));
    if (strict) merits.push({ asTyped: strict.anywhere, asTypedInTitle: strict.inTitle });
  }
  return { all, merits };
}
