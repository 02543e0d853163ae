export const TICKET_STATUSES = ['open', 'in_progress', 'closed'];
export const TICKET_CATEGORIES = [
  'general',
  'quality_complaint',
  'adverse_event',
];
export const TICKET_ASSIGNEE_ROLES = ['service', 'manager'];

export const TICKET_ICONS = {
  general: {icon: 'wrench-outline', tone: 'info'},
  quality_complaint: {icon: 'message-alert-outline', tone: 'warning'},
  adverse_event: {icon: 'alert-octagon-outline', tone: 'danger'},
};
