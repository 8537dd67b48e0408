export const PublishProgramScreen = () => null;
