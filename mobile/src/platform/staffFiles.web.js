import { getDocumentAsync } from 'expo-document-picker';

/** Read at once: a browser refuses to send a file that Excel has saved again since it was chosen. */
async function readFiles(files) {
  const read = async (file) => ({ name: file.name, size: file.size, blob: new Blob([await file.arrayBuffer()]) });
  try {
    return await Promise.all(files.map(read));
  } catch (cause) {
    throw Object.assign(new Error('A chosen file cannot be read', { cause }), { code: 'unreadable_file' });
  }
}

export async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return readFiles((assets ?? []).map(({ file }) => file));
}

export function uploadForm(files) {
  const form = new FormData();
  for (const { name, blob } of files) form.append('file', blob, encodeURIComponent(name));
  return form;
}

export async function saveFile({ name, type, content }) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only after its question has been answered.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/**
 * Takes files that are dropped anywhere on the page, since a near miss would make the browser leave it. `onDrop` gets
 * a promise like that of `pickFiles`. Returns a function that stops it.
 */
export function watchDrops({ onHover, onDrop }) {
  const listening = new AbortController();
  const on = (name, listener) =>
    addEventListener(
      name,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        onHover(name === 'dragover');
        listener?.(event);
      },
      { signal: listening.signal },
    );
  on('dragover');
  on('dragleave');
  on('drop', ({ dataTransfer }) => onDrop(readFiles([...dataTransfer.files])));
  return () => listening.abort();
}

export const printPage = () => window.print();
