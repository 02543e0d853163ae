export const fulfilmentScreens = [];
