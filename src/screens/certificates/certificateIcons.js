export const TONE_BY_VALIDITY = {
  valid: 'success',
  expiring: 'warning',
  unverified: 'warning',
  not_yet_valid: 'warning',
  missing: 'neutral',
  expired: 'danger',
};

export function getCertificateIcon({type}) {
  switch (type) {
    case 'business_licence':
      return {icon: 'card-account-details-outline', tone: 'info'};
    case 'registration':
      return {icon: 'certificate-outline', tone: 'warning'};
    case 'gmp':
    case 'authorization':
    case 'other':
      return {icon: 'file-document-outline', tone: 'neutral'};
    default:
      return {icon: 'shield-check-outline', tone: 'accent'};
  }
}
