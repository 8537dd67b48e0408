/** A link inside a Text. A site opens in a tab of its own, since an installed web app has no Back button. */
export const Link = ({ href, children }) => (
  <a href={href} target={/^http/i.test(href) ? '_blank' : undefined} rel="noreferrer" className="text-brand underline">
    {children}
  </a>
);
