import {insertUser} from '../../backend/src/services/accounts/insertUser.js';
import {hashPassword} from '../../backend/src/services/accounts/passwords.js';
import {
  createContext,
  runCommand,
} from '../../backend/src/services/common/context.js';
import {TEST_LOGINS, TEST_PASSWORD} from '../testLogins.mjs';
import {createDemoClient} from './demoClient.mjs';

const FOUNDING_DAY = -190;
const SECOND_REP = {
  role: 'sales',
  email: 'li.na@example.com',
  displayName: '李娜',
};

/** Sets `demo.company`, a client for each role, `demo.reps` and `demo.addUser`. */
export async function seedTeam(demo) {
  const {dependencies} = demo;
  const [managerLogin, ...staffLogins] = TEST_LOGINS;
  demo.setDay(FOUNDING_DAY);
  const session = await createDemoClient(dependencies).create(
    '/auth/register',
    {
      ...managerLogin,
      companyName: '杭州恒康医疗器械有限公司',
      licenceNo: '91330108MA2GK7L339',
      password: TEST_PASSWORD,
    },
  );
  const company = await createDemoClient(dependencies, session).update(
    '/company',
    {
      version: session.company.version,
      address: '浙江省杭州市滨江区江陵路 88 号 3 幢',
      phone: '0571-86601288',
    },
  );
  const passwordHash = await hashPassword(TEST_PASSWORD);

  async function addUser(login) {
    const user = await runCommand(createContext(dependencies), context =>
      insertUser(context, company, {...login, passwordHash}),
    );
    return createDemoClient(dependencies, {user, company});
  }

  demo.addUser = addUser;
  demo.company = company;
  demo.manager = createDemoClient(dependencies, {user: session.user, company});
  for (const login of staffLogins) {
    demo[login.role] = await addUser(login);
  }
  demo.reps = [demo.sales, await addUser(SECOND_REP)];
}
