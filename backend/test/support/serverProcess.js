import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {tmpdir} from 'node:os';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const SERVER_FILE = fileURLToPath(
  new URL('../../src/server.js', import.meta.url),
);

// The same as in `npm start`.
const NODE_FLAGS = ['--heap-growing-percent=50'];

/** Runs src/server.js with only `environment`, in a directory without a .env file. */
export function spawnServer(environment) {
  return spawn(process.execPath, [...NODE_FLAGS, SERVER_FILE], {
    cwd: tmpdir(),
    env: {PORT: '0', ...environment},
  });
}

/** Resolves to `{serverProcess, serverUrl}` once the server listens. */
export async function startServerProcess(environment) {
  const serverProcess = spawnServer(environment);
  const [logLine] = await once(createInterface(serverProcess.stdout), 'line');
  return {
    serverProcess,
    serverUrl: `http://127.0.0.1:${JSON.parse(logLine).port}`,
  };
}
