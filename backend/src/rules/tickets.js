import {createFieldError} from '../errors/ApiError.js';

export const TICKET_STATUSES = ['open', 'in_progress', 'closed'];
export const TICKET_CATEGORIES = [
  'general',
  'quality_complaint',
  'adverse_event',
];

/** Complaints and adverse events are quality records, which state their outcome. */
export function assertResolution({status, category, resolution}) {
  if (status === 'closed' && category !== 'general' && !resolution) {
    throw createFieldError(
      'resolution',
      'required',
      `resolution is required to close a ticket of category ${category}`,
    );
  }
}
