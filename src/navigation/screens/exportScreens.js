export const exportScreens = [];
