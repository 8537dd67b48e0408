import { download } from './download.web.js';

export const canShareText = () => Boolean(navigator.share);

export const shareText = (title, text) =>
  navigator.share({ title, text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });

export const saveFile = async (name, bytes, mimeType) => download(name, bytes, mimeType);

/** From a frame of its own, so that nothing of the app is printed. */
export async function printPage(html) {
  const frame = document.createElement('iframe');
  frame.className = 'absolute h-0 w-0 border-0';
  frame.inert = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  // Some browsers return from print() at once. The user's next tap shows that the dialog is gone.
  frame.contentWindow.print();
  addEventListener('pointerdown', () => frame.remove(), { once: true });
}
