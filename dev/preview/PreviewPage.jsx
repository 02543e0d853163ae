import {useState} from 'react';
import {getDeviceState, updateDeviceState} from '../standIns/deviceState';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins.mjs';
import './preview.css';
import {signInAs} from './signInAs';

export function PreviewPage() {
  const [deviceState, setDeviceState] = useState(getDeviceState);
  const [launchCount, setLaunchCount] = useState(0);

  function changeDeviceState(changes) {
    updateDeviceState(changes);
    setDeviceState(getDeviceState());
  }

  async function switchUser(email) {
    await signInAs(email);
    setLaunchCount(launchCount + 1);
  }

  return (
    <main className="preview">
      <iframe
        key={launchCount}
        className="phone"
        title="Lotwise on a phone"
        src="/app/"
      />
      <aside className="panel">
        <h1>Lotwise preview</h1>
        <h2>Test logins</h2>
        {TEST_LOGINS.map(({role, email}) => (
          <button key={email} type="button" onClick={() => switchUser(email)}>
            <strong>{role}</strong> {email}
          </button>
        ))}
        <p>Password: {TEST_PASSWORD}</p>
        <h2>Phone</h2>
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
        <button type="button" onClick={() => setLaunchCount(launchCount + 1)}>
          Restart the app
        </button>
      </aside>
    </main>
  );
}
