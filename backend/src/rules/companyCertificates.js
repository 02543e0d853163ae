import {addDays} from './dates.js';
import {PERMIT_TYPES} from './enums.js';

const RENEWAL_REMINDER_DAYS = 180;

/** What the company must add or renew, given its own current `certificates`. */
export function reviewCompanyCertificates(certificates, today) {
  const permits = certificates.filter(({type}) => PERMIT_TYPES.includes(type));
  const lastRemindedDate = addDays(today, RENEWAL_REMINDER_DAYS);
  return {
    hasLicence: certificates.some(({type}) => type === 'business_licence'),
    hasPermit: permits.length > 0,
    permitsToRenew: permits
      .filter(({validTo}) => validTo !== null && validTo <= lastRemindedDate)
      .map(({id, number, validTo}) => ({id, number, validTo})),
  };
}
