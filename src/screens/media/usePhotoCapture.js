import {useEffect, useState} from 'react';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {useStores} from '../../hooks/useStores';

/**
 * Takes or chooses a photo, resizes it and passes the LocalFile to `onPhoto`.
 * `problem` is `denied`, `unavailable`, `unreadable` or null.
 */
export function usePhotoCapture(onPhoto) {
  const {camera, images} = useDeviceServices();
  const {media} = useStores();
  const [problem, setProblem] = useState(null);
  const [storedFiles] = useState(() => []);
  const handlePhoto = useLatestCallback(onPhoto);

  useEffect(
    () => () => {
      media.deleteUnusedFiles(storedFiles);
    },
    [media, storedFiles],
  );

  async function handleResult({status, file: photo}) {
    if (status !== 'ok') {
      setProblem(status === 'cancelled' ? null : status);
      return;
    }
    const file = await images.storeImage(photo).catch(() => null);
    setProblem(file ? null : 'unreadable');
    if (file) {
      storedFiles.push(file);
      await handlePhoto(file);
    }
  }

  return {
    problem,
    takePhoto: async () => handleResult(await camera.takePhoto()),
    choosePhoto: async () => handleResult(await camera.choosePhoto()),
  };
}
