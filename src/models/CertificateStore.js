import {createCertificatesApi} from '../services/api/certificatesApi';
import {RecordStore} from './RecordStore';

export class CertificateStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'certificates',
      api: createCertificatesApi(workspace.client),
      readPermission: 'certificates.read',
    });
  }
}
