// A page can notify while it is closed only through a push service, and the app uses none.
export const hasNotifications = false;

export const notifications = null;
