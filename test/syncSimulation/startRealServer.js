import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/** Needs PostgreSQL, like the server's own tests. Run one command at a time. */
export async function startRealServer() {
  const child = fork(path.join(__dirname, 'serveApi.mjs'), {execArgv: []});
  const exit = once(child, 'exit');

  async function readMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null) {
      throw new Error(`serveApi.mjs exited with code ${child.exitCode}`);
    }
    return message;
  }

  function runCommand(commandName, argument) {
    child.send({commandName, argument});
    return readMessage();
  }

  return {
    url: await readMessage(),
    /** Resolves to `{user, accessToken}` for each role, in one new company. */
    createSessions: roles => runCommand('createSessions', roles),
    /** Resolves to the new value of every field change in the audit log. */
    readAuditedValues: companyId => runCommand('readAuditedValues', companyId),
    async stopServer() {
      child.disconnect();
      await exit;
    },
  };
}
