// Choosing between items that clash. A choice names the favorites that it was made over, so that one which is starred
// or moved there later is a new clash, and is not set aside unasked.
import { editRecord } from '../folder/edits.js';
import { MAX_CHOSEN_OVER } from '../folder/records.js';
import { crowdOut } from './day.js';

/** The favorites to store so that an item of planDay is no longer chosen. */
export const takeBackChoice = ({ favorite }) => [editRecord(favorite, { chosenOver: [] })];

/** The favorites to store so that an item of planDay is chosen over all that it clashes with. */
export function chooseItem({ favorite, rivals }) {
  // Setting the others aside may leave time for a poster after all.
  const remains = (item) => item.state !== 'aside' && !rivals.includes(item);
  const fitsIn = (rival) =>
    rival.slot.kind === 'poster' &&
    !crowdOut(
      rival,
      rival.rivals.filter((other) => other.favorite === favorite || remains(other)),
    );
  const losers = rivals.filter((rival) => !fitsIn(rival));
  const chosenOver = losers.map((rival) => rival.favorite.id).slice(0, MAX_CHOSEN_OVER);
  const displaced = rivals.filter((rival) => rival.favorite.chosenOver?.length > 0);
  return [...displaced.flatMap(takeBackChoice), editRecord(favorite, { chosenOver })];
}
