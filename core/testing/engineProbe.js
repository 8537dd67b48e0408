// Puts a program through the rules that a phone runs, and returns every result, for comparison between engines.
import { talksAt, whatsOn } from '../now/whatsOn.js';
import { nameGroups } from '../people/nameIndex.js';
import { openProgram } from '../program/lookups.js';
import { fold } from '../text/fold.js';
import { congressTime, formatDay, formatSpan } from '../time/clock.js';
import { layOutDay } from '../timeline/layout.js';
import { timelineScale } from '../timeline/scale.js';
import { currentDay } from '../timeline/today.js';
import { searchable } from './searchable.js';

const ids = (records) => records.map((record) => record.id);

export default function probe({ snapshot, abstracts, queries, congresses, instants, characters }) {
  const program = openProgram(snapshot);
  const { find, cards } = searchable(snapshot, { abstracts });
  const languages = ['ja', 'en'];
  return {
    folding: Array.from(characters, fold),
    search: queries.map((query) => [find(query), languages.map((language) => cards(query, language, 5))]),
    generated: congresses.map(({ typed, snapshot: own, ...sources }) => {
      const generated = searchable(own, sources);
      return typed.map((query) => ({ found: generated.find(query), cards: generated.cards(query, 'ja', 2) }));
    }),
    names: languages.map((language) => nameGroups(program, language).map((group) => [group.id, ids(group.people)])),
    time: instants.map((instant) => {
      const time = congressTime(program, instant);
      const { phase, running, next } = whatsOn(program, instant);
      const sessions = running.map((s) => [s.id, formatSpan(s.start, s.end), talksAt(program, s, instant)]);
      const days = languages.map((language) => formatDay(time, language));
      return [time, days, currentDay(program, instant), phase, sessions, ids(next)];
    }),
    layout: program.days.map((day) => layOutDay(program, day, timelineScale(2, 390, 1))),
  };
}
