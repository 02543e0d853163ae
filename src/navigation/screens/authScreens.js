import {CreateCompanyScreen} from '../../screens/auth/CreateCompanyScreen';
import {JoinTeamScreen} from '../../screens/auth/JoinTeamScreen';
import {ResetPasswordScreen} from '../../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {ROUTES} from '../routeNames';

export const authScreens = [
  {name: ROUTES.signIn, path: 'sign-in', component: SignInScreen},
  {
    name: ROUTES.createCompany,
    path: 'create-company',
    component: CreateCompanyScreen,
  },
  {name: ROUTES.joinTeam, path: 'join', component: JoinTeamScreen},
  {
    name: ROUTES.resetPassword,
    path: 'reset-password',
    component: ResetPasswordScreen,
  },
];
