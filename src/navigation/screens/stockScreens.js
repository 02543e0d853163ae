export const stockTab = null;

export const stockScreens = [];
