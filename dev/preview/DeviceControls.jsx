import {useEffect, useState} from 'react';
import {getDeviceState, updateDeviceState} from '../standIns/deviceState';
import {buildSampleScans} from '../standIns/sampleScans';

const SELECTS = [
  {
    key: 'cameraStatus',
    label: 'Camera',
    options: [
      ['ok', 'Allowed'],
      ['denied', 'Denied'],
      ['cancelled', 'Closed without a photo'],
      ['unavailable', 'No camera'],
    ],
  },
  {
    key: 'sampleScan',
    label: 'Next photo',
    options: Object.entries(buildSampleScans()).map(([value, {label}]) => [
      value,
      label,
    ]),
  },
  {
    key: 'locationStatus',
    label: 'Location',
    options: [
      ['ok', 'Allowed'],
      ['denied', 'Denied'],
      ['unavailable', 'GPS off'],
      ['timeout', 'Timeout'],
    ],
  },
];

export function DeviceControls() {
  const [deviceState, setDeviceState] = useState(getDeviceState);

  // The app's frame also writes the state, in openSettings.
  useEffect(() => {
    const reloadState = () => setDeviceState(getDeviceState());
    window.addEventListener('storage', reloadState);
    return () => window.removeEventListener('storage', reloadState);
  }, []);

  function changeDeviceState(changes) {
    updateDeviceState(changes);
    setDeviceState(getDeviceState());
  }

  return (
    <>
      <label>
        <input
          type="checkbox"
          checked={deviceState.isAirplaneMode}
          onChange={event =>
            changeDeviceState({isAirplaneMode: event.target.checked})
          }
        />
        Airplane mode
      </label>
      {SELECTS.map(({key, label, options}) => (
        <label key={key}>
          {label}
          <select
            value={deviceState[key]}
            onChange={event => changeDeviceState({[key]: event.target.value})}>
            {options.map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
    </>
  );
}
