export const startAccount = () => () => () => {};
