export const ROLE_ICONS = {
  manager: {icon: 'shield-account-outline', tone: 'info'},
  sales: {icon: 'account-tie-outline', tone: 'success'},
  warehouse: {icon: 'warehouse', tone: 'accent'},
  finance: {icon: 'calculator-variant-outline', tone: 'warning'},
  service: {icon: 'headset', tone: 'info'},
};
