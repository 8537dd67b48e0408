const WHITE = '#FFFFFF';

/**
 * A square PNG of `size` pixels, with the logo across `share` of it. The ground is white, as logos are drawn for paper.
 * With `disc` it is a circle. Otherwise the picture has no alpha channel, which the App Store would refuse.
 */
export async function drawIcon(logo, { size, share, disc = false }) {
  // Most commands and most requests draw nothing.
  const { default: sharp } = await import('sharp');
  const margin = Math.round((size * (1 - share)) / 2);
  const inner = size - 2 * margin;
  const square = sharp(logo, { autoOrient: true })
    .flatten({ background: WHITE })
    .resize(inner, inner, { fit: 'contain', background: WHITE })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: WHITE });
  if (!disc) return square.png().toBuffer();
  const circle = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return square
    .composite([{ input: Buffer.from(circle), blend: 'dest-in' }])
    .png()
    .toBuffer();
}
