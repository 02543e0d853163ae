import {CertificateDetailScreen} from '../../screens/certificates/CertificateDetailScreen';
import {CertificateFormScreen} from '../../screens/certificates/CertificateFormScreen';
import {CertificateListScreen} from '../../screens/certificates/CertificateListScreen';
import {CertificatePackScreen} from '../../screens/compliance/CertificatePackScreen';
import {ROUTES} from '../routeNames';

export const certificateScreens = [
  {
    name: ROUTES.certificateList,
    path: 'certificates',
    permission: 'certificates.read',
    component: CertificateListScreen,
  },
  {
    name: ROUTES.certificateForm,
    path: 'certificates/form',
    permission: 'certificates.write',
    component: CertificateFormScreen,
  },
  {
    name: ROUTES.certificateDetail,
    path: 'certificates/:id',
    permission: 'certificates.read',
    component: CertificateDetailScreen,
  },
  {
    name: ROUTES.certificatePack,
    path: 'orders/:id/certificate-pack',
    permission: 'orders.read',
    component: CertificatePackScreen,
  },
];
