const NONE = [];
export const selectUnreadCount = () => 0;
export const selectVisibleNotices = () => NONE;
