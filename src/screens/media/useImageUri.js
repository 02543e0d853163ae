import {useEffect, useState} from 'react';
import {useStores} from '../../hooks/useStores';

/** Loads a `variant` of `image`, and tries again when the connection returns. */
export function useImageUri(image, variant) {
  const {media, sync} = useStores();
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const {uri = image.uri, error} = result.image === image ? result : {};

  useEffect(() => {
    let isCurrent = true;
    if (!uri) {
      media.loadImageUri(image, variant).then(
        loadedUri => isCurrent && setResult({image, uri: loadedUri}),
        loadError => isCurrent && setResult({image, error: loadError}),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [media, image, variant, uri, attemptCount, sync.isOnline]);

  function retryLoad() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return {uri, error, retryLoad};
}
