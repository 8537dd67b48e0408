import { chooseItem, takeBackChoice } from '@congress/core/schedule/choices.js';
import { planDay } from '@congress/core/schedule/day.js';
import { editFolder } from './editFolder.js';

/** Chooses a favorite over those that it clashes with, or takes that back. No star changes. */
export const setChosen = (favoriteId, isChosen) =>
  editFolder(({ favorites }, program) => {
    const item = planDay(program, Object.values(favorites)).find(({ favorite }) => favorite.id === favoriteId);
    return { favorites: item ? (isChosen ? chooseItem : takeBackChoice)(item) : [] };
  });
