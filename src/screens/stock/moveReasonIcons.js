export const MOVE_REASON_ICONS = {
  receive: {icon: 'tray-arrow-down', tone: 'success'},
  ship: {icon: 'truck-outline', tone: 'info'},
  adjust: {icon: 'clipboard-check-outline', tone: 'accent'},
  customer_return: {icon: 'arrow-u-left-top', tone: 'warning'},
  supplier_return: {icon: 'arrow-u-right-top', tone: 'warning'},
  dispose: {icon: 'delete-outline', tone: 'danger'},
  opening_stock: {icon: 'package-variant-closed', tone: 'accent'},
  correction: {icon: 'pencil-outline', tone: 'neutral'},
};
