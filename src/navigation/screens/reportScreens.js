export const reportScreens = [];
