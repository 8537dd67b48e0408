export { AboveKeyboard as OverlayArea } from './AboveKeyboard.js';
