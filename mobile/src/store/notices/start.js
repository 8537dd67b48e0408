export const startNotices = () => () => () => {};
