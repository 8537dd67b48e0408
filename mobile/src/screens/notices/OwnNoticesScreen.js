export const OwnNoticesScreen = () => null;
