import {CreateCompanyScreen} from '../../screens/auth/CreateCompanyScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {ROUTES} from '../routeNames';

export const authScreens = [
  {name: ROUTES.signIn, path: 'sign-in', component: SignInScreen},
  {
    name: ROUTES.createCompany,
    path: 'create-company',
    component: CreateCompanyScreen,
  },
];
