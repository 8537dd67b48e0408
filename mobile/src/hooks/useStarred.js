import { useSelector } from 'react-redux';
import { selectFavorite } from '../store/folder/stars.js';

export const useStarred = (type, id) => useSelector((state) => Boolean(selectFavorite(state, type, id)));
