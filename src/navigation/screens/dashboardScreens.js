export const dashboardTab = null;
