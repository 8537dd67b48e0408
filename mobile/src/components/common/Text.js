import { Children, createContext, isValidElement, useContext } from 'react';
import { fontFor } from '../../styles/fonts.js';
import { BareText } from './views.js';

// Tailwind finds only class names that are written out whole.
const SIZES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
  '3xl': 'text-3xl',
};
const WEIGHTS = { regular: 'font-normal', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };
const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  brand: 'text-brand',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  'on-brand': 'text-on-brand',
  'on-gold': 'text-on-gold',
  'bar-active': 'text-bar-active',
  'bar-idle': 'text-bar-idle',
};

const InsideText = createContext(false);

/**
 * A browser that translates the page replaces and reorders the pieces of a text, and React then fails on those that it
 * wants to change. With this as its key, a text of several pieces is replaced whole instead.
 */
const outlineOf = (children) =>
  Children.toArray(children)
    .map((child) => (isValidElement(child) ? `<${child.key} ${outlineOf(child.props.children)}>` : child))
    .join('|');

/** All of the app's text. Inside another Text it inherits what it does not set. `heading` is true, or a level. */
export function Text({ size, weight, tone, heading, className = '', style, children, ...props }) {
  const nested = useContext(InsideText);
  const look = nested
    ? `${SIZES[size] ?? ''} ${WEIGHTS[weight] ?? ''} ${TONES[tone] ?? ''}`
    : `${SIZES[size ?? 'base']} ${WEIGHTS[weight ?? 'regular']} ${TONES[tone ?? 'ink']}`;
  const font = nested ? undefined : fontFor(children);
  const inPieces = typeof children === 'object' && !nested;
  if (heading) Object.assign(props, { role: 'heading', 'aria-level': heading === true ? 2 : heading });
  return (
    <BareText
      key={inPieces ? outlineOf(children) : undefined}
      className={`${look} ${className}`}
      style={font ? [font, style] : style}
      {...props}
    >
      {inPieces ? <InsideText value={true}>{children}</InsideText> : children}
    </BareText>
  );
}
