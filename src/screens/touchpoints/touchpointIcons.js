export const TOUCHPOINT_ICONS = {
  visit: {icon: 'map-marker-outline', tone: 'success'},
  call: {icon: 'phone-outline', tone: 'accent'},
  message: {icon: 'message-text-outline', tone: 'accent'},
  meeting: {icon: 'account-multiple-outline', tone: 'warning'},
  email: {icon: 'email-outline', tone: 'accent'},
};
