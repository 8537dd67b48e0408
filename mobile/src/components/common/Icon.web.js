import { useColors } from '../../hooks/useColors.js';

/** The same font as on phones, declared by the page's CSS, which spares launch the font loader and a second render. */
export function Icon({ name, size = 22, tone = 'brand', color }) {
  const colors = useColors();
  return <span aria-hidden className={`icon ion-${name}`} style={{ fontSize: size, color: color ?? colors[tone] }} />;
}
