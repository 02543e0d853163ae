export const productScreens = [];
