// Expo's loader of later scripts, without the rest of Expo.
import 'expo/src/Expo.fx';
import { createRoot } from 'react-dom/client';
import { leaveLineAtFirstVisit } from './browser.web.js';
import { loadSharedScript } from './scripts.web.js';

async function finishGoogleConsent() {
  await loadSharedScript();
  (await import('./calendars/google.js')).finishConsent();
}

export async function mount(createApp) {
  leaveLineAtFirstVisit();
  // Before navigation rewrites the address.
  if (location.pathname === '/oauthredirect') await finishGoogleConsent().catch(console.error);
  createRoot(document.getElementById('root')).render(createApp());
}
