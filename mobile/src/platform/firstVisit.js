// A phone app is not served in a page.

export const programFromPage = async () => null;

export function takeOverFromPage() {}
