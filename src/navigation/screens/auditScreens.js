export const auditScreens = [];
