/** The certificate form's params for the next certificate that the company lacks. */
export function getCompanyCertificateParams(company, hasLicence) {
  return {
    ownerType: 'company',
    ownerId: company.id,
    type: hasLicence ? 'device_trading_permit' : 'business_licence',
  };
}
