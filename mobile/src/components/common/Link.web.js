/** A link inside a Text. A site opens in a tab of its own, since an installed web app has no Back button. */
export function Link({ href, children }) {
  const isSite = /^http/i.test(href);
  return (
    <a
      href={href}
      target={isSite ? '_blank' : undefined}
      rel="noreferrer"
      className={`text-brand underline ${isSite ? 'break-all' : ''}`}
    >
      {children}
    </a>
  );
}
