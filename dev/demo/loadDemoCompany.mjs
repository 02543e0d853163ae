import {createLogger} from '../../backend/src/config/logger.js';
import {connectDatabase} from '../../backend/src/database/connection.js';
import {
  addDays,
  getCalendarDate,
  MS_PER_DAY,
} from '../../backend/src/rules/dates.js';
import {createAttemptLimiter} from '../../backend/src/services/accounts/attemptLimiter.js';
import {TEST_LOGINS} from '../testLogins.mjs';
import {createRandom} from './random.mjs';
import {seedCustomerActivity} from './seedCustomerActivity.mjs';
import {seedFinance} from './seedFinance.mjs';
import {seedFormerRep} from './seedFormerRep.mjs';
import {seedFulfilment} from './seedFulfilment.mjs';
import {seedMasterData} from './seedMasterData.mjs';
import {seedScans} from './seedScans.mjs';
import {seedTeam} from './seedTeam.mjs';
import {seedTickets} from './seedTickets.mjs';
import {seedTrade} from './seedTrade.mjs';
import {seedWarehouse} from './seedWarehouse.mjs';

// Other companies may just have registered from this address, as in the browser tests.
const REGISTRATION_LIMIT = 10_000;

// Each step adds what it creates to `demo`, for the later steps.
const SEED_STEPS = [
  seedTeam,
  seedMasterData,
  seedTrade,
  seedFulfilment,
  seedWarehouse,
  seedCustomerActivity,
  seedScans,
  seedTickets,
  seedFormerRep,
  seedFinance,
];

function createDemo(db, attemptLimiter) {
  const loadTime = new Date();
  let now = loadTime;
  return {
    random: createRandom(2027),
    dependencies: {
      database: {
        db,
        useConnection: callback => callback(db),
        runTransaction: callback => callback(db),
      },
      // Advances with each request, so that a day's history keeps its order.
      getNow: () => {
        now = new Date(now.getTime() + 1);
        return now;
      },
      tokenKey: crypto.randomUUID(),
      attemptLimiter,
    },
    /** Moves the server's clock to `dayOffset` days from today. */
    setDay: dayOffset => {
      now = new Date(loadTime.getTime() + dayOffset * MS_PER_DAY);
    },
    getDate: dayOffset =>
      addDays(getCalendarDate(loadTime, 'Asia/Shanghai'), dayOffset),
  };
}

/** Loads the demo company in one transaction, unless the database already has it. */
export async function loadDemoCompany(databaseUrl) {
  const {pool, runTransaction} = connectDatabase(
    databaseUrl,
    createLogger('error'),
  );
  try {
    const {rowCount} = await pool.query('select from users where email = $1', [
      TEST_LOGINS[0].email,
    ]);
    if (rowCount === 0) {
      await runTransaction(async db => {
        const demo = createDemo(
          db,
          createAttemptLimiter(pool, REGISTRATION_LIMIT),
        );
        for (const seedStep of SEED_STEPS) {
          await seedStep(demo);
        }
      });
      await pool.query('analyze');
    }
  } finally {
    await pool.end();
  }
}
