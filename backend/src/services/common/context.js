import {getCalendarDate} from '../../rules/dates.js';
import {saveAuditEntries} from './audit.js';

/**
 * The first argument of every service: the app's dependencies, `db`, `now`,
 * and for a signed-in `account` its `user`, `company` and `today`.
 */
export function createContext(dependencies, account) {
  const now = dependencies.getNow();
  return {
    ...dependencies,
    ...account,
    db: dependencies.database.db,
    now,
    today: account && getCalendarDate(now, account.company.timeZone),
  };
}

/** Runs `command` with a transaction as `db`, and saves its audit entries. */
export function runCommand(context, command) {
  return context.database.runTransaction(async db => {
    const commandContext = {...context, db, auditEntries: []};
    const result = await command(commandContext);
    await saveAuditEntries(commandContext);
    return result;
  });
}

/** Runs `callback` with one connection as `db`, so that its statements run in the order sent. */
export function useOneConnection(context, callback) {
  const {db, database} = context;
  return db === database.db
    ? database.useConnection(connection =>
        callback({...context, db: connection}),
      )
    : callback(context);
}
