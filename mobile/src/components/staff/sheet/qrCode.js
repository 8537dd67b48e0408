import qrcode from 'qrcode-generator';

/** LINE, with which many scan, then opens the address in the real browser, where the app can work offline. */
export const scanAddress = (origin) => `${origin}/?openExternalBrowser=1`;

/** The SVG of an address's QR code, with the four blank modules around it that scanners need. */
export function qrSvg(address) {
  const code = qrcode(0, 'Q');
  code.addData(address);
  code.make();
  return code.createSvgTag({ cellSize: 8, margin: 32, scalable: true });
}
