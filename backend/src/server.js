import {createApp} from './app.js';
import {readEnvironment, serverEnvironment} from './config/environment.js';
import {createLogger} from './config/logger.js';
import {connectDatabase} from './database/connection.js';
import {createHttpServer} from './http/createHttpServer.js';

const environment = readEnvironment(serverEnvironment);
const logger = createLogger(environment.LOG_LEVEL);
const database = connectDatabase(environment.DATABASE_URL, logger);
const app = createApp({
  database,
  logger,
  jwtSecret: environment.JWT_SECRET,
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  registrationLimit: environment.REGISTRATION_LIMIT,
});

const server = createHttpServer(app);
server.once('error', error => {
  logger.fatal({error}, `cannot listen on PORT ${environment.PORT}`);
  process.exit(1);
});
server.listen(environment.PORT, environment.HOST, () =>
  logger.info(server.address(), 'listening'),
);

function stopServer() {
  server.close(() => database.pool.end());
}

process.once('SIGINT', stopServer);
process.once('SIGTERM', stopServer);
