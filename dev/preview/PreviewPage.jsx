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
        <header>
          <img src="/favicon.svg" alt="" width="40" height="40" />
          <div>
            <h1>Lotwise preview</h1>
            <p>The phone app, on a demo company</p>
          </div>
        </header>
        <h2>Sign in as</h2>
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
        <a href="/app/" target="_blank" rel="noreferrer">
          Open in a full window
        </a>
      </aside>
    </main>
  );
}
