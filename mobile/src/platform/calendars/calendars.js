// memoryCalendar.js describes the interface that these share.
import { Linking, Platform } from 'react-native';
import { deviceCalendar } from './deviceCalendar.js';

/** Undefined in a build that was given none for this platform. Expo fills in each variable by its whole name. */
export const googleClientId = () =>
  Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_IOS,
    android: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_ANDROID,
    web: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_WEB,
  }) || undefined;

/** `{account, calendar}`. Most users never connect Google, so its code loads on first use. */
export const loadGoogle = async () => (await import('./google.js')).createGoogle(googleClientId());

export const loadCalendar = async (destination) =>
  destination === 'google' ? (await loadGoogle()).calendar : deviceCalendar;

export const openAppSettings = () => Linking.openSettings();
