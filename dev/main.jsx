import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import '../web/page.css';
import {PreviewPage} from './preview/PreviewPage';
import {standInServices} from './standIns';

// The preview page shows the app in a phone-sized frame, at the app's own path.
const isApp = window.location.pathname.startsWith(
  `/${standInServices.basePath}`,
);

createRoot(document.getElementById('root')).render(
  isApp ? <App deviceServices={standInServices} /> : <PreviewPage />,
);
