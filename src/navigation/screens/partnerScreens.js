export const partnerScreens = [];
