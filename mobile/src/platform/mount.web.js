// Expo's loader of later scripts, without the rest of Expo.
import 'expo/src/Expo.fx';
import { createRoot } from 'react-dom/client';
import { leaveLineAtFirstVisit } from './browser.web.js';
import { finishGoogleConsent } from './calendars/finishConsent.js';

export function mount(createApp) {
  leaveLineAtFirstVisit();
  finishGoogleConsent();
  createRoot(document.getElementById('root')).render(createApp());
}
