import {
  certificateListQuery,
  certificateResponse,
  createCertificateBody,
  packContentsResponse,
  updateCertificateBody,
  verifyCertificateBody,
} from '../schemas/certificates.js';
import {createPageResponse} from '../schemas/common.js';
import {
  complianceResponse,
  draftComplianceQuery,
} from '../schemas/compliance.js';
import {
  getCertificatePack,
  getCertificatePackContents,
} from '../services/certificates/certificatePack.js';
import {
  getCertificate,
  listCertificates,
} from '../services/certificates/certificateQueries.js';
import {createCertificate} from '../services/certificates/createCertificate.js';
import {getDraftCompliance} from '../services/certificates/orderCompliance.js';
import {updateCertificate} from '../services/certificates/updateCertificate.js';
import {verifyCertificate} from '../services/certificates/verifyCertificate.js';

export const certificateRoutes = [
  {
    method: 'get',
    path: '/certificates',
    summary: 'List certificates',
    permission: 'certificates.read',
    query: certificateListQuery,
    response: createPageResponse(certificateResponse),
    handler: listCertificates,
  },
  {
    method: 'get',
    path: '/certificates/:id',
    summary: 'Get a certificate',
    permission: 'certificates.read',
    response: certificateResponse,
    handler: getCertificate,
  },
  {
    method: 'post',
    path: '/certificates',
    summary: 'Create a certificate',
    permission: 'certificates.write',
    body: createCertificateBody,
    status: 201,
    response: certificateResponse,
    handler: createCertificate,
  },
  {
    method: 'patch',
    path: '/certificates/:id',
    summary: 'Update a certificate',
    permission: 'certificates.write',
    body: updateCertificateBody,
    response: certificateResponse,
    handler: updateCertificate,
  },
  {
    method: 'post',
    path: '/certificates/:id/verify',
    summary: 'Mark a certificate as verified',
    permission: 'certificates.verify',
    body: verifyCertificateBody,
    response: certificateResponse,
    handler: verifyCertificate,
  },
  {
    method: 'get',
    path: '/compliance',
    summary: 'Check the certificates for an order that is being edited',
    permission: 'orders.write',
    query: draftComplianceQuery,
    response: complianceResponse,
    handler: getDraftCompliance,
  },
  {
    method: 'get',
    path: '/orders/:id/certificate-pack',
    summary:
      "Get the scans of the company's licences and an order's registrations",
    permission: 'orders.read',
    fileType: 'application/pdf',
    handler: getCertificatePack,
  },
  {
    method: 'get',
    path: '/orders/:id/certificate-pack/contents',
    summary: "List the certificates of an order's pack",
    permission: 'orders.read',
    response: packContentsResponse,
    handler: getCertificatePackContents,
  },
];
