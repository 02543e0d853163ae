export const syncScreens = [];
