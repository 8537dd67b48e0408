import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { storedImageSource } from '../platform/images.js';
import { serverAddress } from '../platform/system.js';
import { selectImagesStored } from '../store/offlineCopy/slice.js';
import { selectSnapshot } from '../store/program/slice.js';

/** A `source` for one of the program's images: the device's copy, or else the server's. Null while it is looked up. */
export function useImageSource(url) {
  const imagesStored = useSelector(selectImagesStored);
  // The images of a draft that staff look through are in memory alone.
  const ofDraft = useSelector((state) => selectSnapshot(state).draft?.images[url]);
  const [found, setFound] = useState(null);
  useEffect(() => {
    let wanted = true;
    storedImageSource(url)
      .catch(() => null)
      .then((source) => wanted && setFound({ url, source: source ?? { uri: `${serverAddress()}${url}` } }));
    return () => {
      wanted = false;
    };
  }, [url, imagesStored]);
  return ofDraft ?? (found?.url === url ? found.source : null);
}
