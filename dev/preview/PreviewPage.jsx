import {useState} from 'react';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins.mjs';
import {DeviceControls} from './DeviceControls';
import './preview.css';
import {signInAs} from './signInAs';

export function PreviewPage() {
  const [launchCount, setLaunchCount] = useState(0);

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
        <DeviceControls />
        <button type="button" onClick={() => setLaunchCount(launchCount + 1)}>
          Restart the app
        </button>
      </aside>
    </main>
  );
}
