// A phone app is in no browser.

export const browserKind = () => null;

export const wayOutOfApp = () => null;
