export const orderTab = null;

export const orderScreens = [];
