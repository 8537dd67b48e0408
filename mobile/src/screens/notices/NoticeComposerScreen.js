export const NoticeComposerScreen = () => null;
