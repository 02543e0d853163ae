/** The `icon` and `tone` of a customer's `type` or an order's `counterparty.type`. */
export const COUNTERPARTY_ICONS = {
  hospital: {icon: 'hospital-building', tone: 'info'},
  distributor: {icon: 'truck-outline', tone: 'accent'},
  pharmacy: {icon: 'pill', tone: 'success'},
  clinic: {icon: 'stethoscope', tone: 'warning'},
  other: {icon: 'domain', tone: 'neutral'},
  supplier: {icon: 'factory', tone: 'accent'},
};
