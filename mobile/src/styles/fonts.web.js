/** Text inherits its fonts from the page: see public/index.html. */
export const fontFor = () => undefined;

export const anyTextFont = { fontFamily: 'inherit' };
