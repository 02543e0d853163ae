import {createApp} from './app.js';
import {readEnvironment, serverEnvironment} from './config/environment.js';
import {createLogger} from './config/logger.js';
import {connectDatabase} from './database/connection.js';

const environment = readEnvironment(serverEnvironment);
const logger = createLogger(environment.LOG_LEVEL);
const database = connectDatabase(environment.DATABASE_URL, logger);
const app = createApp({
  database,
  logger,
  jwtSecret: environment.JWT_SECRET,
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
});

const server = app.listen(environment.PORT, environment.HOST, error => {
  if (error) {
    logger.fatal({error}, `cannot listen on PORT ${environment.PORT}`);
    process.exit(1);
  }
  logger.info(server.address(), 'listening');
});

function stopServer() {
  server.close(() => database.pool.end());
}

process.once('SIGINT', stopServer);
process.once('SIGTERM', stopServer);
