import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import './page.css';
import {browserServices} from './services';
import {
  cookieTokenStorage,
  subscribeToSessionChanges,
} from './services/cookieTokenStorage';

const deviceServices = {
  ...browserServices,
  defaultServerUrl: window.location.origin,
  isServerUrlEditable: false,
  basePath: 'app',
  tokenStorage: cookieTokenStorage,
};

subscribeToSessionChanges(() => window.location.reload());

createRoot(document.getElementById('root')).render(
  <App deviceServices={deviceServices} />,
);
