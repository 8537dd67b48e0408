import { changeSetting, selectSetting } from '../settings.js';

export const TEXT_SCALES = { small: 0.9, medium: 1, large: 1.25, extraLarge: 1.5 };

export function selectTextSize(state) {
  const size = selectSetting(state, 'textSize');
  return size in TEXT_SCALES ? size : 'medium';
}

export const changeTextSize = (size) => changeSetting('textSize', size);
