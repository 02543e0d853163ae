import {useEffect, useState} from 'react';
import {useDeviceServices} from '../../hooks/useDeviceServices';

/** Reads the position while `isEnabled`. `result` is null until the device answers. */
export function usePosition(isEnabled) {
  const {location} = useDeviceServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (isEnabled && result === null) {
      location.getPosition().then(setResult);
    }
  }, [isEnabled, result, location]);

  return {result: isEnabled ? result : null, retry: () => setResult(null)};
}
