export const certificateScreens = [];
