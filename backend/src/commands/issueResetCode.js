import {readEnvironment, serverEnvironment} from '../config/environment.js';
import {createLogger, serializeError} from '../config/logger.js';
import {connectDatabase} from '../database/connection.js';
import {issueResetCodeByEmail} from '../services/accounts/passwordResets.js';
import {createContext} from '../services/common/context.js';

const [email] = process.argv.slice(2);
if (!email) {
  console.error('Usage: npm run issue-reset-code -- EMAIL');
  process.exit(1);
}

const {DATABASE_URL, JWT_SECRET} = readEnvironment(serverEnvironment);
const database = connectDatabase(DATABASE_URL, createLogger('error'));
try {
  const {code, expiresAt} = await issueResetCodeByEmail(
    createContext({database, tokenKey: JWT_SECRET, getNow: () => new Date()}),
    email,
  );
  console.log(`Reset code for ${email}: ${code}`);
  console.log(`It works once, until ${expiresAt.toISOString()}.`);
} catch (error) {
  const {message, code} = serializeError(error);
  console.error(`No reset code was issued: ${message || code}`);
  process.exitCode = 1;
} finally {
  await database.pool.end();
}
