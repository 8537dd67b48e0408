import { finishGoogleConsent } from './calendars/finishConsent.js';

finishGoogleConsent();
