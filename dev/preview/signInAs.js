import {RootStore} from '../../src/models/RootStore';
import {standInServices} from '../standIns';
import {TEST_PASSWORD} from '../testLogins.mjs';

/** Stores a session for `email` where the app finds it at its next start. */
export function signInAs(email) {
  return new RootStore(standInServices).session.signIn({
    email,
    password: TEST_PASSWORD,
  });
}
