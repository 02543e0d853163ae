export const financeScreens = [];
